import { orderRoutes } from "@zwirn/contract/orders/routes"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { change, orderFor, sync } from "../../support/carts"
import { addVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const QUESTION = { subject: "Größe", text: "Fällt der Mantel klein aus?" }
const twice = (send) => Promise.all([send(), send()])

async function conversation(person = {}) {
  const customer = await addCustomer(shop, person)
  const agent = await addCustomer(shop, { role: "agent", firstName: "Lena", lastName: "Brandt" })
  const { id: ticketId } = await shop.call(supportRoutes.openTicket, QUESTION, customer)
  const seen = async () => ({
    ticketId,
    version: (await shop.call(staffSupportRoutes.ticket, { ticketId }, agent)).version,
  })
  return {
    customer,
    agent,
    ticketId,
    seen,
    answer: async (text = "Nein.") => shop.call(staffSupportRoutes.answer, { ...(await seen()), text }, agent),
    setStatus: async (status) => shop.call(staffSupportRoutes.setStatus, { ...(await seen()), status }, agent),
    reply: (more = {}) => shop.call(supportRoutes.reply, { ticketId, text: "Danke!", ...more }, customer),
    list: () => shop.call(supportRoutes.tickets, {}, customer),
  }
}

const auditOf = (ticketId) =>
  shop.db.all("SELECT actor_id, action FROM audit_trail WHERE subject_id = $1 ORDER BY id", [ticketId])

it("the phone number is there without an account", async () => {
  expect(await shop.call(supportRoutes.contact)).toEqual({ phone: "0800 000 00 00", email: "service@zwirn.example" })
})

describe("a ticket", () => {
  it("is open, answered, closed, and opened again by the customer", async () => {
    const { answer, setStatus, reply, list, agent, ticketId } = await conversation()
    expect((await list()).items).toMatchObject([{ status: "open", preview: QUESTION.text, unread: false }])
    expect((await answer()).status).toBe("answered")
    expect((await setStatus("closed")).status).toBe("closed")
    expect(await reply()).toMatchObject({
      status: "open",
      messages: [
        { from: "customer", agentName: null, text: QUESTION.text },
        { from: "agent", agentName: "Lena", text: "Nein." },
        { from: "customer", text: "Danke!" },
      ],
    })
    expect(await auditOf(ticketId)).toEqual(["answered", "closed"].map((action) => ({ actor_id: agent.id, action })))
  })

  it("names one of the customer's own orders, and nobody else's", async () => {
    const { customer, agent } = await conversation()
    const cart = await sync(shop, customer, change(await addVariant(shop), 1))
    const { id, number } = await shop.call(orderRoutes.place, orderFor(cart), customer)

    const ticket = await shop.call(supportRoutes.openTicket, { ...QUESTION, orderId: id }, customer)
    expect(ticket.order).toEqual({ id, number })
    expect((await shop.call(staffSupportRoutes.queue, { q: number }, agent)).items).toMatchObject([{ id: ticket.id }])

    const refused = await shop.send(supportRoutes.openTicket, { ...QUESTION, orderId: id }, await addCustomer(shop))
    expect([refused.status, refused.body.code]).toEqual([422, "unknown_order"])
  })

  it("is unread until the customer has seen its last answer", async () => {
    const { answer, list, ticketId, customer } = await conversation()
    const unreadAfter = async (position) => {
      await shop.call(supportRoutes.markRead, { ticketId, position }, customer)
      return (await list()).unreadCount
    }
    await answer()
    await answer("Noch etwas.")
    expect([await unreadAfter(2), await unreadAfter(99), await unreadAfter(1)]).toEqual([1, 0, 0])
    await answer("Und zuletzt.")
    expect(await list()).toMatchObject({ unreadCount: 1, items: [{ unread: true, preview: "Und zuletzt." }] })
  })

  it("is listed latest first over pages, up to 30 in an hour", async () => {
    const customer = await addCustomer(shop)
    const ids = []
    for (let sent = 0; sent < 30; sent++)
      ids.unshift((await shop.call(supportRoutes.openTicket, QUESTION, customer)).id)
    expect((await shop.send(supportRoutes.openTicket, QUESTION, customer)).status).toBe(429)
    await shop.db.run("DELETE FROM attempt_counters")
    ids.unshift((await shop.call(supportRoutes.openTicket, QUESTION, customer)).id)

    const first = await shop.call(supportRoutes.tickets, {}, customer)
    const second = await shop.call(supportRoutes.tickets, { cursor: first.nextCursor }, customer)
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids)
    expect(second.nextCursor).toBeNull()
  })
})

describe("a message", () => {
  it("keeps its lines and signs", async () => {
    const { reply } = await conversation()
    const { messages } = await reply({ text: "  Hallo,\r\n\r\n\t100 % 'Wolle'; -- \\ 🧵\rGruß \n" })
    expect(messages.at(-1).text).toBe("Hallo,\n\n\t100 % 'Wolle'; -- \\ 🧵\nGruß")
  })

  it.each([
    ["empty", " \n ", "Bitte füllen Sie dieses Feld aus."],
    ["too long", "x".repeat(4001), "Bitte höchstens 4000 Zeichen."],
    ["unprintable", "a\u0000b", "Der Text enthält unzulässige Zeichen."],
  ])("that is %s is refused beside its field", async (_kind, text, message) => {
    const { body } = await shop.send(supportRoutes.openTicket, { ...QUESTION, text }, await addCustomer(shop))
    expect(body.fields).toEqual({ text: message })
  })

  it("that is sent twice makes one ticket, one reply, or one answer", async () => {
    const { customer, agent, reply, list, seen, ticketId } = await conversation()
    const [question, thanks, answer] = [QUESTION, {}, { text: "Gern." }].map((message) => ({
      ...message,
      messageId: randomUUID(),
    }))

    const [first, second] = await twice(() => shop.call(supportRoutes.openTicket, question, customer))
    expect(second).toEqual(first)
    expect((await list()).items).toHaveLength(2)

    await twice(() => reply(thanks))
    const version = await seen()
    const answered = await twice(() => shop.call(staffSupportRoutes.answer, { ...version, ...answer }, agent))
    expect(answered.map(({ messages }) => messages.length)).toEqual([3, 3])
    expect(await auditOf(ticketId)).toHaveLength(1)
  })
})

describe("an answer", () => {
  it("is mailed in the customer's language, as text", async () => {
    const { answer, customer } = await conversation({ language: "en" })
    const { number } = await answer("Yes.\n<b>Really</b>")
    const mail = await shop.mailbox.take(customer.email)
    expect(mail.subject).toBe(`Zwirn: An answer to your enquiry ${number}`)
    expect(mail.html).toContain("Yes.<br>&lt;b&gt;Really&lt;/b&gt;")
    expect(mail.text).not.toContain("Brandt")
  })

  it("from two agents at once stands once, and the second is shown the first", async () => {
    const { agent, seen } = await conversation()
    const agents = [agent, await addCustomer(shop, { role: "agent" })]
    const input = { ...(await seen()), text: "Nein." }
    const results = await Promise.all(agents.map((as) => shop.send(staffSupportRoutes.answer, input, as)))
    const [accepted, refused] = results.sort((a, b) => a.status - b.status)
    expect(refused).toMatchObject({ status: 409, body: { code: "ticket_changed", ticket: accepted.body } })
  })
})

it("a ticket isn't closed over a message that the agent has not seen", async () => {
  const { agent, seen, reply } = await conversation()
  const stale = await seen()
  await reply()
  expect((await shop.send(staffSupportRoutes.setStatus, { ...stale, status: "closed" }, agent)).status).toBe(409)
})
