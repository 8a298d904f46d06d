import { accountData, type PersonalData } from "#modules/accounts/personalData"
import { addressData } from "#modules/addresses/personalData"
import { alertData } from "#modules/alerts/personalData"
import { cardData } from "#modules/cards/personalData"
import { cartData } from "#modules/cart/personalData"
import { discountData } from "#modules/discounts/personalData"
import { favouriteData } from "#modules/favourites/personalData"
import { financeData } from "#modules/finance/personalData"
import { orderData } from "#modules/orders/personalData"
import { mandateData } from "#modules/payments/personalData"
import { receiptData } from "#modules/receipts/personalData"
import { returnData } from "#modules/returns/personalData"
import { ticketData } from "#modules/support/personalData"

/** Every module that keeps something about a person, from low to high. */
export const holdings: PersonalData[] = [
  accountData,
  cardData,
  addressData,
  favouriteData,
  discountData,
  cartData,
  financeData,
  mandateData,
  orderData,
  returnData,
  receiptData,
  ticketData,
  alertData,
]
