import { randomUUID } from "node:crypto"
import type { NewMessage, TicketStatus } from "@zwirn/contract/support/ticket"
import type { Transaction } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"

interface HeldTicket {
  userId: string
  status: TicketStatus
  version: number
  lastPosition: number
}

/** All that happens to one ticket takes turns at this lock. */
export async function lockTicket(tx: Transaction, ticketId: string) {
  const held = await tx.first<HeldTicket>(
    `SELECT user_id AS "userId", status, version, last_position AS "lastPosition"
     FROM tickets WHERE id = $1 FOR NO KEY UPDATE`,
    [ticketId],
  )
  if (!held) throw notFound()
  return held
}

export const hasMessage = async (tx: Transaction, ticketId: string, { messageId }: NewMessage) =>
  (await tx.run("SELECT FROM ticket_messages WHERE ticket_id = $1 AND id = $2", [ticketId, messageId])) > 0

/** An agent's message answers the ticket, and the customer's opens it. */
export const addMessage = (
  tx: Transaction,
  ticketId: string,
  { messageId = randomUUID(), text, agentId }: NewMessage & { agentId?: string },
  now: Date,
) =>
  tx.run(
    `WITH ticket AS (
       UPDATE tickets
       SET status = $5, status_since = CASE WHEN status = $5 THEN status_since ELSE $6 END, last_message_at = $6,
           last_position = last_position + 1, version = version + 1,
           answer_position = CASE WHEN $5 = 'answered' THEN last_position + 1 ELSE answer_position END
       WHERE id = $1 RETURNING last_position)
     INSERT INTO ticket_messages (ticket_id, position, id, agent_id, text, sent_at)
     SELECT $1, last_position, $2, $3, $4, $6 FROM ticket`,
    [ticketId, messageId, agentId, text, agentId ? "answered" : "open", now],
  )
