import { inBerlin } from "#platform/berlinTime"
import type { Context } from "#platform/context"

/** The longest term of AO §147 and HGB §257. It runs from the end of a record's year. */
const ARCHIVE_YEARS = 10
const BATCH = 1000

// Each statement takes a batch of what is older than the instant $1.
const FIRST_DAY_KEPT = "($1::timestamptz AT TIME ZONE 'Europe/Berlin')::date"
const IS_BALANCED = "(SELECT balance = 0 FROM finance_accounts WHERE order_id = kept.order_id)"

const PURGES = [
  `DELETE FROM finance_documents WHERE number = ANY (ARRAY(
     SELECT number FROM finance_documents kept WHERE issued_at < $1 AND ${IS_BALANCED} LIMIT ${BATCH}))`,
  `UPDATE finance_payments SET payer = NULL, sealed_iban = NULL WHERE id = ANY (ARRAY(
     SELECT id FROM finance_payments kept WHERE payer IS NOT NULL AND received_at < $1 AND ${IS_BALANCED}
     LIMIT ${BATCH}))`,
  `DELETE FROM finance_mandates WHERE id = ANY (ARRAY(
     SELECT id FROM finance_mandates kept
     WHERE used_on < ${FIRST_DAY_KEPT}
       AND NOT EXISTS (SELECT FROM finance_accounts WHERE mandate_id = kept.id AND balance <> 0)
     LIMIT ${BATCH}))`,
  // Thousands of accounts refer to one file.
  "DELETE FROM finance_bank_files WHERE id = (SELECT id FROM finance_bank_files WHERE created_at < $1 LIMIT 1)",
  // The identity stays, so that an old statement is still not booked twice.
  `UPDATE finance_statement_entries SET sealed_details = NULL WHERE id = ANY (ARRAY(
     SELECT id FROM finance_statement_entries
     WHERE sealed_details IS NOT NULL AND booked_on < ${FIRST_DAY_KEPT} AND unmatched_cause IS NULL LIMIT ${BATCH}))`,
]

/** Removes all that tells of a person once its legal term has ended, unless money is still owed either way. */
export async function purgeArchive({ db, clock }: Context) {
  const keptFrom = inBerlin(clock.now()).startOf("year").minus({ years: ARCHIVE_YEARS }).toJSDate()
  for (const purge of PURGES) {
    while ((await db.run(purge, [keptFrom])) > 0);
  }
}
