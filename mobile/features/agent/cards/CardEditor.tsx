import { birthDate } from "@zwirn/contract/accounts/user"
import type { TrailEntry } from "@zwirn/contract/audit/routes"
import { cardTier, type CardRecord } from "@zwirn/contract/cards/card"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { formatEan } from "@zwirn/contract/ean"
import { parseDate, typedDate, writeDate } from "@zwirn/contract/typedDate"
import { useController } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { birthDateField } from "@/features/card/birthDate"
import { CardBody } from "@/features/card/CardFace"
import { useCardTexts } from "@/features/card/texts"
import { AuditTrail } from "@/features/console/kit/AuditTrail"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { LoadedRecord } from "@/features/console/kit/LoadedRecord"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { SaveBar } from "@/features/console/kit/SaveBar"
import { live } from "@/features/console/kit/staffData"
import { useEditor } from "@/features/console/kit/useEditor"
import { api } from "@/lib/api/client"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { DateField } from "@/ui/forms/DateField"
import { Card } from "@/ui/layout/Card"
import { Badge } from "@/ui/primitives/Badge"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { Customer, nameOf } from "../Customer"
import { CardActions } from "./CardActions"
import { useStaffCardTexts } from "./texts"

export const CARD_LOOKS = { active: "success", blocked: "danger", closed: "neutral" } as const

const entries = z.object({ tier: cardTier, birthDate: typedDate(parseDate).pipe(birthDate) })

export function CardEditor({ cardId }: { cardId: string }) {
  const query = useRouteQuery(cardRoutes.record, { cardId }, live)
  return <LoadedRecord query={query}>{(card) => <Editor card={card} />}</LoadedRecord>
}

function Editor({ card }: { card: CardRecord }) {
  const t = useStaffCardTexts()
  const cardText = useCardTexts()
  const { date } = useFormats()
  const { id, status, holder, linkedAt } = card
  const editor = useEditor({
    record: card,
    schema: entries,
    toEntries: (saved = card) => ({ tier: saved.tier, birthDate: writeDate(saved.birthDate ?? "") }),
    save: (typed, version) => api(cardRoutes.change, { ...typed, cardId: id, version }),
  })
  const { field: tier } = useController({ control: editor.fields.control, name: "tier" })

  return (
    <RecordPage
      title={formatEan(card.cardNumber)}
      subtitle={linkedAt ? t("linkedAt", { day: date(linkedAt) }) : undefined}
      badge={{ label: t(status), look: CARD_LOOKS[status] }}
      side={
        <>
          {holder && <Customer {...holder} name={nameOf(holder)} />}
          <CardTrail cardId={id} />
        </>
      }
      footer={editor.isDirty && <SaveBar editor={editor} />}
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
          <Card title={t("details")} className="gap-3">
            <View className="gap-1.5">
              <Text size="small" weight="semibold">
                {t("tier")}
              </Text>
              <ChoiceChips
                label={t("tier")}
                options={cardTier.options}
                labelOf={cardText}
                value={tier.value}
                onChange={tier.onChange}
              />
            </View>
            <DateField form={editor} {...birthDateField} label={cardText("birthDate")} next={editor.submit} />
          </Card>
        </>
      )}
    </RecordPage>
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
