import type { CheckedInput } from "@zwirn/contract/route"
import type { staffSupportRoutes, StaffTicket } from "@zwirn/contract/support/staffRoutes"
import { getUser } from "#modules/accounts/users"
import { recordAudit } from "#modules/audit/auditTrail"
import type { Context } from "#platform/context"
import type { Queryable, Transaction } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import { queueMail } from "#platform/mail/outbox"
import { FOR_STAFF, MESSAGES, SUMMARY } from "./columns"
import { addMessage, hasMessage, lockTicket } from "./conversation"
import { answerLetter } from "./letters"
import { ticketChanged } from "./refusals"

export async function getStaffTicket(db: Queryable, ticketId: string) {
  const ticket = await db.first<StaffTicket>(
    `SELECT ${SUMMARY}, ${MESSAGES}, ${FOR_STAFF}, t.version FROM tickets t WHERE t.id = $1`,
    [ticketId],
  )
  if (!ticket) throw notFound()
  return ticket
}

const audit = (tx: Transaction, actorId: string, ticketId: string, action: string, at: Date) =>
  recordAudit(tx, { actorId, subject: { kind: "ticket", id: ticketId }, action, at })

export const answerTicket = (
  context: Context,
  agentId: string,
  { ticketId, version, ...message }: CheckedInput<typeof staffSupportRoutes.answer>,
) =>
  context.db.transaction(async (tx) => {
    const held = await lockTicket(tx, ticketId)
    if (await hasMessage(tx, ticketId, message)) return getStaffTicket(tx, ticketId)
    if (held.version !== version) throw ticketChanged(await getStaffTicket(tx, ticketId))

    const now = context.clock.now()
    await addMessage(tx, ticketId, { ...message, agentId }, now)
    await audit(tx, agentId, ticketId, "answered", now)

    const ticket = await getStaffTicket(tx, ticketId)
    const agent = await getUser(tx, agentId)
    await queueMail(context, tx, ticket.customer, answerLetter(ticket, agent.firstName, message.text))
    return ticket
  })

export const setTicketStatus = (
  { db, clock }: Context,
  agentId: string,
  { ticketId, version, status }: CheckedInput<typeof staffSupportRoutes.setStatus>,
) =>
  db.transaction(async (tx) => {
    const held = await lockTicket(tx, ticketId)
    if (held.status === status) return getStaffTicket(tx, ticketId)
    if (held.version !== version) throw ticketChanged(await getStaffTicket(tx, ticketId))

    const now = clock.now()
    await tx.run("UPDATE tickets SET status = $2, status_since = $3, version = version + 1 WHERE id = $1", [
      ticketId,
      status,
      now,
    ])
    await audit(tx, agentId, ticketId, status === "closed" ? "closed" : "reopened", now)
    return getStaffTicket(tx, ticketId)
  })
