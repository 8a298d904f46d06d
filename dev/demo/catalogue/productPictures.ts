import { fabricName } from "../garments/fabrics/fabric"
import type { ShapeName } from "../garments/shapes"
import type { Packshot } from "../garments/studio"
import type { Product, Tile } from "./products"

/** The whole piece, then perhaps a close-up, which all products of that fabric share. */
export function picturesOf({ garment }: Product, { fabric, hasCloseUp }: Tile): Packshot[] {
  const shapes: ShapeName[] = hasCloseUp ? [garment, "swatch"] : [garment]
  return shapes.map((shape) => ({ file: `pictures/${shape}-${fabricName(fabric)}.jpg`, shape, fabric }))
}
