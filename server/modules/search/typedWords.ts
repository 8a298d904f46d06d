import { colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import { sizeKind } from "@zwirn/contract/catalogue/sizes"
import type { Filter } from "@zwirn/contract/listing/filter"
import { joinInitials } from "./initials"
import { TIER, type TypedWord } from "./matching"
import { actsAsFilter, colourOf, departmentOf, isFiller } from "./meanings"
import { wordsOf } from "./spelling"
import { joinSizes, sizesMeantBy } from "./typedSizes"

const MAX_WORDS = 12

const SALE = /^(sale|reduziert(e[mnrs]?)?|angebote?)$/i
const TONE_AND_COLOUR = /\b(?:(hell|light)|dunkel|dark)[\s-]+(\p{L}+)/giu

/** `dunkel blau` and `dark blue` are `dunkelblau`. */
const joinTones = (text: string) =>
  text.replace(TONE_AND_COLOUR, (both, light: string | undefined, word: string) => {
    const colour = colourOf(word)
    return colour?.basic ? (light ? "hell" : "dunkel") + colourFamilyTable[colour.family].name.de : both
  })

/** The words of a text that say something. */
export function typedWords(text: string) {
  const all = wordsOf(joinInitials(joinSizes(joinTones(text))))
  const telling = all.filter((word) => !isFiller(word))
  return (telling.length > 0 ? telling : all).slice(0, MAX_WORDS)
}

const namesNothing = ({ ways }: TypedWord) => ways.every(({ tier }) => tier === TIER.description)

/**
 * Takes out the words that a list's own filters serve: sizes and `sale`, unless a piece is called so, and colours and
 * a department if there is nothing else to look for.
 */
export function takeFilters(words: TypedWord[]): { filter: Filter; sought: TypedWord[] } {
  const sizes = words.filter((typed) => namesNothing(typed) && sizeKind(typed.word) !== "other")
  const sale = words.filter((typed) => namesNothing(typed) && SALE.test(typed.word))
  const filter = { size: sizes.flatMap(({ word }) => sizesMeantBy(word)), sale: sale.length > 0 }

  const sought = words.filter((typed) => !sizes.includes(typed) && !sale.includes(typed))
  const [department, second] = sought.flatMap(({ word }) => departmentOf(word) ?? [])
  if (second || sought.some(({ word, ways }) => !actsAsFilter(word) || ways.length > 1)) return { filter, sought }
  const colour = sought.flatMap(({ word }) => colourOf(word)?.family ?? [])
  return { filter: { ...filter, department, colour }, sought: [] }
}
