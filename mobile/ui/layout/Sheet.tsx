import { cva } from "class-variance-authority"
import type { ReactNode } from "react"
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { css, useReducedMotion } from "react-native-reanimated"
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { durations, space, widths } from "@/theme/tokens"
import { IconButton } from "../primitives/IconButton"
import { Heading } from "../primitives/Text"
import { Overlay } from "./Overlay"
import { PinnedBar } from "./PinnedBar"
import { useSwipeAway } from "./useSwipeAway"

const HEADER_CLEARANCE = 56

const surface = cva("shrink grow overflow-hidden rounded-t-sheet bg-surface", {
  variants: { floats: { true: "rounded-b-sheet" } },
})

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  centred: { justifyContent: "center" },
  panel: { width: "100%", maxWidth: widths.form, flexShrink: 1, zIndex: 1 },
  full: { flexGrow: 1 },
})

const motion = css.create({
  rise: {
    animationName: { from: { transform: [{ translateY: 120 }] } },
    animationDuration: durations.slow,
    animationTimingFunction: "ease-out",
  },
})

interface Props {
  title: string
  onClose: () => void
  /** Keeps the whole height, so that a search field stays in place while its results come and go. */
  tall?: boolean
  footer?: ReactNode
  children: ReactNode
}

/** Rises over the screen, and on a tablet floats in its middle. A tap outside or a swipe down its head closes it. */
export function Sheet({ title, onClose, tall, footer, children }: Props) {
  const t = useCommonTexts()
  const insets = useSafeAreaInsets()
  const isStill = useReducedMotion()
  const { gesture, following } = useSwipeAway(onClose)
  const panel = [styles.panel, tall && styles.full]
  const { width, height } = useWindowDimensions()
  const floats = Math.min(width, height) > widths.form
  const margins = floats
    ? { marginTop: insets.top + HEADER_CLEARANCE, marginBottom: insets.bottom + space.page }
    : { marginTop: insets.top + space.cards }
  const ownInsets = floats ? { ...insets, bottom: 0 } : insets

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, floats && styles.centred]}>
        <Animated.View style={[panel, margins, !isStill && motion.rise]}>
          <Animated.View style={[panel, following]}>
            <View className={surface({ floats })}>
              <GestureDetector gesture={gesture}>
                <View collapsable={false} className="flex-row items-center justify-between pb-2 pl-4 pr-2 pt-3">
                  <View className="absolute inset-x-0 top-1.5 items-center">
                    <View className="h-1 w-9 rounded-full bg-border" />
                  </View>
                  <Heading level={2} className="shrink">
                    {title}
                  </Heading>
                  <IconButton icon="x" label={t("close")} onPress={onClose} />
                </View>
              </GestureDetector>
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4" style={{ paddingBottom: space.page + (footer ? 0 : ownInsets.bottom) }}>
                  {children}
                </View>
              </ScrollView>
              <SafeAreaInsetsContext value={ownInsets}>
                {footer && <PinnedBar>{footer}</PinnedBar>}
              </SafeAreaInsetsContext>
            </View>
          </Animated.View>
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-ink/50" />
      </KeyboardAvoidingView>
    </Overlay>
  )
}
