import { z } from "zod"
import { saying } from "./fieldMessages"
import { MAX_CENTS } from "./money"

export const id = z.guid().toLowerCase()
export const cents = z.int().min(0).max(MAX_CENTS)
export const count = z.int().min(0)
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(
    (text) => text >= "1900" && text < "3000",
    saying({ de: "Bitte ein Jahr von 1900 bis 2999.", en: "Please give a year from 1900 to 2999." }),
  )

const unprintable = saying({
  de: "Der Text enthält unzulässige Zeichen.",
  en: "The text contains characters that are not allowed.",
})

// PostgreSQL stores neither NUL nor half a surrogate pair.
const isPrintable = (text: string) => !/[\p{Cc}\p{Cs}]/u.test(text)

/** One line of text, which may be empty. */
export const lineOrEmpty = (maxLength: number) => z.string().trim().max(maxLength).refine(isPrintable, unprintable)

export const line = (maxLength: number) => lineOrEmpty(maxLength).min(1)

/** Text of any number of lines. Every kind of line end becomes "\n". */
export const linesOrEmpty = (maxLength: number) =>
  z
    .string()
    .overwrite((text) => text.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n"))
    .trim()
    .max(maxLength)
    .refine((text) => isPrintable(text.replace(/[\n\t]/g, "")), unprintable)

export const lines = (maxLength: number) => linesOrEmpty(maxLength).min(1)

/** The random name under which an installation of the app keeps a guest's cart and favourites. */
export const deviceId = line(100)

// A query carries only text, so these take a value either as it is typed in code or as it arrives.

export const queryInteger = (max: number) =>
  z.preprocess(
    (value: number | string) => (typeof value === "string" && /^-?\d+$/.test(value) ? Number(value) : value),
    z.int().min(0).max(max),
  )

export const queryFlag = z.union([z.boolean(), z.stringbool()])

/** A query field that may be repeated: `size=M&size=L`. */
export const queryList = <Entry extends z.ZodType>(entry: Entry, maxEntries = 50) =>
  z.preprocess((value: z.input<Entry> | z.input<Entry>[]) => [value].flat(), z.array(entry).max(maxEntries))
