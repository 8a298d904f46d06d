import { hash } from "node:crypto"
import { colourFamily } from "@zwirn/contract/catalogue/colours"
import { sizeKey } from "@zwirn/contract/catalogue/sizes"
import { foldedWords } from "@zwirn/contract/fold"
import { availability, gtin, remembering, storedCode } from "#modules/feeds/cells"
import { quantityReader } from "#modules/feeds/quantities"
import { unlessFaulty, type CellReader } from "#modules/feeds/row"
import { stage, type Staged } from "#modules/feeds/staging"
import type { Category } from "../categoryTree"
import { notAGtin } from "./causes"
import { inHouseEan } from "./inHouseEans"
import type { CatalogueFeed, CatalogueField, CatalogueRow } from "./layout"
import { optionsReader, type Options } from "./readOptions"
import { readPictures } from "./readPictures"
import { readPrices } from "./readPrices"
import { brand, PRODUCT_FIELDS, readProduct, readWithdrawn, title } from "./readProduct"

/** A product takes each of these from the first of its rows that gives it. */
export const FACTS = {
  name: "text",
  bare_name: "text",
  name_en: "text",
  description: "text",
  description_en: "text",
  brand: "text",
  brand_key: "text",
  exclusive: "boolean",
  departments: "text[]",
  category_path: "text[]",
  /** For a new product without a category. */
  suggested_path: "text[]",
  fit: "text",
  material: "text",
  maker_contact: "text",
}

// NULL stands for what the row doesn't name.
const COLUMNS = {
  /** 'variant', 'refused', or 'addition' for a row that only adds to its product. */
  kind: "text",
  group_key: "text",
  names_group: "boolean",
  ean: "text",
  /** For a new variant without an EAN. */
  spare_ean: "text",
  sku: "text",
  colour: "text",
  colour_family: "text",
  size: "text",
  size_key: "text",
  price: "integer",
  sale_price: "integer",
  names_sale: "boolean",
  member_price: "integer",
  quantity: "integer",
  /** For a row that says "in stock" and gives no number. */
  at_least: "integer",
  withdrawn: "boolean",
  pictures: "text[]",
  gallery: "text[]",
  has_facts: "boolean",
  /** Its facts were read around a faulty cell, so those of other rows come first. */
  is_salvaged: "boolean",
  ...FACTS,
}

type StagedRow = Staged<keyof typeof COLUMNS>

const VARIANT_FIELDS: CatalogueField[] = ["gtin", "sku", "price", "sale_price", "member_price", "quantity", "title"]

const familyOf = remembering(colourFamily)
const keyOfSize = remembering(sizeKey)
const keyOfName = remembering((name) => `${foldedWords(name).join("-").slice(0, 80)}-${hash("sha1", name).slice(0, 8)}`)
const filled = (list: string[]) => (list.length > 0 ? list : undefined)

const groupOfName = (row: CatalogueRow, name: string | undefined) =>
  keyOfName([row.read("brand", brand), name, ...row.cells("gender")].join("\n").toLowerCase())

/** A row without a group is a product of its own, unless the file has no groups at all: then its name gathers it. */
function impliedGroup(row: CatalogueRow, { colour, size }: Options) {
  const name = row.read("title", title)
  const gathers = !row.hasColumn("item_group_id") && name && (colour ?? size)
  const own = gathers ? undefined : (row.read("sku", storedCode) ?? row.read("gtin", gtin))
  return own ?? groupOfName(row, name)
}

function readGtin(row: CatalogueRow) {
  const ean = row.read("gtin", gtin)
  if (!ean && row.cell("gtin")) row.warn("gtin", notAGtin(row.cell("gtin")))
  return ean
}

function readStock(row: CatalogueRow, quantity: CellReader<number>): StagedRow {
  const pieces = row.read("quantity", quantity)
  const [state] = pieces === undefined ? row.readKnown("availability", availability) : []
  if (state === undefined) return { quantity: pieces }
  return state === "none" ? { quantity: 0 } : { at_least: 1 }
}

const readRefused = (row: CatalogueRow): StagedRow => ({
  kind: "refused",
  ean: row.readIfSound("gtin", gtin),
  sku: row.readIfSound("sku", storedCode),
  group_key: unlessFaulty(() => row.read("item_group_id", storedCode) ?? groupOfName(row, row.read("title", title))),
})

/** Streams the file into `staged`, and gives the categories that it names. */
export async function stageCatalogue(feed: CatalogueFeed) {
  const readOptions = optionsReader()
  const quantity = quantityReader(feed.table.separator, feed.table.examples("quantity"))
  const categories = new Map<string, Category>()
  const factColumns = PRODUCT_FIELDS.flatMap((field) => feed.table.placement[field] ?? [])
  let described: { groupKey: string; row: CatalogueRow } | undefined

  function factsOf(row: CatalogueRow, options: Options): StagedRow {
    const product = readProduct(row, options)
    for (const category of product.categories)
      if (!categories.has(category.slug)) categories.set(category.slug, category)
    return { has_facts: true, ...product.facts }
  }

  // Most files repeat a product's texts in each of its rows.
  function newFacts(row: CatalogueRow, groupKey: string, options: Options): StagedRow {
    if (factColumns.length === 0) return { has_facts: true }
    if (described?.groupKey === groupKey && row.agreesWith(described.row, factColumns)) return {}
    const facts = factsOf(row, options)
    described = { groupKey, row }
    return facts
  }

  function fill(staged: StagedRow, row: CatalogueRow) {
    const group = row.read("item_group_id", storedCode)
    const options = readOptions(row)
    const { colour, size } = options
    const groupKey = group ?? impliedGroup(row, options)
    Object.assign(staged, { group_key: groupKey, names_group: group !== undefined }, newFacts(row, groupKey, options))
    staged.withdrawn = readWithdrawn(row)

    const pictures = [...readPictures(row, "image_link"), ...readPictures(row, "additional_image_link")]
    const isAddition = group && !colour && !size && !VARIANT_FIELDS.some((field) => row.cell(field))
    staged.gallery = filled([...readPictures(row, "image_src"), ...(isAddition ? pictures : [])])
    if (isAddition) return "addition"

    const sku = (staged.sku = row.read("sku", storedCode))
    staged.ean = readGtin(row)
    if (!staged.ean) staged.spare_ean = inHouseEan([groupKey, sku, colour, size].join("\n").toLowerCase())
    Object.assign(staged, options, readPrices(row, feed.now), readStock(row, quantity), {
      colour_family: colour && familyOf(colour),
      size_key: size && keyOfSize(size),
      pictures: filled(pictures),
    })
    return "variant"
  }

  const salvage = (row: CatalogueRow): StagedRow => ({
    ...factsOf(row, readOptions(row)),
    withdrawn: readWithdrawn(row),
    gallery: filled(readPictures(row, "image_src")),
    is_salvaged: true,
  })

  // A refused row may be the only one that describes its product.
  function read(row: CatalogueRow) {
    const staged: StagedRow = {}
    row.attempt(() => (staged.kind = fill(staged, row)))
    if (staged.kind) return staged
    const isUnread = !staged.group_key && row.readIfSound("item_group_id", storedCode)
    return { ...readRefused(row), ...(isUnread ? salvage(row.soundCells()) : staged) }
  }

  await stage(feed, COLUMNS, { read, readRefused })
  return [...categories.values()]
}
