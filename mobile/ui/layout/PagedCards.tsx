import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"
import { Unreachable } from "@/lib/api/errors"
import { loadMore } from "@/lib/api/pages"
import { Loaded } from "../feedback/Loaded"
import { NextPage } from "../feedback/NextPage"
import { FailureNotice } from "../feedback/Notice"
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
  const { error, isRefetchError } = query
  const refresh = usePullToRefresh(query.refetch)

  const header = (
    <>
      <Heading>{title}</Heading>
      {action}
      {/* The offline bar already says it when there is no connection. */}
      {isRefetchError && !(error instanceof Unreachable) && <FailureNotice error={error} onRetry={refresh.onRefresh} />}
    </>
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
            footer={<NextPage pages={query} />}
            onEndReached={() => loadMore(query)}
          >
            {children}
          </CardList>
        )
      }}
    </Loaded>
  )
}
