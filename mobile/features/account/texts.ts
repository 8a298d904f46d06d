import { DAYS_UNTIL_ERASURE } from "@zwirn/contract/privacy/routes"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const useAccountTexts = defineTexts("account", {
  title: { de: "Mein Konto", en: "My account" },
  welcome: { de: "Willkommen bei Zwirn", en: "Welcome to Zwirn" },
  card: { de: "Kundenkarte", en: "Customer card" },
  cardHint: { de: "Vorteile und Kassenbons", en: "Benefits and receipts" },
  orders: { de: "Bestellungen", en: "Orders" },
  ordersHint: { de: "Lieferungen, Rechnungen und Retouren", en: "Deliveries, invoices and returns" },
  addresses: { de: "Adressen", en: "Addresses" },
  addressesHint: { de: "Wohin wir liefern", en: "Where we deliver" },
  language: { de: "Sprache", en: "Language" },
  signOut: { de: "Abmelden", en: "Sign out" },
  signedOut: { de: "Sie sind abgemeldet.", en: "You are signed out." },
  unsentCart: { de: "Warenkorb noch nicht gespeichert", en: "Your cart isn't saved yet" },
  unsentCartHint: {
    de: "Ihre letzten Änderungen am Warenkorb haben uns noch nicht erreicht. Wenn Sie sich jetzt abmelden, gehen sie verloren.",
    en: "Your latest changes to your cart haven't reached us yet. They will be lost if you sign out now.",
  },
  signOutAnyway: { de: "Trotzdem abmelden", en: "Sign out anyway" },

  profile: { de: "Persönliche Daten", en: "Personal details" },
  birthDate: { de: "Geburtsdatum (optional)", en: "Date of birth (optional)" },
  profileSaved: { de: "Ihre Angaben sind gespeichert.", en: "Your details are saved." },
  changeEmail: { de: "E-Mail-Adresse ändern", en: "Change e-mail address" },
  changeEmailIntro: {
    de: "Bisher schreiben wir an {{email}}. Die neue Adresse bestätigen Sie mit einem Code.",
    en: "We currently write to {{email}}. We'll send a code to confirm the new address.",
  },
  newEmail: { de: "Neue E-Mail-Adresse", en: "New e-mail address" },
  emailChanged: { de: "Ihre E-Mail-Adresse ist geändert.", en: "Your e-mail address has been changed." },
  changePassword: { de: "Passwort ändern", en: "Change password" },
  changePasswordIntro: {
    de: "Danach melden wir Sie auf allen anderen Geräten ab.",
    en: "We will then sign you out on all other devices.",
  },
  currentPassword: { de: "Aktuelles Passwort", en: "Current password" },
  passwordChanged: { de: "Ihr Passwort ist geändert.", en: "Your password has been changed." },

  export: { de: "Meine Daten exportieren", en: "Export my data" },
  exportIntro: {
    de: "Sie erhalten alles, was wir zu Ihrem Konto speichern, in einer Datei.",
    en: "Get everything we store about your account in one file.",
  },
  exportHolds: { de: "Das steht in der Datei", en: "What's in the file" },
  ownData: { de: "Profil, Adressen, Favoriten und Warenkorb", en: "Profile, addresses, favourites and cart" },
  orderData: { de: "Bestellungen, Retouren und Zahlungen", en: "Orders, returns and payments" },
  cardData: { de: "Kundenkarte und Kassenbons", en: "Customer card and receipts" },
  messageData: { de: "Nachrichten an den Kundenservice", en: "Messages to customer service" },
  exportCare: {
    de: "Die Datei hat das Format JSON und öffnet sich in jedem Texteditor. Geben Sie sie nur an Menschen weiter, denen Sie vertrauen.",
    en: "The file is in JSON format and opens in any text editor. Share it only with people you trust.",
  },
  makeFile: { de: "Datei erstellen", en: "Create file" },
  exportFile: { de: "zwirn-meine-daten.json", en: "zwirn-my-data.json" },

  delete: { de: "Mein Konto löschen", en: "Delete my account" },
  deleteTitle: { de: "Konto wirklich löschen?", en: "Delete your account?" },
  deleteIntro: {
    de: `Wir melden Sie sofort überall ab und löschen Ihre Daten nach ${DAYS_UNTIL_ERASURE} Tagen. Bis dahin können Sie sich anmelden und Ihr Konto behalten.`,
    en: `We'll sign you out everywhere right away, and erase your data after ${DAYS_UNTIL_ERASURE} days. Until then you can sign in and keep your account.`,
  },
  whatGoes: { de: "Das löschen wir", en: "What we erase" },
  cardCloses: {
    de: "Kundenkarte und Kassenbons. Die Karte gilt dann auch in den Filialen nicht mehr.",
    en: "Customer card and receipts. The card then stops working in the stores too.",
  },
  whatStays: { de: "Das bleibt", en: "What stays" },
  invoicesStay: {
    de: "Rechnungen bleiben für die gesetzliche Frist, Bestellungen nur ohne Namen und Anschrift.",
    en: "Invoices stay for as long as the law requires. Orders stay without your name and address.",
  },
  amountsStay: {
    de: "Offene Beträge bleiben fällig, und ausstehende Erstattungen zahlen wir aus.",
    en: "Open amounts remain due, and we still pay pending refunds.",
  },
  beforeDeleting: {
    de: "Möchten Sie noch etwas zurückgeben oder Ihre Daten sichern? Bitte tun Sie das vorher.",
    en: "Would you like to return something, or keep a copy of your data? Please do that first.",
  },
  confirmDeletion: { de: "Löschung bestätigen", en: "Confirm deletion" },
  deletionRequested: { de: "Wir löschen Ihr Konto am {{day}}.", en: "We will delete your account on {{day}}." },
  pending: { de: "Die Löschung ist vorgemerkt", en: "Deletion is pending" },
  pendingHint: {
    de: "Am {{day}} löschen wir Ihr Konto mit Ihren persönlichen Daten. Vorher können Sie es sich anders überlegen.",
    en: "On {{day}} we will erase your account and your personal data. Before then, you can change your mind.",
  },
  keep: { de: "Konto behalten", en: "Keep my account" },
  kept: { de: "Schön, dass Sie bleiben.", en: "We're glad you're staying." },
})
