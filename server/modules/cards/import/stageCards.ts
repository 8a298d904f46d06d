import type { FieldOf } from "@zwirn/contract/imports/fieldNames"
import { readDate } from "@zwirn/contract/typedDate"
import { gtin, oneOf, yesOrNo } from "#modules/feeds/cells"
import type { Layout } from "#modules/feeds/columns"
import { refuseRepeats } from "#modules/feeds/repeats"
import { RowFault, type Row } from "#modules/feeds/row"
import type { Feed } from "#modules/feeds/runImport"
import { stage } from "#modules/feeds/staging"
import { berlinDay } from "#platform/berlinTime"
import { ambiguousDate, notABirthDate, notACardNumber, unknownStatus } from "./causes"

const fields: Record<Field, string> = {
  card_number:
    "kartennummer, karten nr, kundenkartennummer, card no, card nr, kundenkarte, karte, card, ean, barcode, nummer, number",
  birth_date: "geburtsdatum, date of birth, dob, birthday, geburtstag, geb datum, geb dat, geboren, geboren am, born",
  tier: "stufe, kartenstufe, kartentyp, kartenart, card type, level",
  status: "kartenstatus, card status",
  blocked: "gesperrt, sperre",
  active: "aktiv, gültig, valid",
}
export type Field = FieldOf<"cards">

export const layout: Layout<Field> = { fields, needs: [["card_number"]] }

function cardNumber(cell: string) {
  const number = gtin(cell)
  if (!number) throw new RowFault(notACardNumber(cell))
  return number
}

const tier = oneOf([
  ["standard", "standard, basis, basic, classic, normal"],
  ["premium", "premium, gold, platin, platinum, vip"],
])

const meansBlocked = oneOf([
  [false, "active, aktiv, valid, gültig, ok"],
  [true, "blocked, gesperrt, locked, inactive, inaktiv, invalid, ungültig, lost, verloren, cancelled, gekündigt"],
])

/** A status that isn't understood must never pass for "active". */
function refuseStatus(cell: string): never {
  throw new RowFault(unknownStatus(cell))
}

function statusOf(row: Row<Field>) {
  const verdicts = [
    ...row.readAll("status", (cell) => meansBlocked(cell) ?? refuseStatus(cell)),
    ...row.readAll("blocked", (cell) => meansBlocked(cell) ?? yesOrNo(cell) ?? refuseStatus(cell)),
    ...row.readAll("active", (cell) => meansBlocked(cell) ?? !(yesOrNo(cell) ?? refuseStatus(cell))),
  ]
  if (verdicts.length === 0) return undefined
  return verdicts.includes(true) ? "blocked" : "active"
}

const birthDate = (today: string) => (cell: string) => {
  const { dayFirst, monthFirst } = readDate(cell, today)
  const day = dayFirst ?? monthFirst
  if (!day || day > today) throw new RowFault(notABirthDate(cell))
  if (dayFirst === monthFirst) return { birth_date: day }
  if (dayFirst && monthFirst) return { birth_date: dayFirst, if_month_first: monthFirst, written: cell }
  return { birth_date: day, shows_month_first: !dayFirst }
}

const COLUMNS = {
  card_number: "text",
  refused: "boolean",
  tier: "text",
  status: "text",
  birth_date: "date",
  // For a date such as 04/12/1988, which can be read both ways.
  if_month_first: "date",
  written: "text",
  // For a date such as 04/30/1988, which can't.
  shows_month_first: "boolean",
}

/** A date that can be read both ways follows the file's other dates, if those agree. */
async function settleDateOrder({ tx, remarks }: Feed<Field>) {
  const [order, otherOrder] = await tx.all<{ monthFirst: boolean }>(
    `SELECT DISTINCT shows_month_first AS "monthFirst" FROM staged WHERE shows_month_first IS NOT NULL`,
  )
  if (!order || otherOrder) {
    const unsettled = "UPDATE staged SET refused = true WHERE written IS NOT NULL RETURNING row, 'birth_date', written"
    await remarks.refuseAll(unsettled, ambiguousDate)
  } else if (order.monthFirst) await tx.run("UPDATE staged SET birth_date = if_month_first WHERE written IS NOT NULL")
}

export async function stageCards(feed: Feed<Field>) {
  const readBirthDate = birthDate(berlinDay(feed.now))
  await stage(feed, COLUMNS, {
    read: (row) => ({
      refused: false,
      card_number: row.require("card_number", cardNumber),
      ...row.read("birth_date", readBirthDate),
      status: statusOf(row),
      tier: row.readKnown("tier", tier)[0],
    }),
    readRefused: (row) => ({ refused: true, card_number: row.readIfSound("card_number", gtin) }),
  })
  await settleDateOrder(feed)
  await refuseRepeats(feed, "card_number")
}
