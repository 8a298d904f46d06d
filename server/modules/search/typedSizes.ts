import { sizeKey, sizeKind } from "@zwirn/contract/catalogue/sizes"

const LEG_LENGTHS = Array.from({ length: 17 }, (_, step) => 24 + step)
const HEIGHT_STEP = 6

/** `W30/L32`, `w30 l32` and `38,5` are one word each. */
export const joinSizes = (text: string) =>
  text.replace(/\b(w\d\d)[\s/x-]*(l\d\d)\b/gi, "$1$2").replace(/\b(\d\d)[.,]5\b/g, "$1½")

/** The sizes that a word stands for: W30 in any length, and 104 also as 98/104 and 104/110. */
export function sizesMeantBy(word: string) {
  const key = sizeKey(word)
  if (/^W\d+$/.test(key)) return [key, ...LEG_LENGTHS.map((length) => `${key}/L${length}`)]
  if (sizeKind(key) !== "height") return [key]
  return [key, `${Number(key) - HEIGHT_STEP}/${key}`, `${key}/${Number(key) + HEIGHT_STEP}`]
}
