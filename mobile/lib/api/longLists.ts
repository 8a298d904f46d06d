import type { InfiniteData, Query } from "@tanstack/react-query"

const KEPT_PAGES = 2

/** A list is refreshed page after page, so one that was scrolled far would cost dozens of calls each time. */
export const isLongList = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" &&
  data !== null &&
  "pageParams" in data &&
  Array.isArray(data.pageParams) &&
  data.pageParams.length > KEPT_PAGES

export const shortened = (data: unknown) =>
  isLongList(data) ? { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) } : data

/** For when nobody is looking at the list's far end. */
export function shortenList(query: Query | undefined) {
  if (query && isLongList(query.state.data)) query.setState({ data: shortened(query.state.data) })
}
