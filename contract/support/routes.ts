import { z } from "zod"
import { count, id } from "../fields"
import { pageOf } from "../paging"
import { defineRoute, nothing } from "../route"
import { newMessage, newTicket, ticket, ticketCursor, ticketSummary } from "./ticket"

export const supportRoutes = {
  contact: defineRoute({
    method: "GET",
    path: "/contact",
    access: "public",
    input: nothing,
    output: z.object({ phone: z.string(), email: z.string() }),
  }),
  // The latest conversation comes first.
  tickets: defineRoute({
    method: "GET",
    path: "/tickets",
    access: "customer",
    input: z.object({ cursor: ticketCursor.optional() }),
    output: pageOf(ticketSummary).extend({ unreadCount: count }),
  }),
  openTicket: defineRoute({
    method: "POST",
    path: "/tickets",
    access: "customer",
    input: newTicket.extend({ orderId: id.nullish() }),
    output: ticket,
    status: 201,
  }),
  ticket: defineRoute({
    method: "GET",
    path: "/tickets/:ticketId",
    access: "customer",
    input: z.object({ ticketId: id }),
    output: ticket,
  }),
  reply: defineRoute({
    method: "POST",
    path: "/tickets/:ticketId/messages",
    access: "customer",
    input: newMessage.extend({ ticketId: id }),
    output: ticket,
    status: 201,
  }),
  // It names the last message that was shown, so that an answer that came meanwhile stays unread.
  markRead: defineRoute({
    method: "PUT",
    path: "/tickets/:ticketId/read",
    access: "customer",
    input: z.object({ ticketId: id, position: z.int32().min(1) }),
    output: nothing,
  }),
}
