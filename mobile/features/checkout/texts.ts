import { defineTexts } from "@/lib/i18n/defineTexts"

export const useCheckoutTexts = defineTexts("checkout", {
  title: { de: "Kasse", en: "Checkout" },
  address: { de: "Lieferadresse", en: "Delivery address" },
  otherAddress: { de: "An eine neue Adresse liefern", en: "Deliver to a new address" },
  payment: { de: "Zahlungsart", en: "Payment method" },
  items: { de: "Ihre Artikel", en: "Your items" },
  quantity: { de: "{{quantity}} × {{price}}", en: "{{quantity}} × {{price}}" },
  material: { de: "Material: {{material}}", en: "Material: {{material}}" },
  delivery: { de: "Lieferung in {{min}} bis {{max}} Werktagen", en: "Delivery in {{min}} to {{max}} working days" },
  // BGB §312j prescribes the German wording.
  placeOrder: { de: "Zahlungspflichtig bestellen", en: "Place order and pay" },
  outcomeUnknown: {
    de: "Wir wissen noch nicht, ob Ihre Bestellung angekommen ist. Sie können sie ohne Sorge noch einmal senden: Sie wird nicht doppelt ausgeführt.",
    en: "We don't know yet whether your order arrived. It is safe to send it again: it won't be placed twice.",
  },
  thanks: { de: "Vielen Dank für Ihre Bestellung", en: "Thank you for your order" },
  number: { de: "Bestellnummer {{number}}", en: "Order number {{number}}" },
  mailed: { de: "Die Bestätigung senden wir an {{email}}.", en: "We are sending the confirmation to {{email}}." },
})
