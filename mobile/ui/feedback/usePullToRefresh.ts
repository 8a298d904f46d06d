import { useState } from "react"

/** A list's refresh props. Its spinner shows for a pull only, and not for a refresh in the background. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false)
  const onRefresh = () => {
    setRefreshing(true)
    void refetch().finally(() => setRefreshing(false))
  }
  return { refreshing, onRefresh }
}
