import { listingRoutes } from "@zwirn/contract/listing/routes"
import { beforeAll, expect, it } from "vitest"
import { addProduct } from "../../support/goods"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

beforeAll(async () => {
  const products = [
    { brand: "Zeller", category: "Sneaker", variants: [{ image: "/older-trainer" }] },
    { brand: "Ärmel & Co", category: "Sneaker", variants: [{ image: "/trainer" }], exclusive: true },
    { brand: "bellis", category: "Kleider", variants: [{ image: "/dress" }] },
    { brand: "bellis", category: "Kleider" },
    { brand: "Vergriffen", category: "Stiefel", variants: [{ stock: 0, image: "/boot" }] },
    { brand: "Nordkai", category: "Hemden", department: "men" },
  ]
  for (const product of products) await addProduct(shop, product)
})

it("lists a department's categories with something to buy, each with a picture of its own", async () => {
  expect((await shop.call(listingRoutes.categories, { department: "women" })).categories).toEqual([
    { slug: "dresses", name: "Kleider", parent: null, image: "/dress" },
    { slug: "shoes", name: "Schuhe", parent: null, image: "/older-trainer" },
    { slug: "trainers", name: "Sneaker", parent: "shoes", image: "/trainer" },
  ])
  expect((await shop.call(listingRoutes.categories, { department: "men" }, { language: "en" })).categories).toEqual([
    { slug: "tops", name: "Tops", parent: null, image: null },
    { slug: "shirts", name: "Shirts", parent: "tops", image: null },
  ])
})

it("lists the brands with something to buy from A to Z", async () => {
  expect((await shop.call(listingRoutes.brands)).brands).toMatchObject([
    { name: "Ärmel & Co", exclusive: true },
    { name: "bellis", exclusive: false },
    { name: "Nordkai" },
    { name: "Zeller" },
  ])
  expect((await shop.call(listingRoutes.brands, { department: "men" })).brands).toMatchObject([{ name: "Nordkai" }])
})

it("names the chosen category beside its counts, also when it is empty", async () => {
  expect(await shop.call(listingRoutes.facets, { category: "Boots" })).toMatchObject({
    total: 0,
    category: { slug: "boots", name: "Stiefel" },
    price: null,
  })
})
