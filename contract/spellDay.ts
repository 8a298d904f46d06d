import { locales, type Language } from "./language"

/** `2027-03-01` as "1. März 2027". */
export const spellDay = (day: string, language: Language) =>
  new Date(day).toLocaleDateString(locales[language], { dateStyle: "long", timeZone: "UTC" })
