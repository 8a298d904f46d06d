import { afterEach, beforeEach, expect, it, jest } from "@jest/globals"
import { encode } from "jpeg-js"
import { phone } from "@/adapters/phone"
import { readLabel } from "@/features/scanner/readLabel"
import { aimIn, cutsOf } from "@/lib/photoCuts"
import { variant } from "../stand-in/samples"
import { labelAt, paint } from "./support/label"

// The native side: a picture is a size and a grey for each place, and whatever is handed out is kept track of.
const mockFiles = new Map()
const held = new Set()
let savedPixels, failing

function hold(object) {
  held.add(object)
  return Object.assign(object, { release: () => expect(held.delete(object)).toBe(true) })
}

function mockReach(step) {
  if (failing === step) throw new Error(`${step} failed`)
}

const imageRef = (picture) =>
  hold({
    ...picture,
    async saveAsync({ compress }) {
      mockReach("save")
      const uri = `file:///cache/${savedPixels.push(picture.width * picture.height)}.jpg`
      mockFiles.set(uri, encode(paint(picture, picture.greyAt), compress * 100).data)
      return { uri }
    },
  })

function mockManipulate(source) {
  expect(held.has(source) || mockFiles.has(source)).toBe(true)
  let picture = mockFiles.get(source) ?? source
  function show({ width, height }, { originX = 0, originY = 0, step = 1 }) {
    const { greyAt } = picture
    picture = { width, height, greyAt: (x, y) => greyAt(originX + x * step, originY + y * step) }
    return context
  }
  const context = hold({
    crop: (area) => show(area, area),
    resize: (size) => show(size, { step: picture.width / size.width }),
    renderAsync: async () => mockReach("render") ?? imageRef(picture),
  })
  return context
}

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: (source) => mockManipulate(source) },
  SaveFormat: { JPEG: "jpeg" },
}))
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({
    bytes: async () => mockReach("read") ?? mockFiles.get(uri),
    delete: () => mockFiles.delete(uri),
  })),
}))

const SENSOR = { width: 3024, height: 4032 }
const aim = aimIn({ width: 390, height: 844 })

const shoot = (greyAt) => imageRef({ ...SENSOR, greyAt })
function pick(greyAt) {
  mockFiles.set("file:///cache/picked.jpg", { ...SENSOR, greyAt })
  return "file:///cache/picked.jpg"
}
const read = (photo, photoAim, { signal } = new AbortController()) =>
  phone.photoReader.consume(photo, (opened) => readLabel(opened, cutsOf(opened, photoAim), signal))
const unpacked = () => savedPixels.reduce((sum, pixels) => sum + pixels, 0)
const [frame, surroundings] = cutsOf(SENSOR, aim).map(({ size }) => size.width * size.height)

beforeEach(() => void ([savedPixels, failing] = [[], undefined]))
afterEach(() => expect({ files: [...mockFiles.keys()], bitmaps: held.size }).toEqual({ files: [], bitmaps: 0 }))

it("reads a code in the guide frame from that part alone, in small bands", async () => {
  expect(await read(shoot(labelAt(1512, 2016, 9)), aim)).toEqual({ ean: variant.ean })
  expect(unpacked()).toBe(frame)
  expect(Math.max(...savedPixels)).toBeLessThan(80_000)
})

it("widens its search for a code beside the frame", async () => {
  expect(await read(shoot(labelAt(1512, 2900, 9)), aim)).toEqual({ ean: variant.ean })
  expect(unpacked()).toBe(frame + surroundings)
})

it("searches all of a photo from the gallery", async () => {
  expect(await read(pick(labelAt(1000, 500, 16)))).toEqual({ ean: variant.ean })
})

it("unpacks nothing once the shopper has left", async () => {
  const attempt = new AbortController()
  attempt.abort()
  expect(await read(shoot(labelAt(1512, 2016, 9)), aim, attempt)).toMatchObject({ ean: null })
  expect(unpacked()).toBe(0)
})

it.each(["render", "save", "read"])("leaves no photo behind when the phone fails to %s", async (step) => {
  failing = step
  await expect(
    read(
      shoot(() => 0),
      aim,
    ),
  ).rejects.toThrow(`${step} failed`)
  await expect(read(pick(() => 0))).rejects.toThrow(`${step} failed`)
})
