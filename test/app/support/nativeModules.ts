// Stands in for the native half of the libraries. The app's own code and adapters run as they are.
import { beforeEach, jest } from "@jest/globals"
import { configure } from "@testing-library/react-native"
import "react-native-gesture-handler/jestSetup"
import { centre } from "./notificationCentre"

configure({ asyncUtilTimeout: 20_000 })
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true })
// Answers come over a real socket whenever they like, and not inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false))

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"))
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

jest.mock("@shopify/flash-list", () => ({ FlashList: jest.requireActual("react-native").FlatList }))
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }))
// The presets lack the call that Android uses.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}))
jest.mock("expo-linking", () => ({
  createURL: (path) => `zwirn://${path}`,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}))
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }))

beforeEach(() => void centre.reset())
jest.mock("expo", () => {
  const expo = jest.requireActual("expo")
  const { nativeModules } = jest.requireActual("./notificationCentre")
  return {
    ...expo,
    requireNativeModule: (name) => nativeModules[name] ?? expo.requireNativeModule(name),
    // The presets play Expo Go, which runs no background tasks.
    isRunningInExpoGo: () => false,
  }
})
// Each test starts the app anew, which the library takes for a task that is defined too late, and warns of.
jest.mock("expo-task-manager", () => {
  const taskManager = jest.requireActual("expo-task-manager")
  function defineTask(name, task) {
    const { warn } = console
    console.warn = () => undefined
    taskManager.defineTask(name, task)
    console.warn = warn
  }
  return { ...taskManager, defineTask }
})

jest.mock("expo-secure-store", () => {
  const keychain = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  }
})
