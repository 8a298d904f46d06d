import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { space } from "@/theme/tokens"

/** Holds a screen's main action at the bottom, clear of the home bar. */
export function PinnedBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View className="border-t border-border bg-surface pt-3" style={{ paddingBottom: Math.max(bottom, space.cards) }}>
      <View className="w-full max-w-form gap-3 self-center px-4">{children}</View>
    </View>
  )
}
