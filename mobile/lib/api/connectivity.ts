import { focusManager, onlineManager } from "@tanstack/react-query"
import { healthRoute } from "@zwirn/contract/health"
import { addNetworkStateListener } from "expo-network"
import { useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { api } from "./client"

const PROBE_MILLISECONDS = 5_000

const followConnection = (onChange: () => void) => onlineManager.subscribe(onChange)

/** Online means that our server answers. Every call reports to this one state. */
export const useOnline = () => useSyncExternalStore(followConnection, () => onlineManager.isOnline())

let probesSent = 0

export function probeServer() {
  const probe = ++probesSent
  // One that was lost in dead reception can time out after a later one got through.
  api(healthRoute, {}).catch(() => probe === probesSent && onlineManager.setOnline(false))
}

/** Notices a lost connection before a call fails, and its return without anyone tapping. Gives the way to stop. */
export function watchConnectivity() {
  const network = addNetworkStateListener(({ isConnected }) =>
    isConnected ? probeServer() : onlineManager.setOnline(false),
  )
  // iOS starts the whole app for a background task.
  focusManager.setFocused(AppState.currentState !== "background")
  const activity = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"))
  const timer = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) probeServer()
  }, PROBE_MILLISECONDS)

  return () => {
    network.remove()
    activity.remove()
    clearInterval(timer)
  }
}
