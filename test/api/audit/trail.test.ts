import { auditRoutes, trailReaders } from "@zwirn/contract/audit/routes"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { recordAudit } from "@zwirn/server/modules/audit/auditTrail"
import { beforeAll, expect, test } from "vitest"
import { addRegistryCard } from "../../support/cards"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
const staff = {}

beforeAll(async () => {
  staff.agent = await addCustomer(shop, { role: "agent", firstName: "Lena", lastName: "Brandt" })
  staff.merchandiser = await addCustomer(shop, { role: "merchandiser" })
})

const record = (kind, id, action = "changed") =>
  shop.db.transaction((tx) => recordAudit(tx, { actorId: null, subject: { kind, id }, action, at: shop.clock.now() }))

test("a trail names who did what, newest first, and only what changed", async () => {
  const { cardId, birthDate } = await addRegistryCard(shop)
  await shop.call(cardRoutes.change, { cardId, version: 1, tier: "premium", birthDate }, staff.agent)
  await shop.call(cardRoutes.change, { cardId, version: 2, tier: "premium", birthDate: "1990-01-01" }, staff.agent)

  const { items } = await shop.call(auditRoutes.agent, { kind: "card", recordId: cardId }, staff.agent)

  expect(items.map(({ actor, details }) => [actor, details])).toEqual([
    ["Lena Brandt", { newBirthDate: true }],
    ["Lena Brandt", { tier: "premium", newBirthDate: false }],
  ])
})

test.each(Object.entries(trailReaders))("the trail of a %s is read by the %s alone", async (kind, reader) => {
  const other = reader === "agent" ? "merchandiser" : "agent"
  const input = { kind, recordId: "an id of every kind" }
  await record(kind, input.recordId, kind)

  expect((await shop.call(auditRoutes[reader], input, staff[reader])).items).toMatchObject([
    { action: kind, actor: null },
  ])
  expect((await shop.send(auditRoutes[reader], input, staff[other])).status).toBe(403)
  expect((await shop.send(auditRoutes[other], input, staff[other])).status).toBe(422)
})

test("a long trail pages without a gap or a repeat while it grows", async () => {
  const actions = Array.from({ length: 35 }, (_, index) => `step ${index}`)
  for (const action of actions) await record("order", "long", action)
  const read = (cursor) => shop.call(auditRoutes.agent, { kind: "order", recordId: "long", cursor }, staff.agent)

  const first = await read()
  await record("order", "long")
  const second = await read(first.nextCursor)

  expect([...first.items, ...second.items].map(({ action }) => action)).toEqual(actions.reverse())
  expect(second.nextCursor).toBeNull()
})
