import { randomUUID } from "node:crypto"
import type { CheckedInput } from "@zwirn/contract/route"
import type { supportRoutes } from "@zwirn/contract/support/routes"
import type { NewMessage, Ticket, TicketSummary } from "@zwirn/contract/support/ticket"
import { getUser } from "#modules/accounts/users"
import type { Context } from "#platform/context"
import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { countAttempt, type AttemptLimit } from "#platform/http/rateLimits"
import { notFound } from "#platform/http/refusal"
import { IS_UNREAD, MESSAGES, SUMMARY } from "./columns"
import { addMessage, hasMessage, lockTicket } from "./conversation"
import { cursorAlong, readCursor } from "./cursor"
import { conversationFull, unknownOrder } from "./refusals"
import { wordsOf } from "./words"

const MAX_MESSAGES = 200

const messagesPerAccount: AttemptLimit = { name: "ticket-messages", attempts: 30, seconds: 60 * 60 }

export async function listTickets(db: Queryable, userId: string, cursor: string | undefined) {
  const rows = await db.all<TicketSummary & { cursor: string }>(
    `SELECT ${SUMMARY}, ${cursorAlong("last_message_at")} FROM tickets t
     WHERE t.user_id = $1 AND ($2::timestamptz IS NULL OR (t.last_message_at, t.serial) < ($2, $3))
     ORDER BY t.last_message_at DESC, t.serial DESC LIMIT ${PAGE_ROWS}`,
    [userId, ...readCursor(cursor)],
  )
  const { unreadCount } = await db.one<{ unreadCount: number }>(
    `SELECT count(*) AS "unreadCount" FROM tickets t WHERE t.user_id = $1 AND ${IS_UNREAD}`,
    [userId],
  )
  return { ...toPage(rows), unreadCount }
}

export async function getOwnTicket(db: Queryable, userId: string, ticketId: string) {
  const ticket = await db.first<Ticket>(
    `SELECT ${SUMMARY}, ${MESSAGES} FROM tickets t WHERE t.id = $1 AND t.user_id = $2`,
    [ticketId, userId],
  )
  if (!ticket) throw notFound()
  return ticket
}

async function ownOrderNumber(db: Queryable, userId: string, orderId: string) {
  const order = await db.first<{ number: string }>("SELECT number FROM orders WHERE id = $1 AND user_id = $2", [
    orderId,
    userId,
  ])
  if (!order) throw unknownOrder()
  return order.number
}

export async function openTicket(
  context: Context,
  userId: string,
  { subject, orderId, text, messageId = randomUUID() }: CheckedInput<typeof supportRoutes.openTicket>,
) {
  await countAttempt(context, messagesPerAccount, userId)
  const now = context.clock.now()

  return context.db.transaction(async (tx) => {
    const { firstName, lastName } = await getUser(tx, userId)
    const orderNumber = orderId ? await ownOrderNumber(tx, userId, orderId) : ""
    const words = wordsOf([firstName, lastName, orderNumber, subject, text].join(" "))
    // The update changes nothing. It gives back the ticket that an earlier try has made.
    const { id, isNew } = await tx.one<{ id: string; isNew: boolean }>(
      `INSERT INTO tickets (user_id, first_message_id, subject, order_id, words, status_since, last_message_at)
       VALUES ($1, $2, $3, $4, array_to_tsvector($5), $6, $6)
       ON CONFLICT (user_id, first_message_id) DO UPDATE SET subject = tickets.subject
       RETURNING id, last_position = 0 AS "isNew"`,
      [userId, messageId, subject, orderId, words, now],
    )
    if (isNew) await addMessage(tx, id, { messageId, text }, now)
    return getOwnTicket(tx, userId, id)
  })
}

export async function replyToTicket(context: Context, userId: string, ticketId: string, message: NewMessage) {
  await countAttempt(context, messagesPerAccount, userId)

  return context.db.transaction(async (tx) => {
    const held = await lockTicket(tx, ticketId)
    if (held.userId !== userId) throw notFound()
    if (!(await hasMessage(tx, ticketId, message))) {
      if (held.lastPosition >= MAX_MESSAGES) throw conversationFull()
      await addMessage(tx, ticketId, message, context.clock.now())
    }
    return getOwnTicket(tx, userId, ticketId)
  })
}

export async function markRead(db: Queryable, userId: string, ticketId: string, position: number) {
  const found = await db.run(
    `UPDATE tickets SET read_position = greatest(read_position, least($3, last_position))
     WHERE id = $1 AND user_id = $2`,
    [ticketId, userId, position],
  )
  if (!found) throw notFound()
}
