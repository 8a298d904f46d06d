import { View } from "react-native"
import { Icon, type IconName } from "./Icon"
import { Text, type Tone } from "./Text"

export function IconNote({ icon, text, tone = "secondary" }: { icon: IconName; text: string; tone?: Tone }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} size={16} colour={tone} />
      <Text size="small" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  )
}
