import { storeRoutes } from "@zwirn/contract/stores/routes"
import type { Store } from "@zwirn/contract/stores/store"
import { useEffect } from "react"
import { useRouteQuery } from "@/lib/api/queries"
import { useHabits } from "@/store/habits"

const CHECK_MILLISECONDS = 24 * 3_600_000

export const useMyStore = () => useHabits((habits) => habits.store)

export const chooseMyStore = (store: Store | undefined) =>
  void useHabits.setState({ store: store ? { id: store.id, name: store.name } : null })

/** Follows the shopper's store when it is renamed, and lets it go when it closes for good. */
export function useMyStoreUpkeep() {
  const mine = useMyStore()
  const { data } = useRouteQuery(storeRoutes.list, {}, { enabled: mine !== null, staleTime: CHECK_MILLISECONDS })
  useEffect(() => {
    if (!mine || !data) return
    const listed = data.stores.find(({ id }) => id === mine.id)
    if (listed?.name !== mine.name) chooseMyStore(listed)
  }, [mine, data])
}
