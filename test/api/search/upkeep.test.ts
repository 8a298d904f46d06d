import { listingRoutes } from "@zwirn/contract/listing/routes"
import { refreshListings } from "@zwirn/server/modules/catalogue/listings"
import { renewSearchTerms } from "@zwirn/server/modules/catalogue/renewSearch"
import { expect, it } from "vitest"
import { addProduct, addVariant, changeProduct, changeVariant } from "../../support/goods"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const search = async (q) => (await shop.call(listingRoutes.products, { q })).items

it("finds a product by its present name, and only while it can be bought", async () => {
  const { id, variants } = await addProduct(shop, { name: "Kleid Almut", variants: [{ stock: 0 }] })
  expect(await search("almut")).toEqual([])
  await changeVariant(shop, variants[0], { stock: 1 })
  expect(await search("almut")).toHaveLength(1)

  await changeProduct(shop, id, { name: "Kleid Berenike" })
  expect([await search("almut"), await search("berenike")]).toMatchObject([[], [{ productId: id }]])
  await changeProduct(shop, id, { withdrawn: true })
  expect(await search("berenike")).toEqual([])
})

it("renews the terms that an earlier release made, also for a product that comes back later", async () => {
  const [onSale, withdrawn] = [
    await addProduct(shop, { name: "Rock Cosima" }),
    await addProduct(shop, { name: "Hut Cosima" }),
  ]
  await changeProduct(shop, withdrawn.id, { withdrawn: true })
  await shop.db.run("UPDATE search_documents SET version = 0, terms = 'outdated'")
  await renewSearchTerms(shop.db)
  expect(await search("cosima")).toMatchObject([{ productId: onSale.id }])
  await changeProduct(shop, withdrawn.id, { withdrawn: false })
  expect(await search("cosima")).toHaveLength(2)
})

it("finds the variant of 13 digits at its own price, or its colour if the size is sold out", async () => {
  const sizes = [{ size: "S", price: 4000 }, { size: "L", price: 6000 }, { colour: "Blau" }]
  const [, large] = (await addProduct(shop, { variants: sizes })).variants
  expect(await search(large.ean)).toMatchObject([{ colourwayId: large.colourwayId, price: 6000 }])
  await changeVariant(shop, large, { stock: 0 })
  expect(await search(large.ean)).toMatchObject([{ colourwayId: large.colourwayId, price: 4000 }])
})

it("lets nobody wait for an open transaction that brings the same new words", async () => {
  const [first, second] = [await addVariant(shop), await addVariant(shop)]
  const rename = async (tx, { productId, colourwayId }) => {
    await tx.run("SET LOCAL lock_timeout = '2s'")
    await tx.run("UPDATE products SET name = 'Kaftan Ottilie' WHERE id = $1", [productId])
    await refreshListings(tx, [colourwayId])
  }
  await shop.db.transaction(async (open) => {
    await rename(open, first)
    await shop.db.transaction((meanwhile) => rename(meanwhile, second))
  })
  expect(await search("otilie")).toHaveLength(2)
})
