import { homeRoutes } from "@zwirn/contract/home/routes"
import { saveOutfit } from "@zwirn/server/modules/inspiration/outfits"
import { saveCampaign } from "@zwirn/server/modules/selections/campaigns"
import { beforeAll, expect, it } from "vitest"
import { addProduct } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
const colourways = {}

beforeAll(async () => {
  const products = [
    {
      name: "Kleid",
      variants: [
        { salePrice: 4000, image: "/kleid" },
        { size: "L", price: 3000 },
      ],
    },
    { name: "Stiefel", category: "boots", brand: "Nordkai", exclusive: true, variants: [{}, { colour: "Blau" }] },
    { name: "Vergriffen", variants: [{ stock: 0 }] },
    { name: "Schal", category: "scarves", department: ["women", "men"], variants: [{ memberPrice: 4500 }] },
  ]
  for (const product of products) colourways[product.name] = (await addProduct(shop, product)).variants[0].colourwayId
})

async function home(input, as = {}) {
  const { sections } = await shop.call(homeRoutes.home, input, as)
  return Object.fromEntries(sections.map(({ kind, items }) => [kind, items]))
}

it("has no sections for a department without products", async () => {
  expect(await home({ department: "kids" })).toEqual({})
})

it("fills itself from the catalogue alone, with each product once in a row", async () => {
  expect(await home({ department: "women" })).toMatchObject({
    welcome: [{ image: "/kleid" }],
    categories: [{ slug: "dresses" }, { slug: "shoes" }, { slug: "accessories" }],
    newIn: [{ name: "Schal", price: 5000 }, { name: "Stiefel" }, { name: "Kleid", price: 3000, priceVaries: true }],
    sale: [{ name: "Kleid", price: 4000, referencePrice: 5000, priceVaries: false }],
    exclusiveBrands: [{ name: "Nordkai" }],
  })
})

it("shows what was viewed and can still be bought, in that order and at the viewer's price", async () => {
  const viewed = [colourways.Kleid, colourways.Vergriffen, 999_999, colourways.Schal, colourways.Kleid]
  const { recentlyViewed } = await home({ department: "kids", viewed }, await addCustomer(shop, { card: "active" }))
  expect(recentlyViewed).toMatchObject([{ name: "Kleid" }, { name: "Schal", price: 4500 }])
})

it("opens with a running campaign in place of the welcome, followed by the department's outfits", async () => {
  const [startsAt, endsAt] = [new Date("2031-03-01"), new Date("2031-04-01")]
  const look = { title: "Frühling", image: "/look", colourwayIds: [colourways.Kleid], publishedAt: startsAt }
  await saveCampaign(shop.db, { ...look, filter: {}, startsAt, endsAt })
  await saveOutfit(shop.db, { ...look, department: "men" })
  const id = await saveOutfit(shop.db, { ...look, department: "women" })

  shop.clock.set(startsAt)
  const sections = await home({ department: "women" })
  expect(Object.keys(sections)).toEqual(["campaigns", "outfits", "categories", "newIn", "sale", "exclusiveBrands"])
  expect(sections.outfits).toEqual([{ id, title: "Frühling", image: "/look", pieceCount: 1 }])
})
