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

export const emailChangeLetter = codeLetter({
  de: "Bestätigen Sie Ihre neue E-Mail-Adresse",
  en: "Confirm your new e-mail address",
})

export const noticeLetter =
  (title: Text, paragraphs: Text[]) =>
  (language: Language): Letter => ({
    subject: `Zwirn: ${title[language]}`,
    title: title[language],
    blocks: paragraphs.map((paragraph) => ({ paragraph: paragraph[language] })),
  })

const hasAccount: Text = { de: "Sie haben bereits ein Konto", en: "You already have an account" }

export const alreadyRegisteredLetter = noticeLetter(hasAccount, [
  {
    de: "Mit dieser Adresse sollte gerade ein Konto erstellt werden, doch es gibt schon eines. Melden Sie sich in der App an, oder wählen Sie dort „Passwort vergessen?“.",
    en: "Someone just tried to create an account with this address, but it already has one. Sign in to the app, or choose “Forgot your password?” there.",
  },
  notYou,
])

export const emailTakenLetter = noticeLetter(hasAccount, [
  {
    de: "Ein anderes Konto sollte gerade auf diese Adresse umgestellt werden. Das geht nicht, weil es zu ihr schon ein Konto gibt. Es hat sich nichts geändert.",
    en: "Someone just tried to move another account to this address. That isn't possible, because it already has an account. Nothing has changed.",
  },
  notYou,
])

export const emailChangedLetter = noticeLetter(
  { de: "Ihre E-Mail-Adresse wurde geändert", en: "Your e-mail address was changed" },
  [
    {
      de: "Ihr Konto hat jetzt eine andere E-Mail-Adresse. An diese hier schreiben wir nicht mehr.",
      en: "Your account now has another e-mail address. We will no longer write to this one.",
    },
    {
      de: "Das waren nicht Sie? Dann rufen Sie uns bitte gleich an.",
      en: "Wasn't this you? Then please call us right away.",
    },
  ],
)

export const passwordChangedLetter = noticeLetter(
  { de: "Ihr Passwort wurde geändert", en: "Your password was changed" },
  [
    {
      de: "Ihr Konto hat ein neues Passwort. Auf allen anderen Geräten haben wir Sie abgemeldet.",
      en: "Your account has a new password. We have signed you out on all other devices.",
    },
    {
      de: "Das waren nicht Sie? Dann wählen Sie bitte gleich in der App „Passwort vergessen?“.",
      en: "Wasn't this you? Then please choose “Forgot your password?” in the app right away.",
    },
  ],
)
