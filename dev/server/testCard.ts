import type { Text } from "@zwirn/contract/language"
import type { ChargeOutcome, ProviderMethod } from "@zwirn/server/modules/payments/paymentMethod"

const CHOICES: Record<string, Text> = {
  succeed: { de: "Zahlung gelingt", en: "Payment succeeds" },
  decline: { de: "Karte wird abgelehnt", en: "Card is declined" },
  late: { de: "Antwort kommt spät", en: "Answer comes late" },
}

const DECLINED: ChargeOutcome = {
  state: "declined",
  reason: { de: "Ihre Bank hat die Zahlung abgelehnt.", en: "Your bank has declined the payment." },
}

/** A payment provider in memory. A late charge succeeds after `lateSeconds`, or waits for `answer`. */
export function createTestCard({ lateSeconds = Infinity } = {}) {
  const attempts = new Map<string, { token: string; amount: number; answersAt: number }>()
  const refunds = new Map<string, { reference: string; amount: number }>()

  function outcomeOf(orderId: string): ChargeOutcome | undefined {
    const attempt = attempts.get(orderId)
    if (!attempt) return undefined
    if (attempt.token === "late" && Date.now() < attempt.answersAt) return { state: "pending" }
    return ["succeed", "late"].includes(attempt.token) ? { state: "succeeded", reference: orderId } : DECLINED
  }

  const method: ProviderMethod = {
    kind: "provider",
    id: "test_card",
    name: { de: "Testkarte", en: "Test card" },
    description: { de: "Nur zum Ausprobieren: Es fließt kein Geld.", en: "For trying things out: no money moves." },
    form: (_context, { language }) => ({
      kind: "choice",
      choices: Object.entries(CHOICES).map(([token, label]) => ({ token, label: label[language] })),
    }),
    charge({ orderId, amount, token }) {
      if (!attempts.has(orderId)) attempts.set(orderId, { token, amount, answersAt: Date.now() + lateSeconds * 1000 })
      return Promise.resolve(outcomeOf(orderId) ?? DECLINED)
    },
    inquire: (orderId) => Promise.resolve(outcomeOf(orderId)),
    refund({ key, ...refund }) {
      if (!refunds.has(key)) refunds.set(key, refund)
      return Promise.resolve()
    },
  }

  return {
    ...method,
    /** Decides a late charge. */
    answer(orderId: string, token: "succeed" | "decline") {
      const attempt = attempts.get(orderId)
      if (attempt && outcomeOf(orderId)?.state === "pending") attempt.token = token
    },
    /** What the provider took for an order. */
    charged: (orderId: string) => (outcomeOf(orderId)?.state === "succeeded" ? attempts.get(orderId)?.amount : 0),
    /** Each amount that the provider paid back for an order. */
    refunded: (orderId: string) =>
      [...refunds.values()].filter(({ reference }) => reference === orderId).map(({ amount }) => amount),
  }
}
