import type { Language, Text } from "@zwirn/contract/language"
import { formatMoney } from "@zwirn/contract/money"
import type { Claim } from "@zwirn/contract/receipts/claim"
import { spellDay } from "@zwirn/contract/spellDay"
import type { Letter } from "#platform/mail/letter"

const approved: Text = { de: "Ihr Kassenbon ist genehmigt", en: "Your receipt is approved" }
const rejected: Text = { de: "Ihren Kassenbon konnten wir nicht anerkennen", en: "We couldn't accept your receipt" }
const ourNote: Text = { de: "Hinweis vom Kundenservice", en: "Note from customer service" }

export function decisionLetter(claim: Claim, language: Language): Letter {
  const title = (claim.status === "approved" ? approved : rejected)[language]
  const day = spellDay(claim.purchaseDate, language)
  const amount = formatMoney(claim.amount, language)
  return {
    subject: `Zwirn: ${title}`,
    title,
    blocks: [
      { table: [{ label: claim.storeName, detail: `${day} · ${claim.receiptNumber}`, amount }] },
      ...(claim.agentNote ? [{ heading: ourNote[language], lines: [claim.agentNote] }] : []),
    ],
  }
}
