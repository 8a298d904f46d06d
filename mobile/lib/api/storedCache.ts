import AsyncStorage from "@react-native-async-storage/async-storage"
import { focusManager, type Query } from "@tanstack/react-query"
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from "@tanstack/react-query-persist-client"
import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { takingTurns } from "../takingTurns"
import { isLongList, shortened } from "./longLists"
import { GUEST, isStaffKey, ownerOfKey } from "./queries"
import { KEEP_MILLISECONDS, queryClient } from "./queryClient"

/** Raise this when a cached answer changes its shape. The old cache is then dropped. */
const CACHE_VERSION = "1"

// Android can't read back a value above 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 600_000
const WRITE_DELAY_MILLISECONDS = 1_000

/** These outrank all other answers, and each outranks those before it. */
const PRECIOUS = [orderRoutes.order, listingRoutes.categories, orderRoutes.list, favouriteRoutes.list, homeRoutes.home]

const rankOf = ({ queryKey }: Pick<Query, "queryKey">) => PRECIOUS.findIndex(({ path }) => path === queryKey[0])

/** Keeps what fits: the precious answers first, and then the most recent. */
function serialize({ clientState, ...client }: PersistedClient) {
  let room = MAX_CHARACTERS
  const queries = clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      // An answer is kept even though its last refresh failed, but that failure is not.
      state: { ...state, data: shortened(state.data), status: "success", error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => rankOf(b) - rankOf(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length
      if (size > room) return false
      room -= size
      return true
    })
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

const KEY = "zwirn.cache"

// TanStack's own persister has a throttle that a sign-out can't cut short, and that stalls when the clock is set back.
const persister: Persister = {
  // On a full phone the older copy has to go, since it may be someone else's.
  persistClient: (client) => AsyncStorage.setItem(KEY, serialize(client)).catch(() => AsyncStorage.removeItem(KEY)),
  removeClient: () => AsyncStorage.removeItem(KEY),
  async restoreClient() {
    const stored = await AsyncStorage.getItem(KEY)
    return stored ? (JSON.parse(stored) as PersistedClient) : undefined
  },
}
const storage = { queryClient, persister, buster: CACHE_VERSION }

export async function restoreCache() {
  // A damaged cache has been removed by the time this fails, and the app starts with an empty one.
  await persistQueryClientRestore({ ...storage, maxAge: KEEP_MILLISECONDS }).catch(() => queryClient.clear())
  await queryClient.invalidateQueries()
}

let storedOwner = GUEST

// An answer can still arrive for someone who has signed out.
const shouldDehydrateQuery = ({ queryKey, state, meta }: Query) =>
  ownerOfKey(queryKey) === storedOwner &&
  !meta?.fleeting &&
  !isStaffKey(queryKey) &&
  state.dataUpdatedAt > Date.now() - KEEP_MILLISECONDS

const inTurn = takingTurns()
let nextWrite: ReturnType<typeof setTimeout> | undefined

function writeNow() {
  clearTimeout(nextWrite)
  nextWrite = undefined
  return inTurn(() => persistQueryClientSave({ ...storage, dehydrateOptions: { shouldDehydrateQuery } }))
}

/** Writes the cache to the phone soon after it changes, and at once when the app is left. Gives the way to stop. */
export function keepCacheStored() {
  const stopFollowingCache = queryClient.getQueryCache().subscribe((event) => {
    const changesAnswers = event.type === "removed" || (event.type === "updated" && event.action.type === "success")
    // The far pages of a list are not stored, so scrolling sets off no writes.
    if (!changesAnswers || event.query.meta?.fleeting || isLongList(event.query.state.data)) return
    nextWrite ??= setTimeout(() => void writeNow(), WRITE_DELAY_MILLISECONDS)
  })
  const catchUp = () => void (nextWrite && writeNow())
  const stopFollowingFocus = focusManager.subscribe(catchUp)

  return () => {
    stopFollowingCache()
    stopFollowingFocus()
    catchUp()
  }
}

/** Takes everyone else's answers out of memory and off the phone. */
export function keepOnlyAnswersFor(owner: string) {
  storedOwner = owner
  queryClient.removeQueries({ predicate: ({ queryKey }) => ownerOfKey(queryKey) !== owner })
  return writeNow()
}
