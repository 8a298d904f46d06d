import { sizeName } from "@zwirn/contract/catalogue/sizes"
import { hoursOn, isOpenAt, type Span } from "@zwirn/contract/stores/hours"
import type { Store, StoreStock } from "@zwirn/contract/stores/store"
import { useLanguage } from "@/lib/i18n/language"
import { ageOf } from "./age"
import { useStoreTexts } from "./texts"

export const inOneLine = (...facts: (string | false | undefined)[]) => facts.filter(Boolean).join(" · ")

export const addressOf = ({ street, postcode, city }: Store) =>
  [street, postcode ? `${postcode} ${city}` : city].filter(Boolean).join(", ")

export const timesOf = (spans: Span[]) => spans.map(({ opens, closes }) => `${opens}–${closes}`).join(", ")

/** Puts a store's facts into words. */
export function useStoreWords() {
  const t = useStoreTexts()
  const language = useLanguage()

  return {
    // A coarse position is off by a kilometre or more, so decimals would mislead.
    distance: (kilometres: number) => t("distance", { kilometres: Math.max(1, Math.round(kilometres)) }),

    today({ openingHours }: Store, now: Date) {
      if (!openingHours) return t("hoursUnknown")
      const hours = timesOf(hoursOn(openingHours, now))
      if (!hours) return t("closedToday")
      return inOneLine(t("today", { hours }), !isOpenAt(openingHours, now) && t("closedNow"))
    },

    updated({ updatedAt }: Pick<StoreStock, "updatedAt">, now: Date) {
      if (!updatedAt) return t("neverCounted")
      const { unit, count } = ageOf(new Date(updatedAt), now)
      return t(unit, { count })
    },

    sizesThere(sizes: string[]) {
      const names = sizes.map((size) => sizeName(size, language))
      const last = names.pop()
      return last && t("sizesThere", { count: sizes.length, others: names.join(", "), last })
    },
  }
}
