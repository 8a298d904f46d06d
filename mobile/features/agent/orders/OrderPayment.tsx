import { staffOrderRoutes, type StaffOrder } from "@zwirn/contract/orders/staffRoutes"
import { View } from "react-native"
import { Panel, PanelLinks } from "@/features/consoleKit/record/Panel"
import { DocumentRows } from "@/features/orders/OrderLinks"
import { PAYMENT_LOOKS, PaymentAmounts } from "@/features/orders/PaymentCard"
import { usePaymentTexts } from "@/features/orders/texts"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { FactRow } from "@/ui/layout/FactRow"
import { useStaffOrderTexts } from "./texts"

export function OrderPayment({ order }: { order: StaffOrder }) {
  const t = useStaffOrderTexts()
  const paymentText = usePaymentTexts()
  const { date } = useFormats()
  const { state, name, failure, howToPay } = order.payment

  return (
    <Panel title={t("payment")} badge={{ label: paymentText(state), look: PAYMENT_LOOKS[state] }}>
      {failure ? <Notice kind="info" message={failure} /> : null}
      {howToPay?.kind === "transfer" && howToPay.overdue && <Notice kind="warning" message={t("overdue")} />}
      <View className="gap-1">
        <FactRow label={t("method")} value={name} />
        {howToPay?.kind === "debit" && <FactRow label={paymentText("account")} value={howToPay.maskedIban} />}
        <PaymentAmounts payment={order.payment} refundLabel={t("refundDue")} />
        {howToPay?.dueOn ? <FactRow label={t("dueOn")} value={date(howToPay.dueOn)} /> : null}
      </View>
      {order.documents.length > 0 && (
        <PanelLinks>
          <DocumentRows order={order} route={staffOrderRoutes.document} />
        </PanelLinks>
      )}
    </Panel>
  )
}
