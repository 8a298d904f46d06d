import * as accessories from "./accessories"
import * as bags from "./bags"
import * as coats from "./coats"
import * as dresses from "./dresses"
import * as flatShoes from "./flatShoes"
import * as jackets from "./jackets"
import * as knitwear from "./knitwear"
import * as shirts from "./shirts"
import * as shoes from "./shoes"
import * as skirts from "./skirts"
import { swatch } from "./swatch"
import * as trousers from "./trousers"

export const shapes = {
  ...accessories,
  ...bags,
  ...coats,
  ...dresses,
  ...flatShoes,
  ...jackets,
  ...knitwear,
  ...shirts,
  ...shoes,
  ...skirts,
  ...trousers,
  swatch,
}

export type ShapeName = keyof typeof shapes
