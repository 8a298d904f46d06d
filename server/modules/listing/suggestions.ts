import { departments, type Department } from "@zwirn/contract/catalogue/department"
import type { Language } from "@zwirn/contract/language"
import { knownCategories } from "#modules/catalogue/categoryTree"
import { departmentOf } from "#modules/search/meanings"
import { wordsOf } from "#modules/search/spelling"
import { suggestAmong } from "#modules/search/suggesting"
import type { Queryable } from "#platform/database/database"
import { listBrands } from "./brands"
import { listCategories } from "./categories"

const MAX_OF_A_KIND = 6

const otherNames = new Map(
  knownCategories.map(({ slug, name, nameEn, synonyms }) => [
    slug,
    [name, nameEn ?? name, ...synonyms.filter((synonym) => !/[ &]/.test(synonym))],
  ]),
)

async function categoriesOf(db: Queryable, department: Department, language: Language) {
  const categories = await listCategories(db, department, language)
  return categories.map(({ slug, name }) => ({ slug, name, department }))
}

/** Brands and categories with something to buy. `herren ja` suggests the men's jackets alone. */
export async function suggest(db: Queryable, text: string, language: Language) {
  const words = wordsOf(text)
  const named = departments.filter((department) => words.some((word) => departmentOf(word) === department))
  const rest = words.filter((word) => !departmentOf(word)).join(" ")
  const [brands, ...menus] = await Promise.all([
    listBrands(db),
    ...(named.length > 0 && rest ? named : departments).map((department) => categoriesOf(db, department, language)),
  ])
  const categories = suggestAmong(rest || text, menus.flat(), ({ slug, name }) => otherNames.get(slug) ?? [name])
  return {
    brands: suggestAmong(text, brands, ({ name }) => [name]).slice(0, MAX_OF_A_KIND),
    categories: categories.slice(0, MAX_OF_A_KIND),
  }
}
