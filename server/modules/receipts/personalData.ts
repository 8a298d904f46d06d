import type { PersonalData } from "#modules/accounts/personalData"
import { CLAIM } from "./claims"

export const receiptData: PersonalData = {
  async export({ db }, userId) {
    const claims = await db.all<{ photo: Buffer | null }>(
      `SELECT ${CLAIM}, r.photo FROM receipt_claims r WHERE r.user_id = $1 ORDER BY r.serial`,
      [userId],
    )
    const receiptClaims = claims.map(({ photo, ...claim }) => ({
      ...claim,
      photo: photo && `data:image/jpeg;base64,${photo.toString("base64")}`,
    }))
    return { receiptClaims }
  },
  erase: (_context, tx, userId) => tx.run("DELETE FROM receipt_claims WHERE user_id = $1", [userId]),
}
