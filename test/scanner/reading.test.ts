import { withCheckDigit } from "@zwirn/contract/ean"
import { readBarcode } from "@zwirn/scanner"
import { describe, expect, test } from "vitest"
import type { Scene } from "../../bench/scanner/tags/photograph"
import { garmentScene, outOfFocusScene } from "../../bench/scanner/tags/scenes"
import type { Tag } from "../../bench/scanner/tags/tag"
import { EAN, OTHER_EAN, pictureOf, readScenes, readTag } from "./support"

test.each([0, 17, 45, 90, 128, 180, 213, 270, 331])("reads a code turned by %i degrees", async (degrees) => {
  expect(await readTag({ angle: (degrees * Math.PI) / 180 })).toBe(EAN)
})

test.each([..."0123456789"])("reads the first digit %s from the parities", async (first) => {
  const text = withCheckDigit(`${first}${"01234567890123456789".slice(Number(first), Number(first) + 11)}`)
  expect(await readTag({ text })).toBe(text)
})

test("reads a UPC-A as an EAN-13", async () => {
  expect(await readTag({ symbology: "upca", text: "036000291452" })).toBe("0036000291452")
})

test("leaves out an add-on", async () => {
  expect(await readTag({ text: `${EAN} 52495`, moduleSize: 2.5 })).toBe(EAN)
})

test.each<[string, Partial<Tag>, Partial<Scene>]>([
  ["tiny", { moduleSize: 1.3, angle: 0.2 }, {}],
  ["large", { moduleSize: 11 }, { width: 1280, height: 600 }],
  ["in a corner", { moduleSize: 2, x: 340, y: -270 }, { width: 960, height: 720 }],
  ["low", { barHeight: 10, angle: 0.4 }, {}],
  ["blurred over five modules", {}, { defocus: 7.5 }],
  ["shaken over three modules", {}, { shake: { length: 9, angle: 0 } }],
  ["seen from the side", { yaw: 0.2, pitch: 0.15 }, { defocus: 2.5 }],
  ["rolled", { roll: 0.9 }, { defocus: 2.5 }],
  ["creased", { creases: 0.9 }, {}],
  ["printed too fat", { inkSpread: 0.45 }, {}],
  ["printed too thin", { inkSpread: -0.4 }, {}],
  ["half in shadow", {}, { shadow: { offset: 10, angle: 0.3, softness: 12, depth: 0.7 } }],
  ["under glare", {}, { glare: { x: 40, y: 0, radius: 50, strength: 0.6 } }],
  ["in poor light", {}, { exposure: 0.1, noise: 9, defocus: 2.5 }],
  ["on striped cloth", { moduleSize: 2 }, { weave: "unevenly striped" }],
  ["on checked cloth", { moduleSize: 2 }, { weave: "checked" }],
])("reads a code that is %s", async (_, tag, scene) => {
  expect(await readTag(tag, scene)).toBe(EAN)
})

// Fat ink lets several bands slip in the same way, to the valid code 2747479434506.
test.each([
  { moduleSize: 2, inkSpread: 0.3, defocus: 1.3 },
  { moduleSize: 2, inkSpread: 0.4, defocus: 1.5 },
  { moduleSize: 1.8, inkSpread: 0.4, defocus: 1.2 },
])("isn't misled by a fit that slips off the bars for a few digits: %o", async ({ defocus, ...tag }) => {
  const text = "5701379434506"
  expect(await readTag({ ...tag, text }, { defocus, width: 260, height: 140 })).toBe(text)
})

describe("of two codes, takes the one nearest the centre", () => {
  test.each<[string, Partial<Tag>, Partial<Tag>]>([
    ["side by side", { x: 90 }, { x: -170 }],
    ["one above the other", { y: 35 }, { y: -95 }],
    ["one below the other", { y: -35 }, { y: 95 }],
    ["beside a larger one", { y: -50, moduleSize: 1.6, barHeight: 20 }, { y: 120, moduleSize: 4 }],
    ["beside a clearer one", { x: -60, angle: 1.3, ink: 0.35 }, { x: 180 }],
  ])("%s", async (_, near, far) => {
    const tags = [
      { moduleSize: 2, ...far, text: OTHER_EAN },
      { moduleSize: 2, ...near },
    ]
    expect(readBarcode(await pictureOf(tags, { width: 640, height: 480 }))).toBe(EAN)
  })
})

test("reads most generated garment tags, and none wrongly", async () => {
  const { right, wrong } = await readScenes(garmentScene, 50)
  expect(wrong).toEqual([])
  expect(right.length).toBeGreaterThanOrEqual(43)
})

test("reads no tag wrongly that is far out of focus", async () => {
  expect((await readScenes(outOfFocusScene, 10)).wrong).toEqual([])
})
