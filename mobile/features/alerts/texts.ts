import { topicNames } from "@zwirn/contract/alerts/alert"
import type { Text } from "@zwirn/contract/language"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const severalAlerts: Text = {
  de: "Sie haben mehrere neue Mitteilungen.",
  en: "You have several new notifications.",
}

export const useAlertTexts = defineTexts("alerts", {
  ...topicNames,
  title: { de: "Mitteilungen", en: "Notifications" },
  linkHint: { de: "Aktionen, Pakete und Preise", en: "Campaigns, parcels and prices" },
  unread_one: { de: "1 ungelesene Mitteilung", en: "1 unread notification" },
  unread_other: { de: "{{count}} ungelesene Mitteilungen", en: "{{count}} unread notifications" },
  new: { de: "Neu", en: "New" },
  none: { de: "Noch keine Mitteilungen", en: "No notifications yet" },
  noneHint: {
    de: "Hier lesen Sie, wenn ein Sale beginnt, Ihr Paket unterwegs ist oder ein Favorit günstiger wird.",
    en: "We'll tell you here when a sale begins, your parcel is on its way or a favourite drops in price.",
  },

  settings: { de: "Mitteilungen einstellen", en: "Notification settings" },
  settingsIntro: {
    de: "Wählen Sie, worüber wir Sie informieren. Sie können alles jederzeit wieder ausschalten.",
    en: "Choose what we tell you about. You can turn any of it off again at any time.",
  },
  salesHint: {
    de: "Sobald eine Aktion beginnt, höchstens einmal am Tag",
    en: "As soon as a campaign begins, once a day at most",
  },
  ordersHint: {
    de: "Versand, Zustellung, Retouren und Erstattungen",
    en: "Shipping, delivery, returns and refunds",
  },
  priceDropsHint: {
    de: "Wenn ein Favorit mindestens 10\u00a0% günstiger wird",
    en: "When a favourite's price falls by 10% or more",
  },
  offHere: { de: "Auf diesem Gerät aus", en: "Off on this device" },
  unasked: {
    de: "Dieses Gerät zeigt Ihre Mitteilungen erst, wenn Sie es erlauben.",
    en: "This device won't show your notifications until you allow it.",
  },
  allow: { de: "Mitteilungen erlauben", en: "Allow notifications" },
  refused: {
    de: "Zwirn darf auf diesem Gerät keine Mitteilungen zeigen. Sie können das in den Einstellungen ändern.",
    en: "Zwirn isn't allowed to show notifications on this device. You can change that in its settings.",
  },
  failed: {
    de: "Mitteilungen ließen sich auf diesem Gerät nicht einschalten.",
    en: "Notifications could not be turned on for this device.",
  },
  mayBeLate: {
    de: "Ist die App geschlossen, bestimmt Ihr Gerät, wann sie Neues abholt. Mitteilungen können dann später kommen.",
    en: "While the app is closed, your device decides when it looks for news. Notifications can then be late.",
  },

  watch: { de: "Melden, wenn wieder da", en: "Tell me when it's back" },
  watching: {
    de: "Wir melden uns bei Ihnen, sobald diese Größe wieder verfügbar ist.",
    en: "We'll tell you as soon as this size is back.",
  },
  unwatch: { de: "Nicht mehr warten", en: "Stop waiting" },
  watches: { de: "Darauf warten Sie", en: "You're waiting for" },
})
