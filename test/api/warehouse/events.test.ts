import { orderRoutes } from "@zwirn/contract/orders/routes"
import { warehouseRoutes } from "@zwirn/contract/warehouse/routes"
import { beforeEach, describe, expect, it } from "vitest"
import { workAShift } from "../../../dev/server/pretendWarehouse"
import { addVariant } from "../../support/goods"
import { placeOrder, readOrder, signed, tellWarehouse, warehouse } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()
let mara, dress, order
beforeEach(async () => {
  mara = await addCustomer(shop)
  dress = await addVariant(shop, { stock: 5 })
  order = await placeOrder(shop, mara, { items: [{ ...dress, quantity: 2 }] })
})

const current = () => readOrder(shop, mara, order)
const stock = () => shop.db.one("SELECT shelf_stock AS shelf, reserved FROM variants WHERE id = $1", [dress.id])
const shipped = () => ({ type: "order.shipped", timestamp: order.placedAt, data: { orderNumber: order.number } })
const hoursLater = (hours) => new Date(Date.parse(order.placedAt) + hours * 3_600_000).toISOString()

describe("events", () => {
  it.each([
    "shipped delivered",
    "delivered shipped",
    "shipped shipped delivered delivered shipped",
    "delivered delivered shipped shipped",
  ])("give the same order as: %s", async (sequence) => {
    const news = {
      shipped: {
        timestamp: hoursLater(2),
        carrier: "DHL",
        trackingNumber: "0034",
        trackingUrl: "https://paket.example/0034",
      },
      delivered: { timestamp: hoursLater(30) },
    }
    shop.clock.advance({ days: 2 })
    for (const kind of sequence.split(" "))
      expect((await tellWarehouse(shop, `order.${kind}`, order, news[kind])).status).toBe(200)

    expect(await current()).toMatchObject({
      status: "delivered",
      tracking: { carrier: "DHL", number: "0034", url: "https://paket.example/0034" },
      timeline: [
        { kind: "placed" },
        { kind: "paid" },
        { kind: "shipped", at: hoursLater(2) },
        { kind: "delivered", at: hoursLater(30) },
      ],
      documents: [{ kind: "invoice", total: 10_495 }],
    })
    expect(await stock()).toEqual({ shelf: 3, reserved: 0 })
  })

  it("date nothing in the future, or before the order", async () => {
    await tellWarehouse(shop, "order.shipped", order, { timestamp: "1970-01-01T00:00:00Z" })
    await tellWarehouse(shop, "order.delivered", order, { timestamp: "2099-01-01T00:00:00Z" })
    const { timeline, returnWindow } = await current()
    expect([timeline[2].at, returnWindow.daysLeft]).toEqual([order.placedAt, 30])
  })

  it("race a cancellation so that exactly one wins", async () => {
    const answers = await Promise.all([
      tellWarehouse(shop, "order.shipped", order),
      shop.send(orderRoutes.cancel, { orderId: order.id }, mara),
    ])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
    expect(await stock()).toEqual({ shelf: (await current()).status === "shipped" ? 3 : 5, reserved: 0 })
  })

  it("tell the warehouse not to ship a cancelled order, and name an unknown one", async () => {
    await shop.call(orderRoutes.cancel, { orderId: order.id }, mara)
    expect((await tellWarehouse(shop, "order.shipped", order, { trackingNumber: "1" })).body.code).toBe(
      "not_to_be_shipped",
    )
    expect(await current()).toMatchObject({ status: "cancelled", tracking: null, documents: [] })
    expect((await tellWarehouse(shop, "order.delivered", { number: "Z-1" })).body.message).toContain("Z-1")
  })

  it("are refused without a fresh signature over this very body", async () => {
    const forgeries = [
      {},
      warehouse,
      signed(shipped(), { secret: `whsec_${btoa("another secret of the same length!")}` }),
      signed(shipped(), { sentAt: new Date(Date.now() - 6 * 60_000) }),
      signed({ ...shipped(), type: "order.delivered" }),
      { headers: { ...signed(shipped()).headers, "webhook-signature": "v1" } },
    ]
    for (const as of forgeries) expect((await shop.send(warehouseRoutes.event, shipped(), as)).status).toBe(401)
    expect((await current()).status).toBe("paid")
  })

  it("can be entered by an agent, who leaves an audit row, and by no customer", async () => {
    const agent = await addCustomer(shop, { role: "agent" })
    expect((await shop.send(warehouseRoutes.eventByHand, shipped(), mara)).status).toBe(403)
    expect(await shop.call(warehouseRoutes.eventByHand, shipped(), agent)).toEqual({ outcome: "applied" })
    const audit = await shop.db.all("SELECT action, subject_id FROM audit_trail WHERE actor_id = $1", [agent.id])
    expect(audit).toEqual([{ action: "order.shipped", subject_id: order.id }])
  })

  it("can't be entered by the agent whose order it is", async () => {
    await shop.db.run("UPDATE users SET role = 'agent' WHERE id = $1", [mara.id])
    expect((await shop.send(warehouseRoutes.eventByHand, shipped(), mara)).body.code).toBe("own_order")
    expect((await current()).status).toBe("paid")
  })
})

it("the pretend warehouse takes a minute for each step", async () => {
  const statuses = []
  for (const seconds of [0, 61, 61]) {
    shop.clock.advance({ seconds })
    await workAShift(shop.context)
    statuses.push((await current()).status)
  }
  expect(statuses).toEqual(["paid", "shipped", "delivered"])
})
