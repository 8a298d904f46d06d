import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { Unreachable } from "@/lib/api/errors"
import { Loaded } from "../feedback/Loaded"
import { FailureNotice } from "../feedback/Notice"
import { Spinner } from "../feedback/Skeleton"
import { usePullToRefresh } from "../feedback/usePullToRefresh"
import { Heading } from "../primitives/Text"
import { CardList } from "./CardList"

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>
  title: string
  /** Shown between the title and the cards. */
  action?: ReactNode
  empty: ReactNode
  children: (item: Item) => ReactNode
}

/** A screen of cards that come page by page, with its loading, empty and failed states. */
export function PagedCards<Item extends { id: string }>({ query, title, action, empty, children }: Props<Item>) {
  const { error, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, isRefetchError } = query
  const refresh = usePullToRefresh(query.refetch)
  const fetchMore = () => void (hasNextPage && !isFetching && query.fetchNextPage())

  const header = (
    <>
      <Heading>{title}</Heading>
      {action}
      {/* The offline bar already says it when there is no connection. */}
      {isRefetchError && !(error instanceof Unreachable) && <FailureNotice error={error} onRetry={refresh.onRefresh} />}
    </>
  )
  const footer = isFetchingNextPage ? (
    <Spinner />
  ) : (
    isFetchNextPageError && <FailureNotice error={error} onRetry={fetchMore} />
  )

  return (
    <Loaded query={query}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items)
        if (items.length === 0) return empty
        return (
          <CardList
            {...refresh}
            items={items}
            keyOf={({ id }) => id}
            header={header}
            footer={footer}
            onEndReached={fetchMore}
          >
            {children}
          </CardList>
        )
      }}
    </Loaded>
  )
}
