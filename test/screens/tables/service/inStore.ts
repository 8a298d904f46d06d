import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { storeRoutes } from "@zwirn/contract/stores/routes"
import { fill, radio } from "../../../browser/support/steps"
import { demoVariants, inTurn, press } from "./support"

const UNKNOWN_EAN = "4006381333931"

const openNumber = press("Nummer eintippen", "Type the number")
const lookUpUnknown = inTurn(
  ({ page, say }) => fill(page, { [say("Nummer unter dem Barcode", "Number under the barcode")]: UNKNOWN_EAN }),
  press("Artikel suchen", "Find the item"),
)

async function someScans({ shop }) {
  const found = (await demoVariants(shop, 2)).map(({ id, productId, ean }) => ({
    ean,
    finding: { status: "found", productId, variantId: id },
  }))
  const scans = [...found, { ean: UNKNOWN_EAN, finding: { status: "unknown" } }]
  return { scans: { scans: scans.map((scan) => ({ ...scan, scannedAt: Date.now() })) } }
}

async function toStock({ shop }) {
  const [{ id, productId }] = await demoVariants(shop, 1)
  return `/products/${productId}/stores/${id}`
}

async function toProduct({ shop }) {
  const [{ id, productId }] = await demoVariants(shop, 1)
  return `/products/${productId}?variantId=${id}`
}

async function myStore({ shop }) {
  const { id, name } = (await shop.call(storeRoutes.list)).stores.at(-1)
  return { habits: { store: { id, name } } }
}

const withCamera = { path: "/scan", permissions: ["camera"] }

export const inStoreScreens = [
  { name: "scanner/camera", ...withCamera },
  { name: "scanner/number", ...withCamera, steps: openNumber },
  {
    name: "scanner/lookup",
    ...withCamera,
    steps: inTurn(openNumber, lookUpUnknown),
    calls: [catalogueRoutes.variantByEan],
  },
  {
    name: "scanner/denied",
    path: "/scan",
    steps: lookUpUnknown,
    calls: [catalogueRoutes.variantByEan],
    empty: { steps: undefined },
  },
  { name: "scanner/recent", path: "/scan/recent", stored: someScans, empty: { stored: undefined } },
  { name: "scanner/forget", path: "/scan/recent", stored: someScans, steps: press("Alle entfernen", "Remove all") },

  { name: "stores/list", path: "/stores", stored: myStore, calls: [storeRoutes.list], screenfuls: 1 },
  {
    name: "stores/no-location",
    path: "/stores",
    steps: ({ page, say }) => radio(page, say("Nächste zuerst", "Nearest first")).click(),
    screenfuls: 1,
  },
  { name: "stores/store", path: "/stores", steps: press(/Heute/, /Today|today/) },
  { name: "stores/stock", path: toStock, permissions: ["geolocation"], calls: [storeRoutes.ofVariant], screenfuls: 2 },
  { name: "stores/on-product", path: toProduct, stored: myStore, calls: [storeRoutes.stock], screenfuls: 2 },
  { name: "stores/size", path: toStock, steps: press("Andere Größe", "Other size") },
]
