import { legalPageNames, legalRoutes } from "@zwirn/contract/legal/routes"
import { expect, it } from "vitest"
import { shopPerFile } from "../../support/shopPerFile"

const retailer = {
  RETAILER_NAME: "Faden & Söhne KG",
  RETAILER_STREET: "Spulengasse 3",
  RETAILER_POSTCODE: "01067",
  RETAILER_CITY: "Dresden",
  RETAILER_EMAIL: "hilfe@faden.example",
  RETAILER_PHONE: "0800 123 45 67",
  RETAILER_MANAGERS: "Ida Faden",
  RETAILER_REGISTER: "Amtsgericht Dresden, HRA 4711",
  RETAILER_VAT_ID: "DE136695976",
}
const shop = shopPerFile({
  environment: {
    ...retailer,
    RETAILER_PRIVACY_OFFICER: "dsb@faden.example",
    RETURN_CITY: "Pirna",
    SHIPPING_FEE: "3,50",
    DELIVERY_DAYS: "1-3",
  },
})

const read = async (page, language = "de") => JSON.stringify(await shop.call(legalRoutes.page, { page }, { language }))

it.each(legalPageNames)("%s needs no account, and names this retailer in both languages", async (page) => {
  const [german, english] = [await read(page), await read(page, "en")]
  expect(german).not.toBe(english)
  for (const text of [german, english]) {
    expect(text).toContain(retailer.RETAILER_NAME)
    expect(text).toContain(retailer.RETAILER_EMAIL)
    expect(text).not.toMatch(/undefined|\[object|Zwirn Mode|Hamburg/)
  }
})

it("the imprint has all of the retailer's details", async () => {
  const text = await read("imprint")
  expect(Object.values(retailer).filter((detail) => !text.includes(detail))).toEqual([])
})

it("the terms have the shop's shipping fee and delivery time, and the privacy page its officer", async () => {
  expect(await read("terms")).toMatch(/3,50\s€.*1 bis 3 Werktagen/)
  expect(await read("privacy")).toContain("dsb@faden.example")
})

it("the withdrawal notice says where statement and goods go, and its form has every field", async () => {
  const { sections } = await shop.call(legalRoutes.page, { page: "withdrawal" })
  const [, how, consequences, form] = sections.map(({ paragraphs }) => paragraphs.join("\n"))
  expect(how).toMatch(/„Vertrag widerrufen“.*Inhalt.*Tag und Uhrzeit.*Spulengasse 3.*0800 123 45 67/s)
  expect(consequences).toMatch(/Lieferkosten.*Kosten der Rücksendung.*Zwirn Retouren.*Wertverlust/s)
  expect(form).toMatch(/An:\nFaden.*Ich.*Wir.*Waren.*Bestellung.*Name.*Anschrift.*Unterschrift.*Datum.*streichen/s)
})
