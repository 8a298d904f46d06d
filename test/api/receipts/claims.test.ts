import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { receiptData } from "@zwirn/server/modules/receipts/personalData"
import { randomBytes, randomUUID } from "node:crypto"
import sharp from "sharp"
import { describe, expect, test } from "vitest"
import { addStore, photoOfReceipt, receipt } from "../../support/cards"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const addHolder = () => addCustomer(shop, { card: "active", language: "en" })
const submit = async (person, more) => shop.send(receiptRoutes.submit, await receipt(shop, more), person)
const claimsOf = (person, cursor) => shop.call(receiptRoutes.mine, { cursor }, person)

test("only the holder of an active card can claim", async () => {
  expect((await submit(await addCustomer(shop))).body.code).toBe("card_required")
  expect((await submit(await addCustomer(shop, { card: "blocked" }))).body.code).toBe("card_blocked")
  expect(await submit(await addHolder())).toMatchObject({ status: 201, body: { status: "submitted", amount: 4990 } })
})

test("`ab-0012 34` duplicates `AB001234` in the same store, whoever sends it", async () => {
  const [mara, jonas, { id: storeId }] = [await addHolder(), await addHolder(), await addStore(shop)]
  await submit(mara, { storeId, receiptNumber: "AB001234" })

  for (const person of [mara, jonas]) {
    for (const receiptNumber of ["ab-0012 34", "AB–0012\u00a034\u200b", "ＡＢ001234"]) {
      const { status, body } = await submit(person, { storeId, receiptNumber })
      expect([status, body.message]).toEqual([409, "This receipt was already entered."])
    }
  }
  expect((await submit(jonas, { receiptNumber: "AB001234" })).status).toBe(201)
})

test("a receipt stays entered when its claim goes with an erased account", async () => {
  const [mara, entry] = [await addHolder(), await receipt(shop)]
  await submit(mara, entry)
  await shop.db.transaction((tx) => receiptData.erase(shop.context, tx, mara.id))
  expect((await submit(await addHolder(), entry)).body.code).toBe("duplicate_receipt")
})

test("one of several sendings at once counts", async () => {
  const [mara, entry] = [await addHolder(), await receipt(shop)]
  const answers = await Promise.all([1, 2, 3, 4].map(() => submit(mara, entry)))
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409])
})

test.each([
  ["2027-04-02", "purchase_in_future"],
  ["2027-04-01", undefined],
  ["2027-01-01", undefined],
  ["2026-12-31", "purchase_too_old"],
])("just after midnight on 1 April in Berlin, a purchase of %s is refused as %s", async (purchaseDate, code) => {
  shop.clock.set("2027-03-31T22:30:00Z")
  expect((await submit(await addHolder(), { purchaseDate })).body.code).toBe(code)
})

test("names the field of a wrong store, amount, number or date", async () => {
  const mara = await addHolder()
  const closed = await addStore(shop, { closed: true })
  const wrong = {
    storeId: [randomUUID(), closed.id],
    amount: [0, -1, 49.9, 2 ** 31],
    receiptNumber: ["", " - ", "4\u00007", "7".repeat(41)],
    purchaseDate: ["2027-02-30", "0000-01-01"],
  }
  for (const [field, values] of Object.entries(wrong)) {
    for (const value of values) {
      const { status, body } = await submit(mara, { [field]: value })
      expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
    }
  }
  expect((await claimsOf(mara)).items).toEqual([])
})

test("lists a customer's own claims, newest first, and stops a flood", async () => {
  const mara = await addHolder()
  await submit(await addHolder())
  for (let amount = 1; amount <= 30; amount++) await submit(mara, { amount })
  expect((await submit(mara)).status).toBe(429)
  await shop.db.run("DELETE FROM attempt_counters")
  await submit(mara, { amount: 31 })

  const first = await claimsOf(mara)
  await submit(mara)

  expect([first.waiting, first.items[0].amount, first.items.at(-1).amount]).toEqual([31, 31, 2])
  expect(await claimsOf(mara, first.nextCursor)).toMatchObject({ items: [{ amount: 1 }], nextCursor: null })
})

describe("a photo", () => {
  test("is stored upright and smaller, without its EXIF data", async () => {
    const [mara, photo] = [await addHolder(), await photoOfReceipt(3000, 1500)]
    expect(Buffer.from(photo, "base64").includes("Telltale")).toBe(true)
    const { body: claim } = await submit(mara, { photo })

    const stored = await shop.call(receiptRoutes.photo, { claimId: claim.id }, mara)

    const { width, height, exif, xmp } = await sharp(stored).metadata()
    expect([claim.hasPhoto, width, height, exif, xmp]).toEqual([true, 1000, 2000, undefined, undefined])
    expect(stored.includes("Telltale")).toBe(false)
  })

  test("is visible to its owner and to agents only", async () => {
    const { id: claimId } = (await submit(await addHolder(), { photo: await photoOfReceipt() })).body
    const others = [{}, await addHolder(), await addCustomer(shop, { role: "merchandiser" })]
    const statuses = (route) => Promise.all(others.map(async (as) => (await shop.send(route, { claimId }, as)).status))

    expect(await statuses(receiptRoutes.photo)).toEqual([401, 404, 404])
    expect(await statuses(receiptRoutes.recordPhoto)).toEqual([401, 403, 403])
    const seen = await shop.send(receiptRoutes.recordPhoto, { claimId }, await addCustomer(shop, { role: "agent" }))
    expect([seen.status, seen.headers.get("Cache-Control")]).toEqual([200, "no-store"])
    expect(await shop.db.all("SELECT hash FROM pictures")).toEqual([])
  })

  test("is refused with its cause if it is too large, no picture or cut off, and the receipt stays free", async () => {
    const [mara, entry] = [await addHolder(), await receipt(shop)]
    const raw = { width: 300, height: 300, channels: 3 }
    const whole = await sharp(randomBytes(270_000), { raw }).jpeg().toBuffer()
    const uploads = [
      ["photo_too_large", Buffer.alloc(5 * 1024 ** 2 + 1)],
      ["too_large", Buffer.alloc(8 * 1024 ** 2)],
      ["not_a_picture", Buffer.from("%PDF-1.7")],
      ["not_a_picture", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
      ["damaged_photo", whole.subarray(0, whole.length / 2)],
    ]

    for (const [code, bytes] of uploads) {
      expect((await submit(mara, { ...entry, photo: bytes.toString("base64") })).body.code).toBe(code)
    }
    expect((await submit(mara, entry)).status).toBe(201)
  })

  test("is in the data export, and goes with erasure", async () => {
    const mara = await addHolder()
    await submit(mara, { photo: await photoOfReceipt() })
    await submit(mara, { photo: null })
    const { receiptClaims } = JSON.parse(await shop.call(privacyRoutes.exportData, {}, mara))

    await shop.db.transaction((tx) => receiptData.erase(shop.context, tx, mara.id))

    expect(receiptClaims).toMatchObject([
      { storeName: "Kiel", photo: expect.stringMatching(/^data:image\/jpeg/) },
      { photo: null },
    ])
    expect((await claimsOf(mara)).items).toEqual([])
  })
})
