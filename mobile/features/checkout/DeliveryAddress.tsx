import type { SavedAddress } from "@zwirn/contract/addresses/routes"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { View } from "react-native"
import { AddressFields, useAddressForm } from "@/features/addresses/AddressFields"
import { placeOf, useAddressBook } from "@/features/addresses/api"
import { Card } from "@/ui/layout/Card"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useCheckoutTexts } from "./texts"

/** The choice among saved addresses. An id that isn't saved yet stands for the one being typed. */
export function useDeliveryAddress(saved: SavedAddress[]) {
  const book = useAddressBook()
  const form = useAddressForm()
  const [chosenId, choose] = useState(() => saved[0]?.id ?? randomUUID())
  const isNew = !saved.some(({ id }) => id === chosenId)

  /** Saves a typed address. Gives the id to order to, or nothing while the form shows errors. */
  async function settle() {
    if (!isNew) return chosenId
    const address = await form.check()
    if (!address) return undefined
    await book.save({ ...address, addressId: chosenId })
    form.fields.reset()
    return chosenId
  }

  return { saved, form, chosenId, choose, isNew, settle }
}

export function DeliveryAddress({ saved, form, chosenId, choose, isNew }: ReturnType<typeof useDeliveryAddress>) {
  const t = useCheckoutTexts()
  return (
    <Card title={t("address")} className="gap-2">
      {saved.length > 0 && (
        <View role="radiogroup" aria-label={t("address")}>
          {saved.map((address) => (
            <ChoiceRow
              key={address.id}
              role="radio"
              label={address.name}
              detail={placeOf(address)}
              checked={address.id === chosenId}
              onPress={() => choose(address.id)}
            />
          ))}
          <ChoiceRow
            role="radio"
            label={t("otherAddress")}
            checked={isNew}
            onPress={() => !isNew && choose(randomUUID())}
          />
        </View>
      )}
      {isNew && <AddressFields form={form} />}
    </Card>
  )
}
