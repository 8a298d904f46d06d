import { describeVariant } from "@zwirn/contract/catalogue/describeVariant"
import { locales, type Language } from "@zwirn/contract/language"
import { formatMoney } from "@zwirn/contract/money"
import { useLanguage } from "./language"

function formatsIn(language: Language) {
  // The shop's days are Berlin days, wherever the phone is. A day stays on one line with its month.
  const inBerlin = (options: Intl.DateTimeFormatOptions) => (instant: string | number) =>
    new Date(instant)
      .toLocaleString(locales[language], { ...options, timeZone: "Europe/Berlin" })
      .replace(" ", "\u00a0")

  return {
    money: (cents: number) => formatMoney(cents, language),
    reduction: (percent: number) => (language === "de" ? `−${percent}\u00a0%` : `−${percent}%`),
    variant: (variant: { colour: string; size: string }) => describeVariant(variant, language),
    /** 31. Januar */
    day: inBerlin({ day: "numeric", month: "long" }),
    /** 31. Januar 2027 */
    date: inBerlin({ day: "numeric", month: "long", year: "numeric" }),
    /** Montag */
    weekday: inBerlin({ weekday: "long" }),
    /** 4. Jan. 2027, 18:02 */
    dateAndTime: inBerlin({ day: "numeric", month: "short", year: "numeric", hour: "2-digit", minute: "2-digit" }),
    /** 4. Jan., 18:02 */
    dayAndTime: inBerlin({ day: "numeric", month: "short", hour: "2-digit", minute: "2-digit" }),
  }
}

const formats = { de: formatsIn("de"), en: formatsIn("en") }

export const useFormats = () => formats[useLanguage()]
