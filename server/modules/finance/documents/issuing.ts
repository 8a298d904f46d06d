import type { PostalAddress } from "@zwirn/contract/addresses/routes"
import type { Language } from "@zwirn/contract/language"
import { berlinDay, later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { creditAccount } from "../accounts"
import { DEBIT_NOTICE_DAYS, howToPay, INVOICE_DAYS, PAYMENT_TERMS, type PaymentTerms } from "../howToPay"
import { ACCOUNT, standingOf, type Account } from "../standing"
import { sellerFrom, VAT_PERCENT, vatIn, type Amounts, type DocumentContent } from "./content"

const PREFIXES = { invoice: "RE", credit_note: "RK" }

type Draft = Omit<DocumentContent, "number" | "issuedOn" | "seller">

/** The counter stays locked until the transaction ends, and goes back if that fails: so numbers have no gaps. */
async function issue({ settings, clock }: Context, tx: Transaction, draft: Draft, orderId: string, returnId?: string) {
  const issuedAt = clock.now()
  const issuedOn = berlinDay(issuedAt)
  const series = `${PREFIXES[draft.kind]}-${issuedOn.slice(0, 4)}`
  const { last } = await tx.one<{ last: number }>(
    `INSERT INTO finance_counters AS counter VALUES ($1, 1)
     ON CONFLICT (series) DO UPDATE SET last = counter.last + 1 RETURNING last`,
    [series],
  )

  const number = `${series}-${String(last).padStart(6, "0")}`
  const lines = draft.lines.map(({ brand, name, colour, size, unitPrice, quantity }) => ({
    brand,
    name,
    colour,
    size,
    unitPrice,
    quantity,
  }))
  const content: DocumentContent = { ...draft, lines, number, issuedOn, seller: sellerFrom(settings) }
  await tx.run(
    "INSERT INTO finance_documents (number, order_id, return_id, issued_at, content) VALUES ($1, $2, $3, $4, $5)",
    [number, orderId, returnId, issuedAt, content],
  )
}

type Billing = PaymentTerms & { account: Account; addressee: PostalAddress; language: Language }
const BILLING = `SELECT ${ACCOUNT}, addressee, language, ${PAYMENT_TERMS} FROM finance_accounts a WHERE order_id = $1`

/** Makes a locked order that has shipped due, and issues its invoice. */
export async function issueInvoice(
  context: Context,
  tx: Transaction,
  orderId: string,
  amounts: Amounts,
  shippedAt: Date,
) {
  const { account, addressee, language, ...terms } = await tx.one<Billing>(BILLING, [orderId])
  // A debit's notice runs from this invoice, which announces it, and the shipping may be reported late.
  const dueOn = berlinDay(
    terms.mandate ? later(context.clock.now(), { days: DEBIT_NOTICE_DAYS }) : later(shippedAt, { days: INVOICE_DAYS }),
  )
  await tx.run("UPDATE finance_accounts SET due_on = $2, addressee = NULL WHERE order_id = $1", [orderId, dueOn])

  const how = howToPay(context, { ...account, dueOn }, terms)
  const draft: Draft = {
    ...amounts,
    kind: "invoice",
    language,
    addressee,
    orderNumber: account.orderNumber,
    shippedOn: berlinDay(shippedAt),
    vatPercent: VAT_PERCENT,
    vat: vatIn(amounts.total, VAT_PERCENT),
    payment: how ? { how, open: standingOf(account).open } : undefined,
  }
  await issue(context, tx, draft, orderId)
}

/** Takes returned goods off a locked order's account, and corrects its invoice. */
export async function issueCreditNote(
  context: Context,
  tx: Transaction,
  orderId: string,
  amounts: Amounts,
  returnId: string,
) {
  const { rest } = await creditAccount(tx, orderId, amounts.total)
  const { content: invoice } = await tx.one<{ content: DocumentContent }>(
    "SELECT content FROM finance_documents WHERE order_id = $1 AND return_id IS NULL",
    [orderId],
  )

  // Taken as a difference, so that the credit notes of a whole order add up to its invoice's tax, to the cent.
  const vat = vatIn(rest + amounts.total, invoice.vatPercent) - vatIn(rest, invoice.vatPercent)
  const corrects = { number: invoice.number, issuedOn: invoice.issuedOn }
  const draft: Draft = { ...invoice, ...amounts, kind: "credit_note", vat, corrects, payment: undefined }
  await issue(context, tx, draft, orderId, returnId)
}
