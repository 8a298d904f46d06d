import { newMandate, type PaymentChoice, type PaymentForm, type PaymentOption } from "@zwirn/contract/payments/payment"
import { useState } from "react"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useFullName } from "@/store/session"

/** Stands for the mandate that is being typed, among the ids of saved ones. */
export const NEW_MANDATE = "new"

function answersTo(form: PaymentForm | undefined) {
  if (form?.kind === "mandate") return [...form.saved.map(({ id }) => id), NEW_MANDATE]
  return form?.kind === "choice" ? form.choices.map(({ token }) => token) : []
}

/** The chosen payment method, and the answer to what that method asks. */
export function usePayment(options: PaymentOption[]) {
  const [method, chooseMethod] = useState<string>()
  const [given, giveAnswer] = useState<string>()
  const mandateForm = useCheckedForm(newMandate, { holder: useFullName(), iban: "", accepted: false })

  const chosen = options.find((option) => option.method === method) ?? options[0]
  const answers = answersTo(chosen?.form)
  const answer = answers.find((possible) => possible === given) ?? answers[0]

  /** Gives what the order sends, or nothing while the mandate's form shows errors. */
  async function settle(): Promise<PaymentChoice | undefined> {
    if (chosen?.form.kind !== "mandate") return chosen && { method: chosen.method, token: answer }
    if (answer !== NEW_MANDATE) return { method: chosen.method, mandateId: answer }
    const mandate = await mandateForm.check()
    return mandate && { method: chosen.method, mandate }
  }

  return { options, chosen, chooseMethod, answer, giveAnswer, mandateForm, settle }
}

export type Payment = ReturnType<typeof usePayment>
