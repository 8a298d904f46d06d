import { CLAIM_DAYS } from "@zwirn/contract/receipts/claim"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const useReceiptTexts = defineTexts("receipts", {
  enter: { de: "Kassenbon nachtragen", en: "Enter a receipt" },
  enterHint: { de: "Karte an der Kasse vergessen?", en: "Forgot your card at the till?" },
  intro: {
    de: `Einkäufe der letzten ${CLAIM_DAYS} Tage buchen wir nachträglich auf Ihre Karte.`,
    en: `Purchases from the last ${CLAIM_DAYS} days can still be added to your card.`,
  },
  cardRequired: { de: "Nur mit gültiger Kundenkarte", en: "You need a valid customer card" },
  toCard: { de: "Zur Kundenkarte", en: "Go to the customer card" },

  store: { de: "Filiale", en: "Store" },
  pleaseChoose: { de: "Bitte wählen", en: "Please choose" },
  chooseStore: { de: "Filiale wählen", en: "Choose a store" },
  storeMissing: { de: "Bitte wählen Sie oben die Filiale.", en: "Please choose the store above." },
  searchStores: { de: "Stadt oder Filiale", en: "City or store" },
  noStore: { de: "Keine Filiale passt zu Ihrer Suche.", en: "No store matches your search." },
  date: { de: "Kaufdatum", en: "Purchase date" },
  dateHint: { de: "Wie auf dem Bon", en: "As on the receipt" },
  today: { de: "Heute", en: "Today" },
  yesterday: { de: "Gestern", en: "Yesterday" },
  number: { de: "Bonnummer", en: "Receipt number" },
  amount: { de: "Gesamtbetrag in €", en: "Total amount in €" },
  amountPattern: { de: "0,00", en: "0.00" },
  submit: { de: "Bon einreichen", en: "Submit receipt" },
  earlier: { de: "Bisher eingereichte Bons", en: "Receipts submitted so far" },
  sent: { de: "Danke! Wir prüfen Ihren Kassenbon.", en: "Thank you! We'll check your receipt." },

  photo: { de: "Foto des Bons", en: "Photo of the receipt" },
  optionalPhoto: { de: "Foto des Bons (optional)", en: "Photo of the receipt (optional)" },
  photoPrivacy: { de: "Nur für Sie und den Kundenservice sichtbar", en: "Visible only to you and customer service" },
  camera: { de: "Kamera", en: "Camera" },
  gallery: { de: "Galerie", en: "Gallery" },
  removePhoto: { de: "Foto entfernen", en: "Remove photo" },
  showPhoto: { de: "Foto ansehen", en: "View photo" },
  notAPhoto: {
    de: "Diese Datei lässt sich nicht als Foto öffnen. Bitte wählen Sie eine andere.",
    en: "This file can't be opened as a photo. Please choose another.",
  },
  cameraDenied: {
    de: "Zwirn darf die Kamera nicht verwenden. Erlauben Sie es in den Einstellungen, oder wählen Sie ein Foto aus der Galerie.",
    en: "Zwirn isn't allowed to use the camera. Allow it in the settings, or choose a photo from the gallery.",
  },
  cameraFailed: {
    de: "Die Kamera hat kein Foto geliefert. Bitte wählen Sie eines aus der Galerie.",
    en: "The camera didn't deliver a photo. Please choose one from the gallery.",
  },

  claims: { de: "Meine Kassenbons", en: "My receipts" },
  waiting_one: { de: "1 Bon wird geprüft", en: "1 receipt is being checked" },
  waiting_other: { de: "{{count}} Bons werden geprüft", en: "{{count}} receipts are being checked" },
  noneWaiting: { de: "Alle sind bearbeitet", en: "All checked" },
  noClaims: { de: "Noch kein Kassenbon", en: "No receipts yet" },
  numbered: { de: "Bon {{number}}", en: "Receipt {{number}}" },
  submitted: { de: "Eingereicht", en: "Submitted" },
  approved: { de: "Genehmigt", en: "Approved" },
  rejected: { de: "Abgelehnt", en: "Rejected" },
  agentNote: { de: "Hinweis vom Kundenservice", en: "Note from customer service" },

  purchases: { de: "Einkäufe mit Karte", en: "Card purchases" },
  purchasesHint: { de: "Bestellungen und genehmigte Bons", en: "Orders and approved receipts" },
  noPurchases: { de: "Noch keine Einkäufe", en: "No purchases yet" },
  noPurchasesHint: {
    de: "Hier sehen Sie Ihre Bestellungen mit Karte und die Kassenbons, die wir genehmigt haben.",
    en: "Orders placed with your card and approved receipts will appear here.",
  },
  order: { de: "Bestellung {{number}}", en: "Order {{number}}" },
})
