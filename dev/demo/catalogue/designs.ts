import { type Department, departments } from "@zwirn/contract/catalogue/department"
import type { Colour } from "../garments/fabrics/colours"
import type { Print } from "../garments/fabrics/prints"
import type { Random } from "../garments/random"
import { type ClothName, cloths } from "./cloths"
import { palettes } from "./palettes"
import { styles } from "./styles"
import type { Garment } from "./styles/style"

export interface Slot {
  garment: Garment
  department: Department
}

/** A piece that an outfit, campaign or trend shows, and that the catalogue must therefore hold. */
export interface Look {
  garment: Garment
  colour: Colour
  print: Print
  cloth?: ClothName
  percentOff?: number
}

/** What a product looks like, before it has a name, a brand or a price. */
export interface Design extends Slot {
  cloth: ClothName
  print: Print
  colours: Colour[]
  isFeatured?: boolean
  percentOff?: number
}

const childrensPrints: Print[] = ["stars", "hearts"]
const unprinted: ClothName[] = ["cord", "tweed"]
const tooFineForChildren: ClothName[] = ["cashmere", "silk"]
const printGrounds: Partial<Record<Print, Colour[]>> = {
  leopard: ["Camel", "Sand", "Creme", "Hellgrau"],
  glenCheck: palettes.classic,
  pinstripes: [...palettes.classic, "Weiß", "Hellblau"],
}

const clothsFor = ({ garment, department }: Slot) =>
  styles[garment].cloths.filter((cloth) => department !== "kids" || !tooFineForChildren.includes(cloth))

function paletteFor({ garment, department, print }: Design): Colour[] {
  const { palette } = styles[garment]
  const isColourful = palette === "all" || palette === "casual"
  const colours =
    palettes[isColourful ? ({ women: palette, men: "casual", kids: "playful" } as const)[department] : palette]
  return colours.filter((colour) => printGrounds[print]?.includes(colour) ?? true)
}

/** Every garment in every department that has it, as often as its share says. */
export const slotsOf = (garments: Garment[]): Slot[] =>
  garments.flatMap((garment) =>
    departments.flatMap((department) =>
      Array.from({ length: styles[garment].share[department] ?? 0 }, () => ({ garment, department })),
    ),
  )

/** Designs products so that no picture occurs twice in the shop, and none in a department differs by its weave alone. */
export function designer(random: Random, colourCounts: number[]) {
  const taken = new Set<string>()
  const claims = ({ garment, department, cloth, print }: Design, colour: Colour) =>
    [department, cloths[cloth].weave].map((scope) => [scope, garment, print, colour].join())
  const isFree = (design: Design, colour: Colour) => !claims(design, colour).some((claim) => taken.has(claim))

  function withColours(design: Design, colours: Colour[]): Design {
    for (const claim of colours.flatMap((colour) => claims(design, colour))) taken.add(claim)
    return { ...design, colours: [...design.colours, ...colours] }
  }

  const withMoreColours = (design: Design, count: number) =>
    withColours(design, random.shuffled(paletteFor(design).filter((colour) => isFree(design, colour))).slice(0, count))

  return {
    withMoreColours,

    /** Nothing, if the department has this look already. */
    copy: ({ colour, cloth, ...look }: Look & Slot): Design[] => {
      const design = (cloth ? [cloth] : clothsFor(look))
        .map((cloth): Design => ({ ...look, cloth, colours: [], isFeatured: true }))
        .find((candidate) => isFree(candidate, colour))
      return design ? [withColours(design, [colour])] : []
    },

    /** Nothing, if the cloth and print that it drew are used up. */
    invent: (slot: Slot): Design[] => {
      const cloth = random.pick(clothsFor(slot))
      const prints = (styles[slot.garment].prints ?? []).filter(
        (print) => slot.department === "kids" || !childrensPrints.includes(print),
      )
      const isPrinted = !unprinted.includes(cloth) && random.chance(Math.min(0.6, prints.length * 0.17))
      const print = isPrinted ? random.pick(prints) : "solid"
      const design = withMoreColours({ ...slot, cloth, print, colours: [] }, random.pick(colourCounts))
      return design.colours.length > 0 ? [design] : []
    },
  }
}
