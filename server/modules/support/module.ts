import { supportRoutes } from "@zwirn/contract/support/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { answerTicket, getStaffTicket, setTicketStatus } from "./agentTickets"
import { getOwnTicket, listTickets, markRead, openTicket, replyToTicket } from "./customerTickets"
import { readQueue } from "./queue"

export const supportModule: ServerModule = {
  endpoints: [
    handle(supportRoutes.contact, ({ settings }) => ({
      phone: settings.RETAILER_PHONE,
      email: settings.RETAILER_EMAIL,
    })),
    handle(supportRoutes.tickets, ({ db }, { viewer, input }) => listTickets(db, viewer.id, input.cursor)),
    handle(supportRoutes.openTicket, (context, { viewer, input }) => openTicket(context, viewer.id, input)),
    handle(supportRoutes.ticket, ({ db }, { viewer, input }) => getOwnTicket(db, viewer.id, input.ticketId)),
    handle(supportRoutes.reply, (context, { viewer, input }) =>
      replyToTicket(context, viewer.id, input.ticketId, input),
    ),
    handle(supportRoutes.markRead, async ({ db }, { viewer, input }) => {
      await markRead(db, viewer.id, input.ticketId, input.position)
      return {}
    }),

    handle(staffSupportRoutes.queue, ({ db }, { input }) => readQueue(db, input)),
    handle(staffSupportRoutes.ticket, ({ db }, { input }) => getStaffTicket(db, input.ticketId)),
    handle(staffSupportRoutes.answer, (context, { viewer, input }) => answerTicket(context, viewer.id, input)),
    handle(staffSupportRoutes.setStatus, (context, { viewer, input }) => setTicketStatus(context, viewer.id, input)),
  ],
}
