import { useState } from "react"
import { ScrollView } from "react-native"
import Animated, { css, useReducedMotion } from "react-native-reanimated"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useHomeTexts } from "../texts"

// The band moves by the width of one copy and starts again, which can't be seen.
const COPIES = 4

const styles = css.create({
  band: {
    flexDirection: "row",
    animationName: {
      from: { transform: [{ translateX: "0%" }] },
      to: { transform: [{ translateX: `${-100 / COPIES}%` }] },
    },
    animationDuration: 24_000,
    animationTimingFunction: "linear",
    animationIterationCount: "infinite",
  },
})

export function Ticker() {
  const t = useHomeTexts()
  const [isPaused, setPaused] = useState(useReducedMotion())

  return (
    <Tappable
      role="switch"
      label={`${t("ticker")}. ${t("pauseTicker")}`}
      aria-checked={isPaused}
      hitSlop={6}
      onPress={() => setPaused(!isPaused)}
      className="bg-accent py-2"
    >
      {/* A scroll view lets the band be wider than the screen. */}
      <ScrollView
        aria-hidden
        horizontal
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        className="pointer-events-none"
      >
        <Animated.View style={[styles.band, { animationPlayState: isPaused ? "paused" : "running" }]}>
          {Array.from({ length: COPIES }, (_, copy) => (
            <Text
              key={copy}
              size="caption"
              weight="semibold"
              tone="surface"
              className="pl-2.5 uppercase tracking-[1px]"
            >
              {`${t("ticker")}  ·`}
            </Text>
          ))}
        </Animated.View>
      </ScrollView>
    </Tappable>
  )
}
