import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { typedReceipt } from "@zwirn/contract/receipts/typedReceipt"
import { addDays, berlinToday, parseRecentDate, writeDate } from "@zwirn/contract/typedDate"
import { useController } from "react-hook-form"
import { View } from "react-native"
import { useMyStore } from "@/features/stores/myStore"
import { api } from "@/lib/api/client"
import { outdate } from "@/lib/api/queries"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { leaveSteps } from "@/lib/navigation/root"
import { useGo } from "@/lib/navigation/useGo"
import { useMembership } from "@/store/card"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { feelSuccess } from "@/ui/feedback/haptics"
import { Notice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { DateField } from "@/ui/forms/DateField"
import { Field } from "@/ui/forms/Field"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { Chip } from "@/ui/primitives/Chip"
import { TextLink } from "@/ui/primitives/TextLink"
import { PhotoField, usePhotoChoice } from "./PhotoField"
import { StoreField } from "./StoreField"
import { useReceiptTexts } from "./texts"

export function NewReceiptScreen() {
  const t = useReceiptTexts()
  const go = useGo()
  const membership = useMembership()
  if (!membership || membership.card?.status === "active") return <ReceiptForm />

  return (
    <EmptyState icon="credit-card" title={t("cardRequired")} hint={t("intro")}>
      <Button label={t("toCard")} onPress={() => go.navigate("CustomerCard", undefined, { pop: true })} />
    </EmptyState>
  )
}

const RECENT_DAYS = ["today", "yesterday"] as const

function ReceiptForm() {
  const t = useReceiptTexts()
  const go = useGo()
  const storeId = useMyStore()?.id ?? ""
  const form = useCheckedForm(typedReceipt, { storeId, purchaseDate: "", receiptNumber: "", amount: "" })
  const store = useController({ control: form.fields.control, name: "storeId" })
  const photoChoice = usePhotoChoice()
  const { photo, isPicking } = photoChoice
  useLeaveGuard({ isDirty: form.isDirty || photo !== undefined, isSubmitting: form.isSubmitting })

  const chooseDay = (daysAgo: number) =>
    form.fields.setValue("purchaseDate", writeDate(addDays(berlinToday(), -daysAgo)), {
      shouldValidate: true,
      shouldDirty: true,
    })

  const submit = form.submitTo(async (receipt) => {
    await api(receiptRoutes.submit, { ...receipt, photo })
    void outdate(receiptRoutes.mine)
    leaveSteps(["NewReceipt"], { name: "Receipts" })
    feelSuccess()
    showToast(t("sent"))
  })

  return (
    <Page ground="white" title={t("enter")} intro={t("intro")}>
      <StoreField storeId={store.field.value} onChoose={store.field.onChange} error={store.fieldState.error?.message} />
      <View className="gap-2">
        <DateField
          form={form}
          name="purchaseDate"
          parse={parseRecentDate}
          label={t("date")}
          hint={t("dateHint")}
          next="receiptNumber"
        />
        <View className="flex-row flex-wrap gap-2">
          {RECENT_DAYS.map((day, daysAgo) => (
            <Chip key={day} label={t(day)} onPress={() => chooseDay(daysAgo)} />
          ))}
        </View>
      </View>
      <Field
        form={form}
        name="receiptNumber"
        label={t("number")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        next="amount"
      />
      <Field
        form={form}
        name="amount"
        label={t("amount")}
        placeholder={t("amountPattern")}
        inputMode="decimal"
        enterKeyHint="done"
      />
      <PhotoField {...photoChoice} />
      {/* A picker takes no focus, so its own error may be scrolled out of sight. */}
      {store.fieldState.invalid && <Notice kind="danger" message={t("storeMissing")} />}
      <SubmitButton form={form} label={t("submit")} disabled={isPicking} onPress={submit} />
      <TextLink label={t("earlier")} onPress={() => go.navigate("Receipts")} className="self-center" />
    </Page>
  )
}
