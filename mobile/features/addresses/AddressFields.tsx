import { postalAddress, type PostalAddress } from "@zwirn/contract/addresses/routes"
import { Platform, View } from "react-native"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { useFullName } from "@/store/session"
import { Field } from "@/ui/forms/Field"
import { useLargeText } from "@/ui/layout/useLargeText"
import { Text } from "@/ui/primitives/Text"
import { useAddressTexts } from "./texts"

/** A new address starts with the customer's own name. */
export function useAddressForm(existing?: PostalAddress) {
  const blank = { name: useFullName(), street: "", postcode: "", city: "" }
  return useCheckedForm(postalAddress, existing ?? blank)
}

type AddressForm = ReturnType<typeof useAddressForm>

export function AddressFields({ form, onDone }: { form: AddressForm; onDone?: () => void }) {
  const t = useAddressTexts()
  const isInRow = !useLargeText()
  const words = { autoCapitalize: "words", autoCorrect: false } as const
  return (
    <View className="gap-3">
      <Field form={form} name="name" next="street" label={t("name")} autoComplete="name" {...words} />
      {/* Android takes "address-line1" for the federal state. */}
      <Field
        form={form}
        name="street"
        next="postcode"
        label={t("street")}
        autoComplete="street-address"
        textContentType="streetAddressLine1"
        {...words}
      />
      <View className={isInRow ? "flex-row gap-2" : "gap-3"}>
        <Field
          form={form}
          name="postcode"
          next="city"
          label={t("postcode")}
          autoComplete="postal-code"
          inputMode="numeric"
          className={isInRow ? "flex-[2]" : ""}
        />
        <Field
          form={form}
          name="city"
          next={onDone}
          label={t("city")}
          autoComplete={Platform.select({ android: "postal-address-locality" })}
          textContentType="addressCity"
          className={isInRow ? "flex-[3]" : ""}
          {...words}
        />
      </View>
      <Text size="small" tone="muted">
        {t("germanyOnly")}
      </Text>
    </View>
  )
}
