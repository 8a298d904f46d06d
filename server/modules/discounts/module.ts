import { staffDiscountRoutes } from "@zwirn/contract/discounts/routes"
import { readRecord, saveRecord } from "#modules/audit/editedRecords"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { codeRecords, listCodes } from "./editing"

export const discountsModule: ServerModule = {
  endpoints: [
    handle(staffDiscountRoutes.list, ({ db }, { input }) => listCodes(db, input.q, input.cursor)),
    handle(staffDiscountRoutes.read, ({ db }, { input }) => readRecord(db, codeRecords, input.recordId)),
    handle(staffDiscountRoutes.save, (context, call) => saveRecord(context, codeRecords, call)),
  ],
}
