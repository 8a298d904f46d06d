import { ONE_SIZE, sizeKey, sizeKind } from "@zwirn/contract/catalogue/sizes"
import { LRUCache } from "lru-cache"
import { quoted, type Cause } from "#modules/feeds/causes"
import { line, remembering } from "#modules/feeds/cells"
import { looseSpelling } from "#modules/feeds/columns"
import { RowFault } from "#modules/feeds/row"
import type { CatalogueRow } from "./layout"

interface Option {
  kind: "colour" | "size" | "other"
  value: string
}

export interface Options {
  colour?: string
  size?: string
}

const sizeIsDate = (cell: string): Cause => ({
  code: "size_is_date",
  de: `Eine Tabellenkalkulation hat aus der Größe das Datum ${quoted(cell)} gemacht. Bitte formatieren Sie die Spalte als Text.`,
  en: `A spreadsheet turned the size into the date ${quoted(cell)}. Format the column as text.`,
})

const PLACES = [1, 2, 3] as const
const COLOUR_NAME = /colou?r|farb|couleur/
const SIZE_NAME = /size|grosse|taille|taglia|talla|length|lange|inseam|waist|weite|width|cup|^gr$|^age$|^alter$/
const NO_OPTION = /^(default( title)?|title)$/i
const MONTH = "(?:jan|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])"
const DATE = new RegExp(
  `^(?:\\d{4}-\\d\\d-\\d\\d|\\d\\d?[./]\\d\\d?[./]\\d{4}|\\d\\d?[.-] ?${MONTH}|${MONTH}[ -]\\d\\d)$`,
  "i",
)

const optionLine = line(200)

const optionValue = remembering((cell) => {
  if (DATE.test(cell)) throw new RowFault(sizeIsDate(cell))
  // A column of sizes that was stored as numbers says 38.0, and one that was kept from it says '38.
  return NO_OPTION.test(cell) ? undefined : optionLine(cell.replace(/^'(?=\d)|(?<=^\d+)[.,]0+$/, ""))
})

const looksLikeSize = (value: string) =>
  sizeKind(value) !== "other" ||
  sizeKey(value) === ONE_SIZE ||
  /^(?:(?:EU|US|UK|Gr\.?) ?)?\d[\d.,/ -]*\w{0,6}$/i.test(value)

const kindOfName = remembering((name) => {
  const spelling = looseSpelling(name)
  return COLOUR_NAME.test(spelling) ? "colour" : SIZE_NAME.test(spelling) ? "size" : undefined
})

/** Options without names, in any order: `Blue / 40`, `40/Blue`, `Farbe: Blau; Größe: 32/34`. */
const unnamedOptions = remembering((cell): Option[] =>
  (optionValue(cell) ?? "")
    .split(/ [/–-] |, |[;|]/)
    .flatMap((part) =>
      looksLikeSize(part) || part.includes(":") || !part.split("/").some(looksLikeSize) ? part : part.split("/"),
    )
    .map((part) => /^(?:([^:=]+)[:=])?(.*)$/.exec(part) ?? [])
    .map(([, name = "", value = ""]) => ({ name, value: value.trim() }))
    .filter(({ value }) => value !== "")
    .map(({ name, value }) => ({ kind: kindOfName(name) ?? (looksLikeSize(value) ? "size" : "other"), value })),
)

const joined = (options: Option[], kinds: Option["kind"][], separator: string) =>
  kinds.flatMap((wanted) => options.filter(({ kind }) => kind === wanted).map(({ value }) => value)).join(separator) ||
  undefined

/**
 * Reads colour and size from their own columns, from Shopify's options or from a `Variant` cell. A further option, such
 * as the material, becomes part of the colour's name.
 */
export function optionsReader() {
  // Shopify names a product's options in its first row only.
  const namesByGroup = new LRUCache<string, string[]>({ max: 50_000 })

  function numberedOptions(row: CatalogueRow) {
    const group = row.cell("item_group_id")
    const given = PLACES.map((place) => row.cell(`option${place}_name`))
    if (given.some(Boolean)) namesByGroup.set(group, given)
    const names = namesByGroup.get(group) ?? []

    return PLACES.flatMap((place): Option[] => {
      const field = `option${place}_value` as const
      const kind = kindOfName(names[place - 1] ?? "")
      if (!kind) return row.cell(field) === row.cell("title") ? [] : (row.read(field, unnamedOptions) ?? [])
      const value = row.read(field, optionValue)
      return value ? [{ kind, value }] : []
    })
  }

  return (row: CatalogueRow): Options => {
    const numbered = row.hasColumn("option1_value") ? numberedOptions(row) : []
    const unnamed = row.read("variant", unnamedOptions) ?? []
    const [colour, size] = [row.read("colour", optionValue), row.read("size", optionValue)]
    if (numbered.length + unnamed.length === 0) return { colour, size }

    if (colour && !numbered.some(({ kind }) => kind === "colour")) numbered.push({ kind: "colour", value: colour })
    return {
      colour: joined(numbered, ["colour", "other"], " / ") ?? joined(unnamed, ["colour", "other"], " / "),
      size: joined(numbered, ["size"], "/") ?? size ?? joined(unnamed, ["size"], "/"),
    }
  }
}
