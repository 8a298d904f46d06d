import type { Department } from "@zwirn/contract/catalogue/department"
import type { Language } from "@zwirn/contract/language"
import { LRUCache } from "lru-cache"
import { EDITION } from "#modules/catalogue/editions"
import { prepared, type Queryable } from "#platform/database/database"
import { readBrands } from "./brands"
import { readCategories } from "./categories"
import { suggestionsFrom } from "./suggestions"

const CURRENT_EDITION = prepared(EDITION)

// Selling a last piece starts no edition, and an edit starts one before it is committed.
const LIFE_MILLISECONDS = 3_000

async function readMenus(db: Queryable) {
  const [brands, categories] = [await readBrands(db), await readCategories(db)]
  const brandsIn = (department?: Department) =>
    brands.filter(({ soldIn }) => !department || soldIn.includes(department)).map(({ brand }) => brand)

  return {
    brandsIn,
    categoriesIn: (department: Department, language: Language) =>
      categories
        .filter((category) => category.department === department)
        .map(({ slug, names, parent, image }) => ({ slug, name: names[language], parent, image })),
    suggest: suggestionsFrom(brandsIn(), categories),
  }
}

/** Keeps the brands and categories that have something to buy, which are the same for every viewer. */
export function createMenus() {
  const kept = new LRUCache<number, ReturnType<typeof readMenus>>({ max: 2, ttl: LIFE_MILLISECONDS })

  function ofEdition(db: Queryable, edition: number) {
    let menus = kept.get(edition)
    if (!menus) {
      kept.set(edition, (menus = readMenus(db)))
      menus.catch(() => kept.delete(edition))
    }
    return menus
  }

  return {
    ofEdition,
    current: async (db: Queryable) => ofEdition(db, (await db.one<{ edition: number }>(CURRENT_EDITION)).edition),
  }
}

export type Menus = ReturnType<typeof createMenus>
