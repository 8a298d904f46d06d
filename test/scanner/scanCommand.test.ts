import { spawnSync } from "node:child_process"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { toBuffer } from "bwip-js/node"
import sharp from "sharp"
import { afterAll, expect, test } from "vitest"
import { EAN, pictureOf } from "./support"

const folder = await mkdtemp(join(tmpdir(), "zwirn-scan-"))
afterAll(() => rm(folder, { recursive: true }))

const { data, ...raw } = await pictureOf([{ angle: 0.1 }])
const photo = () => sharp(data, { raw })

async function scan(files: Record<string, Uint8Array | null>) {
  for (const [name, bytes] of Object.entries(files)) if (bytes) await writeFile(join(folder, name), bytes)
  const { stdout, stderr, status } = spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/scan/main.ts", ...Object.keys(files)],
    {
      cwd: join(import.meta.dirname, "../.."),
      env: { ...process.env, INIT_CWD: folder },
      encoding: "utf8",
    },
  )
  const linesOf = (text: string) => text.split("\n").filter(Boolean)
  return { rows: linesOf(stdout).map((line) => line.split("\t")), errors: linesOf(stderr), status }
}

const rowOf = (file: string, ean: string) => [file, ean, expect.stringMatching(/^\d+$/)]

test("reads JPEG and PNG of every kind and size", async () => {
  const files = {
    "turned.jpg": await photo().rotate(90).withMetadata({ orientation: 8 }).jpeg().toBuffer(),
    "cmyk.jpg": await photo().toColourspace("cmyk").jpeg().toBuffer(),
    "huge.jpg": await photo().resize(6000).jpeg().toBuffer(),
    "grey with alpha.png": await photo().toColourspace("b-w").ensureAlpha().png().toBuffer(),
    "16 bit.png": await photo().toColourspace("rgb16").png().toBuffer(),
    "16 bit grey.png": await photo().toColourspace("grey16").png().toBuffer(),
    "transparent, cropped to its bars.png": await toBuffer({ bcid: "ean13", text: EAN, scale: 3 }),
    "a pixel per module.png": await toBuffer({ bcid: "ean13", text: EAN, scale: 1, height: 8, paddingwidth: 8 }),
  }
  expect(await scan(files)).toEqual({ rows: Object.keys(files).map((file) => rowOf(file, EAN)), errors: [], status: 0 })
})

test("names each unreadable file, goes on, and fails", async () => {
  const result = await scan({
    "missing.jpg": null,
    "text.png": Buffer.from("no picture"),
    "dot.png": await photo().resize(1, 1).png().toBuffer(),
    "tag.jpg": await photo().jpeg().toBuffer(),
  })
  expect(result).toEqual({
    rows: [rowOf("dot.png", "-"), rowOf("tag.jpg", EAN)],
    errors: [expect.stringMatching(/^missing\.jpg: can't be read/), expect.stringMatching(/^text\.png: can't be read/)],
    status: 1,
  })
})
