import { cartRoutes } from "@zwirn/contract/cart/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { favouriteRoutes } from "@zwirn/contract/favourites/routes"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { saveCampaign } from "@zwirn/server/modules/selections/campaigns"
import { later } from "@zwirn/server/platform/berlinTime"
import { button } from "../../browser/support/steps"
import { addProduct, changeVariant } from "../../support/goods"
import { firstOnHome } from "../../support/home"
import { fillCart } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shortEmail } from "./service/support"

const DRESSES = "/products?department=women&category=dresses"

const tap =
  (de, en) =>
  ({ page, say }) =>
    button(page, say(de, en)).first().click()

const typing =
  (text) =>
  ({ page }) =>
    page.getByRole("searchbox").fill(text)

const firstOf =
  (kind) =>
  async ({ shop }) =>
    `/${kind}/${(await firstOnHome(shop, kind)).id}`

async function outfitPieces(shop) {
  const outfitId = (await firstOnHome(shop, "outfits")).id
  return (await shop.call(inspirationRoutes.outfit, { outfitId })).pieces
}

const productPath = async ({ shop }) => `/products/${(await outfitPieces(shop))[0].productId}`

/** Long names, four-figure prices, a last piece and a sold-out size. It goes to the children, whom no list here shows. */
async function addAwkwardProduct(shop) {
  const [image] = (await outfitPieces(shop))[0].colourway.images
  const prices = { price: 149_900, salePrice: 119_900, memberPrice: 107_910 }
  return addProduct(shop, {
    name: "Doppelreihiger Übergangsmantel aus Kaschmir und Schurwolle",
    brand: "Manufaktur Hohenlohe & Töchter",
    department: "kids",
    exclusive: true,
    variants: [1, 0, 9].map((stock, index) => ({
      ...prices,
      colour: "Dunkelgrün meliert",
      size: ["98/104", "110/116", "122/128"][index],
      stock,
      image: index === 0 && image,
    })),
  })
}

async function withFavourites(shop) {
  const person = await addCustomer(shop)
  const { variants } = await addAwkwardProduct(shop)
  const targets = [
    { colourwayId: (await outfitPieces(shop))[1].colourway.id },
    ...variants.slice(0, 2).map(({ id, colourwayId }) => ({ colourwayId, variantId: id })),
  ]
  for (const target of targets.toReversed())
    await shop.call(favouriteRoutes.save, { deviceId: person.deviceId, ...target }, person)
  await changeVariant(shop, variants[0], { salePrice: 99_900 })
  return person
}

const withCart = (card, code) => async (shop) => {
  const person = await addCustomer(shop, { card, email: shortEmail() })
  const [lastPiece] = (await addAwkwardProduct(shop)).variants
  const plenty = (await outfitPieces(shop))[1].colourway.variants.find(({ onlineStock }) => onlineStock > 2)
  await fillCart(shop, person, { items: [{ ...plenty, quantity: 2 }, lastPiece], code })
  if (code) await changeVariant(shop, lastPiece, { memberPrice: 109_900 })
  return person
}

async function comingCampaign({ shop }) {
  const startsAt = later(shop.clock.now(), { days: 1 })
  const { image } = await firstOnHome(shop, "campaigns")
  const campaign = { title: "Frühlingsboten", titleEn: "Signs of spring", image, filter: { department: "kids" } }
  return `/campaigns/${await saveCampaign(shop.db, { ...campaign, startsAt, endsAt: later(startsAt, { days: 7 }) })}`
}

const list = (name, path, more) => ({ name: `listing/${name}`, path, screenfuls: 1, ...more })

export const browsingScreens = [
  {
    name: "home/women",
    path: "/women",
    calls: [homeRoutes.home],
    stored: { habits: { viewedColourways: [1, 2, 3] } },
    screenfuls: 6,
  },
  { name: "home/men", as: "cardHolder", path: "/men", screenfuls: 1 },

  { name: "shop/categories", path: "/shop", calls: [listingRoutes.categories], screenfuls: 2 },
  {
    name: "shop/brands",
    path: "/brands",
    calls: [listingRoutes.brands],
    empty: { steps: typing("xyz") },
    screenfuls: 1,
  },

  {
    name: "search/start",
    path: "/search",
    stored: { habits: { searches: ["blaues hemd herren", "wollmantel"] } },
    empty: { stored: {} },
  },
  {
    name: "search/suggestions",
    path: "/search",
    steps: typing("mai"),
    calls: [listingRoutes.suggestions, listingRoutes.products],
    empty: { steps: typing("xyzzy") },
    screenfuls: 1,
  },

  list("category", DRESSES, {
    calls: [listingRoutes.products, listingRoutes.facets],
    empty: { path: `${DRESSES}&size=M&maxPrice=100` },
  }),
  list("search", "/products?q=kelid", { empty: { path: "/products?q=xyzzy" } }),
  list("campaign", firstOf("campaigns"), { calls: [inspirationRoutes.campaign] }),
  list("teaser", comingCampaign),
  list("filters", "/products?department=women", {
    steps: tap("Filter", "Filter"),
    calls: [listingRoutes.facets],
    screenfuls: 4,
  }),
  list("sizes", `${DRESSES}&size=M`, { steps: tap("Größe", "Size") }),
  list("prices", `${DRESSES}&minPrice=9000&maxPrice=5000`, { steps: tap("Preis", "Price") }),
  list("brands", DRESSES, { steps: tap("Marke", "Brand") }),
  list("sort", DRESSES, { steps: tap(/^Sortieren/, /^Sort/) }),
  list("departments", "/products?q=jacke", { steps: tap("Abteilung", "Department") }),
  list("categories", "/products?department=women", { steps: tap("Kategorie", "Category") }),

  { name: "product/page", path: productPath, calls: [catalogueRoutes.product] },
  {
    name: "product/sold-out",
    async path({ shop }) {
      const { id, variants } = await addAwkwardProduct(shop)
      return `/products/${id}?variantId=${variants[1].id}`
    },
    screenfuls: 2,
  },
  {
    name: "product/bare",
    path: async ({ shop }) => `/products/${(await addProduct(shop, { department: "kids" })).id}`,
    screenfuls: 1,
  },
  { name: "product/sizes", path: productPath, steps: tap("In den Warenkorb", "Add to cart"), screenfuls: 1 },
  // The gallery is made anew for each width, so the picture that had the focus is gone by the end of the visit.
  {
    name: "product/zoom",
    path: productPath,
    steps: tap("Bild 1 vergrößern", "Enlarge picture 1"),
    meant: /focus back/,
  },

  { name: "outfits/outfit", path: firstOf("outfits"), calls: [inspirationRoutes.outfit], screenfuls: 2 },

  {
    name: "favourites/list",
    as: withFavourites,
    path: "/favourites",
    calls: [favouriteRoutes.list],
    empty: { as: undefined },
    screenfuls: 2,
  },

  { name: "cart/lines", as: withCart(), path: "/cart", calls: [cartRoutes.sync], empty: { as: undefined } },
  { name: "cart/member", as: withCart("active", "ZWIRN10"), path: "/cart", screenfuls: 2 },
  { name: "cart/removed", as: withCart(), path: "/cart", steps: tap(/ entfernen$/, /^Remove /), screenfuls: 1 },
  { name: "cart/code", as: withCart(), path: "/cart", steps: tap(/^Rabattcode/, /^Discount code/) },
]
