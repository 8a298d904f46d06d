import { staffDiscountRoutes } from "@zwirn/contract/discounts/routes"
import { handle } from "#platform/http/endpoint"
import { notFound } from "#platform/http/refusal"
import type { ServerModule } from "#platform/module"
import { findCode, listCodes, saveCode } from "./editing"

export const discountsModule: ServerModule = {
  endpoints: [
    handle(staffDiscountRoutes.list, ({ db }, { input }) => listCodes(db, input.q, input.cursor)),
    handle(staffDiscountRoutes.code, async ({ db }, { input }) => {
      const code = await findCode(db, input.codeId)
      if (!code) throw notFound()
      return code
    }),
    handle(staffDiscountRoutes.save, (context, { viewer, input }) => saveCode(context, viewer.id, input)),
  ],
}
