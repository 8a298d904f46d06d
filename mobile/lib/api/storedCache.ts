import AsyncStorage from "@react-native-async-storage/async-storage"
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client"
import { ownerOfKey } from "./queries"
import { KEEP_MILLISECONDS, queryClient } from "./queryClient"

/** Raise this when a cached answer changes its shape. The old cache is then dropped. */
const CACHE_VERSION = "1"

// Android can't read back a value above 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 600_000

/** Keeps the most recent answers that fit. */
function serialize({ clientState, ...client }: PersistedClient) {
  let room = MAX_CHARACTERS
  const queries = clientState.queries
    // An answer is kept even though its last refresh failed, but that failure is not.
    .map((query) => ({ ...query, state: { ...query.state, status: "success", error: null, fetchFailureReason: null } }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length
      if (size > room) return false
      room -= size
      return true
    })
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "zwirn.cache",
  throttleTime: 2_000,
  serialize,
})
const storage = { queryClient, persister, buster: CACHE_VERSION }

export async function restoreCache() {
  // A damaged cache has been removed by the time this fails, and the app starts with an empty one.
  await persistQueryClientRestore({ ...storage, maxAge: KEEP_MILLISECONDS }).catch(() => queryClient.clear())
  await queryClient.invalidateQueries()
}

/** Writes the cache to the phone as it changes. Gives the way to stop. */
export const keepCacheStored = () =>
  persistQueryClientSubscribe({
    ...storage,
    dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting },
  })

export const keepOnlyAnswersFor = (owner: string) =>
  queryClient.removeQueries({ predicate: ({ queryKey }) => ownerOfKey(queryKey) !== owner })
