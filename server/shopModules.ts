import { accountsModule } from "#modules/accounts/module"
import { addressesModule } from "#modules/addresses/module"
import { alertsModule } from "#modules/alerts/module"
import { auditModule } from "#modules/audit/module"
import { bankingModule } from "#modules/banking/module"
import { cardsModule } from "#modules/cards/module"
import { cartModule } from "#modules/cart/module"
import { catalogueModule } from "#modules/catalogue/module"
import { deskModule } from "#modules/desk/module"
import { discountsModule } from "#modules/discounts/module"
import { favouritesModule } from "#modules/favourites/module"
import { homeModule } from "#modules/home/module"
import { importsModule } from "#modules/imports/module"
import { inspirationModule } from "#modules/inspiration/module"
import { legalModule } from "#modules/legal/module"
import { createMenus } from "#modules/listing/menus/menus"
import { listingModule } from "#modules/listing/module"
import { mediaModule } from "#modules/media/module"
import { orderMailModule } from "#modules/orderMail/module"
import { ordersModule } from "#modules/orders/module"
import { paymentsModule } from "#modules/payments/module"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import { privacyModule } from "#modules/privacy/module"
import { receiptsModule } from "#modules/receipts/module"
import { returnsModule } from "#modules/returns/module"
import { selectionsModule } from "#modules/selections/module"
import { storesModule } from "#modules/stores/module"
import { supportModule } from "#modules/support/module"
import { warehouseModule } from "#modules/warehouse/module"
import type { ServerModule } from "#platform/module"
import type { Settings } from "#platform/settings"

export interface ModuleParts {
  settings: Settings
  paymentMethods: PaymentMethod[]
}

export const shopModules = ({ settings, paymentMethods }: ModuleParts, menus = createMenus()): ServerModule[] => [
  mediaModule(),
  accountsModule,
  auditModule,
  cardsModule,
  addressesModule,
  catalogueModule,
  storesModule,
  selectionsModule,
  listingModule(settings, menus),
  inspirationModule,
  homeModule(menus),
  favouritesModule,
  discountsModule,
  cartModule,
  paymentsModule,
  ordersModule(paymentMethods),
  returnsModule(paymentMethods),
  orderMailModule(paymentMethods),
  warehouseModule,
  bankingModule,
  receiptsModule,
  supportModule,
  deskModule,
  legalModule,
  alertsModule,
  importsModule(),
  privacyModule,
]
