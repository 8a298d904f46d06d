import { colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import { colourFamily, colourSwatch } from "@zwirn/contract/catalogue/colours"
import { departments, type Department } from "@zwirn/contract/catalogue/department"
import { remembering } from "#modules/feeds/cells"
import { FILLERS, GARMENTS, QUALITIES } from "./lexicon"
import { plain, plainSet, wordsOf } from "./spelling"

interface Entry {
  /** The word without its ending. */
  stem: string
  /** The stem that all its synonyms share. */
  meaning: string
  isGarment: boolean
  wider: string[]
}

const listed = (words = "") => words.match(/\S+/g) ?? []
const stemOfListed = (word: string) => plain(word.replaceAll("-", ""))

const readEntries = (lexicon: string, isGarment: boolean) =>
  lexicon.split(/[;\n]/).flatMap((line) => {
    const [synonyms = [], wider = []] = line.split("<").map(listed)
    const shared = { meaning: stemOfListed(synonyms[0] ?? ""), isGarment, wider: wider.map(stemOfListed) }
    return synonyms.map((spelling) => ({ spelling, stem: stemOfListed(spelling), ...shared }))
  })

const entries = [...readEntries(GARMENTS, true), ...readEntries(QUALITIES, false)]

function inflections({ stem, isGarment }: Entry) {
  const endings = ["e", "n", "en", "s", "es", ...(isGarment ? [] : ["er", "em"])]
  return [...endings.map((ending) => plain(stem + ending)), stem.replace(/y$/, "ies")]
}

// A listed word comes after the inflections, and so wins: a Cape is not several Caps.
const entriesByForm = new Map<string, Entry>([
  ...entries.flatMap((entry) => inflections(entry).map((form) => [form, entry] as const)),
  ...entries.map((entry) => [entry.stem, entry] as const),
])

/** What the lexicon says of a word, in any spelling and with any ending. */
export const lookUp = (word: string) => entriesByForm.get(plain(word))

/** The same for all spellings and endings of a word, also one that the lexicon lacks. */
export function stemOf(word: string) {
  const spelled = plain(word)
  const entry = entriesByForm.get(spelled)
  if (entry) return entry.stem
  const bare = spelled.replace(/(?<=..[^s])s$|(?<=..e[lr])n$/, "").replace(/(?<=....)e[mnr]?$/, "")
  // A Rocker is no Rock.
  return entriesByForm.has(bare) ? spelled : bare
}

/** The same for a word, its synonyms and its translations. */
export const meaningOf = (word: string) => lookUp(word)?.meaning ?? stemOf(word)

/** The meanings of all the kinds above a word's: a Stiefelette is a Stiefel and a Schuh. */
export const widerKinds = (word: string): string[] =>
  lookUp(word)?.wider.flatMap((kind) => [kind, ...widerKinds(kind)]) ?? []

export const isGarment = (word: string) => lookUp(word)?.isGarment ?? false

const fillers = plainSet(FILLERS)
export const isFiller = remembering((word) => fillers.has(plain(word)))

export const DEPARTMENT_WORDS: Record<Department, string> = {
  women: "Damen Dame Damenmode Damenkleidung Frauen Frau women womens woman ladies",
  men: "Herren Herr Herrenmode Herrenkleidung Männer Mann men mens man",
  kids: "Kinder Kind Kindermode Kinderkleidung Mädchen Jungen Jungs Baby Babys kids children childrens girls boys",
}
const departmentsByWord = new Map(
  departments.flatMap((department) => wordsOf(DEPARTMENT_WORDS[department]).map((word) => [plain(word), department])),
)

export const departmentOf = (word: string) => departmentsByWord.get(plain(word))

const ONLY_ENDS_LIKE_A_COLOUR = /(b|sch|ka|ta|pier|par)rot/i

/** The colour that a word names, with any ending. A `basic` one, such as `blaues`, stands for its whole family. */
export function colourOf(word: string) {
  if (lookUp(word) || ONLY_ENDS_LIKE_A_COLOUR.test(word)) return undefined
  const name = [word, word.replace(/(?:(?<=a)n)?e[mnrs]?$/i, "")].find((form) => colourFamily(form) !== "other")
  if (!name) return undefined
  const family = colourFamily(name)
  const { de, en } = colourFamilyTable[family].name
  return { name, family, swatch: colourSwatch(name), basic: [de, en, "gray"].map(plain).includes(plain(name)) }
}

export const actsAsFilter = remembering((word) => Boolean(departmentOf(word) ?? colourOf(word)?.basic))

/** All the words that mean something whatever the catalogue holds. */
export const builtInWords = [
  ...entries.map(({ spelling }) => spelling),
  ...Object.values(DEPARTMENT_WORDS).flatMap(wordsOf),
  ...Object.values(colourFamilyTable).flatMap(({ name }) => Object.values(name).filter(colourOf)),
]
