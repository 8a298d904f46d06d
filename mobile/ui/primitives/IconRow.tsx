import { View } from "react-native"
import type { Colour } from "@/theme/tokens"
import { useLargeText } from "../layout/useLargeText"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

interface Props {
  icon: IconName
  iconColour?: Colour
  label: string
  detail: string
}

/** Lines up with a `LinkRow`, but leads nowhere. */
export function IconRow({ icon, iconColour, label, detail }: Props) {
  const needsRoom = useLargeText()
  return (
    <View accessible className="flex-row items-center gap-3 py-2">
      {!needsRoom && <Icon name={icon} colour={iconColour} />}
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        <Text size="small" tone="secondary">
          {detail}
        </Text>
      </View>
    </View>
  )
}
