import type { Alert } from "@zwirn/contract/alerts/alert"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { useEffect } from "react"
import { View } from "react-native"
import { usePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { useInFront } from "@/lib/navigation/useInFront"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Card } from "@/ui/layout/Card"
import { PagedCards } from "@/ui/layout/PagedCards"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Picture } from "@/ui/media/Picture"
import { Badge } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { markRead, openTarget } from "./api"
import { useAlertTexts } from "./texts"

export function AlertsScreen() {
  const t = useAlertTexts()
  const go = useGo()
  const query = usePages(alertRoutes.inbox)
  const toSettings = { label: t("settings"), onPress: () => go.navigate("AlertSettings") }

  // The marks stay for this visit, and are gone at the next.
  const newestUnread = query.data?.pages.flatMap(({ items }) => items).find(({ unread }) => unread)?.id
  const isInFront = useInFront()
  useEffect(() => {
    if (newestUnread && isInFront) void markRead({ alertId: newestUnread, andOlder: true })
  }, [newestUnread, isInFront])

  return (
    <PagedCards
      query={query}
      title={t("title")}
      action={
        <Card padding="rows">
          <LinkRow icon="sliders" {...toSettings} />
        </Card>
      }
      empty={
        <EmptyState icon="bell" title={t("none")} hint={t("noneHint")}>
          <Button {...toSettings} />
        </EmptyState>
      }
    >
      {(alert) => <AlertCard alert={alert} />}
    </PagedCards>
  )
}

function AlertCard({ alert: { title, body, image, target, at, unread } }: { alert: Alert }) {
  const t = useAlertTexts()
  const time = useFormats().dayAndTime(at)
  return (
    <Tappable
      role="link"
      label={[time, unread && t("new"), title, body].filter(Boolean).join(", ")}
      onPress={() => openTarget(target)}
    >
      <Card padding="tight" className="flex-row gap-3">
        <Picture source={image} width={56} contentPosition="right" className="rounded-tile" />
        <View className="flex-1 gap-0.5">
          <SpreadRow className="min-h-6">
            <Text size="caption" tone="muted">
              {time}
            </Text>
            {unread && <Badge look="accent" label={t("new")} />}
          </SpreadRow>
          <Text weight="semibold">{title}</Text>
          <Text size="small" tone="secondary">
            {body}
          </Text>
        </View>
      </Card>
    </Tappable>
  )
}
