import { z } from "zod"
import { saying } from "./fieldMessages"
import { id } from "./fields"
import { searchText } from "./listing/filter"
import { pageOf, serialCursor } from "./paging"
import { defineRoute } from "./route"

/** A version is a checksum of what can be edited, so it changes whoever writes, be it a colleague or an import. */
export const versioned = { id, version: z.int() }

/** A save names the version that it was made on. The caller names a new record, and saves it with version 0. */
export const saving = { recordId: id, version: z.int().min(0) }

export const searchedList = z.object({ q: searchText.optional(), cursor: serialCursor })

/** One line in the `changes` of an audit entry. */
export const change = z.object({
  field: z.string(),
  /** Where in the record, such as `Rot · M`. */
  part: z.string().optional(),
  before: z.unknown().optional(),
  after: z.unknown().optional(),
})
export type Change = z.infer<typeof change>

export const endsTooEarly = {
  path: ["endsAt"],
  ...saying({ de: "Das Ende muss nach dem Beginn liegen.", en: "The end must come after the start." }),
}

type Input = z.ZodType<object, object>

/** The three routes of a kind of record that merchandisers edit. */
export const recordRoutes = <Search extends Input, Row extends z.ZodType, Save extends Input, Saved extends z.ZodType>(
  path: string,
  { search, row, save, record }: { search: Search; row: Row; save: Save; record: Saved },
) => {
  const ofOne = { path: `${path}/:recordId`, access: "merchandiser", output: record } as const
  return {
    list: defineRoute({ method: "GET", path, access: "merchandiser", input: search, output: pageOf(row) }),
    read: defineRoute({ ...ofOne, method: "GET", input: z.object({ recordId: id }) }),
    save: defineRoute({ ...ofOne, method: "PUT", input: save, maxBodyBytes: 2 * 1024 ** 2 }),
  }
}
