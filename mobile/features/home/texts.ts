import { RETURN_DAYS } from "@zwirn/contract/orders/order"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const useHomeTexts = defineTexts("home", {
  welcome: { de: "Neu bei Zwirn", en: "New at Zwirn" },
  ticker: {
    de: `${RETURN_DAYS} Tage kostenlose Rückgabe  ·  Gratis Versand mit Kundenkarte  ·  Kauf auf Rechnung`,
    en: `Free returns for ${RETURN_DAYS} days  ·  Free shipping with the customer card  ·  Pay by invoice`,
  },
  pauseTicker: { de: "Laufband anhalten", en: "Pause the ticker" },
  outfits: { de: "Outfits der Woche", en: "Outfits of the week" },
  trends: { de: "Jetzt im Trend", en: "Trending now" },
  sale: { de: "Reduziert", en: "Reduced" },
  recentlyViewed: { de: "Zuletzt angesehen", en: "Recently viewed" },
  claim: { de: "Mode, die hält. Online und in Ihrer Stadt.", en: "Fashion that lasts. Online and in your city." },
})
