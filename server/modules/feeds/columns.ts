import { foldedWords, withoutUmlautE } from "@zwirn/contract/fold"
import { noSuchColumn, noSuchField, repeatedColumn } from "./fileFaults"

/** What an importer looks for in a file. */
export interface Layout<Field extends string> {
  /** For each field, the headers that mean it beside its own name: between commas, the surest first. */
  fields: Record<Field, string>
  /** These take all of their columns, numbered ones too. Any other field takes the surest. */
  lists?: NoInfer<Field>[]
  /** Of each entry, the file must have one field. */
  needs: NoInfer<Field>[][]
}

/** Columns mapped by hand: from header to field, or to "" for a column to pass over. */
export type ColumnMap = Record<string, string>

/** The indexes of each field's columns, the surest first. */
export type Placement<Field extends string> = Partial<Record<Field, number[]>>

/** The same for `Größe`, `GROESSE` and `grosse`, and for `sale price` and `sale_price`. */
export const looseSpelling = (text: string) => foldedWords(text).map(withoutUmlautE).join("")

// Other additions change the meaning: "Preis (netto)" and "Price (USD)" are not the price.
const HARMLESS_ADDITION =
  /^(?:[gc]:|google shopping \/)|\(product\.metafields\.[^)]*\)|(?<![a-z])(?:(?:in )?euro?|brutto|gross|in[ck]l\.? (?:mwst|ust|vat)|stück|stk|html)(?![a-zäöü])|in €/gi

/** A header as it stands, without additions, and as Google's templates give the field: `Titel [title]`. */
const spellingsOf = (header: string) =>
  [header, header.replace(HARMLESS_ADDITION, ""), /\[(.+)\]/.exec(header)?.[1] ?? ""].map(looseSpelling)

const MAX_HEADER_LENGTH = 200
const BY_HAND = -1
const LESS_SURE = 0.5

/** Tells which field a header means. Of two columns for one field, that with the lower rank is the surer. */
export function headerReader<Field extends string>({ fields, lists = [] }: Layout<Field>, map: ColumnMap) {
  const names = Object.keys(fields) as Field[]
  const meanings = new Map(
    names.flatMap((field) =>
      [field, ...fields[field].split(",")].map((header, rank) => [looseSpelling(header), { field, rank }] as const),
    ),
  )
  meanings.delete("")

  const byHand = new Map(
    Object.entries(map).map(([header, name]) => {
      const field = meanings.get(looseSpelling(name))?.field
      if (!field && name !== "") throw noSuchField(name, names)
      return [looseSpelling(header), field && { field, rank: BY_HAND }]
    }),
  )

  return (header: string) => {
    if (header.length > MAX_HEADER_LENGTH) return undefined
    const [spelling = "", ...others] = spellingsOf(header.trim())
    if (byHand.has(spelling)) return byHand.get(spelling)
    const unnumbered = meanings.get(spelling.replace(/\d+/, ""))
    if (unnumbered && lists.includes(unnumbered.field)) return unnumbered
    const likely = others.map((one) => meanings.get(one)).find(Boolean)
    return meanings.get(spelling) ?? (likely && { ...likely, rank: likely.rank + LESS_SURE })
  }
}

/** With a `fault` if two columns are equally sure for one field. */
export function placeColumns<Field extends string>(layout: Layout<Field>, map: ColumnMap, headers: string[]) {
  const absent = Object.keys(map).find((header) => !headers.map(looseSpelling).includes(looseSpelling(header)))
  if (absent !== undefined) throw noSuchColumn(absent, headers)

  const meaningOf = headerReader(layout, map)
  const columns = headers
    .flatMap((header, index) => {
      const meaning = meaningOf(header)
      return meaning ? [{ ...meaning, header, index }] : []
    })
    .sort((a, b) => a.rank - b.rank)

  const placement: Placement<Field> = {}
  let fault: Error | undefined
  for (const { field, rank, header, index } of columns) {
    const rivals = columns.filter((column) => column.field === field)
    const isList = layout.lists?.includes(field)
    if (!isList && !placement[field] && rivals[1]?.rank === rank) fault ??= repeatedColumn(header, rivals[1].header)
    placement[field] ??= isList ? rivals.map((column) => column.index) : [index]
  }
  return { placement, fault }
}
