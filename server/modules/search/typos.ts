import { fold } from "@zwirn/contract/fold"
import { actsAsFilter, builtInWords, lookUp, stemOf } from "./meanings"
import { plain, wordsOf } from "./spelling"
import { MARK, type Mark } from "./terms"

export interface Candidate {
  spelling: string
  /** Missing for a built-in word. */
  mark?: Mark
}

export const SHORTEST_TYPO = 4
const LONG_WORD = 8
const SHORTEST_BEGINNING = 3

/**
 * Two stems that are a slip apart share one of these keys: the stem with one letter left out or, if it is long, its
 * beginning or its end. A number is never taken for another.
 */
function keysOf(stem: string) {
  if (!/^[a-z]{3,}$/.test(stem)) return []
  const shortened = [...stem].map((_, place) => stem.slice(0, place) + stem.slice(place + 1))
  return [
    ...(stem.length <= LONG_WORD + 1 ? [stem, ...shortened] : []),
    ...(stem.length >= LONG_WORD - 1 ? [`${stem.slice(0, 3)}-`, `-${stem.slice(-4)}`] : []),
  ]
}

const asOneWord = (spelling: string) => fold(wordsOf(spelling).join(""))

const keysOfAll = (forms: string[]) => [...new Set(forms.flatMap(keysOf))]

/** The keys under which a word is filed for `keysToTry` to find. */
export const typoKeys = (spelling: string) => keysOfAll([asOneWord(spelling), stemOf(asOneWord(spelling))])

/** A typed word, also without what may be its ending. */
function formsOf(typed: string) {
  const bare = [/[ens]$/, /e[mnrs]$/].map((ending) => fold(typed).replace(ending, ""))
  return [...new Set([fold(typed), plain(typed), ...bare])].filter(({ length }) => length >= SHORTEST_TYPO)
}

export const keysToTry = (typed: string) => keysOfAll([stemOf(typed), ...formsOf(typed)])

// Neighbours on a keyboard, and letters that sound alike.
const SLIPS = "qwertzuiop asdfghjkl yxcvbnm tyu zx dt sz ckg bp fvw iy ae"

function changeCost(typed = "", meant = "") {
  if (typed === meant) return 0
  return SLIPS.includes(typed + meant) || SLIPS.includes(meant + typed) ? 0.9 : 1
}

/** The edit distance, in which the commoner slips cost a little less than 1: swapped, missing and doubled letters. */
function distance(typed: string, meant: string) {
  const width = meant.length + 1
  const costs: number[] = []
  const at = (i: number, j: number) => (i < 0 || j < 0 ? Infinity : (costs[i * width + j] ?? Infinity))
  for (let i = 0; i <= typed.length; i++) {
    for (let j = 0; j < width; j++) {
      const swapped = typed[i - 1] === meant[j - 2] && typed[i - 2] === meant[j - 1]
      const cheapest = Math.min(
        at(i - 1, j - 1) + changeCost(typed[i - 1], meant[j - 1]),
        at(i - 1, j) + (typed[i - 1] === typed[i - 2] ? 0.8 : 1),
        at(i, j - 1) + 0.85,
        swapped ? at(i - 2, j - 2) + 0.75 : Infinity,
      )
      costs.push(i + j === 0 ? 0 : cheapest)
    }
  }
  return at(typed.length, meant.length)
}

/** The shorter a word, the more other words are near it: `Brot` is no mistyped `Boot`, nor `Dose` a `Hose`. */
function tolerance(typed: string, meant: string) {
  if (typed.length >= LONG_WORD) return typed[0] === meant[0] ? 2 : 1
  if (typed[0] !== meant[0]) return typed.length > SHORTEST_TYPO + 1 ? 0.9 : 0.85
  return typed.length > SHORTEST_TYPO ? 1 : 0.9
}

// What speaks against a candidate, in the units of `distance`.
const DOUBT = {
  onlyBegun: 1.4,
  inOtherForm: 0.1,
  uncommon: 0.2,
  notInCatalogue: 0.25,
  described: 0.3,
  otherInitial: 0.2,
}

function slipsBetween(typed: string, forms: string[], meant: string) {
  const targets = [...new Set([meant, stemOf(meant)])]
  const costs = forms.flatMap((form, place) =>
    targets
      .filter((target) => Math.abs(target.length - form.length) <= 2)
      .map((target) => distance(form, target))
      .filter((cost) => cost <= tolerance(form, meant))
      .map((cost) => cost + place * DOUBT.inOtherForm),
  )
  const isBegun = typed.length >= SHORTEST_BEGINNING && plain(meant).startsWith(plain(typed))
  return Math.min(...costs, isBegun ? DOUBT.onlyBegun + meant.length / 100 : Infinity)
}

function doubt(typed: string, forms: string[], { spelling, mark }: Candidate) {
  const meant = asOneWord(spelling)
  let sum = slipsBetween(typed, forms, meant)
  if (sum === Infinity) return sum
  if (!lookUp(meant) && !actsAsFilter(meant)) sum += DOUBT.uncommon
  if (!mark) sum += DOUBT.notInCatalogue
  if (mark === MARK.text) sum += DOUBT.described
  if (fold(typed)[0] !== meant[0]) sum += DOUBT.otherInitial
  return sum
}

const builtInByKey = new Map<string, Candidate[]>()
for (const spelling of builtInWords) {
  for (const key of typoKeys(spelling)) {
    builtInByKey.set(key, [...(builtInByKey.get(key) ?? []), { spelling }])
  }
}

/** The word that was most likely meant or begun, among the catalogue's and the built-in ones. */
export function likeliestWord(typed: string, fromCatalogue: Candidate[]) {
  const builtIn = new Set(keysToTry(typed).flatMap((key) => builtInByKey.get(key) ?? []))
  const forms = formsOf(typed)
  return [...fromCatalogue, ...builtIn]
    .map((candidate) => ({ spelling: candidate.spelling, doubt: doubt(typed, forms, candidate) }))
    .filter((candidate) => candidate.doubt < Infinity)
    .sort((a, b) => a.doubt - b.doubt || (a.spelling < b.spelling ? -1 : 1))[0]?.spelling
}
