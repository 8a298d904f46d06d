import { withCheckDigit } from "@zwirn/contract/ean"
import { fieldNames } from "@zwirn/contract/imports/fieldNames"
import { stringify } from "csv-stringify/sync"
import { expect, it } from "vitest"
import { shopPerFile } from "../../../support/shopPerFile"
import { staffAtConsole } from "../../imports/uploading"
import { asText, ODD_VALUES } from "./oddValues"

const shop = shopPerFile()

const ean = (row) => withCheckDigit(String(400_000_000_000 + row))

// Stock files have routes of their own, which the other test sends such cells to.
it.each([
  ["catalogue", "merchandiser", (row) => ({ gtin: ean(row), title: `Kleid ${row}`, price: "50", gender: "female" })],
  ["stores", "merchandiser", (row) => ({ store_code: `F${row}`, name: `Haus ${row}`, city: "Kiel", lat: 54, lng: 10 })],
  ["cards", "agent", (row) => ({ card_number: ean(row), birth_date: "1988-04-12" })],
])("an odd cell in any column of a %s file costs no more than its row", async (kind, role, soundRow) => {
  const columns = Object.keys(fieldNames[kind])
  const oddCells = columns.flatMap((column) => ODD_VALUES.map((odd) => ({ [column]: asText(odd) })))
  const rows = [{}, ...oddCells].map((cell, row) => ({ ...soundRow(row), ...cell }))

  const staff = await staffAtConsole(shop, role)
  const checked = await staff.dryRun(kind, stringify(rows, { header: true, columns }))
  expect(checked.fault).toBeNull()
  expect(await staff.apply(checked)).toMatchObject({ status: "applied", fault: null })
  expect(checked.accepted).toBeGreaterThan(0)
})
