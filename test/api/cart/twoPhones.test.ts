import { MAX_PER_LINE } from "@zwirn/contract/cart/cart"
import { findArticles } from "@zwirn/server/modules/catalogue/articles"
import * as fc from "fast-check"
import { expect, it } from "vitest"
import { sync } from "../../support/carts"
import { addVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { startApp } from "./phone"

const shop = shopPerFile()

const STOCKS = [2, 9]

const step = fc.record({
  phone: fc.nat(1),
  does: fc.constantFrom("add", "step", "remove", "sync", "loseCall", "loseAnswer", "repeat", "restart"),
  piece: fc.nat(STOCKS.length - 1),
  number: fc.integer({ min: 1, max: MAX_PER_LINE + 1 }),
})

const quantitiesOf = (lines) => Object.fromEntries(lines.map(({ variantId, quantity }) => [variantId, quantity]))

/** The server, beside a plain model of it: each edit counts once, and only "add" makes a line. */
function watchedServer(customer) {
  const [edits, model] = [new Map(), {}]
  async function receive({ route, input }) {
    for (const { id } of input.changes) {
      const { does, article, number } = edits.get(id) ?? {}
      edits.delete(id)
      if (does === "remove") delete model[article.variantId]
      if (does === "add" || (does === "step" && model[article.variantId])) {
        model[article.variantId] = Math.min(number, article.onlineStock, MAX_PER_LINE)
      }
    }
    const cart = await shop.call(route, input, customer)
    expect(quantitiesOf(cart.lines)).toEqual(model)
    return cart
  }
  return { edits, receive }
}

async function addPhone(customer, server) {
  const stored = new Map([["zwirn.session", JSON.stringify({ version: 0, state: { user: customer } })]])
  const lost = new Error("Lost on the way")
  const calls = []
  let fate

  async function send(route, input) {
    calls.push({ route, input })
    if (fate === "loseCall") throw lost
    const cart = await server.receive({ route, input })
    if (fate === "loseAnswer") throw lost
    return cart
  }
  let app = await startApp(stored, send)

  function edit({ does, article, number }) {
    if (does === "add") app.putInCart(article, number)
    else if (quantitiesOf(app.lines())[article.variantId]) app.setQuantity(article, does === "step" ? number : 0)
    else return
    server.edits.set(app.useCartState.getState().pending.at(-1).id, { does, article, number })
  }

  async function act({ does, article, number }) {
    if (["add", "step", "remove"].includes(does)) return edit({ does, article, number })
    if (does === "restart") return void (app = await startApp(stored, send))
    // Any earlier call arrives again, or late for the first time.
    if (does === "repeat") return calls.length > 0 && server.receive(calls[number % calls.length])
    fate = does
    await app.syncCart().catch((error) => expect(error).toBe(lost))
  }
  return { act, lines: () => app.lines() }
}

const story = (...steps) => [steps.map(([phone, does]) => ({ phone, does, piece: 1, number: 2 }))]
const examples = [
  story([0, "add"], [0, "loseAnswer"], [1, "sync"], [1, "remove"], [1, "sync"], [0, "restart"]),
  story([0, "add"], [0, "sync"], [1, "sync"], [0, "step"], [1, "remove"], [1, "sync"]),
]

it("two phones end on the server's cart, within the caps, with no edit lost and no removed line back", async () => {
  const variants = await Promise.all(STOCKS.map((stock) => addVariant(shop, { stock })))
  const ids = variants.map(({ id }) => id)
  const articles = await findArticles(shop.db, ids, { language: "de", isMember: false })

  const property = fc.asyncProperty(fc.array(step, { maxLength: 60, size: "max" }), async (steps) => {
    const customer = await addCustomer(shop)
    const server = watchedServer(customer)
    const phones = [await addPhone(customer, server), await addPhone(customer, server)]
    for (const { phone, piece, ...action } of steps)
      await phones[phone].act({ ...action, article: articles.get(ids[piece]) })
    for (const phone of [0, 1, 0]) await phones[phone].act({ does: "sync" })

    const { lines } = await sync(shop, customer)
    expect(phones.map((phone) => phone.lines())).toEqual([lines, lines])
    expect([...server.edits]).toEqual([])
  })
  await fc.assert(property, { numRuns: 40, examples })
})
