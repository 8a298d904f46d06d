import type { ReactNode } from "react"
import { endsSession, isFinalRefusal, Unreachable } from "@/lib/api/errors"
import { useErrorTexts } from "@/lib/api/errorTexts"
import { useLastAnswer } from "@/lib/api/useLastAnswer"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { KeepShoppingButton } from "../nav/KeepShoppingButton"
import { Button } from "../primitives/Button"
import { EmptyState } from "./EmptyState"
import { CardsSkeleton } from "./Skeleton"
import { useAnnouncement } from "./useAnnouncement"

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useCommonTexts()
  const { title, hint, message } = useErrorTexts()(error)
  useAnnouncement(message)

  return (
    <EmptyState icon={error instanceof Unreachable ? "wifi-off" : "alert-circle"} title={title} hint={hint}>
      {isFinalRefusal(error) ? <KeepShoppingButton /> : <Button label={t("retry")} onPress={() => void onRetry()} />}
    </EmptyState>
  )
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown }
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** Shows a query's answer, or that it is on its way, or why there is none. A stored answer outranks a failed refresh. */
export function Loaded<Data>({ query: { data, error, refetch }, skeleton = <CardsSkeleton />, children }: Props<Data>) {
  if (data && !isFinalRefusal(error)) return children(data)
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton
}

/** Like `Loaded`, but the form stays while its person signs in again. It needs a `key` if its query can change. */
export function LoadedForm<Data>({ query: { data, error, refetch }, ...props }: Props<Data>) {
  return <Loaded {...props} query={{ data: useLastAnswer(data), error: endsSession(error) ? null : error, refetch }} />
}
