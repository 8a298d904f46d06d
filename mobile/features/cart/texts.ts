import { MAX_PER_LINE } from "@zwirn/contract/cart/cart"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const useCartTexts = defineTexts("cart", {
  title: { de: "Warenkorb", en: "Cart" },
  titleWithCount_one: { de: "Warenkorb, 1 Artikel", en: "Cart, 1 item" },
  titleWithCount_other: { de: "Warenkorb, {{count}} Artikel", en: "Cart, {{count}} items" },
  empty: { de: "Ihr Warenkorb ist leer", en: "Your cart is empty" },
  emptyHint: { de: "Was Sie hineinlegen, wartet hier auf Sie.", en: "Whatever you add will be waiting here." },
  add: { de: "In den Warenkorb", en: "Add to cart" },
  addNamed: { de: "In den Warenkorb: {{name}}", en: "Add to cart: {{name}}" },
  chooseSize: { de: "Größe wählen", en: "Choose a size" },
  added: { de: "In den Warenkorb gelegt", en: "Added to your cart" },
  lineLimit: {
    de: `Mehr als ${MAX_PER_LINE} Stück pro Artikel sind nicht möglich.`,
    en: `You can't order more than ${MAX_PER_LINE} of one item.`,
  },
  allInCart: {
    de: "Alle verfügbaren Stücke liegen schon im Warenkorb.",
    en: "All that we have is already in your cart.",
  },
  removed: { de: "{{name}} wurde entfernt.", en: "{{name}} was removed." },
  undo: { de: "Rückgängig machen", en: "Undo" },
  noMore: { de: "Mehr ist online nicht auf Lager.", en: "That is all we have online." },
  each: { de: "je {{price}}", en: "{{price}} each" },
  understood: { de: "Verstanden", en: "Got it" },
  code: { de: "Rabattcode", en: "Discount code" },
  yourCode: { de: "Ihr Code", en: "Your code" },
  redeem: { de: "Einlösen", en: "Redeem" },
  redeemed: { de: "Eingelöst", en: "Redeemed" },
  discount: { de: "Rabatt", en: "Discount" },
  subtotal: { de: "Zwischensumme", en: "Subtotal" },
  shipping: { de: "Versand", en: "Shipping" },
  shippingUnknown: { de: "folgt an der Kasse", en: "shown at checkout" },
  customerCard: { de: "Kundenkarte", en: "Customer card" },
  total: { de: "Gesamt", en: "Total" },
  withVat: { de: "inkl. MwSt.", en: "incl. VAT" },
  checkout: { de: "Zur Kasse", en: "Checkout" },
})
