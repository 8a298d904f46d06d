import { homeRoutes } from "@zwirn/contract/home/routes"
import { inspirationRoutes } from "@zwirn/contract/inspiration/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { saveCampaign } from "@zwirn/server/modules/selections/campaigns"
import { saveTrend } from "@zwirn/server/modules/selections/trends"
import { randomUUID } from "node:crypto"
import { beforeAll, beforeEach, describe, expect, it } from "vitest"
import { addProduct } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const START = new Date("2031-03-10T08:00:00Z")
const END = new Date("2031-03-17T08:00:00Z")
const COATS = { title: "Mäntel", titleEn: "Coats", image: "/coats", filter: { category: "coats" } }

beforeAll(async () => {
  await addProduct(shop, { name: "Wollmantel", category: "coats", variants: [{ colour: "Rot" }, { colour: "Blau" }] })
  await addProduct(shop, { name: "Wickelkleid" })
})
beforeEach(async () => {
  shop.clock.set(START)
  await shop.db.run("DELETE FROM campaigns")
})

const addCampaign = (more = {}) => saveCampaign(shop.db, { ...COATS, startsAt: START, endsAt: END, ...more })

async function onHome(kind, as = {}, department = "women") {
  const { sections } = await shop.call(homeRoutes.home, { department }, as)
  return sections.find((section) => section.kind === kind)?.items ?? []
}

/** The direct link, the listing and its counts. */
const visit = (campaign, as = {}) =>
  Promise.all([
    shop.send(inspirationRoutes.campaign, { campaignId: campaign }, as),
    shop.send(listingRoutes.products, { campaign }, as),
    shop.send(listingRoutes.facets, { campaign }, as),
  ])

const refusals = (answers) => answers.map(({ status, body }) => `${status} ${body.code}`)

describe("a campaign", () => {
  it("lists what its filter names, which the shopper can narrow but not widen", async () => {
    const campaign = await addCampaign()
    const [link, listing, counts] = await visit(campaign, { language: "en" })
    expect(link.body).toMatchObject({ title: "Coats", phase: "running" })
    expect([listing.body.items.length, counts.body.total]).toEqual([2, 2])
    expect((await shop.call(listingRoutes.products, { campaign, colour: "blue" })).items).toHaveLength(1)
    expect((await shop.call(listingRoutes.products, { campaign, category: "dresses" })).items).toEqual([])
  })

  it("has a teaser but no listing before its start", async () => {
    const campaign = await addCampaign()
    shop.clock.advance({ minutes: -1 })
    const [link, ...closed] = await visit(campaign)
    expect(await onHome("campaigns")).toEqual([link.body])
    expect(link.body).toMatchObject({ phase: "coming", startsAt: START.toISOString() })
    expect(refusals(closed)).toEqual(Array(2).fill("403 campaign_not_started"))
    expect(closed[0].body.message).toBe("Diese Aktion beginnt am 10. März um 09:00 Uhr.")

    shop.clock.advance({ days: -14 })
    expect(await onHome("campaigns")).toEqual([])
  })

  it("says that it has ended", async () => {
    const campaign = await addCampaign()
    shop.clock.set(END)
    expect(refusals(await visit(campaign))).toEqual(Array(3).fill("410 campaign_ended"))
    expect(refusals(await visit(randomUUID()))).toEqual(Array(3).fill("404 not_found"))
    expect(await onHome("campaigns")).toEqual([])
  })

  it("for members is closed to all others, everywhere", async () => {
    const campaign = await addCampaign({ membersOnly: true })
    for (const viewer of [{}, await addCustomer(shop), await addCustomer(shop, { card: "blocked" })]) {
      expect(refusals(await visit(campaign, viewer))).toEqual(Array(3).fill("403 members_only"))
      expect(await onHome("campaigns", viewer)).toEqual([])
    }
    const holder = await addCustomer(shop, { card: "active" })
    expect((await visit(campaign, holder)).map(({ status }) => status)).toEqual([200, 200, 200])
    expect(await onHome("campaigns", holder)).toMatchObject([{ id: campaign, membersOnly: true }])
  })

  it("shows in its filter's department or in all, the running ones first", async () => {
    await addCampaign({ title: "Bald", startsAt: new Date("2031-03-12") })
    await addCampaign({ title: "Herren", filter: { department: "men" } })
    expect(await onHome("campaigns")).toMatchObject([{ title: "Bald" }])
    expect(await onHome("campaigns", {}, "men")).toMatchObject([{ title: "Herren" }, { title: "Bald" }])
  })
})

it("a trend opens with its listing when it is published", async () => {
  const trend = await saveTrend(shop.db, { ...COATS, publishedAt: END })
  expect(await onHome("trends")).toEqual([])
  expect((await shop.send(listingRoutes.products, { trend })).status).toBe(404)

  shop.clock.set(END)
  expect(await onHome("trends")).toEqual([await shop.call(inspirationRoutes.trend, { trendId: trend })])
  expect((await shop.call(listingRoutes.products, { trend })).items).toHaveLength(2)
})
