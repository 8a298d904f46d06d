import { supportRoutes } from "@zwirn/contract/support/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { beforeAll, expect, it } from "vitest"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
const tickets = []
let agent, juergen

const queue = (input = {}) => shop.call(staffSupportRoutes.queue, input, agent)
const idsOf = (items) => items.map(({ id }) => id)

beforeAll(async () => {
  agent = await addCustomer(shop, { role: "agent" })
  juergen = await addCustomer(shop, {
    email: "j.mueller@kunden.example",
    firstName: "Jürgen",
    lastName: "Müller-Yılmaz",
  })
  const complaint = { subject: "Reißverschluss", text: "Er klemmt, in Z-200417 wie in z200533." }
  tickets.push(await shop.call(supportRoutes.openTicket, complaint, juergen))
  const other = await addCustomer(shop)
  while (tickets.length < 31)
    tickets.push(await shop.call(supportRoutes.openTicket, { subject: "Frage", text: "?" }, other))
})

it("has the oldest first, and a customer who writes again keeps their place", async () => {
  await shop.call(supportRoutes.reply, { ticketId: tickets[0].id, text: "Hallo?" }, juergen)
  const { items, openCount } = await queue()
  expect(idsOf(items)).toEqual(idsOf(tickets.slice(0, 30)))
  expect(openCount).toBe(31)
})

it("neither repeats nor skips a ticket when all share a time and one is answered between pages", async () => {
  await shop.db.run("UPDATE tickets SET status_since = $1", [shop.clock.now()])
  const first = await queue()
  await shop.call(staffSupportRoutes.answer, { ticketId: tickets[29].id, version: 1, text: "Ja." }, agent)
  const second = await queue({ cursor: first.nextCursor })
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(tickets))
  expect(idsOf((await queue({ status: "answered" })).items)).toEqual([tickets[29].id])
  expect(idsOf((await queue({ q: tickets[29].number })).items)).toEqual([tickets[29].id])
})

it.each([
  "Müller",
  "mueller",
  "MULLER jürg",
  " J.Mueller@Kunden.example ",
  "reissverschluss",
  "klemmt",
  "Yilmaz",
  "z200417",
  "Z-200533",
  "S-10001",
  "s 10001",
  "#10001",
])("finds a ticket by %j", async (q) => expect(idsOf((await queue({ q })).items)).toEqual([tickets[0].id]))

it.each(["%", "_", "'", "\\", "a & !b:*", "🧵", "@", "9".repeat(30), "müller frage"])(
  "finds nothing for %j",
  async (q) => {
    expect((await queue({ q })).items).toEqual([])
  },
)
