import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { Keyboard } from "react-native"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { Field } from "@/ui/forms/Field"
import { Button } from "@/ui/primitives/Button"
import { useScannerTexts } from "./texts"

export function NumberForm({ autoFocus, onSubmit }: { autoFocus?: boolean; onSubmit: (ean: string) => unknown }) {
  const t = useScannerTexts()
  const form = useCheckedForm(catalogueRoutes.variantByEan.input, { ean: "" })
  const submit = form.submitTo(({ ean }) => {
    Keyboard.dismiss()
    return onSubmit(ean)
  })

  return (
    <>
      <Field
        form={form}
        name="ean"
        label={t("number")}
        hint={t("numberHint")}
        inputMode="numeric"
        autoComplete="off"
        autoFocus={autoFocus}
        next={submit}
      />
      <Button label={t("find")} busy={form.isSubmitting} onPress={submit} />
    </>
  )
}
