import { returnRoutes } from "@zwirn/contract/returns/routes"
import { issueWaitingLabels } from "@zwirn/server/modules/returns/labels"
import { extractText, getDocumentProxy } from "unpdf"
import { expect, it } from "vitest"
import { codesInPicture, firstPageOf } from "../../support/independentReader"
import { deliveredOrder, readOrder, requestReturn, tellWarehouse } from "../../support/orders"
import { addCustomer, ADDRESS } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile({ environment: { LOG_LEVEL: "silent" } })

const setRange = (first, last) => void (shop.context.settings.RETURN_PARCEL_NUMBERS = { first, last })
const asItIs = async (customer, { orderId }) => (await readOrder(shop, customer, { id: orderId })).returns[0]

async function mailAbout({ email }, { code }) {
  for (;;) {
    const mail = await shop.mailbox.take(email)
    if (mail.text.includes(code)) return mail
  }
}

it("labelUrl gives a PDF whose codes can be read, until the return is decided, and the mail has it too", async () => {
  const mara = await addCustomer(shop)
  const name = "Şahin <b>Łukasiewicz-Groß</b>"
  const parcel = await requestReturn(shop, mara, await deliveredOrder(shop, mara, { address: { ...ADDRESS, name } }))
  const fetchAs = ({ token }) =>
    fetch(new URL(parcel.labelUrl, shop.url), {
      headers: { Authorization: `Bearer ${token}`, "Accept-Language": "en" },
    })

  const answer = await fetchAs(mara)
  expect(answer.headers.get("Content-Type")).toBe("application/pdf")
  const pdf = Buffer.from(await answer.arrayBuffer())
  const [text] = (await extractText(new Uint8Array(pdf))).text
  for (const part of [name, "01067 Dresden", "Zwirn Retouren", `Return ${parcel.code}`]) expect(text).toContain(part)
  expect(await codesInPicture(await firstPageOf(pdf))).toEqual(
    expect.arrayContaining([
      { format: "QRCode", text: parcel.label.dropOffCode },
      { format: "Code128", text: parcel.label.parcelNumber },
    ]),
  )
  expect((await mailAbout(mara, parcel)).attachments).toMatchObject([{ filename: `Zwirn-${parcel.code}.pdf` }])

  expect((await fetchAs(await addCustomer(shop))).status).toBe(404)
  await tellWarehouse(shop, "return.received", parcel)
  expect(await (await fetchAs(mara)).json()).toMatchObject({ code: "no_label" })
})

it.each([
  [
    "grows when it is spelled out",
    { name: "上海市浦东新区张江高科技园区".repeat(2), street: "杜塞尔多夫市中心国王大道".repeat(3) },
  ],
  ["has the widest letters", { name: "W".repeat(120), street: "M".repeat(120), city: "W".repeat(80) }],
  ["holds line separators", { name: "Mara\u2028c/o\u2029Vogel" }],
])("a sender that %s stays above the recipient", async (_kind, sender) => {
  const mara = await addCustomer(shop)
  const order = await deliveredOrder(shop, mara, { address: { ...ADDRESS, ...sender } })
  const pdf = await shop.call(returnRoutes.label, { returnId: (await requestReturn(shop, mara, order)).id }, mara)
  const page = await (await getDocumentProxy(new Uint8Array(pdf))).getPage(1)
  const lines = (await page.getTextContent()).items.filter(({ str }) => str.trim())
  const heading = lines.findIndex(({ str }) => str === "Empfänger")
  const [senderEnds, recipientBegins] = [lines[heading - 1], lines[heading]].map(({ transform }) => transform[5])
  expect(senderEnds - recipientBegins).toBeGreaterThan(22)
})

it("gives each number of the carrier's range once, and a return beyond it waits for the next range", async () => {
  setRange("00340434161094042557", "00340434161094042558")
  const mara = await addCustomer(shop)
  const orders = [await deliveredOrder(shop, mara), await deliveredOrder(shop, mara), await deliveredOrder(shop, mara)]
  const parcels = await Promise.all(orders.map((order) => requestReturn(shop, mara, order)))
  expect(parcels.map(({ label, status }) => label?.parcelNumber ?? status).sort()).toEqual([
    "00340434161094042557",
    "00340434161094042558",
    "requested",
  ])

  const waiting = parcels.find(({ label }) => !label)
  expect((await mailAbout(mara, waiting)).text).toContain("gerade nicht erstellen")
  expect((await shop.send(returnRoutes.label, { returnId: waiting.id }, mara)).status).toBe(409)
  await issueWaitingLabels(shop.context)
  expect(await asItIs(mara, waiting)).toMatchObject({ status: "requested", refund: { total: 5495 } })

  setRange("7000000000", "7000000009")
  await Promise.all([issueWaitingLabels(shop.context), issueWaitingLabels(shop.context)])
  expect(await asItIs(mara, waiting)).toMatchObject({ status: "label_issued", label: { parcelNumber: "7000000000" } })
  expect((await mailAbout(mara, waiting)).attachments).toHaveLength(1)
})

it("a parcel that was sent without waiting for its label is credited all the same", async () => {
  setRange("8000000000", "8000000000")
  const mara = await addCustomer(shop)
  await requestReturn(shop, mara, await deliveredOrder(shop, mara))
  const { id: orderId } = await deliveredOrder(shop, mara)
  const [parcel] = (await shop.call(returnRoutes.withdraw, { orderId }, mara)).returns
  expect(parcel.status).toBe("requested")

  await tellWarehouse(shop, "return.received", parcel)
  expect(await asItIs(mara, parcel)).toMatchObject({ status: "refunded", refund: { total: 5495 } })
})
