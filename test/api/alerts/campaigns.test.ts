import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { announceCampaigns } from "@zwirn/server/modules/alerts/campaigns"
import * as fc from "fast-check"
import { beforeEach, describe, expect, it } from "vitest"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { addCampaign, addSubscriber, idsOf, inboxOf, newsOf } from "./alerting"

const shop = shopPerFile()

// The clocks go forward on Sunday.
const FRIDAY = "2027-03-26T08:00+01:00"
const TEN = "2027-03-26T10:00+01:00"

async function startAfresh() {
  await shop.db.run("DELETE FROM campaigns")
  shop.clock.set(FRIDAY)
}
beforeEach(startAfresh)

const subscriber = (person) => addSubscriber(shop, { sales: true }, person)
const told = async (customer) => idsOf(await inboxOf(shop, customer)).reverse()
const planned = async (customer) => idsOf((await newsOf(shop, customer)).upcoming)

function twoWorkersRunAt(instant) {
  shop.clock.set(instant)
  return Promise.all([announceCampaigns(shop.context), announceCampaigns(shop.context)])
}

describe("consent", () => {
  it("is not given until the customer turns a toggle on", async () => {
    const [silent, other] = [await addCustomer(shop), await addSubscriber(shop, { orders: true })]
    await addCampaign(shop, TEN)
    expect(await shop.call(alertRoutes.prefs, {}, silent)).toEqual({ sales: false, orders: false, priceDrops: false })
    expect(await newsOf(shop, silent)).toMatchObject({ wanted: false, upcoming: [] })
    await twoWorkersRunAt(TEN)
    expect([await told(silent), await told(other)]).toEqual([[], []])
  })

  it("keeps its time and the phone's token through later changes", async () => {
    const customer = await addSubscriber(shop, { sales: true, pushToken: "her phone" })
    shop.clock.set(TEN)
    const prefs = await shop.call(alertRoutes.changePrefs, { sales: true, orders: true }, customer)
    expect(prefs).toEqual({ sales: true, orders: true, priceDrops: false })
    expect(JSON.parse(await shop.call(privacyRoutes.exportData, {}, customer)).notificationSettings).toEqual({
      salesSince: expect.stringContaining("2027-03-26T07:00"),
      ordersSince: expect.stringContaining("2027-03-26T09:00"),
      priceDropsSince: null,
      pushToken: "her phone",
    })
  })

  it("once withdrawn, keeps what was written off the phone", async () => {
    const customer = await subscriber()
    await addCampaign(shop, TEN)
    await addCampaign(shop, "2027-03-27T10:00+01:00")
    await twoWorkersRunAt(TEN)
    await shop.call(alertRoutes.changePrefs, { sales: false }, customer)
    expect(await newsOf(shop, customer)).toMatchObject({ wanted: false, due: [], upcoming: [] })
  })

  it("ends with a request for deletion", async () => {
    const customer = await subscriber()
    await shop.call(privacyRoutes.requestDeletion, {}, customer)
    await addCampaign(shop, TEN)
    await twoWorkersRunAt(TEN)
    expect(await shop.db.all("SELECT id FROM alerts WHERE user_id = $1", [customer.id])).toEqual([])
  })
})

