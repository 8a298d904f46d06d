import { useGo } from "@/lib/navigation/useGo"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useAlertNews } from "./api"
import { useAlertTexts } from "./texts"

/** Leads to the inbox, and says if something there is unread. */
export function AlertsLink() {
  const t = useAlertTexts()
  const go = useGo()
  const count = useAlertNews().data?.unreadCount ?? 0
  return (
    <LinkRow
      icon="bell"
      label={t("title")}
      detail={count > 0 ? t("unread", { count }) : t("linkHint")}
      badge={count > 0 && { look: "accent", label: t("new") }}
      onPress={() => go.navigate("Alerts")}
    />
  )
}
