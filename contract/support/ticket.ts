import { z } from "zod"
import { id, instant, line, lines } from "../fields"

const MAX_MESSAGE_LENGTH = 4000

/** `open` waits for an agent, and `answered` for the customer. A customer's message opens a ticket again. */
export const ticketStatus = z.enum(["open", "answered", "closed"])
export type TicketStatus = z.infer<typeof ticketStatus>

export const newMessage = z.object({
  text: lines(MAX_MESSAGE_LENGTH),
  /** Named by the sender, so that a message that is sent again after a lost answer is kept once. */
  messageId: id.optional(),
})
export type NewMessage = z.infer<typeof newMessage>

export const newTicket = z.object({ subject: line(120), orderId: id.optional(), ...newMessage.shape })
export type NewTicket = z.infer<typeof newTicket>

/** A list's last row: its time in milliseconds, and its ticket's serial number. */
export const ticketCursor = z.string().regex(/^\d{1,14}-\d{1,15}$/)

export const ticketSummary = z.object({
  id,
  number: z.string(),
  subject: z.string(),
  status: ticketStatus,
  order: z.object({ id, number: z.string() }).nullable(),
  lastMessageAt: instant,
  /** The start of the last message. */
  preview: z.string(),
  /** Whether there is an answer that the customer has not seen. */
  unread: z.boolean(),
})
export type TicketSummary = z.infer<typeof ticketSummary>

export const ticketMessage = z.object({
  /** Counts from 1. */
  position: z.int(),
  from: z.enum(["customer", "agent"]),
  /** An agent's first name. */
  agentName: z.string().nullable(),
  text: z.string(),
  at: instant,
})
export type TicketMessage = z.infer<typeof ticketMessage>

export const ticket = ticketSummary.extend({ messages: z.array(ticketMessage) })
export type Ticket = z.infer<typeof ticket>
