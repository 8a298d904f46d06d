import { departments, type Department } from "@zwirn/contract/catalogue/department"
import { foldedWords } from "@zwirn/contract/fold"
import { DEPARTMENT_WORDS } from "#modules/search/meanings"

// What shoppers type, and what only feeds say.
const WORDS: [Department[], string][] = [
  ...departments.map((department): [Department[], string] => [[department], DEPARTMENT_WORDS[department]]),
  [["women"], "womenswear female weiblich"],
  [["men"], "menswear male maenner männlich maennlich"],
  [["women", "men"], "unisex"],
  [
    ["kids"],
    "kid kidswear child girl boy maedchen junge babies newborn infant toddler kleinkinder säuglinge neugeborene",
  ],
]

const departmentsByWord = new Map(
  WORDS.flatMap(([meant, words]) => foldedWords(words).map((word) => [word, meant] as const)),
)

export const isDepartmentWord = (foldedWord: string) => departmentsByWord.has(foldedWord)

/** The departments that a text names. A piece for girls is for children, not for women. */
export function departmentsIn(text: string): Department[] {
  const named = new Set(foldedWords(text).flatMap((word) => departmentsByWord.get(word) ?? []))
  return named.has("kids") ? ["kids"] : (["women", "men"] as const).filter((department) => named.has(department))
}
