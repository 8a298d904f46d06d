import { randomUUID } from "node:crypto"
import { vi } from "vitest"

const OF_NO_CONCERN = ["react-native", "@react-navigation/native", "expo-network"]

/** Starts a new copy of the app's own cart code on what a phone has stored. `send` stands for its network. */
export async function startApp(stored, send) {
  const storage = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => void stored.set(key, value),
  }
  vi.resetModules()
  for (const name of OF_NO_CONCERN) vi.doMock(name, () => ({}))
  vi.doMock("@react-native-async-storage/async-storage", () => ({ default: storage }))
  vi.doMock("expo-crypto", () => ({ randomUUID }))
  vi.doMock("expo-localization", () => ({ getLocales: () => [] }))
  vi.doMock("@/lib/api/client", () => ({ api: send }))

  const app = { ...(await import("@/features/cart/api")), ...(await import("@/store/cart")) }
  await (await import("@/store/storedState")).restoreStoredStates()
  return { ...app, lines: () => app.linesOf(app.useCartState.getState()) }
}
