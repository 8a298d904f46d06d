import { sizeKind } from "@zwirn/contract/catalogue/sizes"
import { actsAsFilter, isFiller, lookUp } from "./meanings"
import { plain, wordsOf } from "./spelling"

/** `dg` for Dorn & Gaspar. Initials that already mean something, such as BH or XL, stand for no brand. */
export function initialsOf(brand: string) {
  const words = wordsOf(brand).filter((word) => !isFiller(word))
  const initials = plain(words.map(([initial]) => initial).join(""))
  const isTaken = lookUp(initials) || actsAsFilter(initials) || sizeKind(initials) !== "other"
  return words.length > 1 && !isTaken ? initials : undefined
}

/** `A&F` is one word, though `a` alone says nothing. */
export const joinInitials = (text: string) => text.replace(/(?<!\S)(\p{L})\s*&\s*(\p{L})(?!\p{L})/gu, "$1$2")
