import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { isFinalRefusal } from "@/lib/api/errors"
import { useErrorTexts } from "@/lib/api/errorTexts"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useLanguage } from "@/lib/i18n/language"
import { useGo } from "@/lib/navigation/useGo"
import { Notice } from "@/ui/feedback/Notice"
import { KEYBOARD_CLEARANCE } from "@/ui/layout/Page"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Badge } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { Heading, Text } from "@/ui/primitives/Text"
import { useConsole } from "../place"
import { useKitTexts } from "../texts"
import { useRoom } from "../useRoom"
import { ReportFailure, type FailedAction } from "./ActionButton"
import { Foot } from "./Foot"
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
  const { bottom } = useSafeAreaInsets()
  const { hasSideColumn, scale } = useRoom()
  const [failure, setFailure] = useState<FailedAction>()
  const [footHeight, setFootHeight] = useState(0)
  const hasFoot = Boolean(footer) || failure !== undefined

  return (
    <ReportFailure value={setFailure}>
      <KeyboardAwareScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        bottomOffset={KEYBOARD_CLEARANCE + (hasFoot ? footHeight : 0)}
      >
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
        <Foot onRise={setFootHeight}>
          {failure && <Failed {...failure} onClose={() => setFailure(undefined)} />}
          {footer}
        </Foot>
      )}
    </ReportFailure>
  )
}

function Failed({ error, retry, onClose }: FailedAction & { onClose: () => void }) {
  const t = useCommonTexts()
  const { message } = useErrorTexts()(error)
  const canRetry = retry !== undefined && !isFinalRefusal(error)

  function answer() {
    onClose()
    if (canRetry) retry()
  }
  return <Notice kind="danger" message={message} action={{ label: t(canRetry ? "retry" : "close"), onPress: answer }} />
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
        <SpreadRow>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {badge && <Badge {...badge} look={badge.look === "neutral" ? "surface" : badge.look} />}
            {subtitle ? (
              <Text selectable size="small" tone="secondary" className="shrink">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions && <View className="max-w-full flex-row flex-wrap gap-2 py-1">{actions}</View>}
        </SpreadRow>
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
