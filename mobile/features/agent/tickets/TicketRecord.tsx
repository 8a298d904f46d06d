import { staffSupportRoutes, type StaffTicket } from "@zwirn/contract/support/staffRoutes"
import { change, live } from "@/features/consoleKit/api"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { Messages } from "@/features/contact/Messages"
import { TICKET_LOOKS } from "@/features/contact/TicketCard"
import { useRoutePages } from "@/lib/api/pages"
import { Customer, nameOf } from "../Customer"
import { NextInQueue } from "../NextInQueue"
import { RecentOrders } from "../RecentOrders"
import { AnswerForm } from "./AnswerForm"
import { useTicketTexts } from "./texts"
import { TicketOrder } from "./TicketOrder"

export function TicketRecord({ record: ticket }: { record: StaffTicket }) {
  const t = useTicketTexts()
  const { id, version, status, customer, order } = ticket
  const queue = useRoutePages(staffSupportRoutes.queue, { status: "open" }, live)
  const isClosed = status === "closed"
  const toggle = () =>
    change(staffSupportRoutes.setStatus, { ticketId: id, version, status: isClosed ? "open" : "closed" })
  const deeds: Record<string, string> = { answered: t("answered"), closed: t("closed"), reopened: t("reopened") }

  return (
    <RecordPage
      title={ticket.subject}
      subtitle={`${ticket.number} · ${nameOf(customer)}`}
      badge={{ label: t(status), look: TICKET_LOOKS[status] }}
      actions={<ActionButton variant="outline" size="small" label={t(isClosed ? "reopen" : "close")} action={toggle} />}
      side={
        <>
          <Customer {...customer} name={nameOf(customer)} />
          {order ? <TicketOrder {...order} /> : <RecentOrders email={customer.email} />}
          <AuditTrail kind="ticket" id={id} describe={({ action }) => deeds[action]} />
        </>
      }
    >
      <Messages messages={ticket.messages} customerName={nameOf(customer)} />
      <AnswerForm ticket={ticket} />
      {status !== "open" && <NextInQueue queue={queue} />}
    </RecordPage>
  )
}
