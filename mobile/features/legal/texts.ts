import { defineTexts } from "@/lib/i18n/defineTexts"

export const useLegalTexts = defineTexts("legal", {
  checkoutNote: {
    de: "Für Ihre Bestellung gelten unsere AGB. Bitte beachten Sie auch die Hinweise zu Widerruf und Datenschutz.",
    en: "Our terms apply to your order. Please also note your right of withdrawal and our privacy policy.",
  },
  registrationNote: {
    de: "Ihre Angaben nutzen wir für Ihr Konto. Werbung erhalten Sie nur, wenn Sie sie einschalten.",
    en: "We use your details for your account. You get marketing only if you turn it on.",
  },
})
