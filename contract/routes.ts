import { accountRoutes } from "./accounts/routes"
import { addressRoutes } from "./addresses/routes"
import { alertRoutes } from "./alerts/routes"
import { auditRoutes } from "./audit/routes"
import { bankingRoutes } from "./banking/routes"
import { cardRoutes } from "./cards/routes"
import { cartRoutes } from "./cart/routes"
import { catalogueRoutes } from "./catalogue/routes"
import { staffBrandRoutes, staffCatalogueRoutes, staffColourRoutes, staffProductRoutes } from "./catalogue/staffRoutes"
import { deskRoutes } from "./desk/routes"
import { staffDiscountRoutes } from "./discounts/routes"
import { favouriteRoutes } from "./favourites/routes"
import { healthRoute } from "./health"
import { homeRoutes } from "./home/routes"
import { catalogueExportRoute, importRoutes, stockFeedRoutes } from "./imports/routes"
import { inspirationRoutes } from "./inspiration/routes"
import { staffCampaignRoutes, staffOutfitRoutes, staffTrendRoutes } from "./inspiration/staffRoutes"
import { legalRoutes } from "./legal/routes"
import { listingRoutes } from "./listing/routes"
import { mediaRoutes } from "./media/routes"
import { orderRoutes } from "./orders/routes"
import { staffOrderRoutes } from "./orders/staffRoutes"
import { paymentRoutes } from "./payments/routes"
import { privacyRoutes } from "./privacy/routes"
import { receiptRoutes } from "./receipts/routes"
import { returnRoutes } from "./returns/routes"
import type { Route } from "./route"
import { storeRoutes } from "./stores/routes"
import { staffStoreRoutes } from "./stores/staffRoutes"
import { supportRoutes } from "./support/routes"
import { staffSupportRoutes } from "./support/staffRoutes"
import { warehouseRoutes } from "./warehouse/routes"

const groups: Record<string, Route>[] = [
  { healthRoute },
  accountRoutes,
  addressRoutes,
  alertRoutes,
  auditRoutes,
  bankingRoutes,
  cardRoutes,
  cartRoutes,
  catalogueRoutes,
  staffBrandRoutes,
  staffCatalogueRoutes,
  staffColourRoutes,
  staffProductRoutes,
  deskRoutes,
  staffDiscountRoutes,
  favouriteRoutes,
  homeRoutes,
  ...Object.values(importRoutes),
  { catalogueExportRoute },
  stockFeedRoutes,
  inspirationRoutes,
  staffCampaignRoutes,
  staffOutfitRoutes,
  staffTrendRoutes,
  legalRoutes,
  listingRoutes,
  mediaRoutes,
  orderRoutes,
  staffOrderRoutes,
  paymentRoutes,
  privacyRoutes,
  receiptRoutes,
  returnRoutes,
  storeRoutes,
  staffStoreRoutes,
  supportRoutes,
  staffSupportRoutes,
  warehouseRoutes,
]

export const allRoutes = groups.flatMap((group) => Object.values(group))
