import type { Product } from "@zwirn/contract/catalogue/product"
import { useState } from "react"
import type { Routes } from "@/lib/navigation/routes"

type Start = Pick<Routes["Product"], "colour" | "variantId">

function choiceAt(product: Product, { colour, variantId }: Start): { colour?: string; size?: string } {
  for (const colourway of product.colourways) {
    const variant = colourway.variants.find(({ id }) => id === variantId)
    if (variant) return { colour: colourway.colour, size: variant.size }
  }
  return { colour }
}

/** The chosen colour and size. A link or a scan only sets where they start, and a size survives a change of colour. */
export function useProductChoice(product: Product, start: Start) {
  const [{ variantId, ...chosen }, setChosen] = useState({ ...choiceAt(product, start), variantId: start.variantId })
  const { colourways } = product
  const colourway =
    colourways.find(({ colour }) => colour === chosen.colour) ??
    colourways.find(({ variants }) => variants.some(({ onlineStock }) => onlineStock > 0)) ??
    colourways[0]
  const variants = colourway?.variants ?? []

  return {
    colourway,
    // By id first, since a feed can give two variants one size.
    variant:
      variants.find(({ id }) => id === variantId) ??
      variants.find(({ size }) => size === chosen.size || (variants.length === 1 && chosen.size === undefined)),
    chooseColour: (colour: string) => setChosen({ ...chosen, variantId, colour }),
    chooseVariant: (id: string) => setChosen({ ...choiceAt(product, { variantId: id }), variantId: id }),
  }
}
