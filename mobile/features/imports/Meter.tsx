import { View } from "react-native"
import { Text } from "@/ui/primitives/Text"

/** `share` runs from 0 to 1. */
export function Meter({ label, share }: { label: string; share: number }) {
  const percent = Math.round(share * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text size="small" weight="semibold">
        {label}
      </Text>
      <View className="h-2 overflow-hidden rounded-full bg-raised">
        <View className="h-2 min-w-2 rounded-full bg-ink" style={{ width: `${percent}%` }} />
      </View>
    </View>
  )
}
