import { orderRoutes } from "@zwirn/contract/orders/routes"
import { lockOrder } from "@zwirn/server/modules/orders/reading"
import { shipOrder } from "@zwirn/server/modules/orders/shipping"
import { extractText } from "unpdf"
import { describe, expect, it } from "vitest"
import { addProduct } from "../../support/goods"
import { codesInPicture, firstPageOf } from "../../support/independentReader"
import {
  addCode,
  byCard,
  byDebit,
  deliveredOrder,
  placeOrder,
  readOrder,
  sendBack,
  tellWarehouse,
} from "../../support/orders"
import { addCustomer, ADDRESS } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile({ environment: { RETAILER_NAME: "Zwirn & Söhne GmbH" } })

const pdfOf = (customer, order, at = 0) =>
  shop.call(orderRoutes.document, { orderId: order.id, number: order.documents[at].number }, customer)
const textOf = async (pdf) => (await extractText(new Uint8Array(pdf))).text.join(" ").replace(/\s+/g, " ")
const qrCodeOn = async (pdf) => (await codesInPicture(await firstPageOf(pdf)))[0].text

describe("an invoice", () => {
  it("has what UStG §14 asks for, and a QR code that banking apps read", async () => {
    shop.clock.set("2027-03-01T10:00:00+01:00")
    const customer = await addCustomer(shop, { card: "active" })
    const order = await deliveredOrder(shop, customer, {
      items: [{ price: 1999, quantity: 3 }],
      code: await addCode(shop, { kind: "amount", value: 1000 }),
      address: { ...ADDRESS, name: "Şahin Łukasiewicz-Groß".normalize("NFD") },
    })
    const pdf = await pdfOf(customer, order)
    const text = await textOf(pdf)

    const required = [
      "Zwirn & Söhne GmbH · Garnweg 12 · 20095 Hamburg",
      "USt-IdNr. DE123456789",
      "Şahin Łukasiewicz-Groß Altmarkt 7 01067 Dresden",
      "Nummer RE-2027-000001 Datum 1. März 2027",
      "Lieferdatum 1. März 2027",
      "Alma Roth Wickelkleid 3 19,99 € 59,97 €",
      "Rabatt -10,00 €",
      "Gesamtbetrag 49,97 € Nettobetrag 41,99 € Umsatzsteuer 19 % 7,98 €",
      "49,97 € bis zum 15. März 2027",
    ]
    for (const part of required) expect(text).toContain(part)
    expect(await qrCodeOn(pdf)).toBe(
      `BCD\n002\n1\nSCT\nBANKDEFFXXX\nZwirn & Söhne GmbH\nDE36000000000000000000\nEUR49.97\n\n\n${order.number}`,
    )
  })

  it("goes out with the shipping mail, announces a debit, and is nobody else's to fetch", async () => {
    const [mara, stranger] = [await addCustomer(shop), await addCustomer(shop)]
    const order = await deliveredOrder(shop, mara, { payment: byDebit() })
    const mails = [await shop.mailbox.take(mara.email), await shop.mailbox.take(mara.email)]
    const { text, attachments } = mails.find(({ subject }) => subject.includes("unterwegs"))
    const [{ number }] = order.documents

    expect(attachments).toMatchObject([
      { filename: `${number}.pdf`, content: (await pdfOf(mara, order)).toString("base64") },
    ])
    expect(text).toMatch(/DHL 00340434161094042557[^]*Wir buchen 54,95.€ frühestens am[^]*M-\d+\nGläubiger-ID: DE98/)
    for (const { id } of [order, await deliveredOrder(shop, stranger)]) {
      expect((await shop.send(orderRoutes.document, { orderId: id, number }, stranger)).status).toBe(404)
    }
  })

  it("runs over several pages without losing a line, and spells out a script that its font lacks", async () => {
    const mara = await addCustomer(shop)
    const colours = Array.from({ length: 40 }, (_, count) => `Farbe${count}x`)
    const { variants } = await addProduct(shop, { variants: colours.map((colour) => ({ colour })) })
    const address = { ...ADDRESS, name: "Олена Nguyễn 李 Ελένη Παππά 👩🏽‍🦰" }
    const text = await textOf(
      await pdfOf(mara, await deliveredOrder(shop, mara, { items: variants, address, payment: byCard() })),
    )
    expect(text.match(/Farbe\d+x/g)).toEqual(colours)
    expect(text).toMatch(/Олена Nguyễn Li Eleni Pappa Altmarkt.*beglichen.*Seite 3 von 3/)
  })

  it("has a number without a gap, when many ship at once and one fails, and from 1 in Berlin's new year", async () => {
    shop.clock.set("2031-12-31T23:10:00Z")
    const mara = await addCustomer(shop)
    const orders = []
    while (orders.length < 6) orders.push(await placeOrder(shop, mara))
    const failing = shop.db.transaction(async (tx) => {
      await shipOrder(shop.context, tx, await lockOrder(tx, orders[0].id), shop.clock.now(), null)
      throw new Error("The process died")
    })
    await Promise.allSettled([failing, ...orders.map((order) => tellWarehouse(shop, "order.shipped", order))])

    const shipped = await Promise.all(orders.map((order) => readOrder(shop, mara, order)))
    expect(shipped.map(({ documents }) => documents[0].number).sort()).toEqual(
      orders.map((_, at) => `RE-2032-00000${at + 1}`),
    )
  })
})

it("a credit note names its invoice, in the customer's language", async () => {
  const customer = await addCustomer(shop, { language: "en" })
  const bought = await deliveredOrder(shop, customer, {
    items: [{ price: 6000 }, { price: 4000 }],
    code: await addCode(shop),
  })
  const order = await sendBack(shop, customer, bought, [0, 1])
  const text = await textOf(await pdfOf(customer, order, 1))
  expect(text).toContain(`Credit note This corrects invoice ${order.documents[0].number}`)
  expect(text).toContain("Subtotal -€40.00 Discount €4.00 Total -€36.00 Net amount -€30.25 VAT at 19% -€5.75")
})
