import { afterEach, beforeEach, jest } from "@jest/globals"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { onlineManager, timeoutManager } from "@tanstack/react-query"
import { act, cleanup, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { ok } from "node:assert"
import { Linking } from "react-native"
import { phone } from "@/adapters/phone"
import { createApp } from "@/app/createApp"
import { forgetPerson } from "@/features/auth/api"
import { queryClient } from "@/lib/api/queryClient"
import { rootNavigation } from "@/lib/navigation/root"
import { beginSession } from "@/store/session"
import { session } from "../../stand-in/samples"
import { startStandIn } from "../../stand-in/standIn"

// A call that ends after its test would start the cache's timer of 14 days, and keep Jest's worker from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
})

/** Gives each test of a file a new stand-in and an app with nothing stored. */
export function standInPerTest() {
  const standIn = {}
  beforeEach(async () => void Object.assign(standIn, await startStandIn()))
  afterEach(async () => {
    await cleanup()
    jest.useRealTimers()
    await standIn.stop()
    await forgetPerson()
    await AsyncStorage.clear()
    queryClient.clear()
  })
  return standIn
}

/** Starts the whole app with the phone's own adapters, in English, as a link to `path` would. */
export async function openApp(standIn, path = "", { signedIn = false, ...parts } = {}) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`zwirn://${path}`)
  onlineManager.setOnline(true)
  const App = createApp({ apiUrl: standIn.url, ...phone, ...parts })
  if (signedIn) await beginSession(session)
  await render(<App />)
  await waitFor(() => ok(rootNavigation.isReady()))
}

export const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

/** Lets a test skip ahead with `passTime`, while time goes on by itself too. Call it before `openApp`. */
export const takeOverTimers = () =>
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] })

export const passTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds))

export const storedOnPhone = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
