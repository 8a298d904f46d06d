import type { Text } from "@zwirn/contract/language"
import { Refusal } from "#platform/http/refusal"

const beside = (code: string, text: Text) => (field: string) => new Refusal(422, code, text, { field })

export const brandExists = beside("brand_exists", {
  de: "Diese Marke gibt es schon.",
  en: "This brand exists already.",
})

export const colourExists = beside("colour_exists", {
  de: "Diese Farbe hat das Produkt schon.",
  en: "The product has this colour already.",
})

export const sizeExists = beside("size_exists", {
  de: "Diese Größe gibt es in dieser Farbe schon.",
  en: "This colour has this size already.",
})

export const noColours = beside("no_colours", {
  de: "Bitte fügen Sie mindestens eine Farbe hinzu.",
  en: "Please add at least one colour.",
})

export const memberPriceTooHigh = beside("member_price_too_high", {
  de: "Er muss unter dem Preis liegen.",
  en: "It must be below the price.",
})

export const eanTaken = (productName: string, field: string) =>
  beside("ean_taken", {
    de: `Diese EAN gehört schon zu „${productName}“.`,
    en: `This EAN belongs to “${productName}” already.`,
  })(field)
