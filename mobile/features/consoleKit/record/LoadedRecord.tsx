import type { ReactNode } from "react"
import { isFinalRefusal } from "@/lib/api/errors"
import { useLastAnswer } from "@/lib/api/useLastAnswer"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { ErrorState } from "@/ui/feedback/Loaded"
import { CardsSkeleton } from "@/ui/feedback/Skeleton"
import { Button } from "@/ui/primitives/Button"
import { useConsole } from "../place"
import { useKitTexts } from "../texts"

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  children: (data: Data) => ReactNode
}

/** Shows the chosen record, or that it is on its way, or why there is none. */
export function LoadedRecord<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const shown = useLastAnswer(data)

  // A link with a garbled id is refused as invalid.
  if (isFinalRefusal(error) && [404, 422].includes(error.status)) return <NoSuchRecord />
  if (shown) return children(shown)
  return error ? <ErrorState error={error} onRetry={refetch} /> : <CardsSkeleton />
}

function NoSuchRecord() {
  const t = useKitTexts()
  const common = useCommonTexts()
  const { moveOn } = useConsole()
  return (
    <EmptyState icon="compass" title={t("gone")} hint={common("deadEndHint")}>
      <Button label={t("toOverview")} onPress={() => moveOn(undefined)} />
    </EmptyState>
  )
}
