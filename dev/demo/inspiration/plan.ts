import type { ColourFamily } from "@zwirn/contract/catalogue/colourFamilies"
import type { Department } from "@zwirn/contract/catalogue/department"
import type { Text } from "@zwirn/contract/language"
import type { Look } from "../catalogue/designs"
import type { Layout } from "./layouts"

export interface Filter {
  department?: Department
  /** A category's slug. */
  category?: string
  /** Brand names. */
  brand?: string[]
  colour?: ColourFamily[]
  sale?: boolean
  maxPrice?: number
  q?: string
}

/** What outfits, campaigns and trends have in common: a title, and a picture of pieces that the shop sells. */
export interface Plan {
  title: Text
  department: Department
  ground: string
  layout: Layout
  /** In the order of the layout's positions. */
  looks: Look[]
  inSmallShop?: boolean
}

export const look = (garment: Look["garment"], colour: Look["colour"], more: Partial<Look> = {}): Look => ({
  garment,
  colour,
  print: "solid",
  ...more,
})
