import { orderRoutes } from "@zwirn/contract/orders/routes"
import type { Mandate } from "@zwirn/contract/payments/payment"
import { paymentRoutes } from "@zwirn/contract/payments/routes"
import { useController } from "react-hook-form"
import { View } from "react-native"
import { outdate, useRouteMutation } from "@/lib/api/queries"
import { askFirst } from "@/ui/feedback/Confirmation"
import { Notice } from "@/ui/feedback/Notice"
import { useFailureToast } from "@/ui/feedback/Toast"
import { Field } from "@/ui/forms/Field"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { RemoveButton } from "@/ui/primitives/RemoveButton"
import { Text } from "@/ui/primitives/Text"
import { useCheckoutTexts } from "./texts"
import { NEW_MANDATE, type Payment } from "./usePayment"

interface Props {
  payment: Payment
  saved: Mandate[]
  wording: string
}

export function MandateChoice({ payment: { answer, giveAnswer, mandateForm }, saved, wording }: Props) {
  const t = useCheckoutTexts()
  return (
    <>
      {saved.length > 0 && (
        <View role="radiogroup" aria-label={t("bankAccount")}>
          {saved.map((mandate) => (
            <SavedMandate
              key={mandate.id}
              mandate={mandate}
              checked={answer === mandate.id}
              onPress={() => giveAnswer(mandate.id)}
            />
          ))}
          <ChoiceRow
            role="radio"
            label={t("otherAccount")}
            checked={answer === NEW_MANDATE}
            onPress={() => giveAnswer(NEW_MANDATE)}
          />
        </View>
      )}
      {answer === NEW_MANDATE && <MandateFields form={mandateForm} wording={wording} />}
    </>
  )
}

function SavedMandate({
  mandate: { id, holder, maskedIban },
  ...choice
}: {
  mandate: Mandate
  checked: boolean
  onPress: () => void
}) {
  const t = useCheckoutTexts()
  const removal = useRouteMutation(paymentRoutes.removeMandate, {
    onSuccess: () => outdate(orderRoutes.checkoutTerms),
    onError: useFailureToast(),
  })
  const askToRemove = () =>
    askFirst({
      title: t("removeMandateTitle"),
      message: t("removeMandateHint"),
      action: t("removeMandate"),
      onConfirm: () => removal.mutate({ mandateId: id }),
    })

  return (
    <View className="flex-row">
      <View className="flex-1">
        <ChoiceRow role="radio" label={maskedIban} detail={holder} {...choice} />
      </View>
      <RemoveButton name={maskedIban} onPress={askToRemove} />
    </View>
  )
}

function MandateFields({ form, wording }: { form: Payment["mandateForm"]; wording: string }) {
  const t = useCheckoutTexts()
  const { field, fieldState } = useController({ control: form.fields.control, name: "accepted" })
  return (
    <View className="gap-3 py-2">
      <Field
        form={form}
        name="holder"
        next="iban"
        label={t("holder")}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field form={form} name="iban" label="IBAN" autoComplete="off" autoCapitalize="characters" autoCorrect={false} />
      <Text size="caption" tone="secondary">
        {wording}
      </Text>
      <ChoiceRow
        role="checkbox"
        label={t("acceptMandate")}
        checked={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      {fieldState.error?.message ? <Notice kind="danger" message={fieldState.error.message} /> : null}
    </View>
  )
}
