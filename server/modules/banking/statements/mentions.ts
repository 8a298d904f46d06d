import type { BankFileKind } from "@zwirn/contract/banking/banking"
import type { Queryable } from "#platform/database/database"
import { messageOfBatch, numbersIn, orderOfDebit, payoutOfRefund } from "../references"
import type { Movement } from "./camt"
import { SENT_REFUND, type SentRefund } from "./paidRefunds"

interface Mentioned {
  orderIds: string[]
}

interface WithRefunds extends Mentioned {
  refunds: SentRefund[]
}

const BY_NUMBER = `
  SELECT order_number AS key, ARRAY[order_id] AS "orderIds" FROM finance_accounts WHERE order_number = ANY ($1)
  UNION ALL
  SELECT number, ARRAY[order_id] FROM finance_documents WHERE number = ANY ($1)`

const BY_MANDATE = `
  SELECT reference AS key,
         ARRAY(SELECT order_id FROM finance_accounts
               WHERE mandate_id = m.id AND debit_state IN ('exported', 'settled')) AS "orderIds"
  FROM finance_mandates m WHERE reference = ANY ($1)`

const BY_MESSAGE = `
  SELECT message_id AS key, kind, total,
         ARRAY(SELECT order_id FROM finance_accounts WHERE debit_file_id = f.id) AS "orderIds",
         ARRAY(SELECT ${SENT_REFUND} FROM finance_refunds r WHERE file_id = f.id) AS refunds
  FROM finance_bank_files f WHERE message_id = ANY ($1)`

// A refund changes no account, so none is locked for it.
const BY_REFUND = `
  SELECT id::text AS key, ARRAY[]::uuid[] AS "orderIds", ARRAY[${SENT_REFUND}] AS refunds
  FROM finance_refunds r WHERE id = ANY ($1)`

const given = (key: string | false | undefined) => (key ? [key] : [])

const inText = ({ text, endToEndId }: Movement) => numbersIn(`${text} ; ${endToEndId}`)
const asDebit = ({ endToEndId }: Movement) => given(orderOfDebit(endToEndId))
const asRefund = ({ endToEndId }: Movement) => given(payoutOfRefund(endToEndId))
const asMandate = ({ mandateReference, isReturn, amount }: Movement) =>
  given(isReturn && amount <= 0 && mandateReference)
// An entry that names its own debit or refund would otherwise bring in all others of its file.
const asFile = ({ batchId, isReturn, endToEndId }: Movement) =>
  given(!isReturn && !orderOfDebit(endToEndId) && !payoutOfRefund(endToEndId) && batchId && messageOfBatch(batchId))

/** Looks up at once all that these movements mention of the shop's orders, mandates and files. */
export async function findMentions(db: Queryable, movements: Movement[]) {
  const mentioned: Mentioned[][] = []
  async function lookUp<Found extends Mentioned>(statement: string, keysOf: (movement: Movement) => string[]) {
    const keys = [...new Set(movements.flatMap(keysOf))]
    const rows = keys.length > 0 ? await db.all<Found & { key: string }>(statement, [keys]) : []
    mentioned.push(rows)
    const byKey = new Map(rows.map((row) => [row.key, row]))
    return (movement: Movement): Found[] => keysOf(movement).flatMap((key) => byKey.get(key) ?? [])
  }

  return {
    numbersInText: await lookUp(BY_NUMBER, inText),
    debit: await lookUp(BY_NUMBER, asDebit),
    mandateOfReturn: await lookUp(BY_MANDATE, asMandate),
    refund: await lookUp<WithRefunds>(BY_REFUND, asRefund),
    file: await lookUp<WithRefunds & { kind: BankFileKind; total: number }>(BY_MESSAGE, asFile),
    orderIds: [...new Set(mentioned.flat().flatMap(({ orderIds }) => orderIds))],
  }
}

export type Mentions = Awaited<ReturnType<typeof findMentions>>
