import { useIsFocused } from "@react-navigation/native"
import { focusManager } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"

const followApp = (onChange: () => void) => focusManager.subscribe(onChange)

/** Whether this screen is the open one, and the app is the one in use. */
export function useInFront() {
  const isAppActive = useSyncExternalStore(followApp, () => focusManager.isFocused())
  return useIsFocused() && isAppActive
}
