import { cardRoutes } from "@zwirn/contract/cards/routes"
import { formatEan } from "@zwirn/contract/ean"
import { useState } from "react"
import { useCardTexts } from "@/features/card/texts"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { ListAndRecord } from "@/features/console/kit/ListAndRecord"
import { RecordList, useListSearch } from "@/features/console/kit/RecordList"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { live } from "@/features/console/kit/staffData"
import { useRoutePages } from "@/lib/api/pages"
import { nameOf } from "../Customer"
import { useAgentTexts } from "../texts"
import { CARD_LOOKS, CardEditor } from "./CardEditor"
import { useStaffCardTexts } from "./texts"

const VIEWS = ["all", "blocked"] as const

export function Cards() {
  const t = useStaffCardTexts()
  return (
    <ListAndRecord list={<Registry />} placeholder={{ icon: "credit-card", title: t("choose"), hint: t("searchHint") }}>
      {(cardId) => <CardEditor cardId={cardId} />}
    </ListAndRecord>
  )
}

function Registry() {
  const t = useStaffCardTexts()
  const agent = useAgentTexts()
  const cardText = useCardTexts()
  const search = useListSearch(t("search"), t("searchHint"))
  const [view, setView] = useState<(typeof VIEWS)[number]>("all")
  const { q } = search

  return (
    <RecordList
      title={agent("cards")}
      query={useRoutePages(cardRoutes.search, q || view === "all" ? { q } : { status: view }, live)}
      search={search}
      filters={
        !q && <ChoiceChips label={agent("status")} options={VIEWS} labelOf={t} value={view} onChange={setView} />
      }
      empty={{ icon: "credit-card", title: t("none") }}
    >
      {({ id, cardNumber, tier, status, holder }) => (
        <RecordRow
          id={id}
          title={formatEan(cardNumber)}
          aside={cardText(tier)}
          detail={holder ? nameOf(holder) : undefined}
          note={holder?.email ?? t("notLinked")}
          badge={status !== "active" && { label: t(status), look: CARD_LOOKS[status] }}
        />
      )}
    </RecordList>
  )
}
