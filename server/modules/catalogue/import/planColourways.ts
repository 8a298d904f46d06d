import { assignments } from "#modules/feeds/assignments"
import { countRows, keep } from "#modules/feeds/staging"
import type { CatalogueFeed } from "./layout"
import { planPictures } from "./planPictures"

const PLANNED = `
  SELECT named.*, known.id, known.id IS NULL AS is_new
  FROM (SELECT product_id, colour_key, min(row) AS row, min(origin) AS origin,
               (array_agg(colour ORDER BY row))[1] AS colour,
               min(colour_family) AS colour_family, first_given(pictures ORDER BY row) AS pictures
        FROM planned_variants GROUP BY product_id, colour_key) AS named
  LEFT JOIN LATERAL (SELECT min(id) AS id FROM colourways c
                     WHERE c.product_id = named.product_id AND colour_key(c.colour) = named.colour_key) AS known ON true`

// A colourway whose variants all take a new colour or product is renamed, so that outfits keep pointing at it.
const FOLLOW_RENAMES = `
  UPDATE planned_colourways pc SET id = moving.origin, is_new = false
  FROM (SELECT product_id, colour_key, origin, count(*) FROM planned_variants WHERE origin IS NOT NULL GROUP BY 1, 2, 3) AS moving
  WHERE pc.is_new AND moving.product_id = pc.product_id AND moving.colour_key = pc.colour_key AND moving.origin = pc.origin
    AND moving.count = (SELECT count(*) FROM variants WHERE colourway_id = pc.origin)
    AND NOT EXISTS (SELECT FROM planned_colourways other WHERE other.id = pc.origin)`

// A higher id is newer, and the file's first product is its newest.
const INSERT = `
  WITH added AS (
    INSERT INTO colourways (product_id, colour, colour_family, images)
    SELECT r.product_id, r.colour, r.colour_family, coalesce(r.pictures, left_behind.images, '{}')
    FROM planned_colourways r LEFT JOIN colourways left_behind ON left_behind.id = r.origin
    WHERE r.is_new ORDER BY min(r.row) OVER (PARTITION BY r.product_id) DESC, r.row
    RETURNING id, product_id, colour)
  UPDATE planned_colourways r SET id = added.id FROM added WHERE added.product_id = r.product_id AND added.colour = r.colour`

/** A file that has a column only for the main picture, or only for the further ones, leaves the others alone. */
function imagesFrom({
  image_link: main,
  additional_image_link: further,
  image_src: gallery,
}: CatalogueFeed["table"]["placement"]) {
  if (gallery ?? (main && further)) return "r.pictures"
  if (further) return "c.images[1:1] || array_remove(r.pictures, c.images[1])"
  return "r.pictures || CASE WHEN cardinality(r.pictures) = 1 THEN array_remove(c.images[2:], r.pictures[1]) END"
}

/** Needs `planned_variants`. */
export async function planColourways(feed: CatalogueFeed) {
  const { tx, table } = feed
  await keep(tx, "planned_colourways", PLANNED)
  await tx.run(FOLLOW_RENAMES)
  await planPictures(feed)

  const values = assignments("c", {
    colour: "r.colour",
    images: `CASE WHEN r.pictures IS NULL THEN c.images ELSE ${imagesFrom(table.placement)} END`,
  })
  const changed = await keep(
    tx,
    "changed_colourways",
    `SELECT r.* FROM planned_colourways r JOIN colourways c USING (id)
     WHERE ${values.differ} OR c.product_id <> r.product_id`,
  )

  return {
    added: await countRows(tx, "planned_colourways WHERE is_new"),
    changed,
    differences: await values.list(
      tx,
      "changed_colourways r JOIN colourways c USING (id) JOIN products p ON p.id = c.product_id",
      "p.name",
    ),

    async addNew() {
      await tx.run(INSERT)
      await tx.run("ANALYZE planned_colourways")
    },

    // A family that a merchandiser has assigned stays as long as the colour does.
    changeKnown: () =>
      tx.run(`
        UPDATE colourways c
        SET ${values.set}, product_id = r.product_id,
            colour_family = CASE WHEN colour_key(c.colour) = r.colour_key THEN c.colour_family ELSE r.colour_family END
        FROM changed_colourways r WHERE r.id = c.id`),
  }
}
