import { department, type Department } from "@zwirn/contract/catalogue/department"
import { MAX_RECENTLY_VIEWED } from "@zwirn/contract/home/routes"
import { z } from "zod"
import { defineStoredState } from "./storedState"

const MAX_SEARCHES = 8

/** What the shopper looked at, searched for and wears. It stays on the phone. */
export const useHabits = defineStoredState({
  name: "habits",
  schema: z.object({
    viewedColourways: z.array(z.int()),
    searches: z.array(z.string()),
    sizes: z.partialRecord(department, z.array(z.string())),
    store: z.object({ id: z.string(), name: z.string() }).nullable(),
  }),
  initial: { viewedColourways: [], searches: [], sizes: {}, store: null },
  personal: true,
})

const toFront = <Entry>(list: Entry[], entry: Entry, limit: number) => [...new Set([entry, ...list])].slice(0, limit)

export const noteViewed = (colourwayId: number) =>
  void useHabits.setState((state) => ({
    viewedColourways: toFront(state.viewedColourways, colourwayId, MAX_RECENTLY_VIEWED),
  }))

export const noteSearch = (query: string) =>
  void useHabits.setState((state) => ({ searches: toFront(state.searches, query, MAX_SEARCHES) }))

export const forgetSearches = () => void useHabits.setState({ searches: [] })

export const saveMySizes = (chosen: Department, sizes: string[]) =>
  void useHabits.setState((state) => ({ sizes: { ...state.sizes, [chosen]: sizes } }))
