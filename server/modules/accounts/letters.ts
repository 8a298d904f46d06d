import { CODE_MINUTES } from "@zwirn/contract/accounts/user"
import type { Language, Text } from "@zwirn/contract/language"
import type { Letter } from "#platform/mail/letter"

// Anyone can have these sent to any address, so they repeat nothing that the sender typed.

const notYou: Text = {
  de: "Das waren nicht Sie? Dann können Sie diese E-Mail ignorieren.",
  en: "Wasn't this you? Then you can ignore this e-mail.",
}

const enterCode: Text = {
  de: `Geben Sie diesen Code in der App ein. Er gilt ${CODE_MINUTES} Minuten. Bitte geben Sie ihn an niemanden weiter.`,
  en: `Enter this code in the app. It is valid for ${CODE_MINUTES} minutes. Please don't share it with anyone.`,
}

const codeLetter =
  (title: Text) =>
  (code: string, language: Language): Letter => ({
    subject: `Zwirn: ${title[language]}`,
    title: title[language],
    blocks: [{ paragraph: enterCode[language] }, { code }, { paragraph: notYou[language] }],
  })

export const registrationLetter = codeLetter({
  de: "Bestätigen Sie Ihre E-Mail-Adresse",
  en: "Confirm your e-mail address",
})

export const passwordResetLetter = codeLetter({ de: "Setzen Sie Ihr Passwort zurück", en: "Reset your password" })

export function alreadyRegisteredLetter(language: Language): Letter {
  const title = { de: "Sie haben bereits ein Konto", en: "You already have an account" }[language]
  const paragraph = {
    de: "Mit dieser Adresse sollte gerade ein Konto erstellt werden, doch es gibt schon eines. Melden Sie sich in der App an, oder wählen Sie dort „Passwort vergessen?“.",
    en: "Someone just tried to create an account with this address, but it already has one. Sign in to the app, or choose “Forgot your password?” there.",
  }[language]
  return { subject: `Zwirn: ${title}`, title, blocks: [{ paragraph }, { paragraph: notYou[language] }] }
}
