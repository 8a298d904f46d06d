import { storeRoutes } from "@zwirn/contract/stores/routes"
import { staffStoreRoutes } from "@zwirn/contract/stores/staffRoutes"
import { readRecord, saveRecord } from "#modules/audit/editedRecords"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listAllStores, storeRecords } from "./editing"
import { listStores } from "./stores"
import { stockInAllStores, stockInOneStore } from "./storeStock"

export const storesModule: ServerModule = {
  endpoints: [
    handle(storeRoutes.list, async ({ db }) => ({ stores: await listStores(db) })),
    handle(storeRoutes.ofVariant, async ({ db, clock }, { input }) => ({
      stores: await stockInAllStores(db, input.variantId, clock.now()),
    })),
    handle(storeRoutes.stock, async ({ db, clock }, { input }) => ({
      variants: await stockInOneStore(db, input, clock.now()),
    })),

    handle(staffStoreRoutes.list, ({ db }, { input }) => listAllStores(db, input)),
    handle(staffStoreRoutes.read, ({ db }, { input }) => readRecord(db, storeRecords, input.recordId)),
    handle(staffStoreRoutes.save, (context, call) => saveRecord(context, storeRecords, call)),
  ],
}
