import { maskIban } from "@zwirn/contract/payments/iban"
import type { Mandate, NewMandate } from "@zwirn/contract/payments/payment"
import { berlinDay } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Queryable, Transaction } from "#platform/database/database"

export const MANDATE = `id, reference, holder, masked_iban AS "maskedIban", signed_on AS "signedOn"`

// Of the customer $1 on the day $2. A SEPA mandate lapses after 36 months without a debit.
const IN_FORCE = "user_id = $1 AND NOT removed AND used_on > $2::date - interval '36 months'"

export const listMandates = ({ db, clock }: Context, customerId: string) =>
  db.all<Mandate>(`SELECT ${MANDATE} FROM finance_mandates WHERE ${IN_FORCE} ORDER BY used_on DESC, serial DESC`, [
    customerId,
    berlinDay(clock.now()),
  ])

const renewBy =
  (column: "id" | "fingerprint") =>
  ({ clock }: Context, tx: Transaction, customerId: string, value: string) =>
    tx.first<{ id: string }>(
      `UPDATE finance_mandates SET used_on = $2 WHERE ${IN_FORCE} AND ${column} = $3 RETURNING id`,
      [customerId, berlinDay(clock.now()), value],
    )

/** Notes a further use. Gives nothing unless the mandate is the customer's, and in force. */
export const renewMandate = renewBy("id")

export async function signMandate(
  context: Context,
  tx: Transaction,
  customerId: string,
  { holder, iban }: NewMandate,
  wording: string,
) {
  const { secrets, clock } = context
  const fingerprint = secrets.fingerprint(`${iban} ${holder}`)
  return (
    (await renewBy("fingerprint")(context, tx, customerId, fingerprint)) ??
    tx.one<{ id: string }>(
      `INSERT INTO finance_mandates (user_id, holder, sealed_iban, masked_iban, fingerprint, wording, signed_on, used_on)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $7) RETURNING id`,
      [customerId, holder, secrets.seal(iban), maskIban(iban), fingerprint, wording, berlinDay(clock.now())],
    )
  )
}

export const removeMandate = (db: Queryable, customerId: string, mandateId: string) =>
  db.run("UPDATE finance_mandates SET removed = true WHERE user_id = $1 AND id = $2", [customerId, mandateId])
