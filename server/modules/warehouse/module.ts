import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { handle } from "#platform/http/endpoint"
import type { ServerModule } from "#platform/module"
import { applyWarehouseEvent } from "./events"
import { getAnnouncedReturn, listOrdersToShip } from "./feed"

export const warehouseModule: ServerModule = {
  endpoints: [
    handle(warehouseRoutes.orders, ({ db }, { input }) => listOrdersToShip(db, input.cursor)),
    handle(warehouseRoutes.announcedReturn, ({ db }, { input }) => getAnnouncedReturn(db, input.reference)),
    handle(warehouseRoutes.event, (context, { input }) => applyWarehouseEvent(context, input)),
    handle(warehouseRoutes.eventByHand, (context, { viewer, input }) => applyWarehouseEvent(context, input, viewer.id)),
  ],
}
