import { useImperativeHandle, type Ref } from "react"
import { View } from "react-native"
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler"
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { durations } from "@/theme/tokens"
import { Picture } from "@/ui/media/Picture"

const MAX_ZOOM = 4
const TAP_ZOOM = 2.5
const SWIPE_DISTANCE = 60
const TIMING = { duration: durations.normal }

export interface ZoomHandle {
  zoomBy(factor: number): void
}

/** Keeps the picture's edge from being dragged into view. */
function within(offset: number, length: number, zoom: number) {
  "worklet"
  const slack = (length * (zoom - 1)) / 2
  return clamp(offset, -slack, slack)
}

interface Props {
  source: string | undefined
  width: number
  height: number
  /** Gets 1 for the next picture, and -1 for the one before. */
  onSwipe: (step: number) => void
  ref: Ref<ZoomHandle>
}

/** Zooms by pinch and by double tap, and pans while zoomed. */
export function ZoomedPicture({ source, width, height, onSwipe, ref }: Props) {
  const zoom = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)
  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => zoom.set(withTiming(clamp(zoom.get() * factor, 1, MAX_ZOOM), TIMING)),
  }))

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      "worklet"
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM))
    },
  })
  const swipe = usePanGesture({
    maxPointers: 1,
    onDeactivate: ({ translationX, canceled }) => {
      "worklet"
      const isSwipe = !canceled && zoom.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX))
    },
  })
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      "worklet"
      x.set(within(x.get() + changeX, width, zoom.get()))
      y.set(within(y.get() + changeY, height, zoom.get()))
    },
  })
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: (tap) => {
      "worklet"
      const isZoomed = zoom.get() > 1
      zoom.set(withTiming(isZoomed ? 1 : TAP_ZOOM, TIMING))
      x.set(withTiming(isZoomed ? 0 : (width / 2 - tap.x) * (TAP_ZOOM - 1), TIMING))
      y.set(withTiming(isZoomed ? 0 : (height / 2 - tap.y) * (TAP_ZOOM - 1), TIMING))
    },
  })
  const gesture = useSimultaneousGestures(pinch, swipe, pan, doubleTap)

  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width, zoom.get()) },
      { translateY: within(y.get(), height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }))

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="overflow-hidden">
        <Animated.View style={zoomed}>
          <Picture
            source={source}
            width={width}
            height={height}
            drawnWidth={width * MAX_ZOOM}
            contentFit="contain"
            allowDownscaling={false}
            bare
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
