import type { Store } from "@zwirn/contract/stores/store"
import { useState, type ReactNode } from "react"
import { useNow } from "@/lib/useNow"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { CardList } from "@/ui/layout/CardList"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Text } from "@/ui/primitives/Text"
import { arrange } from "./arrange"
import { useMyStore } from "./myStore"
import { StoreCard, type StoreEntry } from "./StoreCard"
import { StoreOrder } from "./StoreOrder"
import { StoreSheet } from "./StoreSheet"
import { useStoreTexts } from "./texts"
import type { NearestFirst } from "./useNearestFirst"

interface Props {
  /** From A to Z. */
  entries: StoreEntry[]
  nearest: NearestFirst
  refetch: () => Promise<unknown>
  /** Shown above the stores. */
  children: ReactNode
}

export function StoreList({ entries, nearest, refetch, children }: Props) {
  const t = useStoreTexts()
  const now = useNow()
  const myStore = useMyStore()
  const refresh = usePullToRefresh(refetch)
  const [opened, setOpened] = useState<Store>()

  if (entries.length === 0) {
    return (
      <EmptyState icon="map-pin" title={t("noStores")} hint={t("noStoresHint")}>
        <KeepShoppingButton />
      </EmptyState>
    )
  }

  return (
    <>
      <CardList
        {...refresh}
        items={arrange(entries, nearest.position, myStore?.id)}
        keyOf={({ store }) => store.id}
        header={
          <>
            {children}
            <StoreOrder nearest={nearest} />
          </>
        }
        footer={
          <Text size="caption" tone="secondary">
            {t("ownStoresOnly")}
          </Text>
        }
      >
        {(entry) => <StoreCard {...entry} now={now} onPress={() => setOpened(entry.store)} />}
      </CardList>
      {opened && <StoreSheet store={opened} now={now} onClose={() => setOpened(undefined)} />}
    </>
  )
}
