import { MAX_PHOTO_MEGABYTES, PHOTO_PIXELS } from "@zwirn/contract/receipts/claim"
import type { FileAnswer } from "@zwirn/contract/route"
import sharp from "sharp"
import { checkPicture } from "#modules/media/pictures"
import { inPixelTurn } from "#modules/media/pixelWork"
import type { Queryable } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import { damagedPhoto, photoTooLarge } from "./refusals"

/** Keeps only the pixels, upright: sharp writes no EXIF data, so place, time and camera are gone. */
export async function cleanPhoto(base64: string) {
  const sent = Buffer.from(base64, "base64")
  if (sent.length > MAX_PHOTO_MEGABYTES * 1024 ** 2) throw photoTooLarge()
  const { bytes } = await checkPicture(sent)
  const cleaning = sharp(bytes, { autoOrient: true, failOn: "truncated" })
    .resize(PHOTO_PIXELS, PHOTO_PIXELS, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
  return inPixelTurn(() => cleaning.toBuffer()).catch(() => Promise.reject(damagedPhoto()))
}

/** With `ownerId`, another's photo is not found. */
export async function getPhoto(db: Queryable, claimId: string, ownerId: string | null): Promise<FileAnswer> {
  const claim = await db.first<{ photo: Buffer | null }>(
    "SELECT photo FROM receipt_claims WHERE id = $1 AND user_id = coalesce($2, user_id)",
    [claimId, ownerId],
  )
  if (!claim?.photo) throw notFound()
  return { mediaType: "image/jpeg", bytes: claim.photo }
}
