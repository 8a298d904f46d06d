import { categoriesOfName, categorySlug, resolveCategoryPath } from "@zwirn/server/modules/catalogue/categories"
import { knownCategories } from "@zwirn/server/modules/catalogue/categoryTree"
import { expect, test } from "vitest"

const slugs = (categories) => categories.map(({ slug }) => slug).join(" ")

test.each([
  ["Tops > Jackets", "outerwear jackets", []],
  ["Oberteile > Tops", "tops tank-tops", []],
  ["Bottoms > Pants & Shorts", "trousers", []],
  ["Apparel & Accessories > Clothing > Outerwear > Coats & Jackets", "outerwear", []],
  ["Damen/Bekleidung/MAENTEL", "outerwear coats", ["women"]],
  ["Herrenhemden", "tops shirts", ["men"]],
  ["men's coats and jackets", "outerwear", ["men"]],
  ["Mädchen > Sommerkleider", "dresses sommerkleider", ["kids"]],
  ["Schuhe > Hausschuhe", "shoes hausschuhe", []],
  ["Sale, Clothing > Skirts", "skirts", []],
  ["Gifts > Laptops", "gifts laptops", []],
  ["1604", "", []],
])("%s lies in %j", (path, expected, departments) => {
  const place = resolveCategoryPath(path)
  expect([slugs(place.categories), place.departments]).toEqual([expected, departments])
})

test("every name of a known category gives its slug", () => {
  for (const { slug, nameEn, synonyms } of knownCategories) {
    for (const name of [slug, nameEn, ...synonyms])
      expect([name, categorySlug(name.toUpperCase())]).toEqual([name, slug])
  }
})

test.each(["Sommerkleider", "Gifts & Candles", "Kleider > Baby-Doll", "Outdoor-Jacken", "Hosen > 7/8-Hosen"])(
  "the slug of %s is its own slug",
  (name) => expect(categorySlug(categorySlug(name))).toBe(categorySlug(name)),
)

test.each([
  ["Leinenkleid Smilla mit Gürtel", "dresses"],
  ["Ringelshirt Jo", "tops t-shirts"],
  ["Organic T-Shirt in Denim", "tops t-shirts"],
  ["Denim Shirt Dress", "dresses"],
  ["Geschenkkarte", ""],
])("the name %s suggests %j", (name, expected) => expect(slugs(categoriesOfName(name))).toBe(expected))
