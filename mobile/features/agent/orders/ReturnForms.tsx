import { returnNote } from "@zwirn/contract/warehouse/events"
import { z } from "zod"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { Tick } from "@/features/consoleKit/forms/Tick"
import { useEntry } from "@/features/consoleKit/forms/useEntry"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { Field } from "@/ui/forms/Field"
import { FactRow } from "@/ui/layout/FactRow"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Stepper } from "@/ui/primitives/Stepper"
import { Text } from "@/ui/primitives/Text"
import { EventForm } from "./EventForm"
import { ReturnedLine, type ReturnLine } from "./ReturnedLine"
import { useStaffOrderTexts } from "./texts"

interface Props {
  returnCode: string
  onCancel: () => void
}

export function ReceiptForm({ returnCode, lines, refund, onCancel }: Props & { lines: ReturnLine[]; refund: string }) {
  const t = useStaffOrderTexts()
  const isWhole = (accepted: number[]) => lines.every(({ qty }, index) => accepted[index] === qty)
  const entries = z
    .object({
      accepted: z.array(z.int()).refine((counts) => counts.some(Boolean), t("acceptSome")),
      restock: z.boolean(),
      note: returnNote,
    })
    .refine(({ accepted, note }) => isWhole(accepted) || note, { path: ["note"], message: t("reasonNeeded") })
  const form = useCheckedForm(entries, { accepted: lines.map(({ qty }) => qty), restock: true, note: "" })
  const counts = useEntry(form, "accepted")

  return (
    <EventForm
      form={form}
      label={t("bookReceipt")}
      toEvent={({ accepted, restock, note }) => {
        const items = lines.map(({ item }, index) => ({ ean: item.ean, quantity: accepted[index] ?? 0 }))
        const data = { returnCode, restock, ...(!isWhole(accepted) && { items, note }) }
        return { type: "return.received", timestamp: new Date().toISOString(), data }
      }}
      onCancel={onCancel}
    >
      {lines.map((line, index) => (
        <ReturnedLine key={index} line={line}>
          <SpreadRow>
            <Text size="small" weight="semibold">
              {t("accepted")}
            </Text>
            <Stepper
              name={line.item.name}
              value={counts.value[index] ?? 0}
              min={0}
              max={line.qty}
              onChange={(count) => counts.onChange(counts.value.map((other, at) => (at === index ? count : other)))}
            />
          </SpreadRow>
        </ReturnedLine>
      ))}
      <Remark error={counts.error} />
      {isWhole(counts.value) ? (
        <FactRow label={t("expectedRefund")} value={refund} />
      ) : (
        <Field form={form} name="note" label={t("reason")} hint={t("reasonHint")} />
      )}
      <Tick {...useEntry(form, "restock")} label={t("restock")} />
    </EventForm>
  )
}

const rejection = z.object({ note: returnNote.min(1) })

export function RejectionForm({ returnCode, onCancel }: Props) {
  const t = useStaffOrderTexts()
  const form = useCheckedForm(rejection, { note: "" })
  return (
    <EventForm
      form={form}
      variant="danger"
      label={t("bookRejection")}
      toEvent={({ note }) => ({
        type: "return.rejected",
        timestamp: new Date().toISOString(),
        data: { returnCode, note },
      })}
      onCancel={onCancel}
    >
      <Field form={form} name="note" label={t("reason")} hint={t("reasonHint")} />
    </EventForm>
  )
}
