import { MIN_AGE } from "@zwirn/contract/cards/card"
import { formatEan } from "@zwirn/contract/ean"
import { Refusal } from "#platform/http/refusal"

/** The same for an unknown number and a wrong date, so that it tells nobody which numbers exist. */
export const cardMismatch = () =>
  new Refusal(422, "card_mismatch", {
    de: "Kartennummer und Geburtsdatum passen nicht zusammen. Bitte prüfen Sie beide Angaben.",
    en: "The card number and the date of birth don't match. Please check both.",
  })

export const cardTaken = () =>
  new Refusal(409, "card_taken", {
    de: "Diese Karte ist schon mit einem anderen Konto verknüpft. Unser Kundenservice hilft Ihnen weiter.",
    en: "This card is already linked to another account. Our customer service can help.",
  })

export const cardBlocked = () =>
  new Refusal(403, "card_blocked", {
    de: "Diese Karte ist gesperrt. Unser Kundenservice hilft Ihnen weiter.",
    en: "This card is blocked. Our customer service can help.",
  })

export const alreadyHasCard = () =>
  new Refusal(409, "already_has_card", {
    de: "Mit Ihrem Konto ist schon eine Karte verknüpft.",
    en: "Your account already has a card.",
  })

export const tooYoung = () =>
  new Refusal(
    422,
    "too_young",
    { de: `Die Kundenkarte gibt es ab ${MIN_AGE} Jahren.`, en: `You must be ${MIN_AGE} or older to get a card.` },
    { field: "birthDate" },
  )

export const cardClosed = () =>
  new Refusal(409, "card_closed", {
    de: "Diese Karte ist geschlossen und lässt sich nicht mehr ändern.",
    en: "This card is closed and can no longer be changed.",
  })

export const cardReplaced = (newNumber: string) =>
  new Refusal(409, "card_replaced", {
    de: `Diese Karte wurde schon durch die Karte ${formatEan(newNumber)} ersetzt.`,
    en: `This card has already been replaced by card ${formatEan(newNumber)}.`,
  })

export const ownCard = () =>
  new Refusal(403, "own_card", {
    de: "Ihre eigene Karte muss jemand anderes bearbeiten.",
    en: "Someone else has to change your own card.",
  })
