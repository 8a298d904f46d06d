import type { ReactNode } from "react"
import { Pressable, ScrollView, StyleSheet, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { css, useReducedMotion } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { durations, space, widths } from "@/theme/tokens"
import { IconButton } from "../primitives/IconButton"
import { Heading } from "../primitives/Text"
import { Overlay } from "./Overlay"
import { PinnedBar } from "./PinnedBar"

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
  panel: { width: "100%", maxWidth: widths.form, flexShrink: 1 },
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
  footer?: ReactNode
  children: ReactNode
}

/** Rises over the screen for as long as it is rendered. A tap outside closes it. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const t = useCommonTexts()
  const insets = useSafeAreaInsets()
  const isStill = useReducedMotion()

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Animated.View
          style={[styles.panel, { marginTop: insets.top + space.page * 2, zIndex: 1 }, !isStill && motion.rise]}
        >
          <View className="shrink rounded-t-sheet bg-surface">
            <View className="flex-row items-center justify-between py-2 pl-4 pr-2">
              <Heading level={2} className="shrink">
                {title}
              </Heading>
              <IconButton icon="x" label={t("close")} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-4" style={{ paddingBottom: space.page + (footer ? 0 : insets.bottom) }}>
                {children}
              </View>
            </ScrollView>
            {footer && <PinnedBar>{footer}</PinnedBar>}
          </View>
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-ink/50" />
      </KeyboardAvoidingView>
    </Overlay>
  )
}
