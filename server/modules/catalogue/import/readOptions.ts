import { ONE_SIZE, sizeKey, sizeKind } from "@zwirn/contract/catalogue/sizes"
import { LRUCache } from "lru-cache"
import { detached, line, remembering } from "#modules/feeds/cells"
import { looseSpelling } from "#modules/feeds/columns"
import { RowFault } from "#modules/feeds/row"
import { sizeIsDate } from "./causes"
import type { CatalogueRow } from "./layout"

interface Option {
  kind: "colour" | "size" | "other"
  value: string
}

export interface Options {
  colour?: string
  size?: string
}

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

const numberedOptions = (row: CatalogueRow, names: string[]) =>
  PLACES.flatMap((place): Option[] => {
    const field = `option${place}_value` as const
    const kind = kindOfName(names[place - 1] ?? "")
    if (!kind) return row.cell(field) === row.cell("title") ? [] : (row.read(field, unnamedOptions) ?? [])
    const value = row.read(field, optionValue)
    return value ? [{ kind, value }] : []
  })

function combine(options: Option[]): Options {
  const valuesOf = (wanted: Option["kind"]) => options.filter(({ kind }) => kind === wanted).map(({ value }) => value)
  return {
    colour: [...valuesOf("colour"), ...valuesOf("other")].join(" / ") || undefined,
    size: valuesOf("size").join("/") || undefined,
  }
}

/**
 * Reads colour and size from their own columns, from Shopify's options or from a `Variant` cell. A further option, such
 * as the material, becomes part of the colour's name.
 */
export function optionsReader() {
  // Only a product's first row has the names of Shopify's options, and the colour of a product without such an option.
  const heads = new LRUCache<string, { names: string[]; own: Options }>({ max: 50_000 })

  function headOf(row: CatalogueRow, own: Options) {
    const names = PLACES.map((place) => row.cell(`option${place}_name`))
    if (names.some(Boolean)) heads.set(detached(row.cell("item_group_id")), detached({ names, own }))
    return heads.get(row.cell("item_group_id"))
  }

  return (row: CatalogueRow): Options => {
    const own = { colour: row.read("colour", optionValue), size: row.read("size", optionValue) }
    if (!row.hasColumn("option1_value")) {
      const options = row.read("variant", unnamedOptions)
      if (!options) return own
      const { colour, size } = combine(options)
      return { colour: own.colour ?? colour, size: own.size ?? size }
    }

    const head = headOf(row, own)
    const options = numberedOptions(row, head?.names ?? [])
    const inherited = options.length > 0 ? head?.own : undefined
    for (const kind of ["colour", "size"] as const) {
      // Beside options, such a column may list all that the product comes in: `black; white`.
      const value = own[kind] ?? inherited?.[kind]
      if (value && !value.includes(";") && !options.some((one) => one.kind === kind)) options.push({ kind, value })
    }
    return combine(options)
  }
}
