import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useErrorTexts } from "@/lib/api/errorTexts"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useLanguage } from "@/lib/i18n/language"
import { useGo } from "@/lib/navigation/useGo"
import { space } from "@/theme/tokens"
import { Notice } from "@/ui/feedback/Notice"
import { KEYBOARD_CLEARANCE } from "@/ui/layout/Page"
import { Badge } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { Heading, Text } from "@/ui/primitives/Text"
import { useConsole } from "../place"
import { useKitTexts } from "../texts"
import { useRoom } from "../useRoom"
import { ReportFailure } from "./actions"
import type { Status } from "./Panel"

const SIDE_WIDTH = 288

interface TitleProps {
  title: string
  subtitle?: string
  badge?: Status
  /** Small buttons beside the title. */
  actions?: ReactNode
}

interface Props extends TitleProps {
  /** Cards for a narrow second column. They follow the others where there is no room for it. */
  side?: ReactNode
  /** Pinned to the bottom. */
  footer?: ReactNode
  children: ReactNode
}

/** A record's scrolling page of cards, which keeps the focused field above the keyboard. */
export function RecordPage({ side, footer, children, ...title }: Props) {
  const t = useCommonTexts()
  const textsOf = useErrorTexts()
  const { bottom } = useSafeAreaInsets()
  const { hasSideColumn, scale } = useRoom()
  const [failure, setFailure] = useState<unknown>()
  const hasFoot = Boolean(footer) || failure !== undefined

  return (
    <ReportFailure value={setFailure}>
      <KeyboardAwareScrollView tabIndex={0} keyboardShouldPersistTaps="handled" bottomOffset={KEYBOARD_CLEARANCE}>
        <View className="w-full max-w-shop gap-3 self-center p-4" style={{ marginBottom: hasFoot ? 0 : bottom }}>
          <WayBack />
          <Title {...title} />
          <View className={hasSideColumn ? "flex-row items-start gap-3" : "gap-3"}>
            <View className={hasSideColumn ? "flex-1 gap-3" : "gap-3"}>{children}</View>
            {side && (
              <View className="gap-3" style={{ width: hasSideColumn ? SIDE_WIDTH * scale : undefined }}>
                {side}
              </View>
            )}
          </View>
        </View>
      </KeyboardAwareScrollView>
      {hasFoot && (
        <View
          className="gap-3 border-t border-border bg-surface px-4 pt-3"
          style={{ paddingBottom: Math.max(bottom, space.cards) }}
        >
          {failure !== undefined && (
            <Notice
              kind="danger"
              message={textsOf(failure).message}
              action={{ label: t("close"), onPress: () => setFailure(undefined) }}
            />
          )}
          {footer}
        </View>
      )}
    </ReportFailure>
  )
}

function Title({ title, subtitle, badge, actions }: TitleProps) {
  return (
    <View className="gap-1">
      <View className="min-h-9 justify-center">
        <Heading level={2} size="title">
          {title}
        </Heading>
      </View>
      {[badge, subtitle, actions].some(Boolean) && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {badge && <Badge {...badge} />}
            {subtitle ? (
              <Text selectable size="small" tone="secondary" className="shrink">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions && <View className="max-w-full flex-row flex-wrap gap-2">{actions}</View>}
        </View>
      )}
    </View>
  )
}

function WayBack() {
  const t = useKitTexts()
  const go = useGo()
  const language = useLanguage()
  const { cameFrom } = useConsole()
  if (useRoom().isStacked || !cameFrom) return null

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
