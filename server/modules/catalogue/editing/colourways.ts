import { colourFamily } from "@zwirn/contract/catalogue/colours"
import { sizeKey } from "@zwirn/contract/catalogue/sizes"
import type { ColourwayDraft, StaffColourway } from "@zwirn/contract/catalogue/staffProduct"
import { requirePictures } from "#modules/media/pictures"
import type { Transaction } from "#platform/database/database"
import { colourExists, sizeExists } from "./refusals"
import { writeVariant } from "./variants"

interface ColourwayWrite {
  productId: string
  draft: ColourwayDraft
  before: StaffColourway | undefined
  /** Where the colourway is in the form. */
  field: string
}

const NAMESAKE = `
  SELECT FROM colourways WHERE product_id = $1 AND colour_key(colour) = colour_key($2) AND id IS DISTINCT FROM $3`

const INSERT = "INSERT INTO colourways (product_id, colour, colour_family, images) VALUES ($1, $2, $3, $4) RETURNING id"
const UPDATE = "UPDATE colourways SET colour = $2, colour_family = $3, images = $4 WHERE id = $1 RETURNING id"

/** A feed may have brought one size twice, so only a size that is new or renamed must be the only one. */
function refuseDoubleSizes({ draft, before, field }: ColourwayWrite) {
  const known = new Map(before?.variants.map(({ id, size }) => [id, sizeKey(size)]))
  const sizes = new Map(known)
  for (const [id, { size }] of Object.entries(draft.variants)) sizes.set(id, sizeKey(size))

  const taken = new Set([...sizes].filter(([id, key]) => key === known.get(id)).map(([, key]) => key))
  for (const [id, key] of sizes) {
    if (key !== known.get(id) && taken.has(key)) throw sizeExists(`${field}.variants.${id}.size`)
    taken.add(key)
  }
}

export async function writeColourway(tx: Transaction, write: ColourwayWrite, now: Date) {
  const { productId, before, field } = write
  const { colour, images, variants } = write.draft
  if (colour !== before?.colour && (await tx.first(NAMESAKE, [productId, colour, before?.id]))) {
    throw colourExists(`${field}.colour`)
  }
  refuseDoubleSizes(write)
  await requirePictures(tx, images)

  const values = [before?.id ?? productId, colour, colourFamily(colour), [...new Set(images)]]
  const { id: colourwayId } = await tx.one<{ id: number }>(before ? UPDATE : INSERT, values)
  for (const [id, draft] of Object.entries(variants)) {
    const known = before?.variants.find((variant) => variant.id === id)
    await writeVariant(tx, { id, colourwayId, draft, before: known, field: `${field}.variants.${id}` }, now)
  }
}
