import type { Order } from "@zwirn/contract/orders/order"
import { formatIban } from "@zwirn/contract/payments/iban"
import type { HowToPay, OrderPayment, PaymentState } from "@zwirn/contract/payments/payment"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { QrCode } from "@/ui/media/QrCode"
import { Badge, type BadgeLook } from "@/ui/primitives/Badge"
import { Text } from "@/ui/primitives/Text"
import { CopyRow } from "./CopyRow"
import { usePaymentTexts } from "./texts"

export const PAYMENT_LOOKS: Record<PaymentState, BadgeLook> = {
  open: "warning",
  settled: "success",
  returned: "danger",
  partly_refunded: "success",
  refunded: "success",
  void: "neutral",
}

/** Where the money stands, and how to pay what is open. */
export function PaymentCard({ order: { payment } }: { order: Order }) {
  const t = usePaymentTexts()
  const { howToPay } = payment

  return (
    <Card
      title={t("title", { method: payment.name })}
      aside={<Badge look={PAYMENT_LOOKS[payment.state]} label={t(payment.state)} />}
      className="gap-2"
    >
      {payment.failure ? <Notice kind="danger" message={payment.failure} /> : null}
      <PaymentAmounts payment={payment} refundLabel={t("refundDue")} />
      {howToPay?.dueOn === null && <Notice kind="info" message={payment.description} />}
      {howToPay && <Instructions how={howToPay} />}
    </Card>
  )
}

export function PaymentAmounts({ payment, refundLabel }: { payment: OrderPayment; refundLabel: string }) {
  const t = usePaymentTexts()
  const { money } = useFormats()
  const amounts = [
    { label: t("received"), cents: payment.received },
    { label: t("credited"), cents: payment.credited },
    { label: t("refunded"), cents: payment.refunded },
    { label: refundLabel, cents: payment.refundDue },
    { label: t("toPay"), cents: payment.open },
  ].filter(({ cents }) => cents > 0)
  return amounts.map(({ label, cents }) => <FactRow key={label} label={label} value={money(cents)} />)
}

function Instructions({ how }: { how: HowToPay }) {
  const t = usePaymentTexts()
  const { day } = useFormats()

  if (how.kind === "debit") {
    return (
      <>
        {how.dueOn ? <Notice kind="info" message={t("debitFrom", { day: day(how.dueOn) })} /> : null}
        <FactRow label={t("account")} value={how.maskedIban} />
        <FactRow label={t("mandate")} value={how.mandateReference} />
        <FactRow label={t("creditor")} value={how.creditorId} />
      </>
    )
  }

  // Nothing is to be transferred before the order has shipped.
  if (!how.dueOn) return null
  return (
    <>
      <Notice
        kind={how.overdue ? "warning" : "info"}
        message={t(how.overdue ? "overdue" : "transferBy", { day: day(how.dueOn) })}
      />
      <CopyRow label={t("recipient")} value={how.recipient} />
      <CopyRow label="IBAN" value={formatIban(how.iban)} />
      <CopyRow label={t("reference")} value={how.reference} />
      <QrCode label={t("giroCode")} value={how.qrCode} size={170} />
      <Text aria-hidden size="caption" tone="secondary" className="-mt-3 text-center">
        {t("giroCode")}
      </Text>
    </>
  )
}
