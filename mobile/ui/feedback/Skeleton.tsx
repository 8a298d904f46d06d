import { cx } from "class-variance-authority"
import { useEffect, useState, type ReactNode } from "react"
import { ActivityIndicator, View, type ViewProps } from "react-native"
import Animated, { css, useReducedMotion } from "react-native-reanimated"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { colours } from "@/theme/tokens"
import { Card } from "../layout/Card"

const styles = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
    animationDuration: 800,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  },
})

const SLOW_MILLISECONDS = 1_000

function SpinnerIfSlow() {
  const [isSlow, setSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MILLISECONDS)
    return () => clearTimeout(timer)
  }, [])
  if (!isSlow) return null

  return (
    <View aria-hidden className="absolute inset-0 max-h-96 items-center justify-center">
      <View className="rounded-full border border-border bg-surface p-3">
        <ActivityIndicator color={colours.ink} />
      </View>
    </View>
  )
}

/** Pulses its `Bone`s, which stand in the shape of what is being loaded. A slow call adds a spinner. */
export function Skeleton({ className, children }: { className?: string; children: ReactNode }) {
  const t = useCommonTexts()
  const isStill = useReducedMotion()
  return (
    <View accessible role="progressbar" aria-label={t("loading")}>
      <Animated.View style={isStill ? undefined : styles.pulse}>
        <View className={className}>{children}</View>
      </Animated.View>
      <SpinnerIfSlow />
    </View>
  )
}

export function Bone({ className, style }: Pick<ViewProps, "className" | "style">) {
  return <View className={cx("rounded-tile bg-border", className)} style={style} />
}

/** Stands for a grey page of cards. */
export function CardsSkeleton() {
  return (
    <View className="flex-1 overflow-hidden bg-base">
      <Skeleton className="w-full max-w-form gap-3 self-center p-4">
        <Bone className="h-[30px] w-40" />
        {Array.from({ length: 3 }, (_, card) => (
          <Card key={card} className="gap-3">
            <Bone className="h-5 w-1/2" />
            <Bone className="h-4 w-4/5" />
            <Bone className="h-14" />
          </Card>
        ))}
      </Skeleton>
    </View>
  )
}

/** Stands for a white page of text or fields. */
export function PageSkeleton() {
  return (
    <Skeleton className="w-full max-w-form gap-6 self-center p-4">
      <Bone className="h-[30px] w-48" />
      {Array.from({ length: 3 }, (_, part) => (
        <View key={part} className="gap-2">
          <Bone className="h-5 w-1/3" />
          <Bone className="h-12" />
        </View>
      ))}
    </Skeleton>
  )
}

export function RowsSkeleton() {
  return (
    <Skeleton className="w-full max-w-shop gap-3 self-center p-4">
      {Array.from({ length: 7 }, (_, row) => (
        <Bone key={row} className="h-12" />
      ))}
    </Skeleton>
  )
}

export function Spinner() {
  const t = useCommonTexts()
  return <ActivityIndicator aria-label={t("loading")} color={colours.ink} className="p-4" />
}
