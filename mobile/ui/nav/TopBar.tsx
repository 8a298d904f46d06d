import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Wordmark } from "../brand/Wordmark"

/** The wordmark between two groups of buttons, below the status bar. */
export function TopBar({ left, right }: { left?: ReactNode; right?: ReactNode }) {
  const { top } = useSafeAreaInsets()
  return (
    <View className="bg-surface" style={{ paddingTop: top }}>
      <View className="h-14 w-full max-w-shop flex-row items-center self-center px-1.5">
        <View className="flex-1 flex-row">{left}</View>
        <Wordmark />
        <View className="flex-1 flex-row justify-end">{right}</View>
      </View>
    </View>
  )
}
