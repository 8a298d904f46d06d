import { z } from "zod"
import { user } from "../accounts/user"
import { count, id, instant, lineOrEmpty } from "../fields"
import { pageOf } from "../paging"
import { defineRoute } from "../route"
import { newMessage, ticket, ticketCursor, ticketStatus, ticketSummary } from "./ticket"

const queuedTicket = ticketSummary.extend({
  customer: user.pick({ id: true, email: true, firstName: true, lastName: true, language: true }),
  /** A customer who writes again while waiting keeps their place in the queue. */
  statusSince: instant,
})
export type QueuedTicket = z.infer<typeof queuedTicket>

const staffTicket = queuedTicket.extend({ messages: ticket.shape.messages, version: z.int() })
export type StaffTicket = z.infer<typeof staffTicket>

/** A write names the version that the agent saw. If there is a newer one, the 409 `ticket_changed` has it as `ticket`. */
const seenTicket = z.object({ ticketId: id, version: z.int() })

export const staffSupportRoutes = {
  // Open tickets come oldest first, and any other list newest first.
  queue: defineRoute({
    method: "GET",
    path: "/staff/tickets",
    access: "agent",
    input: z.object({
      /** Without it, the queue has the open tickets and a search has all. */
      status: ticketStatus.optional(),
      /** An e-mail address, a ticket's or order's number, or words of the name, the subject or the first message. */
      q: lineOrEmpty(254).optional(),
      cursor: ticketCursor.optional(),
    }),
    output: pageOf(queuedTicket).extend({ openCount: count }),
  }),
  ticket: defineRoute({
    method: "GET",
    path: "/staff/tickets/:ticketId",
    access: "agent",
    input: z.object({ ticketId: id }),
    output: staffTicket,
  }),
  answer: defineRoute({
    method: "POST",
    path: "/staff/tickets/:ticketId/messages",
    access: "agent",
    input: seenTicket.extend(newMessage.shape),
    output: staffTicket,
    status: 201,
  }),
  setStatus: defineRoute({
    method: "PUT",
    path: "/staff/tickets/:ticketId/status",
    access: "agent",
    input: seenTicket.extend({ status: ticketStatus.exclude(["answered"]) }),
    output: staffTicket,
  }),
}
