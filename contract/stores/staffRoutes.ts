import { z } from "zod"
import { recordRoutes, saving, searchedList, versioned } from "../editing"
import { saying } from "../fieldMessages"
import { instant, line, lineOrEmpty } from "../fields"
import { store } from "./store"

export const storeDraft = z.object({
  /** What feeds call the store. */
  code: line(255).toUpperCase(),
  name: line(200),
  street: lineOrEmpty(200),
  postcode: lineOrEmpty(10).refine(
    (text) => /^(\d{5})?$/.test(text),
    saying({ de: "Bitte fünf Ziffern.", en: "Please enter five digits." }),
  ),
  city: line(100),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Seven days from Monday, as they are typed: `10–19`. An empty day is closed; if all are, the hours are unknown. */
  openingHours: z.array(lineOrEmpty(100)).length(7),
  /** For good. */
  closed: z.boolean(),
})
export type StoreDraft = z.output<typeof storeDraft>

const storeRow = store.extend({ code: z.string(), closed: z.boolean(), lastFeedAt: instant.nullable() })
export type StoreRow = z.infer<typeof storeRow>

export const staffStoreRoutes = recordRoutes("/staff/stores", {
  search: searchedList,
  row: storeRow,
  save: storeDraft.extend(saving),
  record: storeRow.extend(versioned),
})
