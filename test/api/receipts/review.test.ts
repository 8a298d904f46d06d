import { cardRoutes } from "@zwirn/contract/cards/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { addDays } from "@zwirn/contract/typedDate"
import { randomUUID } from "node:crypto"
import { beforeAll, expect, test } from "vitest"
import { addStore, receipt, till } from "../../support/cards"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
let agent
beforeAll(async () => void (agent = await addCustomer(shop, { role: "agent", firstName: "Ida", card: "active" })))

const decide = ({ id }, status, note, as = agent) => shop.send(receiptRoutes.decide, { claimId: id, status, note }, as)
const search = async (input) => (await shop.call(receiptRoutes.search, input, agent)).items.map(({ id }) => id)
const feed = async (after) => (await shop.call(receiptRoutes.tillFeed, { after }, till)).entries
const feedEnd = async () => (await feed()).at(-1)?.position

async function addClaim(more, holder) {
  const person = holder ?? (await addCustomer(shop, { card: "active" }))
  return { person, ...(await shop.call(receiptRoutes.submit, await receipt(shop, more), person)) }
}

test("an approved claim shows in the list and the purchases, and reaches the till", async () => {
  const [store, after] = [await addStore(shop), await feedEnd()]
  const { person, id, purchaseDate, receiptNumber } = await addClaim({ storeId: store.id })
  const { cardNumber } = (await shop.call(cardRoutes.mine, {}, person)).card

  await decide({ id }, "approved")

  expect(await shop.call(receiptRoutes.mine, {}, person)).toMatchObject({ items: [{ status: "approved" }], waiting: 0 })
  expect((await shop.call(receiptRoutes.purchases, {}, person)).items).toEqual([
    { id, channel: "store", label: "Kiel", day: purchaseDate, amount: 4990 },
  ])
  expect(await feed(after)).toMatchObject([{ claimId: id, cardNumber, storeCode: store.code, receiptNumber }])
  expect(await shop.db.all("SELECT actor_id, details FROM audit_trail WHERE subject_id = $1", [id])).toEqual([
    { actor_id: agent.id, details: { status: "approved" } },
  ])
})

test("a rejection needs a note, which the customer gets, and credits nothing", async () => {
  const [claim, after] = [await addClaim(), await feedEnd()]
  const agentNote = "Die Karte <b>lag</b> schon vor."
  expect(Object.keys((await decide(claim, "rejected")).body.fields)).toEqual(["note"])

  await decide(claim, "rejected", agentNote)

  expect((await shop.call(receiptRoutes.mine, {}, claim.person)).items).toMatchObject([
    { status: "rejected", agentNote },
  ])
  const mail = await shop.mailbox.take(claim.person.email)
  expect([mail.text.includes(agentNote), mail.html.includes("<b>lag")]).toEqual([true, false])
  expect([await feed(after), (await shop.call(receiptRoutes.purchases, {}, claim.person)).items]).toEqual([[], []])
})

test("nobody approves their own claim", async () => {
  expect(await decide(await addClaim({}, agent), "approved")).toMatchObject({
    status: 403,
    body: { code: "own_claim" },
  })
})

test("two agents decide one claim at once: the first stands, and the second is told", async () => {
  const [claim, colleague] = [await addClaim(), await addCustomer(shop, { role: "agent", firstName: "Ole" })]

  const answers = await Promise.all([decide(claim, "approved"), decide(claim, "rejected", "Unleserlich", colleague)])

  const [first, second] = answers.sort((a, b) => a.status - b.status)
  expect(second).toMatchObject({ status: 409, body: { code: "already_decided", current: first.body } })
  expect(second.body.message).toContain(first.body.decidedBy)
  expect(await shop.call(receiptRoutes.record, { claimId: claim.id }, agent)).toEqual(first.body)
})

test("a claim that waited while its card was replaced goes to the new card", async () => {
  const [claim, after] = [await addClaim(), await feedEnd()]
  const [{ id, version }] = (await shop.call(cardRoutes.search, { q: claim.person.email }, agent)).items
  const { cardNumber } = await shop.call(cardRoutes.replace, { cardId: id, version }, agent)
  await decide(claim, "approved")
  expect(await feed(after)).toMatchObject([{ cardNumber }])
})

test("an agent finds claims by receipt, card or address, and the queue has the oldest first", async () => {
  const older = await addClaim({ receiptNumber: "QX-77 01" })
  const newer = await addClaim({ receiptNumber: "qx7702" }, older.person)
  const { cardNumber } = (await shop.call(cardRoutes.mine, {}, older.person)).card

  for (const q of ["qx-77", cardNumber, older.person.email]) expect(await search({ q })).toEqual([newer.id, older.id])
  expect((await search({ status: "submitted" })).slice(-2)).toEqual([older.id, newer.id])
  expect([await search({ q: "qx", status: "approved" }), await search({ q: "%" }), await search({ q: "-" })]).toEqual([
    [],
    [],
    [],
  ])
})

test("a till that polls while many claims are approved gets each once, and their purchases page by day", async () => {
  const { person, purchaseDate, ...first } = await addClaim()
  await shop.db.run("DELETE FROM attempt_counters")
  const days = Array.from({ length: 30 }, (_, index) => addDays(purchaseDate, -(index % 3)))
  const claims = [first, ...(await Promise.all(days.map((day) => addClaim({ purchaseDate: day }, person))))]
  const [after, fetched, ids] = [await feedEnd(), [], claims.map(({ id }) => id).sort()]
  const poll = async () => fetched.push(...(await feed(fetched.at(-1)?.position ?? after)))

  let undecided = claims.length
  for (const claim of claims) void decide(claim, "approved").finally(() => undecided--)
  while (undecided > 0) await poll()
  await poll()

  expect(fetched.map(({ claimId }) => claimId).sort()).toEqual(ids)
  const page = await shop.call(receiptRoutes.purchases, {}, person)
  const rest = await shop.call(receiptRoutes.purchases, { cursor: page.nextCursor }, person)
  expect([...page.items, ...rest.items].map(({ id }) => id).sort()).toEqual(ids)
  expect([page.items[0].day, rest.items[0].day]).toEqual([purchaseDate, days[2]])
})

test("the agents' and the till's routes admit nobody else", async () => {
  const input = { cardId: randomUUID(), claimId: (await addClaim()).id }
  const others = [{}, await addCustomer(shop, { card: "active" }), await addCustomer(shop, { role: "merchandiser" })]
  const strangers = { agent: [...others, till], till: [...others, agent] }

  for (const route of [cardRoutes, receiptRoutes].flatMap(Object.values)) {
    for (const as of strangers[route.access] ?? [])
      expect([401, 403]).toContain((await shop.send(route, input, as)).status)
  }
})
