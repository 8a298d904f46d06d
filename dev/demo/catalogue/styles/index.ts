import { accessories } from "./accessories"
import { dresses } from "./dresses"
import { knitwear } from "./knitwear"
import { outerwear } from "./outerwear"
import { shoes } from "./shoes"
import { tops } from "./tops"
import { trousers } from "./trousers"
import type { Garment, Style } from "./style"

export const styles: Record<Garment, Style> = {
  ...dresses,
  ...tops,
  ...knitwear,
  ...outerwear,
  ...trousers,
  ...shoes,
  ...accessories,
}
