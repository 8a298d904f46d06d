import { isSEPACountry, isValidIBAN } from "ibantools"
import { z } from "zod"
import { saying } from "../fieldMessages"

/** An IBAN as people type or paste it. */
export const iban = z
  .string()
  .max(80, { abort: true })
  .overwrite((typed) => typed.toUpperCase().replace(/^\s*IBAN:?|[\s\p{Cf}.-]/gu, ""))
  .refine((compact) => isValidIBAN(compact), {
    abort: true,
    ...saying({
      de: "Diese IBAN stimmt nicht. Bitte prüfen Sie sie auf Tippfehler.",
      en: "This IBAN is not right. Please check it for typing errors.",
    }),
  })

/** One that a SEPA transfer can reach. */
export const sepaIban = iban.refine((compact) => isSEPACountry(compact.slice(0, 2)))

// Banks in the other SEPA countries ask for the holder's address too.
const EEA = /^(AT|BE|BG|CY|CZ|DE|DK|EE|ES|FI|FR|GR|HR|HU|IE|IS|IT|LI|LT|LU|LV|MT|NL|NO|PL|PT|RO|SE|SI|SK)/

export const debitableIban = iban.refine(
  (compact) => EEA.test(compact),
  saying({
    de: "Wir können nur von Konten in der EU und im EWR abbuchen.",
    en: "We can only debit accounts in the EU and the EEA.",
  }),
)

/** In groups of four, as on paper. */
export const formatIban = (compact: string) => compact.replace(/.{4}(?!$)/g, "$& ")

export const maskIban = (compact: string) => `${compact.slice(0, 2)}•• •••• ${compact.slice(-4)}`
