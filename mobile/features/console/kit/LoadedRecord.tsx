import type { ReactNode } from "react"
import { isFinalRefusal, Unreachable } from "@/lib/api/errors"
import { useErrorTexts } from "@/lib/api/errorTexts"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { CardsSkeleton } from "@/ui/feedback/Skeleton"
import { Button } from "@/ui/primitives/Button"
import { useConsoleTexts } from "../texts"
import { useConsole } from "./place"

/** Unlike the shop's error state, this never leads out of the console. */
export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useCommonTexts()
  const { title, hint } = useErrorTexts()(error)
  return (
    <EmptyState icon={error instanceof Unreachable ? "wifi-off" : "alert-circle"} title={title} hint={hint}>
      <Button label={t("retry")} onPress={() => void onRetry()} />
    </EmptyState>
  )
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  children: (data: Data) => ReactNode
}

/** Shows the chosen record, or that it is on its way, or why there is none. */
export function LoadedRecord<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  // A link with a garbled id is refused as invalid.
  if (isFinalRefusal(error) && [404, 422].includes(error.status)) return <NoSuchRecord />
  if (data) return children(data)
  return error ? <Failure error={error} onRetry={refetch} /> : <CardsSkeleton />
}

export function NoSuchRecord() {
  const t = useConsoleTexts()
  const { moveOn } = useConsole()
  return (
    <EmptyState icon="compass" title={t("gone")}>
      <Button variant="outline" label={t("toOverview")} onPress={() => moveOn(undefined)} />
    </EmptyState>
  )
}
