import { describeVariant } from "@zwirn/contract/catalogue/describeVariant"
import type { Language } from "@zwirn/contract/language"
import { formatMoney } from "@zwirn/contract/money"
import type { Order } from "@zwirn/contract/orders/order"
import type { Amounts } from "#modules/finance/documents/content"
import { paymentAdvice } from "#modules/finance/paymentAdvice"
import type { OrderChange } from "#modules/orders/history"
import type { Block } from "#platform/mail/letter"
import type { Words } from "./wording"

/** What a letter is written from. */
export interface Occasion {
  order: Order
  change: OrderChange
  language: Language
  words: Words
}

export function goodsTable({ language, words }: Occasion, goods: Amounts, totalLabel: string): Block {
  const money = (cents: number) => formatMoney(cents, language)
  const extras = [
    { label: words.discount, cents: -goods.discount },
    { label: words.shipping, cents: goods.shipping },
  ]
  return {
    table: [
      ...goods.lines.map((line) => ({
        label: `${line.quantity} × ${line.brand} ${line.name}`,
        detail: describeVariant(line, language),
        amount: money(line.unitPrice * line.quantity),
      })),
      ...extras.filter(({ cents }) => cents !== 0).map(({ label, cents }) => ({ label, amount: money(cents) })),
      { label: totalLabel, amount: money(goods.total), strong: true },
    ],
  }
}

export const orderTable = (occasion: Occasion) =>
  goodsTable(occasion, { ...occasion.order, lines: occasion.order.items }, occasion.words.total)

/** Who still pays whom, and how. */
export function moneyStanding({ order, language, words }: Occasion): Block[] {
  const { howToPay, open, refundDue } = order.payment
  const blocks: Block[] = []
  if (howToPay) blocks.push(paymentAdvice(howToPay, open, language))
  if (refundDue > 0) blocks.push({ paragraph: words.refundFollows(formatMoney(refundDue, language)) })
  return blocks.length > 0 ? blocks : [{ paragraph: words.nothingToPay }]
}

/** A heading with those of its lines that there are, or nothing. */
export function section(heading: string, ...given: (string | null | undefined)[]): Block[] {
  const lines = given.filter((line) => typeof line === "string")
  return lines.length > 0 ? [{ heading, lines }] : []
}
