import { departments } from "@zwirn/contract/catalogue/department"
import type { Language } from "@zwirn/contract/language"
import { knownCategories } from "#modules/catalogue/categoryTree"
import { departmentOf } from "#modules/search/meanings"
import { wordsOf } from "#modules/search/spelling"
import { suggestAmong } from "#modules/search/suggesting"
import type { Queryable } from "#platform/database/database"
import { chooseBrands } from "./brands"
import { listCategoriesAcross } from "./categories"

const MAX_OF_A_KIND = 6

const otherNames = new Map(
  knownCategories.map(({ slug, name, nameEn, synonyms }) => [
    slug,
    [name, nameEn ?? name, ...synonyms.filter((synonym) => !/[ &]/.test(synonym))],
  ]),
)

/** Brands and categories with something to buy. `herren ja` suggests the men's jackets alone. */
export async function suggest(db: Queryable, text: string, language: Language) {
  const words = wordsOf(text)
  const named = departments.filter((department) => words.some((word) => departmentOf(word) === department))
  const rest = words.filter((word) => !departmentOf(word)).join(" ")
  const stocked = await listCategoriesAcross(db, named.length > 0 ? named : departments, language)
  const categories =
    named.length > 0 && !rest
      ? stocked
      : suggestAmong(rest, stocked, ({ slug, name }) => otherNames.get(slug) ?? [name])
  const brands = await chooseBrands(db, (names) => suggestAmong(text, names, (name) => [name]))
  return { brands: brands.slice(0, MAX_OF_A_KIND), categories: categories.slice(0, MAX_OF_A_KIND) }
}
