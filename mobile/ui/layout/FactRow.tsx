import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "../primitives/Text"

/** A label and its value on one line, as in a bill. */
export function FactRow({ label, value, children }: { label: string; value: string; children?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2">
      <Text size="small" tone="secondary" className="max-w-[66%]">
        {label}
      </Text>
      {children}
      <Text size="small" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  )
}
