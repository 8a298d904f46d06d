import { deskRoutes } from "@zwirn/contract/desk/routes"
import { waitingBankWork } from "#modules/banking/waiting"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"

const QUEUES = `
  SELECT (SELECT count(*) FROM tickets WHERE status = 'open') AS tickets,
         (SELECT count(*) FROM receipt_claims WHERE status = 'submitted') AS claims`

export const deskModule: ServerModule = {
  endpoints: [
    handle(deskRoutes.waiting, async ({ db }) => {
      const [queues, { unmatched, debits, refunds }] = await Promise.all([
        db.one<{ tickets: number; claims: number }>(QUEUES),
        waitingBankWork(db),
      ])
      return { ...queues, payments: unmatched, bankFiles: debits.count + refunds.count }
    }),
  ],
}
