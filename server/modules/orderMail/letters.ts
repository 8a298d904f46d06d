import { formatMoney } from "@zwirn/contract/money"
import type { OrderEventKind } from "@zwirn/contract/orders/order"
import { isAwaited } from "@zwirn/contract/returns/return"
import { spellDay } from "@zwirn/contract/spellDay"
import { berlinClock } from "@zwirn/contract/stores/berlinCalendar"
import { returnIn } from "#modules/orders/reading"
import { returnedGoods } from "#modules/returns/returnedGoods"
import type { Block } from "#platform/mail/letter"
import { goodsTable, moneyStanding, orderTable, section, type Occasion } from "./blocks"

export interface Draft {
  subject: string
  title: string
  /** Follows the greeting. */
  opening: string
  blocks: Block[]
  /** `document` is the invoice or, for a return, its credit note. */
  attach?: "document" | "terms" | "label"
}

type Writer = (occasion: Occasion) => Draft | undefined

const amountOf = ({ change, language }: Occasion) => formatMoney(change.amount ?? 0, language)

const confirmed: Writer = (occasion) => {
  const { words } = occasion
  const { address, payment, deliveryDays } = occasion.order
  return {
    ...words.confirmed,
    opening: words.confirmed.opening(deliveryDays.min, deliveryDays.max),
    blocks: [
      orderTable(occasion),
      ...section(words.address, address.name, address.street, `${address.postcode} ${address.city}`),
      ...section(words.payment, payment.name, payment.description),
      { paragraph: words.confirmed.returns },
    ],
    attach: "terms",
  }
}

const shipped: Writer = (occasion) => {
  const { words } = occasion
  const { carrier, number, url } = occasion.order.tracking ?? {}
  const tracking = section(words.tracking, carrier ? `${carrier} ${number}` : number, url)
  return {
    ...words.shipped,
    blocks: [...tracking, orderTable(occasion), ...moneyStanding(occasion)],
    attach: "document",
  }
}

const cancelled: Writer = (occasion) => {
  const { order, words } = occasion
  // The withdrawal's own letter says it all.
  if (order.withdrawnAt) return undefined
  const { failure } = order.payment
  const why = failure ? [{ paragraph: `${failure} ${words.cancelled.backInCart}` }] : []
  return { ...words.cancelled, blocks: [...why, orderTable(occasion), ...moneyStanding(occasion)] }
}

// BGB §356a asks for the statement's content, with its date and time.
const withdrawn: Writer = (occasion) => {
  const { order, words, language } = occasion
  if (!order.withdrawnAt) return undefined
  const { day, time } = berlinClock(new Date(order.withdrawnAt))
  const next = order.status === "cancelled" ? moneyStanding(occasion) : [{ paragraph: words.withdrawn.sendBack }]
  const opening = words.withdrawn.opening(spellDay(day, language), time)
  return { ...words.withdrawn, opening, blocks: [orderTable(occasion), ...next] }
}

const returnRequested: Writer = (occasion) => {
  const { order, change, words } = occasion
  const requested = returnIn(order, change.returnId)
  const { code, label, status } = requested
  // The warehouse was quicker than the mail.
  if (!isAwaited(status)) return undefined
  return {
    ...words.returnRequested,
    opening: words.returnRequested[label ? "opening" : "labelFollows"](code),
    blocks: [
      goodsTable(occasion, returnedGoods(order, requested), words.returnRequested.total),
      ...section(words.tracking, label && `${label.carrier} ${label.parcelNumber}`),
    ],
    attach: label ? "label" : undefined,
  }
}

const returnReceived: Writer = (occasion) => {
  const { order, change, words } = occasion
  const received = returnIn(order, change.returnId)
  const isComplete = received.items.every(({ qty, acceptedQty }) => acceptedQty === qty)
  return {
    ...words.returnReceived,
    opening: words.returnReceived.opening(received.code),
    blocks: [
      goodsTable(occasion, returnedGoods(order, received), words.returnReceived.total),
      ...(isComplete ? [] : [{ paragraph: words.returnReceived.incomplete }]),
      ...section(words.note, received.note),
      ...moneyStanding(occasion),
    ],
    attach: "document",
  }
}

const returnRejected: Writer = ({ order, change, words }) => {
  const { code, note } = returnIn(order, change.returnId)
  return { ...words.returnRejected, opening: words.returnRejected.opening(code), blocks: section(words.note, note) }
}

const refunded: Writer = (occasion) => {
  const words = occasion.words.refunded
  return { ...words, opening: words.opening(amountOf(occasion)), blocks: [] }
}

const moneyTakenBack =
  (letter: "debitReturned" | "transferReversed"): Writer =>
  (occasion) => {
    const words = occasion.words[letter]
    return { ...words, opening: words.opening(amountOf(occasion)), blocks: moneyStanding(occasion) }
  }

/** The events that are worth a mail. */
export const writers: Partial<Record<OrderEventKind, Writer>> = {
  paid: confirmed,
  shipped,
  cancelled,
  expired: cancelled,
  payment_declined: cancelled,
  withdrawn,
  return_requested: returnRequested,
  return_received: returnReceived,
  return_rejected: returnRejected,
  refunded,
  debit_returned: moneyTakenBack("debitReturned"),
  transfer_reversed: moneyTakenBack("transferReversed"),
}
