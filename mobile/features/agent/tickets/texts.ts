import { defineTexts } from "@/lib/i18n/defineTexts"

export const sectionTexts = {
  title: { de: "Anfragen", en: "Tickets" },
  search: { de: "Name, Nummer, Betreff", en: "Name, number or subject" },
  searchHint: {
    de: "Suchen Sie nach Name, E-Mail-Adresse, Betreff oder der Nummer einer Anfrage oder Bestellung.",
    en: "Search by name, e-mail address, subject, or the number of a ticket or an order.",
  },
  empty: { title: { de: "Keine Anfragen", en: "No tickets" } },
  choose: { de: "Wählen Sie eine Anfrage", en: "Choose a ticket" },
  hint: { de: "Wer am längsten wartet, steht oben.", en: "Whoever has waited longest is at the top." },
}

export const statusNames = {
  open: { de: "Offen", en: "Open" },
  answered: { de: "Beantwortet", en: "Answered" },
  closed: { de: "Erledigt", en: "Closed" },
}

export const useTicketTexts = defineTexts("agent-tickets", {
  ...statusNames,
  reopened: { de: "Wieder geöffnet", en: "Reopened" },

  close: { de: "Als erledigt markieren", en: "Close the ticket" },
  reopen: { de: "Wieder öffnen", en: "Reopen" },
  answerIn_de: { de: "Ihre Antwort", en: "Your answer (in German)" },
  answerIn_en: { de: "Ihre Antwort (auf Englisch)", en: "Your answer" },
  answerHint: {
    de: "Erscheint in der App und wird per E-Mail gesendet.",
    en: "It appears in the app and is sent by e-mail.",
  },
  send: { de: "Antwort senden", en: "Send the answer" },
  sent: { de: "Antwort gesendet", en: "Answer sent" },
  openOrder: { de: "Bestellung öffnen", en: "Open the order" },
})
