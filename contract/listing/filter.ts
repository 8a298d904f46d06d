import { z } from "zod"
import { colourFamily } from "../catalogue/colours"
import { department } from "../catalogue/department"
import { fitKey } from "../catalogue/fits"
import { sizeKey } from "../catalogue/sizes"
import { id, line, queryFlag, queryInteger, queryList } from "../fields"
import { MAX_CENTS } from "../money"

export const MAX_QUERY_LENGTH = 200

/** Whatever was typed or pasted is searched for, so nothing but its length is refused. */
export const searchText = z
  .string()
  .max(MAX_QUERY_LENGTH)
  .overwrite((text) => text.replace(/[\p{Cc}\p{Cs}\s]+/gu, " ").trim())

// The comma of 38,5 parts nothing, nor does one with a space after it.
const parted = (value: unknown) => (typeof value === "string" ? value.split(/,(?!5\b| )/) : value)

/** A list that may also be written as `size=M,L`. */
const commaList = <Entry extends z.ZodType<unknown, string>>(entry: Entry) =>
  z.preprocess((value: string | string[]) => [value].flat().flatMap(parted), queryList(entry).out)

/** One variant that is in stock must meet all of these together. Within a list, any value will do. */
export const filter = z
  .object({
    department,
    /** A category's slug, or its name in either language. */
    category: line(200),
    q: searchText,
    /** Brand names, in any letter case. */
    brand: queryList(line(200)),
    size: commaList(line(100).overwrite(sizeKey)),
    /** Colour families. Any other colour name stands for its family. */
    colour: commaList(line(100).transform(colourFamily)),
    fit: commaList(line(100).overwrite(fitKey)),
    minPrice: queryInteger(MAX_CENTS),
    maxPrice: queryInteger(MAX_CENTS),
    sale: queryFlag,
    /** Only what this store has on its shelves too. */
    store: id,
  })
  .partial()
export type Filter = z.output<typeof filter>

export const sorts = ["relevance", "newest", "price_asc", "price_desc"] as const
export type Sort = (typeof sorts)[number]
