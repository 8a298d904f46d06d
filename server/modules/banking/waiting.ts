import type { WaitingBankWork } from "@zwirn/contract/banking/banking"
import { tallyCollectable } from "#modules/finance/debits"
import { tallyRefunds } from "#modules/finance/refunds"
import type { Queryable } from "#platform/database/database"
import { countUnmatched } from "./statements/entries"

export async function waitingBankWork(db: Queryable): Promise<WaitingBankWork> {
  const [debits, { withoutAccount, ...refunds }, unmatched] = await Promise.all([
    tallyCollectable(db),
    tallyRefunds(db),
    countUnmatched(db),
  ])
  return { debits, refunds, unmatched, refundsWithoutAccount: withoutAccount }
}
