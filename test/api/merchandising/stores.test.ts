import { storeRoutes } from "@zwirn/contract/stores/routes"
import { staffStoreRoutes } from "@zwirn/contract/stores/staffRoutes"
import { expect, it } from "vitest"
import { addVariant } from "../../support/goods"
import { merchandisersDesk } from "./desk"

const { shop, desk } = merchandisersDesk()

const dresden = {
  ...{ code: "dd1", name: "Altmarkt", street: "", postcode: "01067", city: "Dresden", lat: 51.05, lng: 13.74 },
  openingHours: ["10-19", "9.30–13, 14–18:30 Uhr", "geschlossen", "", "", "", ""],
  closed: false,
}
const shown = async () => (await shop.call(storeRoutes.list)).stores

it("a store's hours are read as they are typed, and a closed store leaves the shop", async () => {
  const store = await desk.save(staffStoreRoutes, dresden)
  const [{ openingHours, postcode }] = await shown()
  expect(postcode).toBe("01067")
  expect(openingHours.map((spans) => spans.map(({ opens, closes }) => `${opens}-${closes}`).join())).toEqual([
    ...["10:00-19:00", "09:30-13:00,14:00-18:30"],
    ...["", "", "", "", ""],
  ])

  await desk.save(staffStoreRoutes, { ...store, ...dresden, closed: true })
  expect(await shown()).toEqual([])
  expect(await desk.list(staffStoreRoutes, { q: "dresd" })).toMatchObject([{ code: "DD1", closed: true }])
})

it("hours that can't be read and a code that is taken are refused beside their fields", async () => {
  const wrongHours = { ...dresden, openingHours: dresden.openingHours.with(4, "19-10") }
  expect(Object.keys((await desk.trySave(staffStoreRoutes, wrongHours)).body.fields)).toEqual(["openingHours.4"])

  const answers = await Promise.all([1, 2].map(() => desk.trySave(staffStoreRoutes, dresden)))
  expect(answers.map(({ body }) => body.fields?.code).filter(Boolean)).toEqual(["Diese Nummer hat schon „Altmarkt“."])
})

it("a stock feed in between shows its time, and an import of the stores gets the save refused", async () => {
  const opened = await desk.save(staffStoreRoutes, dresden)
  await shop.stock(`store_code,gtin,quantity\nDD1,${(await addVariant(shop)).ean},2`)
  const saved = await desk.save(staffStoreRoutes, { ...opened, ...dresden, name: "Am Altmarkt" })
  expect([opened.lastFeedAt, saved.lastFeedAt]).toEqual([null, expect.any(String)])

  await shop.stores("store_code,street\nDD1,Altmarkt 7")
  const { body } = await desk.trySave(staffStoreRoutes, { ...saved, ...dresden })
  expect(body).toMatchObject({ code: "changed_meanwhile", current: { street: "Altmarkt 7" } })
})
