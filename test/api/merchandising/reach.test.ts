import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { staffCampaignRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { addDays } from "@zwirn/contract/typedDate"
import { announceCampaigns } from "@zwirn/server/modules/alerts/campaigns"
import { randomUUID } from "node:crypto"
import { expect, it } from "vitest"
import { addCustomer } from "../../support/people"
import { FIRST_DAY } from "../../support/shopPerFile"
import { LINK, merchandisersDesk } from "./desk"

const { shop, desk } = merchandisersDesk()

const at = (time) => `${addDays(FIRST_DAY, 3)}T${time}:00.000Z`
const publish = (campaign) =>
  desk.save(staffCampaignRoutes, {
    title: "Sale",
    titleEn: "",
    image: LINK,
    filter: {},
    endsAt: at("20:00"),
    ...campaign,
  })

it("the reach of an unsaved campaign is the number of alerts that are then written", async () => {
  await addCustomer(shop)
  for (const card of [undefined, "blocked", "active"]) {
    await shop.call(alertRoutes.changePrefs, { sales: true }, await addCustomer(shop, { card }))
  }
  const planned = { campaignId: randomUUID(), startsAt: at("10:00"), membersOnly: false }
  const reach = (changes = {}) => desk.call(alertRoutes.reach, { ...planned, ...changes })
  expect(await reach()).toEqual({ subscribers: 3, reached: 3, notifiedAt: null })
  expect(await reach({ membersOnly: true })).toMatchObject({ subscribers: 1, reached: 1 })
  expect(await reach({ startsAt: "2020-01-01T00:00:00Z" })).toMatchObject({ reached: 0 })

  await publish({ startsAt: at("08:00"), membersOnly: true })
  expect(await reach()).toMatchObject({ subscribers: 3, reached: 2 })

  await publish({ ...planned, id: planned.campaignId })
  await announceCampaigns({ db: shop.db, clock: { now: () => new Date(at("10:01")) } })
  expect(await shop.db.all("SELECT FROM alerts WHERE id = $1", [planned.campaignId])).toHaveLength(2)
  expect(await reach()).toMatchObject({ notifiedAt: at("10:01") })
})
