import { defineTexts } from "@/lib/i18n/defineTexts"

export const useFavouriteTexts = defineTexts("favourites", {
  title: { de: "Favoriten", en: "Favourites" },
  heart: { de: "Favorit: {{name}}", en: "Favourite: {{name}}" },
  empty: { de: "Noch keine Favoriten", en: "No favourites yet" },
  emptyHint: {
    de: "Tippen Sie auf das Herz, um sich ein Teil zu merken. Hier sehen Sie dann auch, wenn sein Preis sinkt.",
    en: "Tap the heart to save a piece. You'll also see here when its price drops.",
  },
  priceDrop: { de: "Preis gesunken", en: "Price drop" },
  cheaperBy: { de: "{{amount}} günstiger als beim Merken", en: "{{amount}} less than when you saved it" },
  otherSizes: { de: "Größen und Filialen ansehen", en: "See sizes and stores" },
  sizeNotChosen: { de: "Größe nicht gewählt", en: "Size not chosen" },
})
