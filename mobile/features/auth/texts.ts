import { CODE_MINUTES, MIN_PASSWORD_LENGTH } from "@zwirn/contract/accounts/user"
import { defineTexts } from "@/lib/i18n/defineTexts"

export const useAuthTexts = defineTexts("auth", {
  signIn: { de: "Anmelden", en: "Sign in" },
  signInIntro: { de: "Schön, dass Sie wieder da sind.", en: "Good to see you again." },
  signInForCheckout: {
    de: "Bitte melden Sie sich an, um zu bestellen. Ihr Warenkorb bleibt erhalten.",
    en: "Please sign in to place your order. Your cart is kept.",
  },
  signInFirst: { de: "Bitte melden Sie sich an", en: "Please sign in" },
  signInBenefits: {
    de: "Mit einem Konto bestellen Sie bequem und haben Ihre Favoriten auf jedem Gerät dabei.",
    en: "With an account you can order, and have your favourites with you on every device.",
  },
  email: { de: "E-Mail-Adresse", en: "E-mail address" },
  password: { de: "Passwort", en: "Password" },
  newPassword: { de: "Neues Passwort", en: "New password" },
  passwordHint: { de: `Mindestens ${MIN_PASSWORD_LENGTH} Zeichen`, en: `At least ${MIN_PASSWORD_LENGTH} characters` },
  firstName: { de: "Vorname", en: "First name" },
  lastName: { de: "Nachname", en: "Last name" },
  newHere: { de: "Neu bei Zwirn?", en: "New to Zwirn?" },
  register: { de: "Konto erstellen", en: "Create account" },
  registerIntro: {
    de: "Zur Bestätigung senden wir Ihnen einen Code per E-Mail.",
    en: "We'll e-mail you a code to confirm your address.",
  },
  checkMail: { de: "Sehen Sie in Ihr Postfach", en: "Check your inbox" },
  codeSent: {
    de: `Wir haben an {{email}} geschrieben. Der Code gilt ${CODE_MINUTES} Minuten.`,
    en: `We have e-mailed {{email}}. The code is valid for ${CODE_MINUTES} minutes.`,
  },
  resetCodeSent: {
    de: `Falls es zu {{email}} ein Konto gibt, haben wir einen Code dorthin gesendet. Er gilt ${CODE_MINUTES} Minuten.`,
    en: `If {{email}} has an account, we have sent a code there. It is valid for ${CODE_MINUTES} minutes.`,
  },
  code: { de: "Sechsstelliger Code", en: "Six-digit code" },
  confirm: { de: "Bestätigen", en: "Confirm" },
  sendAgain: { de: "Neuen Code senden", en: "Send a new code" },
  sentAgain: { de: "Ein neuer Code ist unterwegs.", en: "A new code is on its way." },
  changeEmail: { de: "Adresse ändern", en: "Use another address" },
  forgotPassword: { de: "Passwort vergessen?", en: "Forgot your password?" },
  forgotIntro: {
    de: "Wir senden Ihnen einen Code, mit dem Sie ein neues Passwort wählen.",
    en: "We'll send you a code, so that you can choose a new password.",
  },
  sendCode: { de: "Code senden", en: "Send code" },
  savePassword: { de: "Passwort speichern", en: "Save password" },
  signedIn: { de: "Sie sind angemeldet.", en: "You are signed in." },
})
