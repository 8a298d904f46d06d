import type { Language } from "@zwirn/contract/language"
import type { Brand } from "@zwirn/contract/listing/routes"
import { knownCategories } from "#modules/catalogue/categoryTree"
import { departmentOf } from "#modules/search/meanings"
import { wordsOf } from "#modules/search/spelling"
import { suggesterOf } from "#modules/search/suggesting"
import type { StockedCategory } from "./categories"

const MAX_OF_A_KIND = 6

const otherNames = new Map(
  knownCategories.map(({ slug, name, nameEn, synonyms }) => [
    slug,
    [name, nameEn ?? name, ...synonyms.filter((synonym) => !/[ &]/.test(synonym))],
  ]),
)

/** Makes the function that completes a text to these brands and categories. `herren ja` suggests men's jackets alone. */
export function suggestionsFrom(brands: Brand[], categories: StockedCategory[]) {
  const suggestBrands = suggesterOf(brands, ({ name }) => [name])
  const suggestCategories = suggesterOf(categories, ({ slug, names }) => otherNames.get(slug) ?? [names.de, names.en])

  /** `begun` is taken for the start of a word, whatever it means by itself. */
  function categoriesFor(words: string[], begun: string[] = []) {
    const named = words.flatMap((word) => departmentOf(word) ?? [])
    const rest = [...words.filter((word) => !departmentOf(word)), ...begun].join(" ")
    return (named.length > 0 && !rest ? categories : suggestCategories(rest)).filter(
      ({ department }) => named.length === 0 || named.includes(department),
    )
  }

  return (text: string, language: Language) => {
    const words = wordsOf(text)
    // `man` is more often half of Mantel than a department.
    const completed = words.slice(-1).some(departmentOf) ? categoriesFor(words.slice(0, -1), words.slice(-1)) : []
    return {
      brands: suggestBrands(text).slice(0, MAX_OF_A_KIND),
      categories: [...new Set([...completed, ...categoriesFor(words)])]
        .slice(0, MAX_OF_A_KIND)
        .map(({ slug, names, department }) => ({ slug, name: names[language], department })),
    }
  }
}
