import type { StaffTicket } from "@zwirn/contract/support/staffRoutes"
import { Refusal } from "#platform/http/refusal"

export const unknownOrder = () =>
  new Refusal(422, "unknown_order", {
    de: "Diese Bestellung finden wir in Ihrem Konto nicht. Bitte wählen Sie eine andere oder keine.",
    en: "We can't find this order in your account. Please choose another one, or none.",
  })

export const conversationFull = () =>
  new Refusal(409, "conversation_full", {
    de: "Dieses Gespräch ist sehr lang geworden. Bitte schreiben Sie uns eine neue Nachricht.",
    en: "This conversation has become very long. Please write us a new message.",
  })

export const ticketChanged = (ticket: StaffTicket) =>
  new Refusal(
    409,
    "ticket_changed",
    {
      de: "Die Anfrage hat sich inzwischen geändert. Bitte sehen Sie sich den neuen Stand an.",
      en: "The ticket has changed in the meantime. Please look at its new state.",
    },
    { body: { ticket } },
  )
