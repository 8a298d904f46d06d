import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { saveOutfit } from "@zwirn/server/modules/inspiration/outfits"
import { describe, expect, it } from "vitest"
import { addProduct, addVariant, changeProduct } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const addOutfit = (pieces, publishedAt = new Date(0)) =>
  saveOutfit(shop.db, {
    title: "Stadtbummel",
    image: "/look",
    department: "women",
    colourwayIds: pieces.map(({ colourwayId }) => colourwayId),
    publishedAt,
  })

const related = (productId) => shop.call(inspirationRoutes.related, { productId })

describe("an outfit", () => {
  it("keeps its pieces in order, with the viewer's prices, when one is sold out and one withdrawn", async () => {
    const soldOut = await addVariant(shop, { stock: 0 })
    const withdrawn = await addVariant(shop)
    const offered = await addVariant(shop, { memberPrice: 4200 })
    const outfitId = await addOutfit([offered, soldOut, withdrawn])
    await changeProduct(shop, withdrawn.productId, { withdrawn: true })

    const holder = await addCustomer(shop, { card: "active" })
    expect((await shop.call(inspirationRoutes.outfit, { outfitId }, holder)).pieces).toMatchObject([
      { productId: offered.productId, colourway: { variants: [{ id: offered.id, price: 4200 }] } },
      { productId: soldOut.productId, colourway: { variants: [{ onlineStock: 0 }] } },
      { productId: withdrawn.productId, colourway: { variants: [] } },
    ])
    expect((await related(offered.productId)).outfits).toMatchObject([{ id: outfitId, pieceCount: 3 }])
  })

  it.each([null, new Date("2099-01-01")])("with the publishing date %s is hidden", async (publishedAt) => {
    const piece = await addVariant(shop)
    const outfitId = await addOutfit([piece], publishedAt)
    expect((await shop.send(inspirationRoutes.outfit, { outfitId })).status).toBe(404)
    expect((await related(piece.productId)).outfits).toEqual([])
  })
})

it("similar items are other products of the kind that can be bought, once each, the nearest in price first", async () => {
  const coat = (name, variants, department = "men") =>
    addProduct(shop, { name, category: "coats", department, variants })
  await coat("Nah", [{ price: 21000 }, { colour: "Blau", price: 21000 }])
  await coat("Fern", [{ price: 60000 }])
  await coat("Vergriffen", [{ price: 20000, stock: 0 }])
  await coat("Für Kinder", [{ price: 20000 }], "kids")
  const { id } = await coat("Dieser", [
    { price: 20000, stock: 0 },
    { colour: "Blau", price: 20000 },
  ])
  expect((await related(id)).similar).toMatchObject([{ name: "Nah" }, { name: "Fern" }])
})
