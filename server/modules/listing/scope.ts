import type { Filter } from "@zwirn/contract/listing/filter"
import type { Selection } from "@zwirn/contract/listing/routes"
import { readCampaignFilter } from "#modules/selections/campaigns"
import { readTrend } from "#modules/selections/trends"
import type { Context } from "#platform/context"
import type { Audience } from "#platform/http/viewer"

export interface Scope {
  /** The shopper's own filter. */
  chosen: Filter
  /** Those of the campaign and the trend. */
  given: Filter[]
}

/** Everything that a list must meet. Refuses a campaign that is not open to this audience. */
export async function readScope(context: Context, selection: Selection, audience: Audience): Promise<Scope> {
  const { campaign, trend, ...chosen } = selection
  const given = [
    ...(campaign ? [await readCampaignFilter(context, campaign, audience)] : []),
    ...(trend ? [(await readTrend(context, trend, audience)).filter] : []),
  ]
  return { chosen, given }
}
