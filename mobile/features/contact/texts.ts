import { defineTexts } from "@/lib/i18n/defineTexts"

export const useContactTexts = defineTexts("contact", {
  title: { de: "Hilfe & Kontakt", en: "Help & contact" },
  linkHint: { de: "Anrufen oder schreiben", en: "Call or write to us" },
  new: { de: "Neu", en: "New" },
  newAnswers_one: { de: "1 neue Antwort", en: "1 new answer" },
  newAnswers_other: { de: "{{count}} neue Antworten", en: "{{count}} new answers" },

  service: { de: "Kundenservice", en: "Customer service" },
  openNow: { de: "Jetzt erreichbar", en: "Open now" },
  closedNow: { de: "Jetzt geschlossen", en: "Closed now" },
  openUntil: { de: "Heute sind wir bis {{time}} Uhr für Sie da.", en: "We are here for you until {{time}} today." },
  opensToday: { de: "Heute sind wir ab {{time}} Uhr für Sie da.", en: "We are here for you from {{time}} today." },
  opensTomorrow: { de: "Morgen sind wir ab {{time}} Uhr wieder da.", en: "We are back tomorrow at {{time}}." },
  opensOn: { de: "Am {{weekday}} sind wir ab {{time}} Uhr wieder da.", en: "We are back on {{weekday}} at {{time}}." },
  weekdays: { de: "Montag bis Freitag", en: "Monday to Friday" },
  saturday: { de: "Samstag", en: "Saturday" },
  hoursNote: {
    de: "Berliner Zeit. Sonntags und an bundesweiten Feiertagen geschlossen.",
    en: "Berlin time. Closed on Sundays and nationwide holidays.",
  },
  call: { de: "Anrufen", en: "Call us" },
  callClosed: { de: "Anrufen (geschlossen)", en: "Call us (closed now)" },
  cannotCall: {
    de: "Dieses Gerät kann nicht telefonieren. Bitte wählen Sie {{phone}}.",
    en: "This device can't make calls. Please dial {{phone}}.",
  },
  freeCall: { de: "Kostenlos aus dem deutschen Festnetz", en: "Free from a German landline" },

  messages: { de: "Ihre Nachrichten", en: "Your messages" },
  write: { de: "Nachricht schreiben", en: "Write a message" },
  ratherWrite: { de: "Lieber schreiben?", en: "Prefer to write?" },
  writeHint: { de: "Rund um die Uhr möglich", en: "Any time, day or night" },
  guestHint: {
    de: "Melden Sie sich an, um uns hier zu schreiben und unsere Antworten zu lesen.",
    en: "Sign in to write to us here and to read our answers.",
  },
  byEmail: { de: "Ohne Konto: {{email}}", en: "Without an account: {{email}}" },
  cannotMail: {
    de: "Auf diesem Gerät ist keine E-Mail-App eingerichtet.",
    en: "No e-mail app is set up on this device.",
  },
  open: { de: "In Bearbeitung", en: "In progress" },
  answered: { de: "Beantwortet", en: "Answered" },
  closed: { de: "Abgeschlossen", en: "Closed" },
  unread: { de: "Neue Antwort", en: "New answer" },

  formIntro: {
    de: "Unsere Antwort finden Sie hier in der App und in Ihrem Postfach.",
    en: "You will find our answer here in the app and in your inbox.",
  },
  subject: { de: "Betreff", en: "Subject" },
  order: { de: "Bestellung (optional)", en: "Order (optional)" },
  whichOrder: { de: "Welche Bestellung?", en: "Which order?" },
  noOrder: { de: "Keine Bestellung", en: "No order" },
  noOrdersYet: {
    de: "Mit diesem Konto haben Sie noch nichts bestellt.",
    en: "You have not ordered with this account yet.",
  },
  chosenOrder: { de: "Ihre gewählte Bestellung", en: "The order you chose" },
  orderNumbered: { de: "Bestellung {{number}}", en: "Order {{number}}" },
  olderOrders: { de: "Ältere Bestellungen", en: "Older orders" },
  message: { de: "Ihre Nachricht", en: "Your message" },
  send: { de: "Nachricht senden", en: "Send message" },
  sent: { de: "Ihre Nachricht ist bei uns.", en: "We have your message." },

  ticketNumbered: { de: "Anfrage {{number}}", en: "Enquiry {{number}}" },
  earlier_one: { de: "1 frühere Nachricht anzeigen", en: "Show 1 earlier message" },
  earlier_other: { de: "{{count}} frühere Nachrichten anzeigen", en: "Show {{count}} earlier messages" },
  you: { de: "Sie", en: "You" },
  agentNamed: { de: "{{name}} vom Kundenservice", en: "{{name}}, customer service" },
  openHint: {
    de: "Sobald wir antworten, erhalten Sie eine E-Mail.",
    en: "You will get an e-mail as soon as we answer.",
  },
  closedHint: {
    de: "Noch eine Frage dazu? Mit einer Nachricht öffnen Sie die Anfrage wieder.",
    en: "Another question about this? A message opens the enquiry again.",
  },
})
