import { alertRoutes } from "@zwirn/contract/alerts/routes"
import {
  staffBrandRoutes,
  staffCatalogueRoutes,
  staffColourRoutes,
  staffProductRoutes,
} from "@zwirn/contract/catalogue/staffRoutes"
import { staffDiscountRoutes } from "@zwirn/contract/discounts/routes"
import { staffCampaignRoutes, staffOutfitRoutes, staffTrendRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { staffStoreRoutes } from "@zwirn/contract/stores/staffRoutes"
import { randomUUID } from "node:crypto"
import { field } from "../../../browser/support/steps"
import { addProduct } from "../../../support/goods"
import { entriesOf, listOf, pressing, recordIn } from "./entries"

const product = recordIn("products", "products WHERE name LIKE 'Wickelkleid%' ORDER BY group_key")
const campaign = recordIn("campaigns", "campaigns ORDER BY starts_at DESC, title")
const outfit = recordIn("outfits", "outfits ORDER BY title")
const save = ["Speichern", "Save"]

async function unknownColour({ shop, person }) {
  await addProduct(shop, { name: "Nebelkleid", variants: [{ colour: "Frühnebel" }] })
  return `/console/colours/${(await shop.call(staffColourRoutes.list, {}, person)).items[0].id}`
}

async function cancelledCampaign({ shop, person }) {
  const recordId = randomUUID()
  const model = (await shop.call(staffCampaignRoutes.list, {}, person)).items.at(-1)
  const { version } = await shop.call(staffCampaignRoutes.save, { ...model, recordId, version: 0 }, person)
  await shop.call(staffCampaignRoutes.cancel, { recordId, version }, person)
  return `/console/campaigns/${recordId}`
}

async function saveAfterColleague(visit) {
  await field(visit.page, "Name").fill("Atelier Nord")
  await visit.shop.db.run("UPDATE brands SET name = name || 'a' WHERE id = (SELECT id FROM brands ORDER BY id LIMIT 1)")
  await pressing(save)(visit)
}

export const merchandiserScreens = entriesOf("merchandiser", "merchandiser", [
  listOf("products", staffProductRoutes.list),
  { name: "product", path: product, calls: [staffProductRoutes.read] },
  { name: "product-size", path: product, steps: pressing([/: bearbeiten$/, /: edit$/]), screenfuls: 1 },
  { name: "product-new-sizes", path: product, steps: pressing(["Größen hinzufügen", "Add sizes"]) },
  {
    name: "product-brand",
    path: product,
    steps: pressing([/^Marke:/, /^Brand:/]),
    calls: [staffBrandRoutes.list],
    screenfuls: 1,
  },
  {
    name: "product-category",
    path: product,
    steps: pressing([/^Kategorie:/, /^Category:/]),
    calls: [staffCatalogueRoutes.categories],
    screenfuls: 1,
  },
  { name: "product-refused", path: "/console/products/new", steps: pressing(save) },

  listOf("campaigns", staffCampaignRoutes.list),
  { name: "campaign", path: campaign, calls: [alertRoutes.reach, listingRoutes.facets] },
  { name: "campaign-filter", path: campaign, steps: pressing(["Filter", "Filter"]), screenfuls: 1 },
  {
    name: "campaign-refused",
    path: "/console/campaigns/new",
    steps: pressing(["Veröffentlichen", "Publish"]),
    screenfuls: 1,
  },
  { name: "campaign-cancelled", path: cancelledCampaign },

  listOf("outfits", staffOutfitRoutes.list),
  { name: "outfit", path: outfit },
  {
    name: "outfit-pieces",
    path: outfit,
    steps: pressing(["Teile hinzufügen", "Add pieces"]),
    calls: [listingRoutes.products],
    screenfuls: 1,
  },
  { name: "outfit-new", path: "/console/outfits/new" },

  listOf("trends", staffTrendRoutes.list),
  { name: "trend", path: recordIn("trends", "trends ORDER BY title") },

  listOf("codes", staffDiscountRoutes.list),
  { name: "code", path: recordIn("codes", "discount_codes ORDER BY code") },
  { name: "code-refused", path: "/console/codes/new", steps: pressing(save), screenfuls: 1 },

  listOf("brands", staffBrandRoutes.list),
  { name: "brand", path: recordIn("brands", "brands ORDER BY key"), screenfuls: 1 },
  { name: "brand-overtaken", path: recordIn("brands", "brands ORDER BY id"), steps: saveAfterColleague, screenfuls: 1 },

  { name: "colour", path: unknownColour },
  listOf("colours", staffColourRoutes.list),

  listOf("stores", staffStoreRoutes.list),
  { name: "store", path: recordIn("stores", "stores ORDER BY code") },
  { name: "store-refused", path: "/console/stores/new", steps: pressing(save), screenfuls: 1 },
])
