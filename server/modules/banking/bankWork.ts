import type { Database, Transaction } from "#platform/database/database"

/** Bank work locks many accounts, in no fixed order, so only one piece of it runs at a time. */
export const inBankTransaction = <Result>(db: Database, work: (tx: Transaction) => Promise<Result>) =>
  db.transaction(async (tx) => {
    await tx.run("SELECT pg_advisory_xact_lock(hashtext('bank work'))")
    return work(tx)
  })
