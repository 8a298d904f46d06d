import type { CardRecord } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { formatEan } from "@zwirn/contract/ean"
import { useCardTexts } from "@/features/card/texts"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { ALL } from "@/features/consoleKit/list/useListFilter"
import { nameOf } from "../Customer"
import { CARD_LOOKS, CardEditor } from "./CardEditor"
import { sectionTexts, useStaffCardTexts, viewTexts } from "./texts"

function Row({ item: { id, cardNumber, tier, status, holder } }: { item: CardRecord }) {
  const t = useStaffCardTexts()
  const cardText = useCardTexts()
  return (
    <RecordRow
      id={id}
      title={formatEan(cardNumber)}
      aside={cardText(tier)}
      detail={holder ? nameOf(holder) : undefined}
      note={holder?.email ?? t("notLinked")}
      badge={status !== "active" && { label: t(status), look: CARD_LOOKS[status] }}
    />
  )
}

export const cardsSection = defineSection({
  name: "cards",
  icon: "credit-card",
  texts: sectionTexts,
  routes: { list: cardRoutes.search, read: cardRoutes.record },
  idField: "cardId",
  views: [ALL, { ...viewTexts.blocked, input: { status: "blocked" } }],
  Row,
  Page: CardEditor,
})
