import { staffDiscountRoutes as routes } from "@zwirn/contract/discounts/routes"
import { beforeAll, expect, test } from "vitest"
import { addCode, newCode } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
let emre
beforeAll(async () => void (emre = await addCustomer(shop, { role: "merchandiser" })))

test("of two saves of one version, the second is refused with the newer record", async () => {
  const code = newCode()
  const { version } = await shop.call(routes.save, code, emre)
  const answers = await Promise.all([15, 20].map((value) => shop.send(routes.save, { ...code, version, value }, emre)))
  const [won, lost] = answers.sort((a, b) => a.status - b.status)

  expect([won.status, lost.status, lost.body.current]).toEqual([200, 409, won.body])
  expect(await shop.call(routes.read, { recordId: code.recordId }, emre)).toEqual(won.body)
  const audit = await shop.db.all("SELECT action, details FROM audit_trail WHERE actor_id = $1 ORDER BY id", [emre.id])
  expect(audit).toMatchObject([
    { action: "created" },
    { action: "changed", details: { changes: [{ field: "percent", before: 10, after: won.body.value }] } },
  ])
})

test("a code that exists, a new name, more than 100 % and an end before the start are refused at their field", async () => {
  const taken = newCode({ code: "SOMMER" })
  const { version } = await shop.call(routes.save, taken, emre)
  const faulty = async (terms) => Object.keys((await shop.send(routes.save, newCode(terms), emre)).body.fields)
  expect(await faulty({ code: " sommer" })).toEqual(["code"])
  expect(await faulty({ ...taken, version, code: "WINTER" })).toEqual(["code"])
  expect(await faulty({ value: 101 })).toEqual(["value"])
  expect(await faulty({ endsAt: "2019-01-01T00:00:00Z" })).toEqual(["endsAt"])
})

test("the list is searched by a code's start, and paged from the newest", async () => {
  const codes = Array.from({ length: 35 }, (_, count) => `SERIE-${count}`)
  for (const code of codes) await addCode(shop, { code })
  const first = await shop.call(routes.list, { q: "serie" }, emre)
  const second = await shop.call(routes.list, { q: "serie", cursor: first.nextCursor }, emre)
  expect([...first.items, ...second.items].map(({ code }) => code)).toEqual(codes.reverse())
  expect((await shop.call(routes.list, { q: "%" }, emre)).items).toEqual([])
})
