import { auditRoutes } from "@zwirn/contract/audit/routes"
import { staffProductRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import { typedProduct, writeProduct } from "@zwirn/contract/catalogue/typedProduct"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { randomUUID } from "node:crypto"
import { beforeAll } from "vitest"
import { addCustomer } from "../../support/people"
import { importingShop } from "../imports/importing"

export const LINK = "https://bilder.example/banner.jpg"

/** A shop whose catalogue is empty before each test, and what a merchandiser does in it. */
export function merchandisersDesk() {
  const shop = importingShop()
  let emre
  beforeAll(async () => void (emre = await addCustomer(shop, { role: "merchandiser", firstName: "Emre" })))

  const saving = ({ id = randomUUID(), version = 0, ...draft }) => ({ ...draft, recordId: id, version })
  const desk = {
    call: (route, input = {}) => shop.call(route, input, emre),
    send: (route, input = {}) => shop.send(route, input, emre),
    read: (routes, { id }) => desk.call(routes.read, { recordId: id }),
    list: async (routes, search = {}) => (await desk.call(routes.list, search)).items,
    save: (routes, record) => desk.call(routes.save, saving(record)),
    trySave: (routes, record) => desk.send(routes.save, saving(record)),
    trail: async (kind, { id }) => (await desk.call(auditRoutes.merchandiser, { kind, recordId: id })).items,

    /** Fills the product's form as the app does. `variant` is its first variant's fields. */
    async openProduct(product, language = "de") {
      const { id, version, ...record } = await desk.read(staffProductRoutes, product)
      const form = writeProduct(record, language)
      const [[key, colourway]] = Object.entries(form.colourways)
      const submit = () => desk.trySave(staffProductRoutes, { id, version, ...typedProduct.parse(form) })
      return { form, key, colourway, variant: Object.values(colourway.variants)[0], submit }
    },
  }
  const tiles = async (selection = {}) => (await shop.call(listingRoutes.products, selection)).items
  return { shop, desk, tiles }
}
