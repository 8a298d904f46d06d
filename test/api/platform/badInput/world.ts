import { PICTURE_PATH } from "@zwirn/contract/media/pictures"
import { fillDemoShop } from "../../../../dev/demo/fillDemoShop"
import { photoOfReceipt, till } from "../../../support/cards"
import { addVariant } from "../../../support/goods"
import { warehouse } from "../../../support/orders"
import { addCustomer, PASSWORD } from "../../../support/people"
import { inputsAimedAt } from "../../access/aimedInputs"
import { sampleInput } from "../../access/sampleInput"
import { addBusyCustomer, ottilie } from "../../privacy/busyCustomer"
import { allRows, rowsOf } from "../../privacy/database"

/** Fills a shop with a record of every kind. Gives its callers by access, and inputs that name those records. */
export async function fillWorld(shop) {
  await fillDemoShop(shop.context, "small")
  const customer = await addBusyCustomer(shop, ottilie)
  const callers = { guest: customer, customer, warehouse, till }
  for (const role of ["agent", "merchandiser"]) callers[role] = await addCustomer(shop, { role })

  const variant = await addVariant(shop, { stock: 1_000_000 })
  const [rows, hers] = [await allRows(shop.db), await rowsOf(shop.db, customer.id)]
  const someRows = [...Object.values(hers), ...Object.values(rows).map((ofTable) => ofTable.slice(0, 1))]
  const known = {
    version: 0,
    currentPassword: PASSWORD,
    variantId: variant.id,
    ean: variant.ean,
    colourwayId: variant.colourwayId,
    storeId: rows.stores[0].id,
    image: PICTURE_PATH + rows.pictures[0].hash,
    hash: rows.pictures[0].hash,
    content: await photoOfReceipt(),
    endsAt: "2099-01-01T00:00:00Z",
    reference: customer.openReturn.code,
  }

  const sample = (route, aimed = {}) => sampleInput(route.input, (field) => aimed[field] ?? known[field])

  /** For a route without a scene: each of these records in its path, with all fields and with only those it needs. */
  function guesses(route) {
    const needed = (input, field) =>
      route.input.safeParse({ ...input, [field]: undefined }).success ? { ...input, [field]: undefined } : input
    const inPath = (input) =>
      Object.fromEntries(Object.entries(input).filter(([key]) => route.path.includes(`:${key}`)))
    const aims = route.path.includes(":") ? inputsAimedAt(route, someRows, customer).map(inPath) : []
    return [{}, ...aims]
      .map((aimed) => sample(route, aimed))
      .flatMap((input) => [input, Object.keys(input).reduce(needed, input)])
  }

  return { ...shop, ...callers, variant, store: rows.stores[0], known, sample, guesses }
}
