import { STATEMENT_TRAIL, type StatementReport } from "@zwirn/contract/banking/banking"
import { recordAudit } from "#modules/audit/auditTrail"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { inBankTransaction } from "../bankWork"
import { readStatements, type Movement } from "./camt"
import { knownIdentities, presentEntry, storeEntry } from "./entries"
import { otherAccount } from "./faults"
import { matchMovement } from "./matching"

async function bookAll(context: Context, tx: Transaction, movements: Movement[]) {
  const report: StatementReport = { booked: 0, repeated: 0, unmatched: [] }
  const known = await knownIdentities(tx, movements)
  for (const movement of movements) {
    if (known.has(movement.identity)) {
      report.repeated++
      continue
    }
    known.add(movement.identity)
    const cause = await matchMovement(context, tx, movement)
    const entry = await storeEntry(context, tx, movement, cause)
    if (cause) report.unmatched.push(presentEntry(context, entry))
    else report.booked++
  }
  return report
}

/** Books a camt.053 file as a whole or not at all. An entry that an earlier file held changes nothing. */
export async function importStatement(context: Context, actorId: string | null, bytes: Buffer, dryRun = false) {
  const statements = readStatements(bytes)
  const foreign = statements.find(({ account }) => account !== context.settings.RETAILER_IBAN)
  if (foreign) throw otherAccount(foreign.account)
  const movements = statements.flatMap((statement) => statement.movements)

  return inBankTransaction(context.db, async (tx) => {
    await tx.run("SAVEPOINT untouched")
    const report = await bookAll(context, tx, movements)
    if (report.repeated < movements.length) {
      const name = statements.map(({ id }) => id).join(", ")
      const details = { name: name.slice(0, 200), booked: report.booked, unmatched: report.unmatched.length }
      await recordAudit(tx, { actorId, subject: STATEMENT_TRAIL, action: "imported", details, at: context.clock.now() })
    }
    if (dryRun) await tx.run("ROLLBACK TO untouched")
    return report
  })
}
