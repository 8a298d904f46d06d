import type { TrailEntry } from "@zwirn/contract/audit/routes"
import type { StaffOrder } from "@zwirn/contract/orders/staffRoutes"
import { View } from "react-native"
import { placeOf } from "@/features/addresses/api"
import { TotalsTable } from "@/features/cart/TotalsTable"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { OrderedItems } from "@/features/orders/OrderedItems"
import { useEventTexts } from "@/features/orders/texts"
import { Timeline } from "@/features/orders/Timeline"
import { useStatusBadge } from "@/features/orders/useStatusBadge"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { FactRow } from "@/ui/layout/FactRow"
import { Customer } from "../Customer"
import { useAgentTexts } from "../texts"
import { NextStep } from "./NextStep"
import { OrderPayment } from "./OrderPayment"
import { ReturnCard } from "./ReturnCard"
import { useStaffOrderTexts } from "./texts"

export function OrderRecord({ record: order }: { record: StaffOrder }) {
  const t = useStaffOrderTexts()
  const agent = useAgentTexts()
  const event = useEventTexts()
  const { date, money } = useFormats()
  const badgeOf = useStatusBadge()
  const { customer, address, discountCode } = order

  const describe = ({ action, details }: TrailEntry) =>
    ({
      cancelled: event("cancelled"),
      "order.shipped": event("shipped"),
      "order.delivered": event("delivered"),
      "return.received": t("didReceive", { code: String(details.reference) }),
      "return.rejected": t("didReject", { code: String(details.reference) }),
      bank_entry_assigned: t("didAssign", { amount: money(Number(details.amount ?? 0)) }),
    })[action]

  return (
    <RecordPage
      title={order.number}
      subtitle={`${customer?.name ?? agent("erased")} · ${money(order.total)} · ${date(order.placedAt)}`}
      badge={badgeOf(order.status)}
      side={
        <>
          {customer ? (
            <Customer {...customer} address={address ? `${address.name}\n${placeOf(address)}` : undefined} />
          ) : (
            <Notice kind="info" icon="user-x" message={agent("erased")} />
          )}
          <OrderPayment order={order} />
          <AuditTrail kind="order" id={order.id} describe={describe} />
        </>
      }
    >
      <NextStep key={order.status} order={order} />
      {[...order.returns].reverse().map((sentBack) => (
        <ReturnCard key={sentBack.id} sentBack={sentBack} items={order.items} />
      ))}
      <Timeline order={order} />
      <OrderedItems title={t("items")} items={order.items}>
        <View className="gap-1 border-t border-border pt-3">
          {discountCode ? <FactRow label={t("discountCode")} value={discountCode} /> : null}
          <TotalsTable totals={order} />
        </View>
      </OrderedItems>
    </RecordPage>
  )
}
