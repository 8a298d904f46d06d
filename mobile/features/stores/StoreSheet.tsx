import type { Store } from "@zwirn/contract/stores/store"
import { View } from "react-native"
import { showToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { Sheet } from "@/ui/layout/Sheet"
import { Button } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { chooseMyStore, useMyStore } from "./myStore"
import { useStoreTexts } from "./texts"
import { addressOf, timesOf, useStoreWords } from "./useStoreWords"

const WORKING_DAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday"] as const

export function StoreSheet({ store, now, onClose }: { store: Store; now: Date; onClose: () => void }) {
  const t = useStoreTexts()
  const words = useStoreWords()
  const isMine = useMyStore()?.id === store.id
  const { openingHours } = store

  function toggleMine() {
    onClose()
    chooseMyStore(isMine ? undefined : store)
    if (!isMine) showToast(t("madeMine", { store: store.name }), "map-pin")
  }

  return (
    <Sheet
      title={store.name}
      onClose={onClose}
      footer={
        <Button
          variant={isMine ? "outline" : "solid"}
          label={t(isMine ? "dropMine" : "makeMine")}
          onPress={toggleMine}
        />
      }
    >
      <View className="gap-2">
        <IconNote icon="map-pin" tone="ink" text={addressOf(store)} />
        <IconNote icon="clock" tone="ink" text={words.today(store, now)} />
      </View>
      {openingHours && (
        <Card title={t("openingHours")} className="gap-1.5">
          {WORKING_DAYS.map((day, index) => (
            <FactRow key={day} label={t(day)} value={timesOf(openingHours[index] ?? []) || t("closed")} />
          ))}
          <FactRow label={t("daysOfRest")} value={t("closed")} />
        </Card>
      )}
    </Sheet>
  )
}
