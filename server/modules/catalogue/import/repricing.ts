import { keep } from "#modules/feeds/staging"
import type { Transaction } from "#platform/database/database"

const REPRICED = `
  SELECT retired.*
  FROM (SELECT array_agg(id) AS ids, array_agg(price) AS prices, array_agg(sale_price) AS sale_prices,
               array_agg(greatest($1, priced_at)) AS times
        FROM new_prices) AS given,
       retire_prices(ids, prices, sale_prices, times) AS retired`

/**
 * Does for all price changes at once what the variants' trigger would do for each while orders wait. `changes` gives
 * each variant's `id`, `colourway_id` and `priced_at` with its new `price` and `sale_price`. They are kept in
 * `new_prices`, and the caller must set the columns of `repriced`. It has the catalogue's turn, so prices hold still.
 */
export async function retirePrices(tx: Transaction, changes: string, now: Date) {
  await keep(tx, "new_prices", changes)
  await keep(tx, "repriced", REPRICED, [now])
  await tx.run("SET LOCAL zwirn.prices_retired = on")
}
