import { productTerms } from "@zwirn/server/modules/search/documents"
import { GARMENTS } from "@zwirn/server/modules/search/lexicon"
import { TIER, waysToMatch } from "@zwirn/server/modules/search/matching"
import { builtInWords, lookUp, meaningOf, stemOf } from "@zwirn/server/modules/search/meanings"
import { plain, wordsOf } from "@zwirn/server/modules/search/spelling"
import { lexeme } from "@zwirn/server/modules/search/terms"
import * as fc from "fast-check"
import { describe, expect, it } from "vitest"

const termsOf = (name) =>
  productTerms({ names: [name], brand: "Nordkai", categories: [], departments: [], traits: "", descriptions: [] })

/** How well one typed word matches a product of that name. */
function match(typed, name) {
  const [{ ways }] = waysToMatch([typed], new Set(termsOf(name).map(lexeme)))
  return Object.keys(TIER).find((tier) => ways.some((way) => way.tier === TIER[tier]))
}

describe("stems", () => {
  it.each([
    "Größe groesse GROSSE Größen",
    "Wintermantel Wintermäntel wintermaenteln",
    "Bluse Blusen",
    "Sneaker Sneakers Sneakern",
    "gestreift gestreifte gestreiftem",
    "welly wellies",
    "Norweger Norwegern",
  ])("are one for %s", (forms) => {
    expect(new Set(forms.split(" ").map(stemOf)).size).toBe(1)
  })
})

describe("a typed word", () => {
  it.each([
    ["hemd", "Hemd Anton", "exact"],
    ["poloshirt", "Polo-Shirt", "exact"],
    ["lederjacke", "Kunstlederjacke", "part"],
    ["leder", "Kunstlederjacke", "part"],
    ["hochzeit", "Hochzeitskleid", "part"],
    ["ski", "Skihose", "part"],
    ["ring", "Silberring", "part"],
    ["stulpen", "Armwärmerstulpe", "part"],
    ["schürze", "Dirndlschürze", "part"],
    ["schuhe", "Pennyloafer", "kind"],
    ["hemd", "Hemdblusenkleid", "mention"],
    ["bluse", "Hemdblusenkleid", "mention"],
    ["dress", "Dress Shirt", "mention"],
  ])("%s matches %s as %s", (typed, name, tier) => {
    expect(match(typed, name)).toBe(tier)
  })

  it.each([
    ["rock", "Trockentuch Barock Rocky Rocket"],
    ["hut", "Schutzhülle Hutchinson"],
    ["schuh", "Strickhandschuhe"],
    ["wolle", "Biobaumwolle Baumwollhemd"],
    ["top", "Laptoptasche Topas Ripstop"],
    ["ring", "Ringelshirt Spring Tailoring String"],
    ["weste", "Westernstiefel West Harvest"],
    ["jacke", "Hemd Jack"],
    ["cap", "Cape Caprihose"],
    ["tshirt", "Sportshirt Sweatshirt"],
    ["kleid", "Bekleidung Dress Shirt"],
    ["unterhose", "Winterhose Slip Dress"],
    ["anzug", "Jumpsuit"],
  ])("%s matches nothing in %s", (typed, name) => {
    expect(match(typed, name)).toBeUndefined()
  })
})

it("any name gives terms that need no quotes", async () => {
  await fc.assert(
    fc.property(fc.string({ unit: "binary", size: "+1" }), (name) => {
      for (const term of termsOf(name)) expect(lexeme(term)).toMatch(/^[a-z]_[\p{L}\p{N}\p{M}]*$/u)
    }),
  )
})

it("the lexicon lists each word once, and names a wider kind by its first word", () => {
  const stems = builtInWords
    .map((word) => wordsOf(word).join(""))
    .filter(lookUp)
    .map(plain)
  expect(stems.filter((stem, place) => stems.indexOf(stem) < place)).toEqual([])
  const widerKinds = GARMENTS.match(/<[^;\n]+/g).flatMap(wordsOf)
  expect(widerKinds.filter((kind) => !lookUp(kind) || meaningOf(kind) !== plain(kind))).toEqual([])
})
