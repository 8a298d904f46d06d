import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { listAddresses, removeAddress, saveAddress } from "./addressBook"

export const addressesModule: ServerModule = {
  endpoints: [
    handle(addressRoutes.list, async ({ db }, { viewer }) => ({ addresses: await listAddresses(db, viewer.id) })),
    handle(addressRoutes.save, async ({ db }, { viewer, input }) => ({
      addresses: await saveAddress(db, viewer.id, input),
    })),
    handle(addressRoutes.remove, async ({ db }, { viewer, input }) => ({
      addresses: await removeAddress(db, viewer.id, input.addressId),
    })),
  ],
}
