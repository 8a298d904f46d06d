import { QueryCache, QueryClient } from "@tanstack/react-query"
import { probeServer } from "./connectivity"
import { TimedOut } from "./errors"

export const KEEP_MILLISECONDS = 14 * 24 * 3600_000

export const queryClient = new QueryClient({
  // A time-out is either one slow call or dead reception. A probe tells which.
  queryCache: new QueryCache({ onError: (error) => error instanceof TimedOut && probeServer() }),
  defaultOptions: {
    // Calls are tried even when the app believes it is offline, and fail at once: a screen never waits in silence.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
      staleTime: 60_000,
      gcTime: KEEP_MILLISECONDS,
    },
    // A mutation's variables can hold a password, so they go when its screen does.
    mutations: { networkMode: "always", gcTime: 0 },
  },
})
