import { View } from "react-native"
import { FirstLine } from "../layout/FirstLine"
import { Icon, type IconName } from "./Icon"
import { Text, type Tone } from "./Text"

export function IconNote({ icon, text, tone = "secondary" }: { icon: IconName; text: string; tone?: Tone }) {
  return (
    <View className="flex-row gap-2.5">
      <FirstLine of="small">
        <Icon name={icon} size={16} colour={tone} />
      </FirstLine>
      <Text size="small" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  )
}
