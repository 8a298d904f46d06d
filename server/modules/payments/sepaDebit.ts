import type { Text } from "@zwirn/contract/language"
import { debtsOf } from "#modules/finance/accounts"
import { DEBIT_NOTICE_DAYS } from "#modules/finance/howToPay"
import { Refusal } from "#platform/http/refusal"
import type { Settings } from "#platform/settings"
import { listMandates, renewMandate, signMandate } from "./mandates"
import { paymentDeclined, type BankMethod } from "./paymentMethod"

const mandateWording = ({ RETAILER_NAME: name, SEPA_CREDITOR_ID: creditorId }: Settings): Text => ({
  de:
    `Ich ermächtige ${name} (Gläubiger-ID ${creditorId}), Zahlungen für meine Bestellungen von meinem Konto mittels ` +
    `Lastschrift einzuziehen. Zugleich weise ich mein Kreditinstitut an, die von ${name} auf mein Konto gezogenen ` +
    "Lastschriften einzulösen.\n\nIch kann innerhalb von acht Wochen, beginnend mit dem Belastungsdatum, die " +
    "Erstattung des belasteten Betrages verlangen. Es gelten dabei die mit meinem Kreditinstitut vereinbarten " +
    `Bedingungen. Jede Abbuchung wird mir mit der Mandatsreferenz mindestens ${DEBIT_NOTICE_DAYS} Tage vorher angekündigt.`,
  en:
    `I authorise ${name} (creditor ID ${creditorId}) to collect payments for my orders from my account by direct ` +
    `debit, and I instruct my bank to honour the debits that ${name} draws on my account.\n\nWithin eight weeks of ` +
    "the day of a debit I can ask for the amount to be refunded, on the terms agreed with my bank. Each debit is " +
    `announced to me, with the mandate reference, at least ${DEBIT_NOTICE_DAYS} days ahead.`,
})

const mandateNeeded = () =>
  new Refusal(
    422,
    "mandate_needed",
    {
      de: "Bitte geben Sie Ihre Bankverbindung an und erteilen Sie das Mandat.",
      en: "Please enter your bank account and accept the mandate.",
    },
    { field: "payment.mandate" },
  )

const earlierDebitReturned = () =>
  paymentDeclined({
    de: "Eine frühere Lastschrift kam zurück. Bis sie bezahlt ist, wählen Sie bitte eine andere Zahlungsart.",
    en: "An earlier debit was returned. Until it is paid, please choose another payment method.",
  })

export const sepaDebit: BankMethod = {
  kind: "bank",
  id: "sepa_debit",
  name: { de: "SEPA-Lastschrift", en: "SEPA direct debit" },
  description: {
    de: "Wir buchen erst nach dem Versand von Ihrem Konto ab.",
    en: "We debit your account only after shipping.",
  },

  form: async (context, { customerId, language }) => ({
    kind: "mandate",
    wording: mandateWording(context.settings)[language],
    saved: await listMandates(context, customerId),
  }),

  async accept(context, tx, { customerId, language, choice: { mandate, mandateId } }) {
    if ((await debtsOf(tx, customerId, sepaDebit.id)).fromReturnedDebits > 0) throw earlierDebitReturned()
    const inForce = mandate
      ? await signMandate(context, tx, customerId, mandate, mandateWording(context.settings)[language])
      : mandateId && (await renewMandate(context, tx, customerId, mandateId))
    if (!inForce) throw mandateNeeded()
    return { mandateId: inForce.id }
  },
}
