import { addDays } from "@zwirn/contract/typedDate"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { errorsAt, messageIn, type Entries } from "@/features/consoleKit/forms/useEntry"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useFormats } from "@/lib/i18n/formats"
import { Input } from "@/ui/forms/Input"
import { Button } from "@/ui/primitives/Button"
import { useFieldNames } from "../editing/fieldNames"
import { useStoreEditorTexts } from "./texts"

const SOME_MONDAY = "2024-01-01"
const TRADING_DAYS = 6

export function OpeningHours({ value: days, onChange, errors }: Entries<string[]>) {
  const t = useStoreEditorTexts()
  const nameOf = useFieldNames()
  const { weekday } = useFormats()
  const set = (isMeant: (day: number) => boolean, hours = "") =>
    onChange(days.map((former, day) => (isMeant(day) ? hours : former)))

  return (
    <Panel title={nameOf("openingHours")}>
      <FieldRow>
        {days.slice(0, TRADING_DAYS).map((hours, day) => (
          <Input
            key={day}
            label={weekday(addDays(SOME_MONDAY, day))}
            value={hours}
            onChangeText={(typed) => set((other) => other === day, typed)}
            error={messageIn(errorsAt(errors, String(day)))}
            placeholder={t(days.some(Boolean) ? "dayClosed" : "dayUnknown")}
            keyboardType="numbers-and-punctuation"
          />
        ))}
      </FieldRow>
      <Remark hint={t("hoursHint")} error={Array.isArray(errors) ? undefined : messageIn(errors)} />
      <Button
        variant="outline"
        size="small"
        icon="copy"
        label={t("likeMonday")}
        onPress={() => set((day) => day < TRADING_DAYS, days[0])}
        className="self-start"
      />
    </Panel>
  )
}
