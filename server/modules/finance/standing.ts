import type { PaymentState } from "@zwirn/contract/payments/payment"

/** The sums of one order's account. */
export interface Account {
  orderId: string
  orderNumber: string
  method: string
  credited: number
  received: number
  refunded: number
  /** Above 0 the customer owes, and below 0 the shop does. */
  balance: number
  dueOn: string | null
  debitState: "waiting" | "exported" | "settled" | "returned" | null
  debitAmount: number
}

/** Selects an `Account` from finance_accounts under the alias `a`. */
export const ACCOUNT = `json_build_object(
  'orderId', a.order_id, 'orderNumber', a.order_number, 'method', a.method, 'credited', a.credited,
  'received', a.received, 'refunded', a.refunded, 'balance', a.balance, 'dueOn', a.due_on,
  'debitState', a.debit_state, 'debitAmount', a.debit_amount) AS account`

function stateOf({ credited, received, refunded, debitState }: Account, open: number): PaymentState {
  if (open > 0) return debitState === "returned" ? "returned" : "open"
  if (received === 0) return "void"
  if (refunded === 0 || credited === 0) return "settled"
  return refunded === received ? "refunded" : "partly_refunded"
}

/** Who still pays whom. A debit that is with the bank is collected in full, whatever has been returned since. */
export function standingOf(account: Account) {
  const beingCollected = account.debitState === "exported" ? account.debitAmount : 0
  const open = Math.max(account.balance, beingCollected)
  return { state: stateOf(account, open), open, refundDue: open - account.balance }
}
