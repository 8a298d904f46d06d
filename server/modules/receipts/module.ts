import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listClaimsOf, submitClaim } from "./claims"
import { decideClaim, readClaimFeed } from "./decisions"
import { getPhoto } from "./photos"
import { listPurchases } from "./purchases"
import { getClaimRecord, searchClaims } from "./records"

export const receiptsModule: ServerModule = {
  endpoints: [
    handle(receiptRoutes.submit, (context, { viewer, input }) => submitClaim(context, viewer.id, input)),
    handle(receiptRoutes.mine, ({ db }, { viewer, input }) => listClaimsOf(db, viewer.id, input.cursor)),
    handle(receiptRoutes.photo, ({ db }, { viewer, input }) => getPhoto(db, input.claimId, viewer.id)),
    handle(receiptRoutes.purchases, ({ db }, { viewer, input }) => listPurchases(db, viewer.id, input.cursor)),

    handle(receiptRoutes.search, ({ db }, { input }) => searchClaims(db, input)),
    handle(receiptRoutes.record, ({ db }, { input }) => getClaimRecord(db, input.claimId)),
    handle(receiptRoutes.recordPhoto, ({ db }, { input }) => getPhoto(db, input.claimId, null)),
    handle(receiptRoutes.decide, (context, { viewer, input }) => decideClaim(context, viewer.id, input)),

    handle(receiptRoutes.tillFeed, ({ db }, { input }) => readClaimFeed(db, input.after)),
  ],
}
