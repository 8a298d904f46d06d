import type { UnmatchedEntry } from "@zwirn/contract/banking/banking"
import { useFormats } from "@/lib/i18n/formats"
import { useStatementTexts } from "./texts"

export function useEntryWords() {
  const t = useStatementTexts()
  const { money, date } = useFormats()
  return (entry: Omit<UnmatchedEntry, "cause">) => ({
    payer: entry.name ?? t("unknownPayer"),
    text: entry.text ? t("quotedText", { text: entry.text }) : t("noText"),
    day: date(entry.bookedOn),
    amount: entry.currency === "EUR" ? money(entry.amount) : money(entry.amount).replace("€", entry.currency),
  })
}
