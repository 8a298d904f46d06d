import { expect, test } from "vitest"
import { loadDyer } from "../../dev/demo/garments/dye"
import { colours } from "../../dev/demo/garments/fabrics/colours"
import { frame, pictureGround, rgb } from "../../dev/demo/garments/frame"
import { drawShape } from "../../dev/demo/garments/kit/drawShape"
import { readRender } from "../../dev/demo/garments/renders"
import { type ShapeName, shapes } from "../../dev/demo/garments/shapes"

const meanDifference = (left: Uint8Array, right: ArrayLike<number>) =>
  left.reduce((sum, value, index) => sum + Math.abs(value - (right[index] ?? 0)), 0) / left.length

test("every shape has its renders", async () => {
  for (const shape of Object.keys(shapes) as ShapeName[])
    expect((await readRender(shape)).white.length).toBe(frame.width * frame.height)
})

test("the drawing kit still draws what is committed", async () => {
  const [drawn, committed] = await Promise.all([drawShape(shapes.tShirt()), readRender("tShirt")])
  expect(meanDifference(drawn.white, committed.white)).toBeLessThan(0.5)
})

test("a picture shows the named colour on the picture ground", async () => {
  const dyer = await loadDyer("tShirt")
  const picture = await dyer.onGround({ weave: "smooth", print: "solid", colour: "Terrakotta" })
  const pixels = await picture.raw().toBuffer()
  const centre = (frame.width * (frame.height / 2) + frame.width / 2) * 3
  expect([...pixels.subarray(0, 3)]).toEqual(rgb(pictureGround))
  expect(meanDifference(pixels.subarray(centre, centre + 3), rgb(colours.Terrakotta))).toBeLessThan(12)
})
