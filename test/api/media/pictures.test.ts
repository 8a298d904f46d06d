import { mediaRoutes } from "@zwirn/contract/media/routes"
import { storePicture } from "@zwirn/server/modules/media/pictures"
import { symlinkSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import sharp from "sharp"
import { expect, test } from "vitest"
import { brief, feedOf, fileWith, importingShop } from "../imports/importing"

const shop = importingShop()

const drawing = (background, width = 600, height = 800) => sharp({ create: { width, height, channels: 3, background } })
const served = (path, width) => shop.send(mediaRoutes.picture, { hash: basename(path), width })

test("a picture is stored once, and served upright, without EXIF, in the next width up", async () => {
  const photo = await drawing("red", 800, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Mara" } })
    .jpeg()
    .toBuffer()
  const path = await storePicture(shop.db, photo)
  expect(await storePicture(shop.db, photo)).toBe(path)

  const answers = await Promise.all([300, 320, 300, 5000].map((width) => served(path, width)))
  const [small, , , large] = await Promise.all(answers.map(({ body }) => sharp(body).metadata()))
  expect([small.width, small.height, small.exif, large.width]).toEqual([320, 427, undefined, 600])
  expect(answers[0].headers.get("Cache-Control")).toContain("immutable")
  expect(await shop.db.all("SELECT width FROM picture_renditions ORDER BY 1")).toEqual([
    { width: 320 },
    { width: 1600 },
  ])
})

test("an unknown picture is not found, and a damaged one shows as far as it goes", async () => {
  expect((await served("0".repeat(32))).status).toBe(404)
  const half = (await drawing("red").jpeg().toBuffer()).subarray(0, 1500)
  expect((await served(await storePicture(shop.db, half))).status).toBe(200)
})

test("only raster images within the limits are stored", async () => {
  const refusal = (bytes) => storePicture(shop.db, Buffer.from(bytes)).catch(({ code }) => code)
  expect(await refusal('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toBe("not_a_picture")
  expect(await refusal("Guten Tag")).toBe("not_a_picture")
  expect(await refusal("")).toBe("not_a_picture")
  const avif = await drawing("red", 60, 80).avif().toBuffer()
  expect(await refusal(avif.subarray(0, -10))).toBe("not_a_picture")
  expect((await served(await storePicture(shop.db, avif))).status).toBe(200)
  expect(await refusal(Buffer.alloc(21 * 1024 ** 2))).toBe("picture_too_large")

  const vast = await drawing("red").jpeg().toBuffer()
  const frameHeader = vast.indexOf(Buffer.from([0xff, 0xc0]))
  vast.fill(0x30, frameHeader + 5, frameHeader + 9)
  expect(await refusal(vast)).toBe("picture_too_large")
})

test("a feed's pictures come from its folder and nowhere else, and a link stays a link", async () => {
  const outside = fileWith(await drawing("blue").png().toBuffer(), "private.png")
  const inside = fileWith(await drawing("green").png().toBuffer(), "feed/bilder/vorn.png")
  symlinkSync(outside, join(dirname(inside), "link.png"))
  const path = feedOf(
    `title;price;image_link;additional_image_link
     A;1;bilder\\vorn.png;bilder/fehlt.png, bilder/vorn.png, http://b.example/hinten 2.jpg
     B;1;../private.png;
     C;1;${outside};
     D;1;bilder/link.png;
     E;1;products.csv;`,
    "feed/products.csv",
  )

  await shop.catalogue("", { path, dryRun: true })
  expect(await shop.db.run("SELECT FROM pictures")).toBe(0)

  const { accepted, warnings } = await shop.catalogue("", { path })
  expect([accepted, ...brief(warnings).filter((warning) => warning.includes("picture"))]).toEqual([
    5,
    "2 additional_image_link missing_picture",
    "3 image_link missing_picture",
    "4 image_link missing_picture",
    "5 image_link missing_picture",
    "6 image_link not_a_picture",
  ])
  const [images, ...others] = await shop.variants("c.images")
  expect([images, others.flat()]).toEqual([
    [expect.stringMatching(/^\/pictures\//), "https://b.example/hinten%202.jpg"],
    [],
  ])
  expect((await served(images[0])).status).toBe(200)
  expect(await shop.db.run("SELECT FROM pictures")).toBe(1)

  await shop.catalogue(`title;image_link\nA;https://b.example/neu.jpg\nB;${images[0]}`)
  expect((await shop.variants("c.images")).slice(0, 2)).toEqual([["https://b.example/neu.jpg", images[1]], [images[0]]])
})
