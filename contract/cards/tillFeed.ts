import { z } from "zod"
import { count, queryInteger } from "../fields"

export const FEED_PAGE_SIZE = 500

/** The till system names the last position that it has stored. */
export const feedRequest = z.object({ after: queryInteger(Number.MAX_SAFE_INTEGER).default(0) })

export const feedOf = <Shape extends z.ZodRawShape>(entry: Shape) =>
  z.object({ entries: z.array(z.object({ ...entry, position: count })) })
