import { MAX_CENTS } from "@zwirn/contract/money"
import { bookPayments, lockAccounts, paymentsOf, reverseTransfers, type Payment } from "#modules/finance/accounts"
import { reverseDebits, settleDebits } from "#modules/finance/debits"
import type { Account } from "#modules/finance/standing"
import { recordEvents, type OrderHappening } from "#modules/orders/history"
import { closeRefundedReturns } from "#modules/returns/refunding"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import type { Movement } from "./camt"
import { PaidRefunds } from "./paidRefunds"

/** One that has not been saved yet has no id. */
type Transfer = Pick<Payment, "amount" | "sealedIban" | "takenBack"> & { id?: number }

export interface OpenAccount extends Account {
  /** Oldest first. */
  transfers: Transfer[]
  /** A statement has held its debit's money, even if that has gone back since. */
  isCollected: boolean
}

/** To the planner, `= ANY` of an empty list implies anything, so it may read the whole of some partial index. */
const unlessEmpty = async <Item>(items: Item[], work: (items: Item[]) => Promise<unknown>) =>
  items.length > 0 && work(items)

/**
 * Locked accounts, on which money is booked in memory, entry after entry, and then saved in a few statements. Each
 * booking tells whether the money fitted the account, and changes nothing if it did not.
 */
export class Ledger {
  readonly paidRefunds = new PaidRefunds()
  private readonly newPayments: Payment[] = []
  private readonly reversedTransferIds: number[] = []
  private readonly collectedOrderIds: string[] = []
  private readonly events: OrderHappening[] = []

  private constructor(
    private readonly context: Context,
    private readonly tx: Transaction,
    private readonly accounts: Map<string, OpenAccount>,
  ) {}

  static async open(context: Context, tx: Transaction, orderIds: string[]) {
    if (orderIds.length === 0) return new Ledger(context, tx, new Map())
    const locked = await lockAccounts(tx, orderIds)
    const accounts = new Map<string, OpenAccount>(
      locked.map((one) => [one.orderId, { ...one, transfers: [], isCollected: false }]),
    )
    for (const payment of await paymentsOf(tx, orderIds)) {
      const account = accounts.get(payment.orderId)
      if (account && payment.kind === "transfer") account.transfers.push(payment)
      if (account && payment.kind === "debit") account.isCollected = true
    }
    return new Ledger(context, tx, accounts)
  }

  /** As they stand after what has been booked so far. */
  accountsOf(orderIds: string[]) {
    return [...new Set(orderIds)].flatMap((orderId) => this.accounts.get(orderId) ?? [])
  }

  bookTransfer(account: OpenAccount, { amount, name, iban }: Pick<Movement, "amount" | "name" | "iban">) {
    if (amount <= 0 || account.received + amount > MAX_CENTS) return false
    const source = { payer: name ?? "", sealedIban: iban && this.context.secrets.seal(iban) }
    const transfer: Payment = { orderId: account.orderId, kind: "transfer", amount, ...source }
    this.newPayments.push(transfer)
    account.transfers.push(transfer)
    return this.note(account, amount, { kind: "payment_received", amount })
  }

  /** Takes back the newest transfer of that amount and, if the bank names one, from that account. */
  bookReversedTransfer(account: OpenAccount, { amount, iban }: Pick<Movement, "amount" | "iban">) {
    const isFromThere = ({ sealedIban }: Transfer) => sealedIban && this.context.secrets.unseal(sealedIban) === iban
    const transfer = account.transfers.findLast(
      (one) => !one.takenBack && one.amount === -amount && (!iban || isFromThere(one)),
    )
    if (!transfer) return false
    transfer.takenBack = true
    if (transfer.id) this.reversedTransferIds.push(transfer.id)
    return this.note(account, amount, { kind: "transfer_reversed", amount: -amount })
  }

  bookCollectedDebit(account: OpenAccount, amount: number) {
    if (amount !== account.debitAmount || account.isCollected) return false
    account.isCollected = true
    // The statement with its return was imported first.
    if (account.debitState === "returned") {
      this.newPayments.push({ orderId: account.orderId, kind: "debit", amount, takenBack: true })
      return true
    }
    account.debitState = "settled"
    this.collectedOrderIds.push(account.orderId)
    return this.note(account, amount, { kind: "payment_received", amount })
  }

  /** `amount` may hold the banks' fees, which the shop bears. */
  bookReturnedDebit(account: OpenAccount, amount: number) {
    const { debitState, debitAmount } = account
    if (amount < debitAmount || (debitState !== "exported" && debitState !== "settled")) return false
    account.debitState = "returned"
    const change = debitState === "settled" ? -debitAmount : 0
    return this.note(account, change, { kind: "debit_returned", amount: debitAmount })
  }

  async save() {
    const { context, tx, events } = this
    const now = context.clock.now()
    const ordersWith = (wanted: OrderHappening["kind"]) =>
      events.filter(({ kind }) => kind === wanted).map(({ orderId }) => orderId)

    const returned = ordersWith("debit_returned")
    const reopened = [...returned, ...ordersWith("transfer_reversed")]

    await unlessEmpty(this.collectedOrderIds, (orderIds) => settleDebits(tx, orderIds, now))
    await unlessEmpty(returned, (orderIds) => reverseDebits(tx, orderIds, now))
    await unlessEmpty(this.reversedTransferIds, (ids) => reverseTransfers(tx, ids))
    await bookPayments(tx, this.newPayments, now)
    await this.paidRefunds.save(tx)
    await recordEvents(context, tx, events)
    await unlessEmpty(reopened, (orderIds) => closeRefundedReturns(context, tx, orderIds))
  }

  private note(account: OpenAccount, received: number, event: Omit<OrderHappening, "orderId">) {
    account.received += received
    account.balance -= received
    this.events.push({ ...event, orderId: account.orderId })
    return true
  }
}
