import { parseInstant, type TypedInstant } from "@zwirn/contract/typedInstant"
import { View } from "react-native"
import { Remark } from "@/features/consoleKit/forms/Remark"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { Input } from "@/ui/forms/Input"
import { useLargeText } from "@/ui/layout/useLargeText"
import { useEditingTexts } from "./texts"

interface Props extends Entry<TypedInstant> {
  label: string
  hint?: string
}

/** A Berlin day and time. It spells out what it has understood, so that nothing is misread unnoticed. */
export function InstantField({ label, hint, value, onChange, error }: Props) {
  const t = useEditingTexts()
  const common = useCommonTexts()
  const { weekday, dateAndTime } = useFormats()
  const isLargeText = useLargeText()
  const instant = parseInstant(value)

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-end gap-3">
        <Input
          label={label}
          value={value.day}
          onChangeText={(day) => onChange({ ...value, day })}
          inputMode="decimal"
          placeholder={common("datePattern")}
          className={isLargeText ? "w-full" : "flex-[3]"}
        />
        <Input
          label={t("time")}
          spokenLabel={t("timeOf", { label })}
          value={value.time}
          onChangeText={(time) => onChange({ ...value, time })}
          inputMode="decimal"
          placeholder="hh:mm"
          className={isLargeText ? "w-full" : "flex-[2]"}
        />
      </View>
      <Remark
        error={error}
        hint={instant ? t("inBerlin", { weekday: weekday(instant), time: dateAndTime(instant) }) : hint}
      />
    </View>
  )
}
