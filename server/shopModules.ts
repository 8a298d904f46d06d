import { accountsModule } from "#modules/accounts/module"
import { addressesModule } from "#modules/addresses/module"
import { cartModule } from "#modules/cart/module"
import { ordersModule } from "#modules/orders/module"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import type { ServerModule } from "#platform/module"

export interface ModuleParts {
  paymentMethods: PaymentMethod[]
}

export const shopModules = ({ paymentMethods }: ModuleParts): ServerModule[] => [
  accountsModule,
  addressesModule,
  cartModule,
  ordersModule(paymentMethods),
]
