import { useIsFocused } from "@react-navigation/native"
import { focusManager } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"

/** Whether this screen is the open one, and the app is the one in use. */
export function useInFront() {
  const isAppActive = useSyncExternalStore(
    (onChange) => focusManager.subscribe(onChange),
    () => focusManager.isFocused(),
  )
  return useIsFocused() && isAppActive
}
