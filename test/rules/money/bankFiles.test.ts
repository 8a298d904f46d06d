import { debitsXml, refundsXml } from "@zwirn/server/modules/banking/pain"
import { XMLValidator } from "fast-xml-parser"
import { expect, test } from "vitest"
import { devSettings } from "../../../dev/server/devSettings"
import { readPain } from "../../api/banking/bank"
import { IBAN } from "../../support/orders"

const context = { settings: devSettings(), clock: { now: () => new Date(2027, 0, 5) }, secrets: { unseal: () => IBAN } }
const names = { holder: "Mara", payer: "Mara", mandateReference: "M-1", signedOn: "2026-03-29" }

test.each([
  [1, debitsXml],
  [2001, debitsXml],
  [2000, refundsXml],
])("a file of %i items has each once, and their number and sum in both its heads", async (count, write) => {
  const items = Array.from({ length: count }, (_, id) => ({ ...names, id, orderNumber: `Z-${id}`, amount: 1999 }))
  const xml = await write(context, "ZWIRN-1", items)
  const all = (name) => xml.match(new RegExp(`(?<=<${name}>)[^<]*`, "g"))

  expect(XMLValidator.validate(xml)).toBe(true)
  expect(readPain(xml).items.map(({ number }) => number)).toEqual(items.map(({ orderNumber }) => orderNumber))
  expect(all("NbOfTxs")).toEqual(Array(2).fill(String(count)))
  expect(all("CtrlSum").map((sum) => sum.replace(".", ""))).toEqual(Array(2).fill(String(count * 1999)))
  expect(new Set(all("InstrId")).size).toBe(count)
})
