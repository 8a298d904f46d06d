import { awaitedParcels, staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import type { RouteOutput } from "@zwirn/contract/route"
import { defineSection } from "@/features/consoleKit/defineSection"
import { RecordRow } from "@/features/consoleKit/list/RecordRow"
import { ALL } from "@/features/consoleKit/list/useListFilter"
import { useStatusTexts } from "@/features/orders/texts"
import { useStatusBadge } from "@/features/orders/useStatusBadge"
import { useFormats } from "@/lib/i18n/formats"
import { useAgentTexts } from "../texts"
import { OrderRecord } from "./OrderRecord"
import { sectionTexts, viewTexts } from "./texts"

function Row({ item }: { item: RouteOutput<typeof staffOrderRoutes.lookup>["items"][number] }) {
  const t = useAgentTexts()
  const statusText = useStatusTexts()
  const badgeOf = useStatusBadge()
  const { date, money } = useFormats()
  return (
    <RecordRow
      id={item.id}
      title={item.customer?.name ?? t("erased")}
      aside={date(item.placedAt)}
      detail={`${item.number} · ${money(item.total)}`}
      note={item.returnStatus ? statusText("returnIs", { status: statusText(item.returnStatus) }) : undefined}
      badge={badgeOf(item.status)}
    />
  )
}

export const ordersSection = defineSection({
  name: "orders",
  icon: "package",
  texts: sectionTexts,
  routes: { list: staffOrderRoutes.lookup, read: staffOrderRoutes.order },
  idField: "orderId",
  views: [ALL, ...awaitedParcels.map((awaiting) => ({ ...viewTexts[awaiting], input: { awaiting } }))],
  Row,
  Page: OrderRecord,
})
