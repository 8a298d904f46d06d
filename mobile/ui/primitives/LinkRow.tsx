import type { ReactNode } from "react"
import { View } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Tappable } from "./Tappable"
import { Text, type Tone } from "./Text"

interface Props {
  label: string
  detail?: string
  detailTone?: Tone
  icon?: IconName
  /** Shown before the arrow, such as a badge. */
  aside?: ReactNode
  onPress: () => void
}

/** A row that leads to another screen. */
export function LinkRow({ label, detail, detailTone = "secondary", icon, aside, onPress }: Props) {
  return (
    <Tappable
      label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      {icon && <Icon name={icon} />}
      <View className="flex-1">
        <Text weight={detail ? "semibold" : "regular"}>{label}</Text>
        {detail ? (
          <Text size="small" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
      </View>
      {aside}
      <Icon name="chevron-right" size={18} colour="secondary" />
    </Tappable>
  )
}
