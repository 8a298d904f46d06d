import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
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
  return (
    <View
      role="group"
      aria-label={t("quantityOf", { name })}
      className="flex-row items-center rounded-pill border border-border"
    >
      <IconButton
        icon="minus"
        iconSize={16}
        label={t("fewer")}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" size="small" weight="semibold" className="min-w-4 text-center">
        {value}
      </Text>
      <IconButton
        icon="plus"
        iconSize={16}
        label={t("more")}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}
