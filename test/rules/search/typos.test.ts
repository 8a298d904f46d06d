import { keysToTry, likeliestWord, typoKeys } from "@zwirn/server/modules/search/typos"
import * as fc from "fast-check"
import { expect, it } from "vitest"

const SLIPS = {
  swapped: (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  missing: (word, at) => word.slice(0, at) + word.slice(at + 1),
  extra: (word, at) => `${word.slice(0, at)}x${word.slice(at)}`,
  wrong: (word, at) => `${word.slice(0, at)}x${word.slice(at + 1)}`,
}

const inventedWord = fc
  .array(fc.constantFrom("lo", "mi", "dar", "vu", "ken", "ti", "er"), { minLength: 2, maxLength: 5 })
  .map((syllables) => `quo${syllables.join("")}`)

it.each(Object.keys(SLIPS))("finds a word that it has never seen with one letter %s", async (slip) => {
  await fc.assert(
    fc.property(inventedWord, fc.nat(), (spelling, place) => {
      const typed = SLIPS[slip](spelling, 1 + (place % (spelling.length - 2)))
      expect(keysToTry(typed).some((key) => typoKeys(spelling).includes(key))).toBe(true)
      expect(likeliestWord(typed, [{ spelling, mark: "w" }])).toBe(spelling)
    }),
  )
})

it.each([
  ["brot", "Boot"],
  ["dose", "Hose"],
  ["hund", "Hut"],
  ["tisch", "Tasche"],
  ["fahrrad", "Farah"],
])("doesn't take %s for %s", (typed, spelling) => {
  expect(likeliestWord(typed, [{ spelling, mark: "w" }])).toBeUndefined()
})

it("takes no number for another", () => {
  expect([keysToTry("50123"), typoKeys("50124")]).toEqual([[], []])
})

it("prefers the catalogue's word to a built-in one that is as near", () => {
  expect(likeliestWord("jackte", [{ spelling: "Jacke", mark: "w" }])).toBe("Jacke")
  expect(likeliestWord("jackte", [{ spelling: "Jacket", mark: "w" }])).toBe("Jacket")
})
