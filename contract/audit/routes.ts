import { z } from "zod"
import { instant, line } from "../fields"
import { pageOf, serialCursor } from "../paging"
import { defineRoute } from "../route"

/** The kinds of record that have a trail, each with the one role that may read it. */
export const trailReaders = {
  ticket: "agent",
  claim: "agent",
  order: "agent",
  card: "agent",
  card_import: "agent",
  bank_file: "agent",
  bank_statement: "agent",
  bank_entry: "agent",
  product: "merchandiser",
  brand: "merchandiser",
  colour: "merchandiser",
  picture: "merchandiser",
  campaign: "merchandiser",
  outfit: "merchandiser",
  trend: "merchandiser",
  discount_code: "merchandiser",
  store: "merchandiser",
  import: "merchandiser",
} as const
export type AuditKind = keyof typeof trailReaders

const trailEntry = z.object({
  id: z.int(),
  action: z.string(),
  details: z.record(z.string(), z.unknown()),
  /** The staff member's name. Null for an operator's command, and empty once the account has been erased. */
  actor: z.string().nullable(),
  at: instant,
})
export type TrailEntry = z.infer<typeof trailEntry>

const trailFor = (access: (typeof trailReaders)[AuditKind]) =>
  defineRoute({
    method: "GET",
    path: `/staff/audit/${access}/:kind/:recordId`,
    access,
    input: z.object({
      kind: z.enum(Object.entries(trailReaders).flatMap(([kind, reader]) => (reader === access ? [kind] : []))),
      recordId: line(200),
      cursor: serialCursor,
    }),
    // Newest first.
    output: pageOf(trailEntry),
  })

export const auditRoutes = { agent: trailFor("agent"), merchandiser: trailFor("merchandiser") }
