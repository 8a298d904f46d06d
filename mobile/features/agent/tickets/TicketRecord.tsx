import { staffSupportRoutes, type StaffTicket } from "@zwirn/contract/support/staffRoutes"
import { AuditTrail } from "@/features/console/kit/AuditTrail"
import { LoadedRecord } from "@/features/console/kit/LoadedRecord"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { live } from "@/features/console/kit/staffData"
import { Messages } from "@/features/contact/Messages"
import { TICKET_LOOKS } from "@/features/contact/TicketCard"
import { useRoutePages } from "@/lib/api/pages"
import { useRouteQuery } from "@/lib/api/queries"
import { useAction } from "@/lib/forms/useAction"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Button } from "@/ui/primitives/Button"
import { change, polled } from "../api"
import { Customer, nameOf } from "../Customer"
import { NextInQueue } from "../NextInQueue"
import { AnswerForm } from "./AnswerForm"
import { useTicketTexts } from "./texts"
import { RecentOrders, TicketOrder } from "./TicketOrders"

export function TicketRecord({ ticketId }: { ticketId: string }) {
  const query = useRouteQuery(staffSupportRoutes.ticket, { ticketId }, polled)
  return <LoadedRecord query={query}>{(ticket) => <Conversation ticket={ticket} />}</LoadedRecord>
}

function Conversation({ ticket }: { ticket: StaffTicket }) {
  const t = useTicketTexts()
  const { id, version, status, customer, order } = ticket
  const queue = useRoutePages(staffSupportRoutes.queue, { status: "open" }, live)
  const { run, isRunning, failure } = useAction()
  const isClosed = status === "closed"
  const toggle = () =>
    run(() => change(staffSupportRoutes.setStatus, { ticketId: id, version, status: isClosed ? "open" : "closed" }))
  const deeds: Record<string, string> = { answered: t("answered"), closed: t("closed"), reopened: t("reopened") }

  return (
    <RecordPage
      title={ticket.subject}
      subtitle={`${ticket.number} · ${nameOf(customer)}`}
      badge={{ label: t(status), look: TICKET_LOOKS[status] }}
      actions={
        <Button
          variant="outline"
          size="small"
          label={t(isClosed ? "reopen" : "close")}
          busy={isRunning}
          onPress={toggle}
        />
      }
      side={
        <>
          <Customer {...customer} name={nameOf(customer)} />
          {order ? <TicketOrder {...order} /> : <RecentOrders email={customer.email} />}
          <AuditTrail kind="ticket" id={id} describe={({ action }) => deeds[action]} />
        </>
      }
    >
      <FailureNotice error={failure} onRetry={toggle} />
      <Messages messages={ticket.messages} customerName={nameOf(customer)} />
      <AnswerForm ticket={ticket} />
      {status !== "open" && <NextInQueue queue={queue} />}
    </RecordPage>
  )
}
