import { foldedWords, withoutUmlautE } from "@zwirn/contract/fold"
import type { Queryable } from "#platform/database/database"
import { knownCategories, type Category } from "./categoryTree"
import { departmentsIn, isDepartmentWord } from "./departmentWords"

/** The same for `Jacken & Mäntel` and `Maentel und Jacken`. */
const spellingOf = (name: string) =>
  name
    .split(/[&+]| (?:and|und) /i)
    .map((part) => withoutUmlautE(foldedWords(part).join("")))
    .sort()
    .join("&")

const knownBySlug = new Map(knownCategories.map((category) => [category.slug, category]))

/** Whether this is the slug of one of the categories that all shops share. */
export const isKnownCategory = (slug: string) => knownBySlug.has(slug)

// Reversed, so that of two categories with one name the first has it: "Tops" alone means all tops.
const knownBySpelling = new Map(
  knownCategories
    .flatMap((known) =>
      [known.slug, known.name, known.nameEn ?? known.name, ...known.synonyms].map(
        (name) => [spellingOf(name), known] as const,
      ),
    )
    .reverse(),
)

// Names that are no category: mere groupings, other shops' types of record, and nothing at all.
const GROUPINGS = new Set(
  `Apparel & Accessories, Bekleidung & Accessoires, Apparel, Clothing, Clothes, Bekleidung, Kleidung, Fashion, Mode,
   Bottoms, Unterteile, Home, Startseite, Shop, All, Alle, Products, Produkte, Default Category, Uncategorized,
   Simple, Variable, Variation, Configurable, &, `
    .split(",")
    .map(spellingOf),
)

// Only these may end a compound, or laptops would be tops.
const COMPOUND_HEADS = `kleid (strick|sweat)?jacke mantel (bade|strumpf)?hose rock (nacht)?hemd bluse pullover pulli
  (sweat|polo)?shirt weste blazer sakko jeans (hand)?schuh stiefel tasche schal mutze socke gurtel dress coat`
const COMPOUND_END = new RegExp(`(${COMPOUND_HEADS.split(/\s+/).join("|")})(e[nrs]?|[ns])?$`)

const kindOfWord = (word: string) => knownBySpelling.get(spellingOf(word))

// To a German, a Ringelshirt is a T-shirt.
const kindOfCompound = (word: string) =>
  knownBySpelling.get(COMPOUND_END.exec(spellingOf(word))?.[0].replace(/^shirt/, "tshirt") ?? "")

const wordsOf = (name: string) => foldedWords(name.replace(/\b(t|polo)[ -](?=shirt)/gi, "$1"))

/** The last of the words that names a kind of garment. */
const kindIn = (words: string[]) => words.map((word) => kindOfWord(word) ?? kindOfCompound(word)).findLast(Boolean)

const placeOf = (category: Category | undefined): Category[] =>
  category ? [...placeOf(knownBySlug.get(category.parent ?? "")), category] : []

const slugOf = (name: string) => foldedWords(name).join("-")

/** Sets a department apart from what it is joined to: `Damenjacken`, `Men's`. */
const loosen = (path: string) => path.replace(/['’]s?(?!\p{L})/giu, "").replace(/\b(damen|herren|kinder)-?/gi, "$1 ")

function withoutDepartment(segment: string) {
  const words = segment.split(/\s+/).filter((word) => !isDepartmentWord(slugOf(word)))
  return words
    .join(" ")
    .replace(/^[\s&:-]+|[\s&:-]+$/g, "")
    .replace(/^./, (initial) => initial.toUpperCase())
}

function descend(above: Category[], name: string): Category[] {
  const spelling = spellingOf(name)
  if (GROUPINGS.has(spelling) || /^[\d&]*$/.test(spelling)) return above

  const isTankTop = spelling === "tops" && above[0]?.slug === "tops"
  const known = isTankTop ? knownBySlug.get("tank-tops") : knownBySpelling.get(spelling)
  const slug = known?.slug ?? slugOf(name)
  if (above.some((category) => category.slug === slug)) return above
  if (known) return placeOf(known)

  // `Maxi Dresses` and `Sommerkleider` go below dresses.
  const parents = above.length > 0 ? above : placeOf(kindIn(wordsOf(name).slice(-1)))
  const parent = parents.at(-1)?.slug ?? null
  return [...parents, { slug, parent, name, nameEn: null, position: knownCategories.length }]
}

/**
 * Where a feed's path, such as `Damen > Tops > Jackets`, lies in the shop: its categories from the top down, and the
 * departments that it names. Of several paths between commas, the first with a known category counts.
 */
export function resolveCategoryPath(path: string) {
  const loosened = loosen(path)
  const places = loosened.split(/[,;]/).map((one) =>
    one
      .split(/[>/|»›]/)
      .map(withoutDepartment)
      .reduce(descend, []),
  )
  const categories = places.find(([top]) => top && knownBySlug.has(top.slug)) ?? places.find(([top]) => top) ?? []
  return { categories, departments: departmentsIn(loosened) }
}

/** One slug for all names of a category: `Dresses`, `kleider` and `Damen > Kleider` are `dresses`. */
export const categorySlug = (nameOrSlug: string) =>
  isKnownCategory(nameOrSlug)
    ? nameOrSlug
    : (resolveCategoryPath(nameOrSlug).categories.at(-1)?.slug ?? slugOf(nameOrSlug))

/** The known category that a product's name suggests, from the top down: `Leinenkleid mit Gürtel` is a dress. */
export const categoriesOfName = (name: string) =>
  placeOf(kindIn(wordsOf(name.replace(/ (?:mit|aus|für|zum|with|in|for) .*/i, ""))))

/** Adds those of the categories that the shop doesn't have yet. */
export const saveCategories = (db: Queryable, categories: Category[]) =>
  db.run(
    `INSERT INTO categories (slug, parent, name, name_en, position)
     SELECT * FROM json_to_recordset($1) AS given (slug text, parent text, name text, "nameEn" text, position integer)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(categories)],
  )
