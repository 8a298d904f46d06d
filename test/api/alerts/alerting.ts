import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { saveCampaign } from "@zwirn/server/modules/selections/campaigns"
import { later } from "@zwirn/server/platform/berlinTime"
import { addCustomer } from "../../support/people"

/** A customer with these toggles on. */
export async function addSubscriber(shop, prefs, person = {}) {
  const customer = await addCustomer(shop, person)
  await shop.call(alertRoutes.changePrefs, prefs, customer)
  return customer
}

/** Runs for a week. Gives its id. */
export const addCampaign = (shop, start, more = {}) =>
  saveCampaign(shop.db, {
    title: "Mäntel bis −40 %",
    image: "https://pictures.example/coats.jpg",
    filter: {},
    startsAt: new Date(start),
    endsAt: later(new Date(start), { days: 7 }),
    ...more,
  })

export const inboxOf = async (shop, customer) => (await shop.call(alertRoutes.inbox, {}, customer)).items

export const newsOf = (shop, customer) => shop.call(alertRoutes.news, {}, customer)

export const idsOf = (alerts) => alerts.map(({ id }) => id)
