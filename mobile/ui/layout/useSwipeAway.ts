import { usePanGesture } from "react-native-gesture-handler"
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { durations } from "@/theme/tokens"

const FAR_ENOUGH = 96
const FAST_ENOUGH = 800

/** Lets a panel follow a finger downwards. It closes after a long or a quick swipe, and else slides back. */
export function useSwipeAway(onClose: () => void) {
  const drop = useSharedValue(0)
  const gesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => {
      "worklet"
      drop.set(Math.max(translationY, 0))
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      "worklet"
      if (!canceled && (translationY > FAR_ENOUGH || velocityY > FAST_ENOUGH)) scheduleOnRN(onClose)
      else drop.set(withTiming(0, { duration: durations.normal }))
    },
  })
  return { gesture, following: useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] })) }
}
