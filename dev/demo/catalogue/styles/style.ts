import type { Department } from "@zwirn/contract/catalogue/department"
import type { Text } from "@zwirn/contract/language"
import type { Print } from "../../garments/fabrics/prints"
import type { ShapeName } from "../../garments/shapes"
import type { ClothName } from "../cloths"
import type { palettes } from "../palettes"
import type { SizeSystem } from "../sizeRuns"

export type Garment = Exclude<ShapeName, "swatch">

/** How a drawn shape is sold. */
export interface Style {
  productType: string
  /** How often it comes up in each department that has it. */
  share: Partial<Record<Department, number>>
  /** The best-known name comes first. */
  names: Text[]
  namesForMen?: Text[]
  /** A sentence on what the picture shows. */
  cut: Text
  /** The most typical cloth comes first. */
  cloths: ClothName[]
  prints?: Print[]
  palette: keyof typeof palettes
  euros: [cheapest: number, dearest: number]
  sizes: SizeSystem
  /** Only clothes have one. */
  fit?: "slim" | "regular" | "relaxed" | "oversized"
}

export type Styles = Partial<Record<Garment, Style>>
