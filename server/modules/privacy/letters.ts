import type { Language } from "@zwirn/contract/language"
import { spellDay } from "@zwirn/contract/spellDay"
import { noticeLetter } from "#modules/accounts/letters"
import { berlinDay } from "#platform/berlinTime"

export function deletionRequestedLetter(erasureAt: Date, language: Language) {
  const day = spellDay(berlinDay(erasureAt), language)
  const write = noticeLetter({ de: "Wir löschen Ihr Konto", en: "We are deleting your account" }, [
    {
      de: `Ihr Löschauftrag ist bei uns eingegangen. Am ${day} löschen wir Ihr Konto mit Ihren persönlichen Daten. Bestellungen, die dann noch nicht versandt sind, stornieren wir. Rechnungen und Zahlungsbelege bewahren wir so lange auf, wie das Gesetz es verlangt.`,
      en: `We have received your request. On ${day} we will erase your account and your personal data. Orders that have not shipped by then are cancelled. We keep invoices and payment records for as long as the law requires.`,
    },
    {
      de: "Sie möchten doch bleiben? Melden Sie sich vorher in der App an und wählen Sie „Konto behalten“.",
      en: "Would you rather stay? Sign in to the app before then and choose “Keep my account”.",
    },
  ])
  return write(language)
}

export const deletionWithdrawnLetter = noticeLetter({ de: "Ihr Konto bleibt bestehen", en: "Your account stays" }, [
  {
    de: "Sie haben Ihren Löschauftrag zurückgenommen. Ihr Konto ist wieder wie gewohnt für Sie da.",
    en: "You have withdrawn your request for deletion. Your account is there for you as before.",
  },
])
