import { z } from "zod"
import { id, instant, lineOrEmpty } from "../fields"
import { pageOf } from "../paging"
import { defineRoute, nothing } from "../route"
import { calendarDay } from "../typedDate"
import { cardNumber, cardRecord, cardStatus, cardTier, membership, registryEntry, registryStatus } from "./card"
import { feedOf, feedRequest } from "./tillFeed"

export const cardEvents = ["issued", "changed", "closed"] as const

const cardVersion = z.object({ cardId: id, version: z.int() })

export const cardRoutes = {
  mine: defineRoute({ method: "GET", path: "/cards/mine", access: "customer", input: nothing, output: membership }),
  link: defineRoute({
    method: "POST",
    path: "/cards/link",
    access: "customer",
    input: z.object({ cardNumber, birthDate: calendarDay }),
    output: membership,
  }),
  apply: defineRoute({
    method: "POST",
    path: "/cards",
    access: "customer",
    input: z.object({ birthDate: calendarDay }),
    output: membership,
    status: 201,
  }),

  search: defineRoute({
    method: "GET",
    path: "/staff/cards",
    access: "agent",
    input: z.object({
      /** The start of a card's number, or of its holder's e-mail address. */
      q: lineOrEmpty(254).optional(),
      status: registryStatus.optional(),
      cursor: lineOrEmpty(13).optional(),
    }),
    // By number.
    output: pageOf(cardRecord),
  }),
  record: defineRoute({
    method: "GET",
    path: "/staff/cards/:cardId",
    access: "agent",
    input: z.object({ cardId: id }),
    output: cardRecord,
  }),
  change: defineRoute({
    method: "PATCH",
    path: "/staff/cards/:cardId",
    access: "agent",
    input: cardVersion.extend({
      tier: cardTier.optional(),
      status: cardStatus.optional(),
      birthDate: calendarDay.optional(),
    }),
    output: cardRecord,
  }),
  unlink: defineRoute({
    method: "POST",
    path: "/staff/cards/:cardId/unlink",
    access: "agent",
    input: cardVersion,
    output: cardRecord,
  }),
  // For a lost card: blocks it, and answers with the new one that takes its place.
  replace: defineRoute({
    method: "POST",
    path: "/staff/cards/:cardId/replacement",
    access: "agent",
    input: cardVersion,
    output: cardRecord,
    status: 201,
  }),

  tillFeed: defineRoute({
    method: "GET",
    path: "/till/cards",
    access: "till",
    input: feedRequest,
    // An entry shows its card as it is now, so that an erased date of birth is gone from earlier entries too.
    output: feedOf({ ...registryEntry.shape, event: z.enum(cardEvents), at: instant, replaces: z.string().nullable() }),
  }),
}
