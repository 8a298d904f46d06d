import { z } from "zod"
import { article, colourwayId } from "../catalogue/product"
import { cents, deviceId, id } from "../fields"
import { defineRoute } from "../route"

export const MAX_FAVOURITES = 200

/** A withdrawn piece stays on the list, without stock. */
export const favourite = article.extend({
  colourwayId: z.int(),
  /** False for a heart on a tile, which saves the colour's cheapest variant. */
  sizeChosen: z.boolean(),
  priceAtSave: cents,
})
export type Favourite = z.infer<typeof favourite>

// Newest first. A call with a session first moves the device's guest favourites into the account.
const favourites = z.object({ favourites: z.array(favourite) })

export const favouriteRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/favourites",
    access: "guest",
    input: z.object({ deviceId }),
    headers: { deviceId: "Device-Id" },
    output: favourites,
  }),
  // With a variant, it takes the place of the colour's favourite without a size.
  save: defineRoute({
    method: "PUT",
    path: "/favourites/:colourwayId",
    access: "guest",
    input: z.object({ deviceId, colourwayId, variantId: id.optional() }),
    headers: { deviceId: "Device-Id" },
    output: favourites,
  }),
  // Without a variant, all sizes of the colour go.
  remove: defineRoute({
    method: "DELETE",
    path: "/favourites/:colourwayId",
    access: "guest",
    input: z.object({ deviceId, colourwayId, variantId: id.optional() }),
    headers: { deviceId: "Device-Id" },
    output: favourites,
  }),
}
