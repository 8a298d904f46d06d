import { repeatsRow } from "#modules/feeds/causes"
import { keep } from "#modules/feeds/staging"
import { repeatsGtin } from "./causes"
import type { CatalogueFeed } from "./layout"
import { FACTS } from "./stageCatalogue"

/** The rows that stand for a variant. */
export const OFFERS = "(SELECT * FROM staged WHERE kind = 'variant')"

// Inventory systems give the product a row of its own, whose number its variants name as their parent.
const MARK_PARENTS = `
  UPDATE staged s SET kind = 'addition'
  WHERE kind = 'variant' AND ean IS NULL
    AND (size IS NULL AND colour IS NULL AND (sku = group_key OR sku IS NULL AND price IS NULL)
         OR sku = group_key AND price IS NULL AND NOT names_group)
    AND EXISTS (SELECT FROM ${OFFERS} child
                WHERE child.group_key = s.group_key AND child.names_group AND child.row <> s.row
                  AND (coalesce(child.size, child.colour) IS NOT NULL OR s.price IS NULL))`

const REPEATED_GTINS = `
  UPDATE staged s SET kind = 'refused'
  FROM (SELECT ean, min(row) AS first FROM ${OFFERS} o GROUP BY ean HAVING count(*) > 1) AS repeated
  WHERE s.kind = 'variant' AND s.ean = repeated.ean AND s.row > first
  RETURNING row, 'gtin', first`

const REPEATED_ROWS = `
  UPDATE staged s SET kind = 'refused'
  FROM (SELECT row, min(row) OVER (PARTITION BY group_key, sku, colour_key(colour), size_key) AS first
        FROM ${OFFERS} o WHERE group_key IN (SELECT group_key FROM ${OFFERS} o WHERE ean IS NULL)) AS alike
  WHERE s.row = alike.row AND alike.row > first AND s.ean IS NULL
  RETURNING s.row, CASE WHEN sku IS NULL THEN 'title' ELSE 'sku' END, first`

const firstFacts = Object.keys(FACTS)
  .filter((fact) => !["name", "bare_name"].includes(fact))
  .map((fact) => `first_given(${fact}) AS ${fact}`)

// Titles that differ from row to row name the variant as well.
const GROUPS = `
  SELECT group_key, ${firstFacts.join(", ")}, bool_and(withdrawn) AS withdrawn,
         CASE WHEN min(name) = max(name) THEN min(name) ELSE first_given(coalesce(bare_name, name)) END AS name
  FROM (SELECT * FROM staged WHERE has_facts ORDER BY group_key, is_salvaged NULLS FIRST, row) AS in_order
  GROUP BY group_key`

/** Looks at the file by itself: refuses rows that repeat others, and gathers each product's facts in `groups`. */
export async function sift({ tx, remarks }: CatalogueFeed) {
  await tx.run(MARK_PARENTS)
  await remarks.refuseAll(REPEATED_GTINS, repeatsGtin)
  await remarks.refuseAll(REPEATED_ROWS, repeatsRow)
  await keep(tx, "groups", GROUPS)
}
