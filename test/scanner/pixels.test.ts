import { readBarcode, readBarcodeInSteps } from "@zwirn/scanner"
import { expect, test } from "vitest"
import { seededRandom } from "../../bench/scanner/tags/random"
import { EAN, pictureOf } from "./support"

test.each<[string, 3 | 4, (grey: number) => number[]]>([
  ["RGB", 3, (grey) => [grey, grey, grey]],
  ["RGBA", 4, (grey) => [grey, grey, grey, 255]],
  ["red bars", 3, (grey) => [240, grey, grey]],
  ["green bars", 3, (grey) => [grey, 150 + grey / 3, grey]],
])("reads %s", async (_, channels, colour) => {
  const picture = await pictureOf([{ angle: 0.3 }])
  const data = Uint8ClampedArray.from([...picture.data].flatMap(colour))
  expect(readBarcode({ ...picture, data, channels })).toBe(EAN)
})

test("reads in steps, and leaves the picture as it was", async () => {
  const picture = await pictureOf([{}], { defocus: 5 })
  const before = Buffer.from(picture.data)
  const steps = readBarcodeInSteps(picture)
  let pauses = 0
  let step = steps.next()
  for (; !step.done; step = steps.next()) pauses++
  expect(step.value).toBe(EAN)
  expect(pauses).toBeGreaterThan(10)
  expect(before.equals(Buffer.from(picture.data))).toBe(true)
})

test.each([
  [0, 0],
  [1, 1],
  [2000, 1],
  [1, 2000],
  [700, 9],
  [300, 200],
])("reads nothing from %i × %i pixels of black, white, noise or hairlines", (width, height) => {
  const random = seededRandom(width)
  for (const shade of [() => 0, () => 255, () => random.between(0, 255), (pixel: number) => 255 * (pixel % 2)]) {
    const data = Uint8Array.from({ length: width * height }, (_, pixel) => shade(pixel))
    expect(readBarcode({ width, height, data, channels: 1 })).toBeNull()
  }
})
