import { cva } from "class-variance-authority"
import { View } from "react-native"
import { Refused } from "@/lib/api/errors"
import { useErrorTexts } from "@/lib/api/errorTexts"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { FirstLine } from "../layout/FirstLine"
import { Icon, type IconName } from "../primitives/Icon"
import { Text } from "../primitives/Text"
import { TextLink } from "../primitives/TextLink"
import { useAnnouncement } from "./useAnnouncement"

const notice = cva("flex-row gap-2.5 rounded-card p-3", {
  variants: {
    kind: { info: "bg-raised", success: "bg-success-pale", warning: "bg-warning-pale", danger: "bg-danger-pale" },
  },
})

const KINDS = {
  info: { icon: "info", tone: "secondary" },
  success: { icon: "check-circle", tone: "success-ink" },
  warning: { icon: "alert-triangle", tone: "warning-ink" },
  danger: { icon: "alert-circle", tone: "danger-ink" },
} as const

interface Props {
  kind: keyof typeof KINDS
  message: string
  icon?: IconName
  action?: { label: string; onPress: () => void }
}

export function Notice({ kind, message, icon = KINDS[kind].icon, action }: Props) {
  const { tone } = KINDS[kind]
  const isUrgent = kind === "warning" || kind === "danger"
  useAnnouncement(kind === "info" ? undefined : message)

  return (
    <View className={notice({ kind })}>
      <FirstLine of="small">
        <Icon name={icon} size={18} colour={tone} />
      </FirstLine>
      <View className="flex-1">
        <Text role={isUrgent ? "alert" : undefined} size="small" tone={tone}>
          {message}
        </Text>
        {action && <TextLink {...action} tone={tone} className="-mb-3 -mt-1 self-start" />}
      </View>
    </View>
  )
}

/** Says why something failed, if it did. Unless the server has objected, it offers another try. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const t = useCommonTexts()
  const textsOf = useErrorTexts()
  if (!error) return null

  const isObjection = error instanceof Refused && error.status < 500
  const action = !isObjection && onRetry ? { label: t("retry"), onPress: onRetry } : undefined
  return <Notice kind="danger" message={textsOf(error).message} action={action} />
}
