import { cva } from "class-variance-authority"
import { View } from "react-native"
import { FirstLine } from "../layout/FirstLine"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

const mark = cva("h-[22px] w-[22px] items-center justify-center border", {
  variants: {
    role: { radio: "rounded-full", checkbox: "rounded-tag" },
    checked: { true: "border-ink bg-ink", false: "border-outline bg-surface" },
  },
})

interface Props {
  role: "radio" | "checkbox"
  label: string
  detail?: string
  /** Shown at the row's end, such as a count. */
  aside?: string | number
  checked: boolean
  onPress: () => void
}

export function ChoiceRow({ role, label, detail, aside, checked, onPress }: Props) {
  return (
    <Tappable
      role={role}
      label={detail ? `${label}, ${detail}` : label}
      accessibilityHint={aside?.toString()}
      aria-checked={checked}
      onPress={onPress}
      className="min-h-11 flex-row gap-3 py-[11px]"
    >
      <FirstLine of="body">
        <View className={mark({ role, checked })}>{checked && <Icon name="check" size={14} colour="surface" />}</View>
      </FirstLine>
      <View className="flex-1">
        <Text weight={detail ? "semibold" : "regular"}>{label}</Text>
        {detail ? (
          <Text size="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {aside !== undefined && (
        <Text size="small" tone="muted">
          {aside}
        </Text>
      )}
    </Tappable>
  )
}
