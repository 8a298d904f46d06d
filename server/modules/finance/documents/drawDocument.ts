import { describeVariant } from "@zwirn/contract/catalogue/describeVariant"
import { formatMoney } from "@zwirn/contract/money"
import { formatIban } from "@zwirn/contract/payments/iban"
import { spellDay } from "@zwirn/contract/spellDay"
import { paymentAdvice } from "../paymentAdvice"
import type { DocumentContent } from "./content"
import { LEFT, openSheet, RIGHT, type Cell, type Sheet } from "./sheet"
import { wording } from "./wording"

const SIDE_COLUMN = 350
const QR_SIDE = 84

function drawHead(sheet: Sheet, content: DocumentContent) {
  const { seller, addressee, language, corrects } = content
  const words = wording[language]
  sheet.row({ text: "ZWIRN", size: 22, font: "bold", spacing: 5 })
  sheet.skip(4)
  sheet.stitch()

  sheet.moveTo(162)
  const facts = [
    [words.number, content.number],
    [words.issuedOn, spellDay(content.issuedOn, language)],
    [words.orderNumber, content.orderNumber],
    [words.shippedOn, spellDay(content.shippedOn, language)],
  ] as const
  for (const [label, value] of facts) {
    sheet.row({ text: label, from: SIDE_COLUMN, colour: "muted" }, { text: value, align: "right" })
  }

  sheet.moveTo(146)
  const sender = `${seller.name} · ${seller.street} · ${seller.postcode} ${seller.city}`
  sheet.row({ text: sender, to: 320, size: 7, colour: "muted" })
  sheet.skip(5)
  sheet.row({
    text: `${addressee.name}\n${addressee.street}\n${addressee.postcode} ${addressee.city}`,
    to: 320,
    size: 10.5,
  })

  sheet.skip(20, 270)
  sheet.row({ text: words[content.kind], size: 20, font: "bold" })
  sheet.row({ text: corrects ? words.corrects(corrects.number, spellDay(corrects.issuedOn, language)) : words.thanks })
  sheet.skip(20)
}

/** A credit note shows its amounts below zero. */
const moneyOn =
  ({ kind, language }: DocumentContent) =>
  (cents: number) =>
    formatMoney(kind === "credit_note" ? 0 - cents : cents, language)

const tableRow = (item: string, quantity: string, unitPrice: string, amount: string): Cell[] => [
  { text: item, to: SIDE_COLUMN - 10 },
  { text: quantity, to: 392, align: "right" },
  { text: unitPrice, to: 466, align: "right" },
  { text: amount, align: "right" },
]

function drawLines(sheet: Sheet, content: DocumentContent) {
  const { language } = content
  const words = wording[language]
  function drawHeadings() {
    const headings = tableRow(words.item, words.quantity, words.unitPrice, words.amount)
    sheet.row(...headings.map((cell): Cell => ({ ...cell, size: 8.5, font: "bold" })))
    sheet.skip(4)
    sheet.rule()
  }

  drawHeadings()
  for (const line of content.lines) {
    const amount = moneyOn(content)(line.unitPrice * line.quantity)
    const cells = tableRow(
      `${line.brand} ${line.name}`,
      String(line.quantity),
      formatMoney(line.unitPrice, language),
      amount,
    )
    const variant: Cell = { text: describeVariant(line, language), to: SIDE_COLUMN - 10, size: 8.5, colour: "muted" }
    if (sheet.makeRoom(sheet.heightOf(...cells) + sheet.heightOf(variant) + 10)) drawHeadings()
    sheet.skip(6)
    sheet.row(...cells)
    sheet.row(variant)
    sheet.skip(4)
    sheet.rule()
  }
}

function drawSums(sheet: Sheet, content: DocumentContent) {
  const { discount, shipping, total, vat } = content
  const words = wording[content.language]
  const sum = (label: string, cents: number, look?: Omit<Cell, "text">) =>
    sheet.row({ ...look, text: label, from: SIDE_COLUMN }, { ...look, text: moneyOn(content)(cents), align: "right" })

  sheet.makeRoom(110)
  sheet.skip(8)
  sum(words.subtotal, total - shipping + discount)
  if (discount > 0) sum(words.discount, -discount)
  if (shipping > 0 || content.kind === "invoice") sum(words.shipping, shipping)
  sheet.skip(4)
  sheet.rule(SIDE_COLUMN)
  sheet.skip(6)
  sum(words.total, total, { size: 11.5, font: "bold" })
  sum(words.net, total - vat, { size: 8.5, colour: "muted" })
  sum(words.vat(content.vatPercent), vat, { size: 8.5, colour: "muted" })
  sheet.skip(24)
}

function drawPayment(sheet: Sheet, { kind, payment, language }: DocumentContent) {
  const words = wording[language]
  sheet.makeRoom(payment ? QR_SIDE + 16 : 30)
  if (!payment) return sheet.row({ text: kind === "invoice" ? words.nothingToPay : words.refund })

  const { heading, lines } = paymentAdvice(payment.how, payment.open, language)
  if (payment.how.kind === "transfer") sheet.qrCode(payment.how.qrCode, QR_SIDE)
  sheet.row({ text: heading, font: "bold" })
  sheet.skip(4)
  sheet.row({ text: lines.join("\n"), to: RIGHT - QR_SIDE - 20 })
  sheet.skip(18)
  if (payment.how.kind === "transfer") sheet.row({ text: words.scan, align: "right", size: 6.5, colour: "muted" })
}

function drawFooter(sheet: Sheet, { seller, language, number }: DocumentContent, page: number, pages: number) {
  const words = wording[language]
  const small = (lines: string[], from: number, to: number): Cell => ({
    text: lines.join("\n"),
    from,
    to,
    size: 7,
    colour: "muted",
  })
  sheet.row({ ...small([`${number} · ${words.page(page, pages)}`], SIDE_COLUMN, RIGHT), align: "right" })
  sheet.skip(3)
  sheet.rule()
  sheet.skip(6)
  sheet.row(
    small([seller.name, `${seller.street}, ${seller.postcode} ${seller.city}`, seller.phone, seller.email], LEFT, 205),
    small([`${words.managers}: ${seller.managers}`, seller.register, `${words.vatId} ${seller.vatId}`], 213, 388),
    small([`IBAN ${formatIban(seller.iban)}`, `BIC ${seller.bic}`], 396, RIGHT),
  )
}

export function drawDocument(content: DocumentContent) {
  const { kind, number, language, seller } = content
  const sheet = openSheet({ title: `${wording[language][kind]} ${number}`, author: seller.name, language })
  drawHead(sheet, content)
  drawLines(sheet, content)
  drawSums(sheet, content)
  drawPayment(sheet, content)
  return sheet.finish((page, pages) => drawFooter(sheet, content, page, pages))
}
