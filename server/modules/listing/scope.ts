import { readEan } from "@zwirn/contract/ean"
import type { Filter } from "@zwirn/contract/listing/filter"
import type { Selection } from "@zwirn/contract/listing/routes"
import { categorySlug } from "#modules/catalogue/categories"
import { interpret } from "#modules/search/interpret"
import { readCampaignFilter } from "#modules/selections/campaigns"
import { readTrend } from "#modules/selections/trends"
import type { Context } from "#platform/context"
import { prepared, type Queryable } from "#platform/database/database"
import type { Audience } from "#platform/http/viewer"
import type { Criteria } from "./conditions"

/** What a text finds. */
interface Found {
  all: Criteria
  /** The same, divided by relevance, best first. */
  tiers: Criteria[]
  correctedQuery: string | null
}

export interface Scope {
  /** The shopper's own filter, and what their text finds. */
  chosen: Criteria
  found: Found
  /** What the campaign and the trend ask for. */
  given: Criteria[]
}

const NOTHING: Criteria = { colourwayId: 0 }

const equallyRelevant = (all: Criteria): Found => ({ all, tiers: [all], correctedQuery: null })

// If that very size is sold out, the colour's other sizes are the next best answer.
const BY_EAN = prepared(`
  SELECT colourway_id AS "colourwayId", ARRAY(SELECT size_key WHERE online_stock > 0) AS size FROM variants WHERE ean = $1`)

async function find(db: Queryable, text: string | undefined): Promise<Found> {
  if (!text) return equallyRelevant({})
  const { ean } = readEan(text)
  if (ean) return equallyRelevant((await db.first<Criteria>(BY_EAN, [ean])) ?? NOTHING)

  const search = await interpret(db, text)
  if (!search) return equallyRelevant(NOTHING)
  const { tiers, filter, correctedQuery } = search
  if (tiers.length === 0) return { ...equallyRelevant(filter), correctedQuery }
  return {
    all: { ...filter, terms: tiers.at(-1) },
    tiers: tiers.map((terms, tier) => ({ ...filter, terms: tier > 0 ? `${terms} & !(${tiers[tier - 1]})` : terms })),
    correctedQuery,
  }
}

const withSlug = (filter: Filter): Criteria => ({
  ...filter,
  category: filter.category && categorySlug(filter.category),
})

/** Everything that a list must meet. Refuses a campaign that is not open to this audience. */
export async function readScope(context: Context, selection: Selection, audience: Audience): Promise<Scope> {
  const { campaign, trend, q, ...chosen } = selection
  const filters = [
    ...(campaign ? [await readCampaignFilter(context, campaign, audience)] : []),
    ...(trend ? [(await readTrend(context, trend, audience)).filter] : []),
  ]
  const given: Criteria[] = []
  for (const filter of filters) given.push(withSlug(filter), (await find(context.db, filter.q)).all)
  return { chosen: withSlug(chosen), found: await find(context.db, q), given }
}
