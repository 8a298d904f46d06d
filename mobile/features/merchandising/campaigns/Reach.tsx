import { keepPreviousData } from "@tanstack/react-query"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import type { RouteInput } from "@zwirn/contract/route"
import { View } from "react-native"
import { live } from "@/features/consoleKit/api"
import { Remark } from "@/features/consoleKit/forms/Remark"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { Text } from "@/ui/primitives/Text"
import { useCampaignTexts } from "./texts"

export function Reach(campaign: RouteInput<typeof alertRoutes.reach>) {
  const t = useCampaignTexts()
  const { dayAndTime } = useFormats()
  const query = useRouteQuery(alertRoutes.reach, campaign, { ...live, placeholderData: keepPreviousData })
  const { subscribers = 0, reached = 0, notifiedAt } = query.data ?? {}

  return (
    <Panel title={t("reach")}>
      {query.isPending && <Spinner />}
      <FailureNotice error={query.isLoadingError && query.error} onRetry={() => void query.refetch()} />
      {notifiedAt ? <Remark hint={t("notified", { time: dayAndTime(notifiedAt) })} /> : null}
      {notifiedAt === null && (
        <View accessible>
          <Text size="title" weight="bold">
            {t("people", { count: reached })}
          </Text>
          <Remark hint={t("alerted", { count: reached })} />
        </View>
      )}
      {notifiedAt === null && subscribers > reached && (
        <Notice kind="warning" message={t("notReached", { people: t("people", { count: subscribers - reached }) })} />
      )}
    </Panel>
  )
}
