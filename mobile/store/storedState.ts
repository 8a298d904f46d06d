import AsyncStorage from "@react-native-async-storage/async-storage"
import type { z } from "zod"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

interface Definition<State> {
  name: string
  schema: z.ZodType<State>
  initial: NoInfer<State>
  /** Whether it is the signed-in person's, and goes when they sign out. */
  personal: boolean
  /** One step for each change of the stored shape, oldest first. Their number is the stored version. */
  migrations?: ((stored: unknown) => unknown)[]
}

const stores: { personal: boolean; restore(): Promise<void> | void; reset(): unknown }[] = []

/** State that outlives the app. What can't be read as its schema is set aside, so that it never stops the app. */
export function defineStoredState<State extends object>({
  name,
  schema,
  initial,
  personal,
  migrations = [],
}: Definition<State>) {
  const useStore = create<State>()(
    persist(() => initial, {
      name: `zwirn.${name}`,
      storage: createJSONStorage<unknown>(() => AsyncStorage),
      skipHydration: true,
      version: migrations.length,
      migrate: (stored, version) => migrations.slice(version).reduce((state, step) => step(state), stored),
      merge: (stored) => schema.safeParse(Object.assign({}, initial, stored)).data ?? initial,
    }),
  )
  stores.push({ personal, restore: useStore.persist.rehydrate, reset: () => useStore.setState(initial, true) })
  return useStore
}

export const restoreStoredStates = () => Promise.all(stores.map(async (store) => store.restore()))

export const clearPersonalStates = () =>
  Promise.all(stores.filter(({ personal }) => personal).map((store) => store.reset()))
