import type { PaymentOption } from "@zwirn/contract/payments/payment"
import { Fragment } from "react"
import { View } from "react-native"
import { Card } from "@/ui/layout/Card"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { MandateChoice } from "./MandateChoice"
import { useCheckoutTexts } from "./texts"
import type { Payment } from "./usePayment"

/** The methods that the server lists. The app knows none of them by name, only the kinds of form that they ask for. */
export function PaymentMethods({ payment }: { payment: Payment }) {
  const t = useCheckoutTexts()
  return (
    <Card title={t("payment")}>
      <View role="radiogroup" aria-label={t("payment")}>
        {payment.options.map((option) => (
          <Fragment key={option.method}>
            <ChoiceRow
              role="radio"
              label={option.name}
              detail={option.description}
              checked={option === payment.chosen}
              onPress={() => payment.chooseMethod(option.method)}
            />
            {option === payment.chosen && <MethodForm option={option} payment={payment} />}
          </Fragment>
        ))}
      </View>
    </Card>
  )
}

function MethodForm({ option: { form, name }, payment }: { option: PaymentOption; payment: Payment }) {
  if (form.kind === "none") return null
  return (
    <View className="rounded-card bg-base px-3 py-1">
      {form.kind === "mandate" && <MandateChoice payment={payment} saved={form.saved} wording={form.wording} />}
      {form.kind === "choice" && (
        <View role="radiogroup" aria-label={name}>
          {form.choices.map(({ token, label }) => (
            <ChoiceRow
              key={token}
              role="radio"
              label={label}
              checked={token === payment.answer}
              onPress={() => payment.giveAnswer(token)}
            />
          ))}
        </View>
      )}
    </View>
  )
}
