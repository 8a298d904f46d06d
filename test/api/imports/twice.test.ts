import * as fc from "fast-check"
import { isDeepStrictEqual } from "node:util"
import { expect, test } from "vitest"
import { ean, importingShop } from "./importing"

const shop = importingShop()

const row = fc.record({
  sku: fc.constantFrom("A", "A", "B", ""),
  product: fc.constantFrom("Kleid", "Rock"),
  gtin: fc.constantFrom("", "", "", 1, 2),
  colour: fc.constantFrom("Rot", "Blau", ""),
  size: fc.constantFrom("S", "M", ""),
})
const rows = fc.array(row, { minLength: 1, maxLength: 4 })

// Each story has its own names and numbers, so that one import tells them all.
const lineOf = ({ sku, product, gtin, colour, size }, story, price) => {
  const name = `${product}${story}`
  return [
    sku && `${sku}${story}`,
    name,
    gtin && ean(story * 2 + gtin),
    colour,
    size,
    price,
    story % 2 ? `${product} & Co` : "",
    name,
  ].join()
}
const stories = () =>
  fc
    .sample(fc.tuple(rows, rows, rows), 400)
    .map((files, story) => files.map((file) => file.map((one, index) => lineOf(one, story, 10 + index))))

const variantsByStory = async () =>
  Object.groupBy(await shop.variants("p.name, p::text, c::text, v::text"), ([name]) => name.replace(/\D/g, ""))

test.each([
  ["item_group_id", "item_group_id", "item_group_id"],
  ["note", "note", "note"],
  ["item_group_id", "note", "item_group_id"],
])("the same file twice changes nothing, whatever shares a SKU (last columns %s, %s, %s)", async (...lastColumns) => {
  const all = stories()
  for (const [step, last] of lastColumns.entries()) {
    const text = [`sku,title,gtin,colour,size,price,brand,${last}`, ...all.flatMap((files) => files[step])].join("\n")
    await shop.catalogue(text)
    const before = await variantsByStory()
    await shop.catalogue(text)
    const after = await variantsByStory()
    const changed = all.filter((_, story) => !isDeepStrictEqual(before[story], after[story]))
    expect(changed.map((files) => files.slice(0, step + 1))).toEqual([])
  }
})
