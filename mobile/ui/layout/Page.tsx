import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { space, widths } from "@/theme/tokens"
import { Heading, Text } from "../primitives/Text"
import { PinnedBar } from "./PinnedBar"
import { SpreadRow } from "./SpreadRow"
import { useColumn } from "./useColumn"

// Room for a field's error and the next control above the keyboard.
export const KEYBOARD_CLEARANCE = 96

// In a lower window, or with large text, a pinned footer would leave no room for the page. It then scrolls with it.
const MIN_HEIGHT_TO_PIN = 480

/** The width of a page's content. */
export const usePageWidth = () => Math.min(useColumn().width, widths.form) - 2 * space.page

interface Props {
  title?: string
  /** Shown beside the title, such as a status. */
  aside?: ReactNode
  intro?: string
  /** Grey carries cards, and white carries a form. */
  ground?: "grey" | "white"
  footer?: ReactNode
  children: ReactNode
}

/** A scrolling screen in a narrow column, which keeps the focused field above the keyboard. */
export function Page({ title, aside, intro, ground = "grey", footer, children }: Props) {
  const { bottom } = useSafeAreaInsets()
  const { height, fontScale } = useWindowDimensions()
  const isPinned = height / fontScale >= MIN_HEIGHT_TO_PIN
  const bar = footer && <PinnedBar>{footer}</PinnedBar>

  return (
    <View className={ground === "grey" ? "flex-1 bg-base" : "flex-1 bg-surface"}>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ flexGrow: 1, justifyContent: "space-between", paddingBottom: footer ? 0 : bottom }}
      >
        <View className="w-full max-w-form gap-3 self-center p-4 pb-6">
          {title ? (
            <SpreadRow>
              <Heading className="shrink">{title}</Heading>
              {aside}
            </SpreadRow>
          ) : null}
          {intro ? (
            <Text tone="secondary" className="mb-1">
              {intro}
            </Text>
          ) : null}
          {children}
        </View>
        {!isPinned && bar}
      </KeyboardAwareScrollView>
      {isPinned && bar}
    </View>
  )
}
