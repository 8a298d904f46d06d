import type { Department } from "@zwirn/contract/catalogue/department"
import { fitKey } from "@zwirn/contract/catalogue/fits"
import { foldedWords } from "@zwirn/contract/fold"
import { line, oneOf, paragraphs, remembering, yesOrNo } from "#modules/feeds/cells"
import { brandKey } from "../brandKey"
import { categoriesOfName, isKnownCategory, resolveCategoryPath } from "../categories"
import { departmentsIn, isDepartmentWord } from "../departmentWords"
import { plainText } from "./html"
import type { CatalogueField, CatalogueRow } from "./layout"
import type { Options } from "./readOptions"

export const PRODUCT_FIELDS: CatalogueField[] = [
  ...(["title", "title_en", "description", "description_en", "brand", "exclusive", "maker_contact"] as const),
  ...(["gender", "age_group", "tags", "product_type", "subcategory", "google_product_category"] as const),
  ...(["material", "fit", "size_type", "active"] as const),
]

const label = (maxLength: number) => (cell: string) => line(maxLength)(plainText(cell))
export const title = label(300)
export const brand = label(100)
const description = (cell: string) => paragraphs(50_000)(plainText(cell))

const MAX_PATH_LENGTH = 500
const pathLine = label(10_000)
const placeOf = remembering((path) => resolveCategoryPath(pathLine(path)?.slice(0, MAX_PATH_LENGTH) ?? ""))

/** The merchant's own category leads, unless only Google's is one that the shop knows. */
function readPlace(row: CatalogueRow) {
  const places = [
    ...row.readAll("product_type", (path) => placeOf(`${path} > ${row.cell("subcategory")}`)),
    ...row.readAll("google_product_category", placeOf),
  ]
  const paths = places.map(({ categories }) => categories).filter((path) => path.length > 0)
  return {
    categories: paths.find(([top]) => top && isKnownCategory(top.slug)) ?? paths[0],
    departments: places.find(({ departments }) => departments.length > 0)?.departments,
  }
}

const abbreviation = oneOf([
  ["women", "w, f, d, dob"],
  ["men", "m, h, haka"],
  ["unisex", "u, uni"],
  ["kids", "k, kiko"],
])

const namedDepartments = remembering((cell) => {
  const departments = departmentsIn(abbreviation(cell) ?? cell)
  return departments.length > 0 ? departments : undefined
})

// Only a whole tag counts: "baby blue" is not for children.
const taggedDepartments = (tags: string) =>
  namedDepartments(
    tags
      .split(",")
      .map((tag) => foldedWords(tag).join(""))
      .filter(isDepartmentWord)
      .join(" "),
  )

function readDepartments(row: CatalogueRow, ofCategory: Department[] | undefined) {
  const age = row.cells("age_group").join(" ")
  const isForAdults = /adult|erwachsen/i.test(age)
  if (!isForAdults && (namedDepartments(age) ?? ofCategory)?.includes("kids")) return ["kids"]
  const genders = row.readKnown("gender", namedDepartments).flat().join(" ")
  return namedDepartments(genders) ?? ofCategory ?? row.read("tags", taggedDepartments)
}

/** `Hemd Jost - Blau / M` without what names the variant. */
function withoutOptions(name: string, { colour, size }: Options) {
  const withoutEnd = (text: string, option: string | undefined) => {
    if (!option || !text.toLowerCase().endsWith(option.toLowerCase())) return text
    const rest = text.slice(0, -option.length)
    const bare = rest.replace(/(?:[ ,/|(–-]+(?:in|size|gr\.|größe|farbe|colou?r):?)?[ ,/|(–-]+$/i, "")
    return bare === rest || bare === "" ? text : bare
  }
  const open = name.replace(/\)$/, "")
  const bare = [size, colour, size].reduce(withoutEnd, open)
  return bare === open ? undefined : bare
}

export function readWithdrawn(row: CatalogueRow) {
  const answers = row.readKnown("active", yesOrNo)
  return answers.length > 0 ? answers.includes(false) : undefined
}

/** What a row says of its product. */
export function readProduct(row: CatalogueRow, options: Options) {
  const name = row.read("title", title)
  const brandName = row.read("brand", brand)
  const fit = row.read("fit", line(100)) ?? row.read("size_type", line(100))
  const { categories, departments } = readPlace(row)
  const suggested = name && !categories ? categoriesOfName(name) : undefined

  const facts = {
    name,
    bare_name: name && withoutOptions(name, options),
    name_en: row.read("title_en", title),
    description: row.read("description", description),
    description_en: row.read("description_en", description),
    brand: brandName,
    brand_key: brandName && brandKey(brandName),
    exclusive: row.readKnown("exclusive", yesOrNo)[0],
    departments: readDepartments(row, departments),
    category_path: categories?.map(({ slug }) => slug),
    suggested_path: suggested?.map(({ slug }) => slug),
    fit: fit && fitKey(fit),
    material: row.read("material", paragraphs(2000)),
    maker_contact: row.read("maker_contact", paragraphs(2000)),
  }
  return { facts, categories: categories ?? suggested ?? [] }
}
