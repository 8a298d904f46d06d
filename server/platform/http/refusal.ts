import type { Text } from "@zwirn/contract/language"

interface Details {
  /** The form field that the message belongs beside. */
  field?: string
  retryAfterSeconds?: number
  /** Further members of the answer's body. */
  body?: object
}

/** A "no" that the caller is meant to read. Throwing one rolls back the transaction around it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Text,
    readonly details: Details = {},
  ) {
    super(text.en)
  }
}

export const unreadableRequest = (status: number) =>
  new Refusal(status, "unreadable_request", {
    de: "Die Anfrage ist nicht lesbar. Erwartet wird ein JSON-Objekt in UTF-8.",
    en: "The request can't be read. A JSON object in UTF-8 is expected.",
  })

export const signInRequired = () =>
  new Refusal(401, "sign_in_required", { de: "Bitte melden Sie sich an.", en: "Please sign in." })

export const sessionEnded = () =>
  new Refusal(401, "session_ended", {
    de: "Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich erneut an.",
    en: "You have been signed out. Please sign in again.",
  })

export const forbidden = () =>
  new Refusal(403, "forbidden", { de: "Dafür fehlt Ihnen die Berechtigung.", en: "You are not allowed to do this." })

export const deletionPending = () =>
  new Refusal(403, "deletion_pending", {
    de: "Ihr Konto ist zur Löschung vorgemerkt. Nehmen Sie den Löschauftrag zurück, um es weiter zu nutzen.",
    en: "The deletion of your account is pending. Withdraw the request to go on using it.",
  })

export const notFound = () =>
  new Refusal(404, "not_found", { de: "Das haben wir nicht gefunden.", en: "We couldn't find that." })

export const tooLarge = () =>
  new Refusal(413, "too_large", { de: "Die Anfrage ist zu groß.", en: "The request is too large." })

export const invalidInput = (fields: Record<string, string>) =>
  new Refusal(
    422,
    "invalid_input",
    { de: "Bitte prüfen Sie Ihre Angaben.", en: "Please check your entries." },
    { body: { fields } },
  )

export function tooManyAttempts(waitMilliseconds: number) {
  const minutes = Math.ceil(waitMilliseconds / 60_000)
  return new Refusal(
    429,
    "too_many_attempts",
    {
      de: `Zu viele Versuche. Bitte versuchen Sie es in ${minutes > 1 ? `${minutes} Minuten` : "einer Minute"} erneut.`,
      en: `Too many attempts. Please try again in ${minutes > 1 ? `${minutes} minutes` : "a minute"}.`,
    },
    { retryAfterSeconds: Math.ceil(waitMilliseconds / 1000) },
  )
}

export const serverFault = () =>
  new Refusal(500, "server_fault", {
    de: "Bei uns ist etwas schiefgegangen. Bitte versuchen Sie es noch einmal.",
    en: "Something went wrong on our side. Please try again.",
  })

export const unavailable = () =>
  new Refusal(
    503,
    "unavailable",
    {
      de: "Der Shop ist gerade nicht erreichbar. Bitte versuchen Sie es gleich noch einmal.",
      en: "The shop is not available right now. Please try again in a moment.",
    },
    { retryAfterSeconds: 5 },
  )
