import { awaitedParcels, staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { useState } from "react"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { ListAndRecord } from "@/features/console/kit/ListAndRecord"
import { RecordList, useListSearch } from "@/features/console/kit/RecordList"
import { RecordRow } from "@/features/console/kit/RecordRow"
import { useStatusTexts } from "@/features/orders/texts"
import { useStatusBadge } from "@/features/orders/useStatusBadge"
import { useRoutePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { polled } from "../api"
import { useAgentTexts } from "../texts"
import { OrderRecord } from "./OrderRecord"
import { useStaffOrderTexts } from "./texts"

const VIEWS = ["all", ...awaitedParcels] as const

export function Orders() {
  const t = useStaffOrderTexts()
  return (
    <ListAndRecord list={<OrderList />} placeholder={{ icon: "package", title: t("choose"), hint: t("searchHint") }}>
      {(orderId) => <OrderRecord orderId={orderId} />}
    </ListAndRecord>
  )
}

function OrderList() {
  const t = useStaffOrderTexts()
  const agent = useAgentTexts()
  const statusText = useStatusTexts()
  const badgeOf = useStatusBadge()
  const { date, money } = useFormats()
  const search = useListSearch(t("search"), t("searchHint"))
  const [view, setView] = useState<(typeof VIEWS)[number]>("all")
  const { q } = search

  return (
    <RecordList
      title={agent("orders")}
      query={useRoutePages(staffOrderRoutes.lookup, q || view === "all" ? { q } : { awaiting: view }, polled)}
      search={search}
      filters={
        !q && <ChoiceChips label={agent("status")} options={VIEWS} labelOf={t} value={view} onChange={setView} />
      }
      empty={{ icon: "package", title: t(`none_${view}`) }}
    >
      {({ id, number, customer, placedAt, total, status, returnStatus }) => (
        <RecordRow
          id={id}
          title={customer?.name ?? agent("erased")}
          aside={date(placedAt)}
          detail={`${number} · ${money(total)}`}
          note={returnStatus ? statusText("returnIs", { status: statusText(returnStatus) }) : undefined}
          badge={badgeOf(status)}
        />
      )}
    </RecordList>
  )
}
