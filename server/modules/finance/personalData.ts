import { maskIban } from "@zwirn/contract/payments/iban"
import type { PersonalData } from "#modules/accounts/personalData"

export const financeData: PersonalData = {
  async export({ db, secrets }, userId) {
    const rows = await db.all<{ sealed: string | null }>(
      `SELECT a.order_number AS "order", p.kind, p.amount, p.refunded, p.taken_back AS "takenBack", p.payer,
              p.sealed_iban AS sealed, p.received_at AS "receivedAt"
       FROM finance_accounts a JOIN finance_payments p USING (order_id) WHERE a.user_id = $1 ORDER BY p.id`,
      [userId],
    )
    return {
      payments: rows.map(({ sealed, ...row }) => ({ ...row, maskedIban: sealed && maskIban(secrets.unseal(sealed)) })),
    }
  },
  erase: (_context, tx, userId) => tx.run("UPDATE finance_accounts SET user_id = NULL WHERE user_id = $1", [userId]),
}
