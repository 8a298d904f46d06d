import { z } from "zod"
import { queryInteger } from "./fields"

/** The `nextCursor` of the page before, for a list that runs along a serial number. */
export const serialCursor = queryInteger(Number.MAX_SAFE_INTEGER).optional()

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })
