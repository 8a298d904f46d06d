import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "../primitives/Text"

/** A label and its value on one line, as in a bill. The value moves below when they don't fit. */
export function FactRow({ label, value, children }: { label: string; value: string; children?: ReactNode }) {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      <Text size="small" tone="secondary" className="shrink">
        {label}
      </Text>
      {children}
      <Text size="small" className="max-w-full grow text-right">
        {value}
      </Text>
    </View>
  )
}
