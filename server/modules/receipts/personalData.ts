import { Readable } from "node:stream"
import type { Claim } from "@zwirn/contract/receipts/claim"
import type { PersonalData } from "#modules/accounts/personalData"
import type { Queryable } from "#platform/database/database"
import { CLAIM } from "./claims"
import { getPhoto } from "./photos"

/** One at a time, since a person's photos can be more than the process has memory for. */
async function* withPhotos(db: Queryable, userId: string, claims: Claim[]) {
  for (const claim of claims) {
    const photo = claim.hasPhoto ? await getPhoto(db, claim.id, userId) : null
    yield { ...claim, photo: photo && `data:${photo.mediaType};base64,${Buffer.from(photo.bytes).toString("base64")}` }
  }
}

export const receiptData: PersonalData = {
  async export({ db }, userId) {
    const claims = await db.all<Claim>(`SELECT ${CLAIM} FROM receipt_claims r WHERE r.user_id = $1 ORDER BY r.serial`, [
      userId,
    ])
    return { receiptClaims: Readable.from(withPhotos(db, userId, claims), { highWaterMark: 1 }) }
  },
  erase: (_context, tx, userId) => tx.run("DELETE FROM receipt_claims WHERE user_id = $1", [userId]),
}
