import type { Language } from "@zwirn/contract/language"
import type { Queryable } from "#platform/database/database"
import { resolveCategoryPath, saveCategories } from "../categories"
import { knownCategories, type Category } from "../categoryTree"

/** The path from the top down to each category that the shop has or knows, by slug. */
async function readPaths(db: Queryable) {
  const stored = await db.all<Category>(`SELECT slug, parent, name, name_en AS "nameEn", position FROM categories`)
  const bySlug = new Map([...knownCategories, ...stored].map((category) => [category.slug, category]))
  const pathTo = (category: Category | undefined, below: Category[] = []): Category[] =>
    category && !below.includes(category) ? pathTo(bySlug.get(category.parent ?? ""), [category, ...below]) : below
  return new Map([...bySlug].map(([slug, category]) => [slug, pathTo(category)]))
}

export async function listCategoryChoices(db: Queryable, language: Language) {
  const nameOf = ({ name, nameEn }: Category) => (language === "en" ? (nameEn ?? name) : name)
  return [...(await readPaths(db))]
    .map(([slug, path]) => ({ slug, name: path.map(nameOf).join(" › ") }))
    .sort((a, b) => a.name.localeCompare(b.name, language))
}

/** Gives the slugs down to a chosen slug or a typed path, and adds the categories that are new. */
export async function settleCategory(db: Queryable, chosen: string) {
  const categories = (await readPaths(db)).get(chosen) ?? resolveCategoryPath(chosen).categories
  await saveCategories(db, categories)
  return categories.map(({ slug }) => slug)
}
