import type { HowToPay } from "@zwirn/contract/payments/payment"
import { berlinDay } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Settings } from "#platform/settings"
import { standingOf, type Account } from "./standing"

/** From shipping until an invoice is due. */
export const INVOICE_DAYS = 14
/** From the announcement of a debit, which is made at shipping, until it may be collected. */
export const DEBIT_NOTICE_DAYS = 2

/** How an order is paid where the shop has a say in it. `mandate` is null for a transfer. */
export interface PaymentTerms {
  mandate: { maskedIban: string; mandateReference: string } | null
}

/** Selects `PaymentTerms` for finance_accounts under the alias `a`. */
export const PAYMENT_TERMS = `(
  SELECT json_build_object('maskedIban', masked_iban, 'mandateReference', reference)
  FROM finance_mandates WHERE id = a.mandate_id) AS mandate`

/** By EPC069-12, version 002, in UTF-8. */
const epcQrCode = ({ RETAILER_BIC, RETAILER_NAME, RETAILER_IBAN }: Settings, amount: number, reference: string) =>
  `BCD\n002\n1\nSCT\n${RETAILER_BIC}\n${RETAILER_NAME.slice(0, 70)}\n${RETAILER_IBAN}\n` +
  `EUR${(amount / 100).toFixed(2)}\n\n\n${reference}`

export function howToPay({ settings, clock }: Context, account: Account, { mandate }: PaymentTerms): HowToPay | null {
  const { open } = standingOf(account)
  const { dueOn, orderNumber, debitState } = account
  if (open === 0) return null
  if (mandate && (debitState === "waiting" || debitState === "exported")) {
    return { kind: "debit", dueOn, creditorId: settings.SEPA_CREDITOR_ID, ...mandate }
  }
  return {
    kind: "transfer",
    dueOn,
    overdue: dueOn !== null && dueOn < berlinDay(clock.now()),
    recipient: settings.RETAILER_NAME,
    iban: settings.RETAILER_IBAN,
    bic: settings.RETAILER_BIC,
    reference: orderNumber,
    qrCode: epcQrCode(settings, open, orderNumber),
  }
}
