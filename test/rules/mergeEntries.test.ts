import { expect, it } from "vitest"
import { mergeEntries } from "../../mobile/features/consoleKit/forms/mergeEntries"

const before = { name: "Kleid", images: ["a"], sizes: { s: { price: "10", stock: "1" }, m: { price: "10" } } }
const edited = (edit) => {
  const entries = structuredClone(before)
  edit(entries)
  return entries
}

it("changes to different fields are all kept, however deep, and added ones too", () => {
  const mine = edited(({ sizes }) => Object.assign(sizes, { s: { price: "12", stock: "1" }, l: { price: "9" } }))
  const theirs = edited(({ sizes }) => (sizes.s.stock = "0"))
  const { merged, clashes } = mergeEntries({ before, mine, theirs })
  expect(merged.sizes).toEqual({ s: { price: "12", stock: "0" }, m: { price: "10" }, l: { price: "9" } })
  expect(clashes).toEqual([])
})

it("a field that both have changed differently keeps my value and names theirs", () => {
  const [mine, theirs] = ["b", "c"].map((image) => ({ ...before, name: "Rock", images: ["a", image] }))
  expect(mergeEntries({ before, mine, theirs })).toEqual({
    merged: mine,
    clashes: [{ name: "images", value: ["a", "c"] }],
    dropsChanges: false,
  })
})

it("what they have taken away doesn't come back through my change to a part of it", () => {
  const mine = edited(({ sizes }) => (sizes.s.price = "12"))
  const theirs = edited(({ sizes }) => delete sizes.s)
  expect(mergeEntries({ before, mine, theirs })).toEqual({ merged: theirs, clashes: [], dropsChanges: true })
})
