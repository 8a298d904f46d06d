import type { PostalAddress } from "@zwirn/contract/addresses/routes"
import type { IssuedDocument } from "@zwirn/contract/finance/document"
import type { Language } from "@zwirn/contract/language"
import type { OrderItem } from "@zwirn/contract/orders/order"
import type { HowToPay } from "@zwirn/contract/payments/payment"
import type { Settings } from "#platform/settings"

/** The standard rate of UStG §12, which applies to all clothing. */
export const VAT_PERCENT = 19

/** The tax within a price. */
export const vatIn = (gross: number, percent: number) => Math.round((gross * percent) / (100 + percent))

type DocumentLine = Pick<OrderItem, "brand" | "name" | "colour" | "size" | "unitPrice" | "quantity">

/** What an invoice charges, or what a credit note takes back. */
export interface Amounts {
  lines: DocumentLine[]
  discount: number
  shipping: number
  total: number
}

export const sellerFrom = (settings: Settings) => ({
  name: settings.RETAILER_NAME,
  street: settings.RETAILER_STREET,
  postcode: settings.RETAILER_POSTCODE,
  city: settings.RETAILER_CITY,
  phone: settings.RETAILER_PHONE,
  email: settings.RETAILER_EMAIL,
  managers: settings.RETAILER_MANAGERS,
  register: settings.RETAILER_REGISTER,
  vatId: settings.RETAILER_VAT_ID,
  iban: settings.RETAILER_IBAN,
  bic: settings.RETAILER_BIC,
})

/** All that a document says, so that no later change to an order or a setting alters it. */
export interface DocumentContent extends Amounts {
  kind: IssuedDocument["kind"]
  number: string
  language: Language
  issuedOn: string
  shippedOn: string
  orderNumber: string
  seller: ReturnType<typeof sellerFrom>
  addressee: PostalAddress
  vatPercent: number
  vat: number
  /** For an invoice that is still to be paid. */
  payment?: { how: HowToPay; open: number }
  /** For a credit note. */
  corrects?: { number: string; issuedOn: string }
}
