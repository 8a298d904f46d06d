import { createHash } from "node:crypto"
import { MAX_MEGAPIXELS, MAX_PICTURE_BYTES, PICTURE_PATH, pictureLimits } from "@zwirn/contract/media/pictures"
import sharp from "sharp"
import { prepared, type Queryable } from "#platform/database/database"
import { Refusal } from "#platform/http/refusal"
import { inPixelTurn } from "./pixelWork"

const FORMATS = ["jpeg", "png", "webp", "gif", "tiff"]

const notAPicture = () =>
  new Refusal(422, "not_a_picture", {
    de: "Die Datei ist kein Bild im Format JPEG, PNG, WebP, AVIF, GIF oder TIFF.",
    en: "The file is not a picture in JPEG, PNG, WebP, AVIF, GIF or TIFF format.",
  })

export const pictureTooLarge = () => new Refusal(413, "picture_too_large", pictureLimits)

export interface CheckedPicture {
  hash: string
  /** Where it is served once it is saved. */
  path: string
  bytes: Uint8Array
}

/** Refuses whatever is not a raster image within the limits. */
export async function checkPicture(bytes: Uint8Array): Promise<CheckedPicture> {
  if (bytes.length > MAX_PICTURE_BYTES) throw pictureTooLarge()
  if (bytes.length === 0) throw notAPicture()
  const picture = sharp(bytes, { limitInputPixels: false })
  const refuse = () => Promise.reject(notAPicture())
  const { format, compression, width, height } = await picture.metadata().catch(refuse)
  // AVIF shares its container with HEIC, which sharp can't decode.
  const isAvif = compression === "av1"
  if (!FORMATS.includes(format) && !isAvif) throw notAPicture()
  if (width * height > MAX_MEGAPIXELS * 1e6) throw pictureTooLarge()
  // Of a damaged AVIF nothing at all can be shown, and its header doesn't tell.
  if (isAvif) await inPixelTurn(() => picture.resize(1, 1).raw().toBuffer()).catch(refuse)

  const hash = createHash("sha256").update(bytes).digest("hex").slice(0, 32)
  return { hash, path: PICTURE_PATH + hash, bytes }
}

const SAVE = prepared("INSERT INTO pictures (hash, bytes) VALUES ($1, $2) ON CONFLICT DO NOTHING")

export const savePicture = (db: Queryable, { hash, bytes }: CheckedPicture) => db.run(SAVE, [hash, bytes])

/** Gives the path under which the picture is served. */
export async function storePicture(db: Queryable, bytes: Uint8Array) {
  const picture = await checkPicture(bytes)
  await savePicture(db, picture)
  return picture.path
}

/** The SQL condition that `path`, an SQL expression, is that of a stored picture. */
export const isStoredPicture = (path: string) =>
  `(starts_with(${path}, '${PICTURE_PATH}')
    AND EXISTS (SELECT FROM pictures WHERE hash = substr(${path}, ${PICTURE_PATH.length + 1})))`

const UNKNOWN = `
  SELECT FROM unnest($1::text[]) source WHERE NOT starts_with(source, 'https://') AND NOT ${isStoredPicture("source")}`

/** Refuses whatever is neither a stored picture nor an https link. */
export async function requirePictures(db: Queryable, sources: string[]) {
  if (!(await db.first(UNKNOWN, [sources]))) return
  throw new Refusal(422, "unknown_picture", {
    de: "Ein Bild ist nicht gespeichert. Bitte laden Sie es hoch.",
    en: "A picture is not stored. Please upload it.",
  })
}
