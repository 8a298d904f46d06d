import { defineTexts } from "@/lib/i18n/defineTexts"

export const useBannerTexts = defineTexts("campaigns", {
  until: { de: "Bis {{day}}", en: "Until {{day}}" },
  from: { de: "Ab {{time}} Uhr", en: "From {{time}}" },
  discover: { de: "Jetzt entdecken", en: "Shop now" },
  soon: { de: "Demnächst", en: "Coming soon" },
  membersOnly: { de: "Nur mit Kundenkarte", en: "Card holders only" },
  startsAt: { de: "Die Aktion beginnt am {{time}}\u00a0Uhr.", en: "This offer starts on {{time}} (Berlin time)." },
  setUpAlerts: { de: "Mitteilungen einstellen", en: "Set up notifications" },
})
