import { loadMore, type Pages } from "@/lib/api/pages"
import { FailureNotice } from "./Notice"
import { Spinner } from "./Skeleton"

/** The foot of a list: that more is on its way, or why it didn't come. */
export function NextPage({ pages }: { pages: Pages }) {
  if (pages.isFetchingNextPage) return <Spinner />
  return <FailureNotice error={pages.isFetchNextPageError && pages.error} onRetry={() => loadMore(pages)} />
}

/** The same for a list that is only a part of its screen, and so has to speak of its first page too. */
export function AnyPage({
  pages,
}: {
  pages: Pages & { isLoading: boolean; isLoadingError: boolean; refetch: () => unknown }
}) {
  if (pages.isLoading) return <Spinner />
  if (pages.isLoadingError) return <FailureNotice error={pages.error} onRetry={() => void pages.refetch()} />
  return <NextPage pages={pages} />
}
