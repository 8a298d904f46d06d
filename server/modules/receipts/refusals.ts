import type { Text } from "@zwirn/contract/language"
import { CLAIM_DAYS, MAX_PHOTO_MEGABYTES, type ClaimRecord } from "@zwirn/contract/receipts/claim"
import { Refusal } from "#platform/http/refusal"

const about = (field: string, status: number, code: string, text: Text) => () =>
  new Refusal(status, code, text, { field })

export const cardRequired = () =>
  new Refusal(403, "card_required", {
    de: "Kassenbons können Sie nur mit einer Kundenkarte nachtragen.",
    en: "You need a customer card to enter a receipt.",
  })

export const unknownStore = about("storeId", 422, "unknown_store", {
  de: "Bitte wählen Sie eine unserer Filialen.",
  en: "Please choose one of our stores.",
})

export const inTheFuture = about("purchaseDate", 422, "purchase_in_future", {
  de: "Das Kaufdatum darf nicht in der Zukunft liegen.",
  en: "The purchase date can't be in the future.",
})

export const tooLongAgo = about("purchaseDate", 422, "purchase_too_old", {
  de: `Der Einkauf darf höchstens ${CLAIM_DAYS} Tage zurückliegen.`,
  en: `The purchase must be no more than ${CLAIM_DAYS} days ago.`,
})

export const duplicateReceipt = about("receiptNumber", 409, "duplicate_receipt", {
  de: "Dieser Kassenbon wurde bereits eingetragen.",
  en: "This receipt was already entered.",
})

export const photoTooLarge = about("photo", 413, "photo_too_large", {
  de: `Das Foto darf höchstens ${MAX_PHOTO_MEGABYTES} MB groß sein.`,
  en: `The photo may have at most ${MAX_PHOTO_MEGABYTES} MB.`,
})

export const damagedPhoto = about("photo", 422, "damaged_photo", {
  de: "Das Foto ist beschädigt. Bitte nehmen Sie es neu auf.",
  en: "The photo is damaged. Please take it again.",
})

export const ownClaim = () =>
  new Refusal(403, "own_claim", {
    de: "Über Ihren eigenen Kassenbon muss jemand anderes entscheiden.",
    en: "Someone else has to decide on your own receipt.",
  })

export function alreadyDecided(current: ClaimRecord) {
  const { decidedBy, status } = current
  return new Refusal(
    409,
    "already_decided",
    {
      de: `${decidedBy} hat diesen Kassenbon bereits ${status === "approved" ? "genehmigt" : "abgelehnt"}.`,
      en: `${decidedBy} has already ${status} this receipt.`,
    },
    { body: { current } },
  )
}
