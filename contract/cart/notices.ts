import { MAX_LINES, MAX_PER_LINE } from "./cart"
import { describeVariant } from "../catalogue/describeVariant"
import type { Article } from "../catalogue/product"
import type { Language, Text } from "../language"
import { formatMoney } from "../money"

function nameOf(article: Article, language: Language) {
  const variant = describeVariant(article, language)
  return variant ? `${article.name} (${variant})` : article.name
}

export const unknownArticle: Text = {
  de: "Ein Artikel ist nicht mehr im Sortiment und wurde entfernt.",
  en: "An item is no longer in our range and was removed.",
}

export const soldOut = (article: Article): Text => ({
  de: `${nameOf(article, "de")} ist ausverkauft und wurde entfernt.`,
  en: `${nameOf(article, "en")} is sold out and was removed.`,
})

export const reduced = (article: Article, quantity: number): Text =>
  quantity < MAX_PER_LINE
    ? {
        de: `${nameOf(article, "de")}: nur noch ${quantity} Stück verfügbar. Wir haben die Menge angepasst.`,
        en: `${nameOf(article, "en")}: only ${quantity} left. We have adjusted the quantity.`,
      }
    : {
        de: `${nameOf(article, "de")}: Sie können höchstens ${quantity} Stück bestellen.`,
        en: `${nameOf(article, "en")}: you can order ${quantity} at most.`,
      }

export const priceChanged = (article: Article, before: number): Text => ({
  de: `${nameOf(article, "de")} kostet jetzt ${formatMoney(article.price, "de")} statt ${formatMoney(before, "de")}.`,
  en: `${nameOf(article, "en")} now costs ${formatMoney(article.price, "en")}, not ${formatMoney(before, "en")}.`,
})

export const cartFull = (article: Article): Text => ({
  de: `${nameOf(article, "de")} passt nicht mehr hinein: Der Warenkorb fasst ${MAX_LINES} verschiedene Artikel.`,
  en: `${nameOf(article, "en")} doesn't fit: the cart holds ${MAX_LINES} different items.`,
})

export const gone = (article: Article): Text => ({
  de: `${nameOf(article, "de")} ist nicht mehr im Warenkorb: ausverkauft oder auf einem anderen Gerät entfernt oder bestellt.`,
  en: `${nameOf(article, "en")} is no longer in your cart: it sold out, or was removed or ordered on another device.`,
})

export const kindOfPriceChange = ({ price }: Article, before: number) =>
  price > before ? "price_raised" : "price_lowered"
