import { useMutation, useMutationState } from "@tanstack/react-query"
import { alertPrefs, toggles, type AlertPrefs } from "@zwirn/contract/alerts/alert"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { api } from "@/lib/api/client"
import { outdate, useAnswerWriter, useRouteQuery } from "@/lib/api/queries"
import { Loaded } from "@/ui/feedback/Loaded"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { IconNote } from "@/ui/primitives/IconNote"
import { SwitchRow } from "@/ui/primitives/SwitchRow"
import { ReadinessNotice } from "./ReadinessNotice"
import { StockWatchList } from "./StockWatches"
import { useAlertTexts } from "./texts"
import { useReadiness } from "./useReadiness"

const ICONS = { sales: "tag", orders: "package", priceDrops: "trending-down" } as const
const CHANGING = [alertRoutes.changePrefs.path]

/** A toggle moves at once, and goes back if the phone or the server says no. */
function usePrefsChange(saved: AlertPrefs, preparePhone: () => Promise<boolean>) {
  const writePrefs = useAnswerWriter(alertRoutes.prefs)
  const change = useMutation({
    mutationKey: CHANGING,
    scope: { id: alertRoutes.changePrefs.path },
    async mutationFn(wish: Partial<AlertPrefs>) {
      const turnsOff = Object.values(wish).includes(false)
      if (turnsOff || (await preparePhone())) await writePrefs({}, await api(alertRoutes.changePrefs, wish))
    },
    onSuccess: () => void outdate(alertRoutes.news),
    // The change may have arrived although its answer didn't.
    onError: () => void outdate(alertRoutes.prefs),
  })
  const wishes = useMutationState({
    filters: { mutationKey: CHANGING, status: "pending" },
    select: ({ state }) => alertPrefs.partial().parse(state.variables),
  })
  return { change, prefs: wishes.reduce<AlertPrefs>((prefs, wish) => ({ ...prefs, ...wish }), saved) }
}

export function AlertSettingsScreen() {
  const query = useRouteQuery(alertRoutes.prefs, {}, { staleTime: 0 })
  return <Loaded query={query}>{(saved) => <Settings saved={saved} />}</Loaded>
}

function Settings({ saved }: { saved: AlertPrefs }) {
  const t = useAlertTexts()
  const { readiness, prepare } = useReadiness()
  const { change, prefs } = usePrefsChange(saved, prepare)
  const isOffHere = readiness === "unasked" ? toggles.some((toggle) => saved[toggle]) : readiness !== "ready"
  const retry = () => change.mutate(change.variables ?? {})

  return (
    <Page title={t("settings")} intro={t("settingsIntro")}>
      <Card padding="rows">
        {toggles.map((toggle) => (
          <SwitchRow
            key={toggle}
            icon={ICONS[toggle]}
            label={t(toggle)}
            detail={t(`${toggle}Hint`)}
            warning={isOffHere && (saved[toggle] || readiness !== "unasked") ? t("offHere") : undefined}
            on={prefs[toggle]}
            onChange={(on) => change.mutate({ [toggle]: on })}
          />
        ))}
      </Card>
      <FailureNotice error={change.error} onRetry={retry} />
      {isOffHere && (
        <ReadinessNotice readiness={readiness} onRetry={readiness === "failed" ? retry : () => change.mutate({})} />
      )}
      <StockWatchList />
      <IconNote icon="clock" text={t("mayBeLate")} />
    </Page>
  )
}
