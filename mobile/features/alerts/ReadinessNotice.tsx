import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Notice } from "@/ui/feedback/Notice"
import { useSettingsAction } from "@/ui/feedback/useSettingsAction"
import type { Readiness } from "./registration"
import { useAlertTexts } from "./texts"

/** Says why this phone shows no alerts, with the way to change that. */
export function ReadinessNotice({ readiness, onRetry }: { readiness: Readiness; onRetry: () => void }) {
  const t = useAlertTexts()
  const common = useCommonTexts()
  const toSettings = useSettingsAction()
  if (readiness === "ready") return null

  const actions = {
    unasked: { label: t("allow"), onPress: onRetry },
    refused: toSettings,
    failed: { label: common("retry"), onPress: onRetry },
  }
  return <Notice kind="warning" icon="bell-off" message={t(readiness)} action={actions[readiness]} />
}
