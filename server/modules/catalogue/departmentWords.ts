import type { Department } from "@zwirn/contract/catalogue/department"
import { foldedWords } from "@zwirn/contract/fold"

const WORDS: [Department[], string][] = [
  [["women"], "women womens woman womenswear female ladies damen dame damenmode frauen frau weiblich"],
  [["men"], "men mens man menswear male herren herr herrenmode manner maenner mann mannlich maennlich"],
  [["women", "men"], "unisex"],
  [["kids"], "kids kid kidswear children childrens child kinder kind kindermode girls girl boys boy madchen maedchen"],
  [["kids"], "jungen junge jungs baby babys babies newborn infant toddler kleinkinder sauglinge neugeborene"],
]

const departmentsByWord = new Map(
  WORDS.flatMap(([departments, words]) => words.split(" ").map((word) => [word, departments] as const)),
)

export const isDepartmentWord = (foldedWord: string) => departmentsByWord.has(foldedWord)

/** The departments that a text names. A piece for girls is for children, not for women. */
export function departmentsIn(text: string): Department[] {
  const named = new Set(foldedWords(text).flatMap((word) => departmentsByWord.get(word) ?? []))
  return named.has("kids") ? ["kids"] : (["women", "men"] as const).filter((department) => named.has(department))
}
