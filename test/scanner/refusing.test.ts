import { readBarcode } from "@zwirn/scanner"
import { expect, test } from "vitest"
import { clothScene, otherSymbologyScene } from "../../bench/scanner/tags/scenes"
import { EAN, pictureOf, readScenes, readTag } from "./support"

test.each([
  ["ean8", "96385074"],
  ["upce", "01234565"],
  ["code128", EAN],
  ["interleaved2of5", `0${EAN}`],
])("reads nothing from %s, sharp or blurred", async (symbology, text) => {
  expect(await readTag({ symbology, text })).toBeNull()
  expect(await readTag({ symbology, text }, { defocus: 5 })).toBeNull()
})

test("reads nothing from generated tags of other symbologies", async () => {
  expect((await readScenes(otherSymbologyScene, 12)).wrong).toEqual([])
})

test("reads nothing from striped and checked cloth", async () => {
  expect((await readScenes(clothScene, 18)).wrong).toEqual([])
})

test.each([
  ["its left half under paper", { from: 0, to: 0.5, shade: 0.85 }],
  ["its right half under a thumb", { from: 0.55, to: 1, shade: 0.3 }],
  ["its middle under a black ribbon", { from: 0.4, to: 0.65, shade: 0.04 }],
  ["one digit covered, though the check digit would give it away", { from: 0.62, to: 0.7, shade: 0.3 }],
])("reads nothing from a code with %s", async (_, cover) => {
  expect(await readTag({ cover })).toBeNull()
  expect(await readTag({ cover }, { defocus: 4 })).toBeNull()
})

test("reads nothing from a code that runs out of the picture", async () => {
  expect(await readTag({ x: 130 })).toBeNull()
})

test.each([0.7, 4, 6])("doesn't repair a wrong check digit at a blur of %d pixels", async (defocus) => {
  const picture = await pictureOf([{}], { defocus })
  const donor = await pictureOf([{ text: "4006382333930" }], { defocus })
  const lastThird = (pixel: number) => pixel % picture.width > (2 * picture.width) / 3
  const data = picture.data.map((grey, pixel) => (lastThird(pixel) ? (donor.data[pixel] ?? 0) : grey))
  expect(readBarcode({ ...picture, data })).toBeNull()
})
