import type { Transaction } from "#platform/database/database"

export interface SentRefund {
  id: number
  amount: number
  /** An earlier statement has shown its money leave. */
  isPaid: boolean
}

/** The refund `r` as a `SentRefund`. */
export const SENT_REFUND = `
  json_build_object('id', r.id, 'amount', r.amount,
                    'isPaid', (SELECT count(*) > 0 FROM finance_paid_refunds WHERE refund_id = r.id))`

/** Ticks off the refunds that the bank has paid, so that a second payment is noticed. */
export class PaidRefunds {
  private readonly ids = new Set<number>()

  /** Tells whether `amount` is the first payment of exactly these refunds. */
  tickOff(refunds: SentRefund[], amount: number) {
    if (refunds.reduce((sum, refund) => sum + refund.amount, 0) !== amount) return false
    const unpaid = refunds.filter(({ id, isPaid }) => !isPaid && !this.ids.has(id))
    for (const { id } of unpaid) this.ids.add(id)
    return unpaid.length === refunds.length
  }

  async save(tx: Transaction) {
    if (this.ids.size > 0) await tx.run("INSERT INTO finance_paid_refunds SELECT unnest($1::bigint[])", [[...this.ids]])
  }
}
