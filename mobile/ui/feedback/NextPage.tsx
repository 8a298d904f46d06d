import { loadMore, type Pages } from "@/lib/api/pages"
import { FailureNotice } from "./Notice"
import { Spinner } from "./Skeleton"

/** The foot of a list: that more is on its way, or why it didn't come. */
export function NextPage({ pages }: { pages: Pages }) {
  if (pages.isFetchingNextPage) return <Spinner />
  return <FailureNotice error={pages.isFetchNextPageError && pages.error} onRetry={() => loadMore(pages)} />
}
