import { useEffect } from "react"
import { View } from "react-native"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { create } from "zustand"
import { useErrorTexts } from "@/lib/api/errorTexts"
import { durations } from "@/theme/tokens"
import { Icon, type IconName } from "../primitives/Icon"
import { Text } from "../primitives/Text"
import { announce } from "./useAnnouncement"

const SHOWN_MILLISECONDS = 2_500
// Below the header, so that the bag's count stays in sight.
const TOP_OFFSET = 60

const useShown = create<{ toast?: { message: string; icon: IconName } }>(() => ({}))

export function showToast(message: string, icon: IconName = "check") {
  useShown.setState({ toast: { message, icon } })
  announce(message)
}

/** For a failed action that has no place of its own on the screen. */
export function useFailureToast() {
  const textsOf = useErrorTexts()
  return (error: unknown) => showToast(textsOf(error).message, "alert-circle")
}

export function ToastOutlet() {
  const { toast } = useShown()
  const insets = useSafeAreaInsets()
  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(() => useShown.setState({ toast: undefined }), SHOWN_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ top: insets.top + TOP_OFFSET }}
    >
      {toast && (
        <Animated.View key={toast.message} entering={FadeInUp.duration(durations.normal)} style={{ maxWidth: "100%" }}>
          <View className="flex-row items-center gap-2.5 rounded-sheet bg-ink px-4 py-3">
            <Icon name={toast.icon} size={18} colour="surface" />
            <Text size="small" weight="semibold" tone="surface" className="shrink">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  )
}
