import { hash } from "node:crypto"
import { withCheckDigit } from "@zwirn/contract/ean"
import type { Queryable } from "#platform/database/database"

// GS1 leaves the numbers that start with 2 to each company.
const PREFIX = "28"
const DIGITS = 10

/** The same seed always gives the same EAN. */
export function inHouseEan(seed: string) {
  const number = parseInt(hash("sha256", seed).slice(0, 12), 16) % 10 ** DIGITS
  return withCheckDigit(PREFIX + String(number).padStart(DIGITS, "0"))
}

const TAKEN = `
  SELECT row, spare_ean AS ean
  FROM (SELECT row, spare_ean, row_number() OVER (PARTITION BY spare_ean ORDER BY row) AS place
        FROM planned_variants WHERE ean IS NULL AND variant_id IS NULL) AS wanting
  LEFT JOIN variants known ON known.ean = spare_ean
  LEFT JOIN (SELECT ean FROM planned_variants) AS arriving ON arriving.ean = spare_ean
  WHERE place > 1 OR known.ean IS NOT NULL OR arriving.ean IS NOT NULL`

/** Draws again for the few new variants whose in-house EAN another variant has. */
export async function settleInHouseEans(tx: Queryable) {
  const taken = await tx.all<{ row: number; ean: string }>(TAKEN)
  if (taken.length === 0) return
  await tx.run(
    `UPDATE planned_variants SET spare_ean = drawn.ean
     FROM unnest($1::integer[], $2::text[]) AS drawn (row, ean) WHERE drawn.row = planned_variants.row`,
    [taken.map(({ row }) => row), taken.map(({ ean }) => inHouseEan(ean))],
  )
  await settleInHouseEans(tx)
}
