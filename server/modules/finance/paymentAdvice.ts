import type { Language } from "@zwirn/contract/language"
import { formatMoney } from "@zwirn/contract/money"
import { formatIban } from "@zwirn/contract/payments/iban"
import type { HowToPay } from "@zwirn/contract/payments/payment"
import { spellDay } from "@zwirn/contract/spellDay"

const wording = (amount: string, day: string | null) => ({
  de: {
    transfer: `Bitte überweisen Sie ${amount}${day ? ` bis zum ${day}` : ""}.`,
    debit: `Wir buchen ${amount} ${day ? `frühestens am ${day}` : "nach dem Versand"} von Ihrem Konto ab.`,
    recipient: "Empfänger",
    reference: "Verwendungszweck",
    mandate: "Mandatsreferenz",
    creditor: "Gläubiger-ID",
  },
  en: {
    transfer: `Please transfer ${amount}${day ? ` by ${day}` : ""}.`,
    debit: `We will debit ${amount} from your account ${day ? `on ${day} at the earliest` : "after shipping"}.`,
    recipient: "Recipient",
    reference: "Reference",
    mandate: "Mandate reference",
    creditor: "Creditor ID",
  },
})

/** How to pay, in the words of invoices and mails. */
export function paymentAdvice(how: HowToPay, amount: number, language: Language) {
  const words = wording(formatMoney(amount, language), how.dueOn && spellDay(how.dueOn, language))[language]
  const lines =
    how.kind === "transfer"
      ? [
          `${words.recipient}: ${how.recipient}`,
          `IBAN: ${formatIban(how.iban)}`,
          `BIC: ${how.bic}`,
          `${words.reference}: ${how.reference}`,
        ]
      : [`IBAN: ${how.maskedIban}`, `${words.mandate}: ${how.mandateReference}`, `${words.creditor}: ${how.creditorId}`]
  return { heading: words[how.kind], lines }
}
