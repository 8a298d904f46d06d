import { includesLoosely } from "@zwirn/contract/fold"
import type { Store } from "@zwirn/contract/stores/store"
import { useState } from "react"
import { View } from "react-native"
import { useStores } from "@/features/stores/api"
import { addressOf } from "@/features/stores/useStoreWords"
import { Loaded } from "@/ui/feedback/Loaded"
import { Spinner } from "@/ui/feedback/Skeleton"
import { PickerField } from "@/ui/forms/PickerField"
import { SearchField } from "@/ui/forms/SearchField"
import { Sheet } from "@/ui/layout/Sheet"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Text } from "@/ui/primitives/Text"
import { useReceiptTexts } from "./texts"

interface Choice {
  storeId: string
  onChoose: (storeId: string) => void
}

export function StoreField({ storeId, onChoose, error }: Choice & { error?: string }) {
  const t = useReceiptTexts()
  const stores = useStores()
  const [isOpen, setOpen] = useState(false)
  const name = stores.data?.find(({ id }) => id === storeId)?.name

  function choose(chosenId: string) {
    setOpen(false)
    onChoose(chosenId)
  }

  return (
    <>
      <PickerField
        label={t("store")}
        value={name}
        placeholder={t("pleaseChoose")}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet tall title={t("chooseStore")} onClose={() => setOpen(false)}>
          <Loaded query={stores} skeleton={<Spinner />}>
            {(all) => <StoreChoices stores={all} storeId={storeId} onChoose={choose} />}
          </Loaded>
        </Sheet>
      )}
    </>
  )
}

function StoreChoices({ stores, storeId, onChoose }: Choice & { stores: Store[] }) {
  const t = useReceiptTexts()
  const [typed, setTyped] = useState("")
  const found = stores.filter((store) => includesLoosely(`${store.name} ${addressOf(store)}`, typed))

  return (
    <>
      <SearchField label={t("searchStores")} value={typed} onChangeText={setTyped} />
      {found.length === 0 && <Text tone="secondary">{t("noStore")}</Text>}
      <View role="radiogroup" aria-label={t("store")}>
        {found.map((store) => (
          <ChoiceRow
            key={store.id}
            role="radio"
            label={store.name}
            detail={addressOf(store)}
            checked={store.id === storeId}
            onPress={() => onChoose(store.id)}
          />
        ))}
      </View>
    </>
  )
}
