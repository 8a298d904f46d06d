import { colourSwatch } from "@zwirn/contract/catalogue/colours"
import { remembering } from "#modules/feeds/cells"
import { guessedCuts, knownCut, namesGarment } from "./compounds"
import { initialsOf } from "./initials"
import { actsAsFilter, isFiller, isGarment, lookUp, meaningOf, stemOf, widerKinds } from "./meanings"
import { plain, properName, runsOf, wordsOf } from "./spelling"
import { MARK, type Mark, type Term } from "./terms"

export interface ProductTexts {
  names: string[]
  brand: string
  /** From the top category down, each with its names. */
  categories: string[][]
  departments: string[]
  /** Material and fit. */
  traits: string
  descriptions: string[]
}

const DESCRIPTION_WORDS = 40

const asWritten = (mark: Mark, word: string, spelling = word): Term => ({ mark, stem: stemOf(word), spelling })
const asName = (mark: Mark, word: string): Term => ({ mark, stem: properName(word), spelling: word })
const literally = (word: string): Term => ({ mark: MARK.literal, stem: plain(word) })

function byMeaning(mark: Mark, word: string): Term {
  const stem = meaningOf(word)
  return { mark, stem, spelling: stem === stemOf(word) ? word : undefined }
}

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1)

/** What a word and its parts mean. A garment that the piece is not, such as the Hemd of a Hemdkleid, is a mention. */
function senseTerms(word: string, isWhatItIs: boolean, mark: Mark = MARK.part): Term[] {
  const cut = knownCut(word)
  const isMention = !isWhatItIs && namesGarment(word)
  const own = isMention
    ? [asWritten(MARK.mention, word)]
    : [byMeaning(mark, word), ...widerKinds(word).map((stem) => ({ mark: MARK.kind, stem }))]

  if (!cut) {
    const guesses = mark === MARK.part ? guessedCuts(word) : []
    return own.concat(
      guesses.flatMap(({ front, head }) => [
        { mark: MARK.mention, stem: stemOf(front) },
        byMeaning(mark, capitalised(head)),
      ]),
    )
  }
  const middle = knownCut(cut.front)?.head
  return own.concat(
    senseTerms(capitalised((middle ?? "") + cut.head), isWhatItIs, mark),
    senseTerms(cut.front, false, mark),
  )
}

const nameWord = (isWhatItIs: boolean) =>
  remembering((word) => {
    if (actsAsFilter(word)) return [literally(word)]
    return [...(isWhatItIs || !namesGarment(word) ? [asWritten(MARK.word, word)] : []), ...senseTerms(word, isWhatItIs)]
  })
const leadingWord = nameWord(true)
const sideWord = nameWord(false)

/** `leads` is false for what follows "mit": a Kleid mit Gürtel is no Gürtel. Nor is a Dress Shirt a dress. */
function phraseTerms(phrase: string, leads: boolean) {
  const words = wordsOf(phrase).filter((word) => !isFiller(word))
  const termsAt = (word: string, last: number) => {
    const [own = "", next = ""] = words.slice(last)
    const qualifiesNext = phrase.includes(`${own}-${next}`) || (namesGarment(next) && phrase.includes(`${own} ${next}`))
    return leads && !qualifiesNext ? leadingWord(word) : sideWord(word)
  }

  return words.flatMap((word, place) => {
    const next = words[place + 1]
    const own = termsAt(word, place)
    if (!next) return own
    const isHyphenated = phrase.includes(`${word}-${next}`)
    const spelling = word + (isHyphenated ? "-" : " ") + next
    if (lookUp(word + next)) {
      const terms = termsAt(word + next, place + 1)
      return own.concat(terms.map((term) => (term.spelling === word + next ? { ...term, spelling } : term)))
    }
    const belongTogether = isHyphenated || actsAsFilter(word) || actsAsFilter(next)
    return belongTogether ? own.concat(asWritten(MARK.word, word + next, spelling)) : own
  })
}

const nameTerms = (name: string, leads: boolean) =>
  name.split(/ (?:mit|with|für|for|inkl\.?) /i).flatMap((phrase, place) => phraseTerms(phrase, leads && place === 0))

const brandTerms = remembering((brand) => {
  const words = wordsOf(brand).filter((word) => !isFiller(word))
  const wholes = [words, ...["", " und ", " and "].map((and) => wordsOf(brand.replace(/[&+]/g, and)))]
  const initials = initialsOf(brand)
  return [
    ...(initials ? [{ mark: MARK.brandWord, stem: initials }] : []),
    ...wholes.map((whole) => ({ mark: MARK.brand, stem: plain(whole.join("")), spelling: brand })),
    ...runsOf(words).map(({ joined }) => ({ mark: MARK.brandWord, stem: properName(joined) })),
    ...words.map((word) => (isGarment(word) || actsAsFilter(word) ? literally(word) : asName(MARK.brandWord, word))),
  ]
})

const kindTerms = remembering((text) =>
  wordsOf(text.replace(/(?<=\bT)-/g, ""))
    .filter((word) => !isFiller(word) && !/\d/.test(word))
    .flatMap((word) => senseTerms(word, true, MARK.kind)),
)

/** Under "Jacken & Mäntel", a piece whose name or subcategory says which it is must not be found as the other. */
function categoryTerms(category: string, isNamed: boolean) {
  const words = wordsOf(category).filter((word) => !isFiller(word))
  const whole = words.length > 1 ? [{ mark: MARK.kind, stem: meaningOf(words.join("")) }] : []
  return isNamed && /[&,]| (und|and) /.test(category) ? whole : [...whole, ...kindTerms(category)]
}
const categoryOfNamed = remembering((category) => categoryTerms(category, true))
const categoryOfUnnamed = remembering((category) => categoryTerms(category, false))

// A description also names what goes well with the piece, so its garments and colours don't count.
const descriptionWord = remembering((word) =>
  word.length < 4 || isFiller(word) || namesGarment(word) || actsAsFilter(word) ? [] : [byMeaning(MARK.text, word)],
)

export function productTerms(product: ProductTexts): Term[] {
  // The first name that says what the piece is counts, so that a Hemd doesn't become a Shirt by its translation.
  const tellingName = product.names.find((name) => wordsOf(name).some(namesGarment))
  return [
    product.names.flatMap((name) => nameTerms(name, name === tellingName)),
    brandTerms(product.brand),
    product.categories.flatMap((names) =>
      names.flatMap(tellingName || names !== product.categories.at(-1) ? categoryOfNamed : categoryOfUnnamed),
    ),
    kindTerms(product.traits),
    product.departments.map((stem) => ({ mark: MARK.department, stem })),
    product.descriptions.flatMap((text) => wordsOf(text).flatMap(descriptionWord).slice(0, DESCRIPTION_WORDS)),
  ].flat()
}

export const shadeTerms = (swatch: string | null): Term[] =>
  swatch ? [{ mark: MARK.shade, stem: swatch.slice(1) }] : []

const colourNameTerms = remembering((colour) => [
  ...shadeTerms(colourSwatch(colour)),
  ...wordsOf(colour).map((word) => asName(MARK.colourName, word)),
  ...runsOf(wordsOf(colour)).map(({ joined }) => ({ mark: MARK.colourName, stem: properName(joined) })),
])

export const colourTerms = (colour: string, family: string): Term[] => [
  { mark: MARK.family, stem: family },
  ...colourNameTerms(colour),
]
