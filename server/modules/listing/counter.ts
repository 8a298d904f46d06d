import type { Facets, listingRoutes } from "@zwirn/contract/listing/routes"
import { LRUCache } from "lru-cache"
import pLimit from "p-limit"
import type { Context } from "#platform/context"
import type { Call } from "#platform/http/endpoint"
import type { Settings } from "#platform/settings"
import { countFacets } from "./facets"
import { readScope } from "./scope"

const LONG_LIST = 1000
const SHARED_MILLISECONDS = 3_000

/**
 * Counts are the dearest reads, so they get only half of the connections, and orders get through. When a sale starts
 * everyone opens the same long list, whose counts are then made once and shared.
 */
export function createCounter({ DATABASE_POOL_SIZE }: Settings) {
  const inTurn = pLimit(Math.floor(DATABASE_POOL_SIZE / 2))
  const shared = new LRUCache<string, Facets>({ max: 50, ttl: SHARED_MILLISECONDS, noUpdateTTL: true })

  return async (context: Context, { input, audience }: Call<typeof listingRoutes.facets>) => {
    const scope = await readScope(context, input, audience)
    const key = JSON.stringify([scope, audience])
    async function count() {
      const facets = shared.get(key) ?? (await countFacets(context.db, scope, audience))
      if (facets.total >= LONG_LIST) shared.set(key, facets)
      return facets
    }
    return shared.get(key) ?? inTurn(count)
  }
}
