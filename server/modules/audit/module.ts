import { auditRoutes } from "@zwirn/contract/audit/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { readTrail } from "./auditTrail"

export const auditModule: ServerModule = {
  endpoints: Object.values(auditRoutes).map((route) =>
    handle(route, ({ db }, { input }) => readTrail(db, { kind: input.kind, id: input.recordId }, input.cursor)),
  ),
}
