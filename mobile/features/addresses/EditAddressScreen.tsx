import { useMutation } from "@tanstack/react-query"
import type { SavedAddress } from "@zwirn/contract/addresses/routes"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { askFirst } from "@/ui/feedback/Confirmation"
import { LoadedForm } from "@/ui/feedback/Loaded"
import { FailureNotice } from "@/ui/feedback/Notice"
import { PageSkeleton } from "@/ui/feedback/Skeleton"
import { showToast } from "@/ui/feedback/Toast"
import { SubmitButton } from "@/ui/forms/SubmitButton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { AddressFields, useAddressForm } from "./AddressFields"
import { useAddressBook, useAddresses } from "./api"
import { useAddressTexts } from "./texts"

export function EditAddressScreen({ route: { params } }: ScreenProps<"EditAddress">) {
  return (
    <LoadedForm query={useAddresses()} skeleton={<PageSkeleton />}>
      {(addresses) => <AddressEditor existing={addresses.find(({ id }) => id === params?.addressId)} />}
    </LoadedForm>
  )
}

function AddressEditor({ existing }: { existing?: SavedAddress }) {
  const t = useAddressTexts()
  const common = useCommonTexts()
  const go = useGo()
  const book = useAddressBook()
  const form = useAddressForm(existing)
  const [addressId] = useState(() => existing?.id ?? randomUUID())
  const [isDefault, setDefault] = useState(false)
  const removal = useMutation({ mutationFn: () => book.remove(addressId), onSuccess: () => go.goBack() })
  useLeaveGuard({ isDirty: form.isDirty || isDefault, isSubmitting: form.isSubmitting || removal.isPending })

  const submit = form.submitTo(async (address) => {
    await book.save({ ...address, addressId, isDefault })
    go.goBack()
    showToast(t("saved"))
  })
  const askToRemove = () =>
    askFirst({ title: t("deleteTitle"), message: t("deleteHint"), action: t("delete"), onConfirm: removal.mutate })

  return (
    <Page ground="white" title={t(existing ? "edit" : "new")}>
      <AddressFields form={form} onDone={submit} />
      {!existing?.isDefault && (
        <ChoiceRow
          role="checkbox"
          label={t("makeDefault")}
          checked={isDefault}
          onPress={() => setDefault(!isDefault)}
        />
      )}
      <SubmitButton form={form} label={common("save")} onPress={submit} />
      <FailureNotice error={removal.error} />
      {existing && <Button variant="danger" label={t("delete")} busy={removal.isPending} onPress={askToRemove} />}
    </Page>
  )
}
