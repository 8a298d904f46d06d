import { z } from "zod"
import { pricing } from "../catalogue/product"
import { id } from "../fields"
import { picture } from "../media/pictures"

/** One product in one colour, at the lowest price among its sizes that match the filter. */
export const tile = pricing.extend({
  colourwayId: z.int(),
  productId: id,
  name: z.string(),
  brand: z.string(),
  exclusive: z.boolean(),
  colour: z.string(),
  image: picture.nullable(),
  /** Other matching sizes cost more, so the price reads "from". */
  priceVaries: z.boolean(),
})
export type Tile = z.infer<typeof tile>
