import { describe, expect, it } from "vitest"
import { addProduct } from "../../support/goods"
import { deliveredOrder, placeOrder } from "../../support/orders"
import { addCustomer } from "../../support/people"
import { merchandisersDesk } from "./desk"

const { shop, desk } = merchandisersDesk()

const firstVariant = ({ colourways }) => colourways[0].variants[0]

describe("while a product is being edited", () => {
  it("of two saves at once, the second is refused with the first's version", async () => {
    const product = await addProduct(shop)
    const editors = [await desk.openProduct(product), await desk.openProduct(product)]
    editors.forEach(({ form }, index) => (form.name = `Kleid ${index}`))
    const answers = await Promise.all(editors.map(({ submit }) => submit()))

    const [first, second] = answers.sort((a, b) => a.status - b.status)
    expect([first.status, second.status]).toEqual([200, 409])
    expect(second.body).toMatchObject({ code: "changed_meanwhile", current: first.body })
    expect(await desk.trail("product", product)).toHaveLength(1)
  })

  it("an import's price is not overwritten", async () => {
    const product = await addProduct(shop)
    const { form, submit } = await desk.openProduct(product)
    await shop.catalogue(`gtin,price\n${product.variants[0].ean},44.00`)
    form.name = "Sommerkleid"

    const { status, body } = await submit()
    expect([status, firstVariant(body.current).price]).toEqual([409, 4400])
    expect(await shop.variants("p.name, price")).toEqual([["Wickelkleid", 4400]])
  })

  it("orders and stock feeds neither stop the save nor are undone by it", async () => {
    const product = await addProduct(shop)
    const { variant, submit } = await desk.openProduct(product)
    await shop.stock(`gtin,quantity\n${product.variants[0].ean},7`)
    await deliveredOrder(shop, await addCustomer(shop), { items: product.variants })
    await placeOrder(shop, await addCustomer(shop), { items: product.variants })
    variant.price = "45"
    expect(firstVariant((await submit()).body)).toMatchObject({ price: 4500, stock: 6, reserved: 1 })
  })

  it("a typed count leaves the pieces of open orders set aside", async () => {
    const product = await addProduct(shop)
    const { variant, submit } = await desk.openProduct(product)
    await placeOrder(shop, await addCustomer(shop), { items: product.variants })
    variant.stock = "1.200"
    await submit()
    expect(await shop.variants("shelf_stock, online_stock")).toEqual([[1200, 1199]])
  })

  it("a typed count is refused if the shelf has changed since", async () => {
    const product = await addProduct(shop)
    const { variant, submit } = await desk.openProduct(product)
    await deliveredOrder(shop, await addCustomer(shop), { items: product.variants })
    variant.stock = "15"
    const { status, body } = await submit()
    expect([status, firstVariant(body.current).stock]).toEqual([409, 9])
  })

  it("an import that has made its plan holds the save back, which goes through after it", async () => {
    const { form, submit } = await desk.openProduct(await addProduct(shop))
    form.brand = "Brünn"
    let held
    await shop.catalogue("title,brand,price\nRock,Brünn,50", { onPlanned: async () => (held = await submit()) })
    expect(held.body).toMatchObject({ code: "held_by_import" })
    expect((await submit()).body).toMatchObject({ brand: "Brünn" })
  })
})
