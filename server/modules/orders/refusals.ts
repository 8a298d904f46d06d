import type { Cart } from "@zwirn/contract/cart/cart"
import { Refusal } from "#platform/http/refusal"

export const cartChanged = (cart: Cart) =>
  new Refusal(
    409,
    "cart_changed",
    {
      de: "Ihr Warenkorb hat sich geändert. Es wurde nichts bestellt oder berechnet. Bitte prüfen Sie ihn noch einmal.",
      en: "Your cart has changed. Nothing was ordered or charged. Please check it once more.",
    },
    { body: { cart } },
  )

export const unknownAddress = () =>
  new Refusal(
    422,
    "unknown_address",
    {
      de: "Diese Adresse gibt es nicht mehr. Bitte wählen Sie eine andere.",
      en: "This address no longer exists. Please choose another.",
    },
    { field: "addressId" },
  )

export const unknownPaymentMethod = () =>
  new Refusal(
    422,
    "unknown_payment_method",
    { de: "Diese Zahlungsart bieten wir nicht an.", en: "We don't offer this payment method." },
    { field: "payment.method" },
  )

export const alreadyShipped = () =>
  new Refusal(409, "already_shipped", {
    de: "Die Bestellung ist schon versandt und lässt sich nicht mehr stornieren. Die Rücksendung ist kostenlos.",
    en: "The order has already shipped and can't be cancelled any more. Sending it back is free.",
  })

export const notToBeShipped = (number: string) =>
  new Refusal(409, "not_to_be_shipped", {
    de: `Die Bestellung ${number} ist storniert oder nicht bezahlt und darf nicht versandt werden.`,
    en: `Order ${number} is cancelled or not paid, and must not be shipped.`,
  })
