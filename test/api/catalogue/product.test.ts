import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { addProduct, addVariant, changeProduct } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const read = (productId, as = {}) => shop.send(catalogueRoutes.product, { productId }, as)
const scan = (ean, as = {}) => shop.send(catalogueRoutes.variantByEan, { ean }, as)

describe("a product", () => {
  it("has each colour with its pictures and its sizes in order, sold-out ones included", async () => {
    const { id } = await addProduct(shop, {
      variants: [
        { colour: "Marine", size: "XL", image: "https://bilder.example/marine.jpg" },
        { colour: "Marine", size: "S", stock: 0 },
        { colour: "Marine", size: "M", stock: 2 },
        { colour: "Rot", size: "M" },
      ],
    })
    expect((await read(id)).body.colourways).toMatchObject([
      {
        colour: "Marine",
        images: ["https://bilder.example/marine.jpg"],
        variants: [{ size: "S", onlineStock: 0 }, { size: "M", onlineStock: 2 }, { size: "XL" }],
      },
      { colour: "Rot", images: [] },
    ])
  })

  it("speaks the viewer's language, and the other one where a text is missing", async () => {
    const given = { name: "Lederjacke", nameEn: "Leather jacket", description: "Weich.", category: "Jackets" }
    const { id } = await addProduct(shop, given)
    expect((await read(id)).body).toMatchObject({
      name: "Lederjacke",
      categories: [{ name: "Jacken & Mäntel" }, { slug: "jackets", name: "Jacken" }],
    })
    expect((await read(id, { language: "en" })).body).toMatchObject({
      name: "Leather jacket",
      description: "Weich.",
      categories: [{ name: "Jackets & coats" }, { name: "Jackets" }],
    })
  })

  it("is not found once it is withdrawn", async () => {
    const { productId, ean } = await addVariant(shop)
    await changeProduct(shop, productId, { withdrawn: true })
    const answers = [await read(productId), await scan(ean), await read(randomUUID())]
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404])
  })
})

describe("a variant by EAN", () => {
  it("has the viewer's price, also when it is sold out", async () => {
    const { id, productId, ean } = await addVariant(shop, { colour: "navy", price: 4999, memberPrice: 3999, stock: 0 })
    expect((await scan(ean)).body).toEqual({
      id,
      productId,
      ean,
      size: "M",
      colour: "navy",
      price: 4999,
      onlineStock: 0,
    })
    expect((await scan(ean, await addCustomer(shop, { card: "active" }))).body.price).toBe(3999)
  })

  it("is found by its UPC-A, its GTIN-14 and as the label prints it", async () => {
    const { id } = await addVariant(shop, { ean: "0036000291452" })
    for (const typed of ["036000291452", "00036000291452", "0 036000 291452"])
      expect((await scan(typed)).body.id).toBe(id)
  })

  it("says so when the code is unknown or mistyped", async () => {
    expect(await scan("4006381333931", { language: "en" })).toMatchObject({
      status: 404,
      body: { message: "Item not found in the online range." },
    })
    expect((await scan("4006381333932")).status).toBe(422)
  })
})
