import { STATEMENT_TRAIL, type StatementReport } from "@zwirn/contract/banking/banking"
import { recordAudit } from "#modules/audit/auditTrail"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { inBankTransaction, inSlices } from "../bankWork"
import { readStatements, type Movement } from "./camt"
import { storeEntries, unknownMovements } from "./entries"
import { otherAccount } from "./faults"
import { Ledger } from "./ledger"
import { matchMovement } from "./matching"
import { findMentions } from "./mentions"

async function bookAll(context: Context, tx: Transaction, movements: Movement[]) {
  const report: StatementReport = { booked: 0, repeated: 0, unmatched: [] }
  const inFile = new Set(movements.map(({ identity }) => identity))
  for (const slice of inSlices(movements)) {
    const fresh = await unknownMovements(tx, slice, inFile)
    report.repeated += slice.length - fresh.length
    if (fresh.length === 0) continue

    const mentions = await findMentions(tx, fresh)
    const ledger = await Ledger.open(context, tx, mentions.orderIds)
    const judged = fresh.map((movement) => ({ ...movement, cause: matchMovement(ledger, mentions, movement) }))
    await ledger.save()

    const unmatched = await storeEntries(context, tx, judged)
    report.booked += fresh.length - unmatched.length
    report.unmatched.push(...unmatched)
  }
  return report
}

/** Books a camt.053 file as a whole or not at all. An entry that an earlier file held changes nothing. */
export async function importStatement(
  context: Context,
  actorId: string | null,
  file: AsyncIterable<Uint8Array>,
  dryRun = false,
) {
  const statements = await readStatements(file)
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
