import { defineTexts } from "@/lib/i18n/defineTexts"

export const useCheckoutTexts = defineTexts("checkout", {
  title: { de: "Kasse", en: "Checkout" },
  address: { de: "Lieferadresse", en: "Delivery address" },
  otherAddress: { de: "An eine neue Adresse liefern", en: "Deliver to a new address" },
  payment: { de: "Zahlungsart", en: "Payment method" },
  bankAccount: { de: "Bankkonto", en: "Bank account" },
  otherAccount: { de: "Anderes Konto", en: "Another account" },
  holder: { de: "Name zum Konto", en: "Name on the account" },
  acceptMandate: { de: "Ich erteile dieses SEPA-Mandat", en: "I give this SEPA mandate" },
  removeMandateTitle: { de: "Bankkonto entfernen?", en: "Remove this bank account?" },
  removeMandateHint: {
    de: "Wir bieten es Ihnen dann nicht mehr an. Bisherige Bestellungen buchen wir noch davon ab.",
    en: "We won't offer it to you again. Orders that you have placed are still debited from it.",
  },
  removeMandate: { de: "Entfernen", en: "Remove" },
  checkEntries: { de: "Bitte prüfen Sie die markierten Angaben.", en: "Please check the marked entries." },
  // BGB §312j prescribes the German wording.
  placeOrder: { de: "Zahlungspflichtig bestellen", en: "Place order and pay" },
  outcomeUnknown: {
    de: "Wir wissen noch nicht, ob Ihre Bestellung angekommen ist. Sie können sie ohne Sorge noch einmal senden: Sie wird nicht doppelt ausgeführt.",
    en: "We don't know yet whether your order arrived. It is safe to send it again: it won't be placed twice.",
  },
  awaitingPayment: { de: "Wir warten auf Ihre Zahlung", en: "We are waiting for your payment" },
  awaitingPaymentHint: {
    de: "Ihre Artikel sind reserviert. Sobald die Zahlung bestätigt ist, sehen Sie es hier und bekommen eine E-Mail.",
    en: "Your items are reserved. As soon as the payment is confirmed, you'll see it here and get an e-mail.",
  },
  notPlaced: { de: "Die Bestellung ist nicht zustande gekommen", en: "The order did not go through" },
  notPlacedHint: { de: "Sie zahlen nichts dafür.", en: "You pay nothing for it." },
  toCart: { de: "Zum Warenkorb", en: "Go to the cart" },
  followOrder: { de: "Bestellung verfolgen", en: "Track order" },
  thanks: { de: "Vielen Dank für Ihre Bestellung", en: "Thank you for your order" },
  number: { de: "Bestellnummer {{number}}", en: "Order number {{number}}" },
  mailed: { de: "Die Bestätigung senden wir an {{email}}.", en: "We are sending the confirmation to {{email}}." },
})
