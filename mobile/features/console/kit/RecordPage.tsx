import type { ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useLanguage } from "@/lib/i18n/language"
import { useGo } from "@/lib/navigation/useGo"
import { space } from "@/theme/tokens"
import { KEYBOARD_CLEARANCE } from "@/ui/layout/Page"
import { Badge, type BadgeLook } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { Heading, Text } from "@/ui/primitives/Text"
import { useConsoleTexts } from "../texts"
import { useConsole } from "./place"

interface Props {
  title: string
  subtitle?: string
  badge?: { label: string; look: BadgeLook } | false
  /** Small buttons beside the title. */
  actions?: ReactNode
  /** Cards for a narrow second column. They follow the others where there is no room for it. */
  side?: ReactNode
  /** Pinned to the bottom. */
  footer?: ReactNode
  children: ReactNode
}

/** A record's scrolling page of cards, which keeps the focused field above the keyboard. */
export function RecordPage({ title, subtitle, badge, actions, side, footer, children }: Props) {
  const { bottom } = useSafeAreaInsets()
  const { hasSideColumn } = useConsole()
  return (
    <>
      <KeyboardAwareScrollView tabIndex={0} keyboardShouldPersistTaps="handled" bottomOffset={KEYBOARD_CLEARANCE}>
        <View className="w-full max-w-shop gap-3 self-center p-4" style={{ marginBottom: footer ? 0 : bottom }}>
          <WayBack />
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
            <View className="max-w-full gap-0.5">
              <View className="min-h-9 flex-row flex-wrap items-center gap-x-3 gap-y-1">
                <Heading level={2} size="title" className="shrink">
                  {title}
                </Heading>
                {badge && <Badge {...badge} />}
              </View>
              {subtitle ? (
                <Text selectable size="small" tone="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions && <View className="max-w-full flex-row flex-wrap gap-2">{actions}</View>}
          </View>
          <View className={hasSideColumn ? "flex-row items-start gap-3" : "gap-3"}>
            <View className={hasSideColumn ? "flex-1 gap-3" : "gap-3"}>{children}</View>
            {side && <View className={hasSideColumn ? "w-72 gap-3" : "gap-3"}>{side}</View>}
          </View>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <View
          className="gap-3 border-t border-border bg-surface px-4 pt-3"
          style={{ paddingBottom: Math.max(bottom, space.cards) }}
        >
          {footer}
        </View>
      )}
    </>
  )
}

function WayBack() {
  const t = useConsoleTexts()
  const go = useGo()
  const language = useLanguage()
  const { cameFrom, isStacked } = useConsole()
  if (!cameFrom || isStacked) return null

  const label = t("backTo", { section: cameFrom[language] })
  return (
    <Button
      variant="outline"
      size="small"
      icon="chevron-left"
      label={label}
      onPress={() => go.goBack()}
      className="self-start"
    />
  )
}
