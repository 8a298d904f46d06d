import { accountRoutes } from "./accounts/routes"
import { addressRoutes } from "./addresses/routes"
import { cardRoutes } from "./cards/routes"
import { cartRoutes } from "./cart/routes"
import { catalogueRoutes } from "./catalogue/routes"
import { favouriteRoutes } from "./favourites/routes"
import { healthRoute } from "./health"
import { homeRoutes } from "./home/routes"
import { inspirationRoutes } from "./inspiration/routes"
import { legalRoutes } from "./legal/routes"
import { listingRoutes } from "./listing/routes"
import { mediaRoutes } from "./media/routes"
import { orderRoutes } from "./orders/routes"
import { privacyRoutes } from "./privacy/routes"
import { receiptRoutes } from "./receipts/routes"
import type { Route } from "./route"
import { storeRoutes } from "./stores/routes"
import { supportRoutes } from "./support/routes"
import { staffSupportRoutes } from "./support/staffRoutes"

const groups: Record<string, Route>[] = [
  { healthRoute },
  accountRoutes,
  addressRoutes,
  cardRoutes,
  cartRoutes,
  catalogueRoutes,
  favouriteRoutes,
  homeRoutes,
  inspirationRoutes,
  legalRoutes,
  listingRoutes,
  mediaRoutes,
  orderRoutes,
  privacyRoutes,
  receiptRoutes,
  storeRoutes,
  supportRoutes,
  staffSupportRoutes,
]

export const allRoutes = groups.flatMap((group) => Object.values(group))