describe("a campaign's alert", () => {
  it("is written at its start, not before, and reads in the caller's language", async () => {
    const customer = await subscriber()
    const id = await addCampaign(shop, TEN, { titleEn: "Coats" })
    await twoWorkersRunAt("2027-03-26T09:59+01:00")
    expect(await newsOf(shop, customer)).toMatchObject({ due: [], upcoming: [{ id, at: "2027-03-26T09:00:00.000Z" }] })

    await twoWorkersRunAt(TEN)
    expect(await newsOf(shop, { ...customer, language: "en" })).toMatchObject({
      unreadCount: 1,
      due: [{ id, title: "Coats", target: { name: "Listing", params: { campaign: id } } }],
      upcoming: [],
    })
  })

  it("comes once when two campaigns start together and two workers run, and not on the next day", async () => {
    const customer = await subscriber()
    await Promise.all([addCampaign(shop, TEN), addCampaign(shop, TEN)])
    await twoWorkersRunAt(TEN)
    await twoWorkersRunAt("2027-03-27T01:00+01:00")
    expect(await told(customer)).toHaveLength(1)
  })

  it("counts by Berlin's days", async () => {
    const customer = await subscriber()
    const starts = [
      "2027-03-27T23:59+01:00",
      "2027-03-28T00:00+01:00",
      "2027-03-28T23:59+02:00",
      "2027-03-29T00:00+02:00",
    ]
    const ids = []
    for (const start of starts) {
      ids.push(await addCampaign(shop, start))
      await twoWorkersRunAt(Date.parse(start) + 90_000)
    }
    expect(await told(customer)).toEqual([ids[0], ids[1], ids[3]])
  })

  it("for members goes to active cards only, and costs nobody else their day", async () => {
    const people = [await subscriber({ card: "active" }), await subscriber({ card: "blocked" }), await subscriber()]
    const [open, exclusive] = [await addCampaign(shop, TEN), await addCampaign(shop, TEN, { membersOnly: true })]
    expect(await Promise.all(people.map(planned))).toEqual([[exclusive], [open], [open]])
    await twoWorkersRunAt(TEN)
    expect(await Promise.all(people.map(told))).toEqual([[exclusive], [open], [open]])
  })

  it("is still the day's only one after the workers were down overnight", async () => {
    const customer = await subscriber()
    await addCampaign(shop, "2027-03-26T20:00+01:00")
    await addCampaign(shop, "2027-03-27T08:00+01:00")
    await twoWorkersRunAt("2027-03-27T09:00+01:00")
    expect(await told(customer)).toHaveLength(1)
  })

  it.each([
    ["on the next day", () => shop.clock.set("2027-03-27T00:00+01:00")],
    ["once it was cancelled", () => shop.db.run("DELETE FROM campaigns")],
    ["once it was put off", () => shop.db.run("UPDATE campaigns SET starts_at = starts_at + interval '1 hour'")],
    ["once it is for members", () => shop.db.run("UPDATE campaigns SET members_only = true")],
  ])("is no longer due for a phone that comes %s", async (_when, change) => {
    const customer = await subscriber()
    await addCampaign(shop, TEN)
    await twoWorkersRunAt(TEN)
    await change()
    expect((await newsOf(shop, customer)).due).toEqual([])
  })
})

describe("the look ahead", () => {
  it("reaches 48 hours, and follows a campaign that is moved or cancelled", async () => {
    const customer = await subscriber()
    const [first, second] = [await addCampaign(shop, TEN), await addCampaign(shop, "2027-03-26T15:00+01:00")]
    await addCampaign(shop, "2027-03-28T09:30+02:00")
    expect(await planned(customer)).toEqual([first])

    await shop.db.run("UPDATE campaigns SET starts_at = '2027-03-28T08:30+02:00' WHERE id = $1", [first])
    expect(await planned(customer)).toEqual([second, first])
    await shop.db.run("DELETE FROM campaigns WHERE id = $1", [second])
    expect(await planned(customer)).toEqual([first])
  })

  it("names exactly the alerts that the job then writes", async () => {
    const campaign = fc.record({ hour: fc.integer({ min: 1, max: 12 }).map((n) => n * 4), membersOnly: fc.boolean() })
    const startOf = ({ hour }) => Date.parse(FRIDAY) + hour * 3600_000
    const property = fc.asyncProperty(fc.array(campaign, { minLength: 1, maxLength: 6 }), async (campaigns) => {
      await startAfresh()
      const people = [await subscriber({ card: "active" }), await subscriber()]
      for (const one of campaigns) await addCampaign(shop, startOf(one), { membersOnly: one.membersOnly })
      const promised = await Promise.all(people.map(planned))
      for (const start of campaigns.map(startOf).sort()) await twoWorkersRunAt(start)
      expect(await Promise.all(people.map(told))).toEqual(promised)
      expect(promised[0]).not.toEqual([])
    })
    await fc.assert(property, { numRuns: 15 })
  })
})
