import { RETURN_DAYS } from "@zwirn/contract/orders/order"
import type { ReturnStatus } from "@zwirn/contract/returns/return"
import { Refusal } from "#platform/http/refusal"

export const notDelivered = () =>
  new Refusal(409, "not_delivered", {
    de: "Sie können Artikel zurücksenden, sobald die Bestellung zugestellt ist.",
    en: "You can return items once the order has been delivered.",
  })

export const windowClosed = () =>
  new Refusal(409, "return_window_closed", {
    de: `Die Rückgabefrist von ${RETURN_DAYS} Tagen ist abgelaufen.`,
    en: `The ${RETURN_DAYS} days for returns are over.`,
  })

export const notReturnable = () =>
  new Refusal(409, "not_returnable", {
    de: "Mindestens ein Artikel ist schon zur Rücksendung angemeldet oder gehört nicht zu dieser Bestellung.",
    en: "At least one item is already in a return, or is not part of this order.",
  })

export const nothingToWithdraw = () =>
  new Refusal(409, "nothing_to_withdraw", {
    de: "Diese Bestellung ist bereits storniert oder vollständig zurückgegeben.",
    en: "This order has already been cancelled or returned in full.",
  })

const labelFollows = {
  de: "Das Etikett ist noch nicht fertig. Wir senden es Ihnen per E-Mail.",
  en: "The label is not ready yet. We will send it to you by e-mail.",
}
const labelSpent = {
  de: "Diese Rücksendung ist abgeschlossen. Ihr Etikett gilt nicht mehr.",
  en: "This return is finished. Its label is no longer valid.",
}

export const noLabel = (status: ReturnStatus) =>
  new Refusal(409, "no_label", status === "requested" ? labelFollows : labelSpent)

export const decidedOtherwise = (code: string) =>
  new Refusal(409, "return_decided", {
    de: `Über die Rücksendung ${code} wurde bereits anders entschieden.`,
    en: `Return ${code} has already been decided the other way.`,
  })

export const notAsAnnounced = (code: string) =>
  new Refusal(
    422,
    "not_as_announced",
    {
      de: `Bitte nennen Sie mindestens ein Teil, und nur solche, die mit ${code} angemeldet sind.`,
      en: `Please name at least one piece, and only those that were announced with ${code}.`,
    },
    { field: "data.items" },
  )
