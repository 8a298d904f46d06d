import { MutationCache, QueryCache, QueryClient, type Query } from "@tanstack/react-query"
import { probeServer } from "./connectivity"
import { TimedOut } from "./errors"
import { isLongList, shortenList } from "./longLists"

export const KEEP_MILLISECONDS = 14 * 24 * 3600_000
const JUST_NOW_MILLISECONDS = 2_000

// A time-out is either one slow call or dead reception. A probe tells which.
const probeAfterTimeOut = { onError: (error: Error) => error instanceof TimedOut && probeServer() }

export const queryClient = new QueryClient({
  queryCache: new QueryCache(probeAfterTimeOut),
  mutationCache: new MutationCache(probeAfterTimeOut),
  defaultOptions: {
    // Calls are tried even when the app believes it is offline, and fail at once: a screen never waits in silence.
    queries: {
      networkMode: "always",
      // A server that fails some calls and answers others seems to go and come, and must not be asked in a loop.
      refetchOnReconnect: (query) => !isLongList(query.state.data) && query.isStaleByTime(JUST_NOW_MILLISECONDS),
      refetchOnWindowFocus: (query) => !isLongList(query.state.data),
      retry: false,
      staleTime: 60_000,
      gcTime: KEEP_MILLISECONDS,
    },
    // A mutation's variables can hold a password, so they go when its screen does.
    mutations: { networkMode: "always", gcTime: 0 },
  },
})

queryClient.getQueryCache().subscribe(({ type, query }: { type: string; query: Query }) => {
  if (type === "observerRemoved" && query.getObserversCount() === 0) shortenList(query)
})
