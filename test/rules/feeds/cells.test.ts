import { plainText } from "@zwirn/server/modules/catalogue/import/html"
import { code, gtin, line, money } from "@zwirn/server/modules/feeds/cells"
import { quantityReader } from "@zwirn/server/modules/feeds/quantities"
import { RowFault } from "@zwirn/server/modules/feeds/row"
import * as fc from "fast-check"
import { expect, test } from "vitest"

function outcome(reader, cell) {
  try {
    return reader(cell)
  } catch (error) {
    if (error instanceof RowFault) return error.reason.code
    throw error
  }
}

test.each([
  ["4006381333931", "4006381333931"],
  ["'4006381333931", "4006381333931"],
  ['="4006381333931"', "4006381333931"],
  ["4 006381 333931", "4006381333931"],
  ["04006381333931", "4006381333931"],
  ["4006381333931.0", "4006381333931"],
  ["4.006.381.333.931,00", "4006381333931"],
  ["4.006381333931E+12", "4006381333931"],
  ["036000291452", "0036000291452"],
  ["36000291452", "0036000291452"],
  ["4,00638E+12", "ruined_number"],
  ["4E+12", "ruined_number"],
  ["4006380000000", "ruined_number"],
  ["4006381333932", "wrong_check_digit"],
  ["'58214", undefined],
  ["0000000000000", undefined],
  ["folgt", undefined],
])("the GTIN %s is %s", (cell, expected) => expect(outcome(gtin, cell)).toBe(expected))

test.each([
  ["12", 12],
  ["1.200", 1200],
  ["1,200", 1200],
  ["1 200", 1200],
  ["1.200,00", 1200],
  ["3.0", 3],
  ["100.0000", 100],
  ["0.000", 0],
  ["4 Stk.", 4],
  ["5,000 ST", "ambiguous_quantity"],
  ["5.000", "ambiguous_quantity"],
  ["5 000", 5000],
  ["1200,000", 1200],
  ["-5,000", 0],
  ["1.200,000", 1200],
  ["1,000.00", 1000],
  ["-2", 0],
  ["2-", 0],
  ["2,5", "not_a_quantity"],
  ["viele", "not_a_quantity"],
  ["4006381333931", "quantity_too_large"],
])("the quantity %s by itself is %s", (cell, expected) =>
  expect(outcome(quantityReader(";", [cell]), cell)).toBe(expected),
)

test.each([
  ["1.299,00 €", 129_900],
  ["1299.00 EUR", 129_900],
  ["149.00 USD", "other_currency"],
  ["1.299", "ambiguous_price"],
  ["-5", "not_a_price"],
])("the price %s is %s", (cell, expected) => expect(outcome(money, cell)).toBe(expected))

test("a code keeps its zeros and loses its guard", () => {
  expect(["'00710", "410.10", "1E5"].map(code)).toEqual(["00710", "410.10", "1E5"])
})

test("a line loses what can't be seen, and only an apostrophe that guards a formula", () => {
  const cells = ["Mu\u0308tze\u00a0\u200b Jo\n rot", "'90s Jeans", "'=Kleid", "x".repeat(21), "Rock,1,M\nRock"]
  expect(cells.map((cell) => outcome(line(20), cell))).toEqual([
    "Mütze Jo rot",
    "'90s Jeans",
    "=Kleid",
    "too_long",
    "swallowed_rows",
  ])
})

test("any cell gives a whole number that PostgreSQL can store, or a cause", () =>
  fc.assert(
    fc.property(
      fc.constantFrom(quantityReader(";", []), money),
      fc.string({ unit: fc.constantFrom(..."0123456789.,' -eE€") }),
      (reader, cell) => {
        const value = outcome(reader, cell)
        return typeof value === "string" || (Number.isInteger(value) && value >= 0 && value < 2 ** 31)
      },
    ),
    { numRuns: 3000 },
  ))

test.each([
  ["<p>Weich &amp; warm.</p>\n<ul>\n<li>Wolle</li><li>G&uuml;rtel</li></ul>", "Weich & warm.\nWolle\nGürtel"],
  ["<style>p{}</style>Eins<br>\nZwei<script>alert(1)</script>", "Eins\nZwei"],
  ["Länge < 80 cm\n\n• H&M &amp;amp; Co", "Länge < 80 cm\n\n• H&M & Co"],
])("the description %j shows as %j", (source, text) => expect(plainText(source)).toBe(text))
