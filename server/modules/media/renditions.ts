import sharp from "sharp"
import { prepared, type Queryable } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import { inPixelTurn } from "./pixelWork"

export const RENDITION_TYPE = "image/webp"
const TALLEST_SHAPE = 4

const RENDITION = prepared("SELECT bytes FROM picture_renditions WHERE hash = $1 AND width = $2")

async function render(db: Queryable, hash: string, width: number) {
  const original = await db.first<{ bytes: Buffer }>("SELECT bytes FROM pictures WHERE hash = $1", [hash])
  if (!original) throw notFound()

  // Only the header was checked on arrival, so a damaged picture shows as far as it goes. sharp drops all metadata.
  const bytes = await sharp(original.bytes, { failOn: "none", autoOrient: true })
    .resize({ width, height: width * TALLEST_SHAPE, fit: "inside", withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer()
  await db.run("INSERT INTO picture_renditions (hash, width, bytes) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING", [
    hash,
    width,
    bytes,
  ])
  return bytes
}

/** Gives a picture in a width, which is made once, however many ask for it at the same time. */
export function createRenditions() {
  const underWay = new Map<string, Promise<Buffer>>()

  function renderOnce(db: Queryable, hash: string, width: number) {
    const key = `${hash}/${width}`
    const rendition =
      underWay.get(key) ?? inPixelTurn(() => render(db, hash, width)).finally(() => underWay.delete(key))
    underWay.set(key, rendition)
    return rendition
  }

  return async (db: Queryable, hash: string, width: number) =>
    (await db.first<{ bytes: Buffer }>(RENDITION, [hash, width]))?.bytes ?? renderOnce(db, hash, width)
}
