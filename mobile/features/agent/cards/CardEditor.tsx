import { birthDate } from "@zwirn/contract/accounts/user"
import type { TrailEntry } from "@zwirn/contract/audit/routes"
import { cardTier, type CardRecord } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { formatEan } from "@zwirn/contract/ean"
import { parseDate, typedDate, writeDate } from "@zwirn/contract/typedDate"
import { z } from "zod"
import { birthDateField } from "@/features/card/birthDate"
import { CardBody } from "@/features/card/CardFace"
import { useCardTexts } from "@/features/card/texts"
import { change } from "@/features/consoleKit/api"
import { ChoiceChips } from "@/features/consoleKit/forms/ChoiceChips"
import { EditorPage } from "@/features/consoleKit/forms/EditorPage"
import { useEditor } from "@/features/consoleKit/forms/useEditor"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { DateField } from "@/ui/forms/DateField"
import { Badge } from "@/ui/primitives/Badge"
import { IconNote } from "@/ui/primitives/IconNote"
import { Customer, nameOf } from "../Customer"
import { RecentOrders } from "../RecentOrders"
import { CardActions } from "./CardActions"
import { useStaffCardTexts } from "./texts"

export const CARD_LOOKS = { active: "success", blocked: "danger", closed: "neutral" } as const

const entries = z.object({ tier: cardTier, birthDate: typedDate(parseDate).pipe(birthDate) })

export function CardEditor({ record: card }: { record: CardRecord }) {
  const t = useStaffCardTexts()
  const cardText = useCardTexts()
  const { date } = useFormats()
  const { id, status, holder, linkedAt } = card
  const editor = useEditor({
    record: card,
    schema: entries,
    toEntries: (saved = card) => ({ tier: saved.tier, birthDate: writeDate(saved.birthDate ?? "") }),
    save: ({ recordId, ...changes }) => change(cardRoutes.change, { ...changes, cardId: recordId }),
  })
  const tier = useEntry(editor, "tier")

  return (
    <EditorPage
      editor={editor}
      title={formatEan(card.cardNumber)}
      subtitle={linkedAt ? t("linkedAt", { day: date(linkedAt) }) : undefined}
      badge={{ label: t(status), look: CARD_LOOKS[status] }}
      side={
        <>
          {holder && <Customer {...holder} name={nameOf(holder)} />}
          {holder && <RecentOrders email={holder.email} />}
          <CardTrail cardId={id} />
        </>
      }
    >
      {status === "closed" ? (
        <Notice kind="info" message={t("closedHint")} />
      ) : (
        <>
          <CardBody badge={<Badge look={card.tier === "premium" ? "accent" : "surface"} label={cardText(card.tier)} />}>
            <IconNote
              icon={status === "blocked" ? "lock" : "user"}
              tone="surface"
              text={holder ? nameOf(holder) : t("notLinked")}
            />
          </CardBody>
          <CardActions card={card} disabled={editor.isDirty} />
          <Panel title={t("details")}>
            <ChoiceChips {...tier} label={t("tier")} options={cardTier.options} labelOf={cardText} />
            <DateField form={editor} {...birthDateField} label={cardText("birthDate")} next={editor.submit} />
          </Panel>
        </>
      )}
    </EditorPage>
  )
}

function CardTrail({ cardId }: { cardId: string }) {
  const t = useStaffCardTexts()
  const cardText = useCardTexts()

  function describe({ action, details }: TrailEntry) {
    const tier = cardTier.safeParse(details.tier).data
    const deeds = [
      action === "replace" && t("replaced"),
      action === "unlink" && t("unlinked"),
      details.status === "blocked" && t("blocked"),
      details.status === "active" && t("unblocked"),
      tier && t("tierChanged", { tier: cardText(tier) }),
      details.newBirthDate === true && t("birthDateChanged"),
    ]
    return deeds.filter(Boolean).join(" · ") || undefined
  }

  return <AuditTrail kind="card" id={cardId} describe={describe} />
}
