import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { LiveValue } from "../feedback/LiveValue"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface Props {
  /** What is being counted. */
  name: string
  value: number
  min?: number
  max: number
  onChange: (value: number) => void
}

export function Stepper({ name, value, min = 1, max, onChange }: Props) {
  const t = useCommonTexts()
  // A phone's screen reader doesn't say a group's label, so the buttons carry it too.
  const label = t("quantityOf", { name })

  return (
    <View role="group" aria-label={label} className="flex-row items-center rounded-pill border border-border">
      <IconButton
        icon="minus"
        iconSize={16}
        label={t("fewer")}
        accessibilityHint={label}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <LiveValue spoken={String(value)}>
        <Text size="small" weight="semibold" className="min-w-4 text-center">
          {value}
        </Text>
      </LiveValue>
      <IconButton
        icon="plus"
        iconSize={16}
        label={t("more")}
        accessibilityHint={label}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}
