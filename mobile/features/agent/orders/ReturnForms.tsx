import { returnNote } from "@zwirn/contract/warehouse/events"
import { useController, useWatch } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { Notice } from "@/ui/feedback/Notice"
import { Field } from "@/ui/forms/Field"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Stepper } from "@/ui/primitives/Stepper"
import { Text } from "@/ui/primitives/Text"
import { EventForm } from "./EventForm"
import { ReturnedLine, type ReturnLine } from "./ReturnedLine"
import { useStaffOrderTexts } from "./texts"

interface Props {
  returnCode: string
  onCancel: () => void
}

export function ReceiptForm({ returnCode, lines, onCancel }: Props & { lines: ReturnLine[] }) {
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
  const { control, setValue } = form.fields
  const { field: counts, fieldState } = useController({ control, name: "accepted" })
  const restocks = useWatch({ control, name: "restock" })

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
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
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
          </View>
        </ReturnedLine>
      ))}
      {fieldState.error?.message ? <Notice kind="danger" message={fieldState.error.message} /> : null}
      {!isWhole(counts.value) && <Field form={form} name="note" label={t("reason")} hint={t("reasonHint")} />}
      <ChoiceRow
        role="checkbox"
        label={t("restock")}
        checked={restocks}
        onPress={() => setValue("restock", !restocks, { shouldDirty: true })}
      />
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
