import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { ticketStatus, type TicketStatus } from "@zwirn/contract/support/ticket"
import { useState } from "react"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { ListAndRecord } from "@/features/console/kit/ListAndRecord"
import { RecordList, useListSearch } from "@/features/console/kit/RecordList"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { TICKET_LOOKS } from "@/features/contact/TicketCard"
import { useRoutePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { polled } from "../api"
import { nameOf } from "../Customer"
import { useAgentTexts } from "../texts"
import { useWaitingTime } from "../useWaitingTime"
import { useTicketTexts } from "./texts"
import { TicketRecord } from "./TicketRecord"

export function Tickets() {
  const t = useTicketTexts()
  return (
    <ListAndRecord list={<Queue />} placeholder={{ icon: "message-circle", title: t("choose"), hint: t("chooseHint") }}>
      {(ticketId) => <TicketRecord ticketId={ticketId} />}
    </ListAndRecord>
  )
}

function Queue() {
  const t = useTicketTexts()
  const agent = useAgentTexts()
  const { dayAndTime } = useFormats()
  const waitingTime = useWaitingTime()
  const search = useListSearch(t("search"), t("searchHint"))
  const [shown, setShown] = useState<TicketStatus>("open")
  const { q } = search

  return (
    <RecordList
      title={agent("tickets")}
      query={useRoutePages(staffSupportRoutes.queue, q ? { q } : { status: shown }, polled)}
      search={search}
      filters={
        !q && (
          <ChoiceChips
            label={agent("status")}
            options={ticketStatus.options}
            labelOf={t}
            value={shown}
            onChange={setShown}
          />
        )
      }
      empty={
        shown === "open"
          ? { icon: "check", title: agent("allDone"), hint: t("noneWaiting") }
          : { icon: "inbox", title: t("none") }
      }
    >
      {({ id, customer, subject, preview, status, statusSince }) => (
        <RecordRow
          id={id}
          title={nameOf(customer)}
          aside={(status === "open" ? waitingTime : dayAndTime)(statusSince)}
          detail={subject}
          note={preview.replace(/\s+/g, " ")}
          badge={q !== undefined && { label: t(status), look: TICKET_LOOKS[status] }}
        />
      )}
    </RecordList>
  )
}
