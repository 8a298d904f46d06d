import { staffSupportRoutes, type QueuedTicket } from "@zwirn/contract/support/staffRoutes"
import { ticketStatus } from "@zwirn/contract/support/ticket"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { TICKET_LOOKS } from "@/features/contact/TicketCard"
import { useFormats } from "@/lib/i18n/formats"
import { nameOf } from "../Customer"
import { queueViews } from "../queueViews"
import { useWaiting } from "../useWaiting"
import { useWaitingTime } from "../useWaitingTime"
import { sectionTexts, statusNames, useTicketTexts } from "./texts"
import { TicketRecord } from "./TicketRecord"

function Row({ item, isFound }: { item: QueuedTicket; isFound: boolean }) {
  const t = useTicketTexts()
  const { dayAndTime } = useFormats()
  const waitingTime = useWaitingTime()
  const { status } = item
  return (
    <RecordRow
      id={item.id}
      title={nameOf(item.customer)}
      aside={(status === "open" ? waitingTime : dayAndTime)(item.statusSince)}
      detail={item.subject}
      note={item.preview.replace(/\s+/g, " ")}
      badge={isFound && { label: t(status), look: TICKET_LOOKS[status] }}
    />
  )
}

export const ticketsSection = defineSection({
  name: "tickets",
  icon: "inbox",
  texts: sectionTexts,
  routes: { list: staffSupportRoutes.queue, read: staffSupportRoutes.ticket },
  idField: "ticketId",
  views: queueViews(ticketStatus.options, statusNames),
  useWaiting: () => useWaiting("tickets"),
  Row,
  Page: TicketRecord,
})
