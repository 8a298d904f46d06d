import { favouriteRoutes, MAX_FAVOURITES } from "@zwirn/contract/favourites/routes"
import { favouritesModule } from "@zwirn/server/modules/favourites/module"
import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { addProduct, addVariant, changeProduct, changeVariant } from "../../support/goods"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

const newGuest = () => ({ deviceId: randomUUID() })
const send = (route, who, input = {}) => shop.send(route, { deviceId: who.deviceId, ...input }, who)
const list = async (who) => (await send(favouriteRoutes.list, who)).body.favourites
const heart = (who, { colourwayId }) => send(favouriteRoutes.save, who, { colourwayId })
const saveSize = (who, { colourwayId, id }) => send(favouriteRoutes.save, who, { colourwayId, variantId: id })

const addSizes = async (...variants) =>
  (await addProduct(shop, { variants: variants.map((variant, index) => ({ size: `${36 + index}`, ...variant })) }))
    .variants

describe("a heart without a size", () => {
  it("saves the variant in stock that is cheapest for the viewer, at their price", async () => {
    const [, forGuests, forMembers] = await addSizes({ price: 1000, stock: 0 }, { price: 4000 }, { memberPrice: 3000 })
    const holder = await addCustomer(shop, { card: "active" })
    expect((await heart(newGuest(), forGuests)).body.favourites).toMatchObject([
      { variantId: forGuests.id, sizeChosen: false, priceAtSave: 4000 },
    ])
    expect((await heart(holder, forGuests)).body.favourites).toMatchObject([
      { variantId: forMembers.id, priceAtSave: 3000 },
    ])
  })

  it("gives way to a chosen size, while chosen sizes stand side by side", async () => {
    const [guest, [small, medium, large]] = [newGuest(), await addSizes({}, {}, {})]
    await heart(guest, small)
    await saveSize(guest, medium)
    await saveSize(guest, large)
    await heart(guest, small)
    expect(await list(guest)).toMatchObject([large, medium].map(({ id }) => ({ variantId: id, sizeChosen: true })))

    await send(favouriteRoutes.remove, guest, { colourwayId: large.colourwayId, variantId: large.id })
    expect(await list(guest)).toMatchObject([{ variantId: medium.id }])
    await send(favouriteRoutes.remove, guest, { colourwayId: large.colourwayId })
    expect(await list(guest)).toEqual([])
  })

  it("is saved once when it is sent many times at once", async () => {
    const [guest, variant] = [newGuest(), await addVariant(shop)]
    const answers = await Promise.all(Array.from({ length: 8 }, () => heart(guest, variant)))
    expect(answers.map(({ body }) => body.favourites.length)).toEqual(Array(8).fill(1))
  })
})

describe("a favourite", () => {
  it("keeps the price at which it was first saved, and stays when the piece is withdrawn", async () => {
    const [guest, variant] = [newGuest(), await addVariant(shop, { price: 10000 })]
    await heart(guest, variant)
    await changeVariant(shop, variant, { salePrice: 8000 })
    await saveSize(guest, variant)
    await changeProduct(shop, variant.productId, { withdrawn: true })
    expect(await list(guest)).toMatchObject([{ price: 8000, priceAtSave: 10000, sizeChosen: true, onlineStock: 0 }])
    expect((await heart(newGuest(), variant)).status).toBe(404)
  })

  it("must be a variant of the colour that is named", async () => {
    const [one, other] = [await addVariant(shop), await addVariant(shop)]
    expect((await saveSize(newGuest(), { colourwayId: one.colourwayId, id: other.id })).status).toBe(404)
  })
})

describe("a guest's list", () => {
  it("joins the account, whose own prices stand, and leaves the device", async () => {
    const [both, guestOnly, sizes] = [await addVariant(shop), await addVariant(shop), await addSizes({}, {})]
    const [customer, guest] = [await addCustomer(shop), newGuest()]
    await heart(customer, both)
    await heart(customer, sizes[0])
    await changeVariant(shop, both, { price: 4000 })
    for (const variant of [both, sizes[1], guestOnly]) await saveSize(guest, variant)

    expect(await list({ ...customer, ...guest })).toMatchObject([
      { variantId: guestOnly.id },
      { variantId: sizes[1].id },
      { variantId: both.id, priceAtSave: 5000, sizeChosen: true },
    ])
    expect(await list(guest)).toEqual([])
    expect(await list(customer)).toHaveLength(3)
  })

  it("is swept after a year without use, unlike an account's", async () => {
    const variant = await addVariant(shop)
    const [gone, active, customer] = [newGuest(), newGuest(), await addCustomer(shop)]
    for (const who of [gone, active, customer]) await heart(who, variant)
    shop.clock.advance({ days: 300 })
    await list(active)
    shop.clock.advance({ days: 70 })
    await favouritesModule.workers[0].run(shop.context)
    shop.clock.reset()
    expect((await Promise.all([gone, active, customer].map(list))).map(({ length }) => length)).toEqual([0, 1, 1])
  })

  it("is refused one more than the limit, and loses none by joining an account", async () => {
    const colours = Array.from({ length: MAX_FAVOURITES + 1 }, (_, index) => ({ colour: `Ton ${index}` }))
    const [extra, ...allowed] = (await addProduct(shop, { variants: colours })).variants
    const [customer, guest] = [await addCustomer(shop), newGuest()]
    await heart(guest, allowed[0])
    await shop.db.run(
      `INSERT INTO favourites SELECT list_id, unnest($2::uuid[]), size_chosen, price_at_save, created_at
       FROM favourites WHERE variant_id = $1`,
      [allowed[0].id, allowed.slice(2).map(({ id }) => id)],
    )
    expect((await heart(guest, allowed[1])).body.favourites).toHaveLength(MAX_FAVOURITES)
    expect(await heart(guest, extra)).toMatchObject({ status: 409, body: { code: "too_many_favourites" } })
    expect((await saveSize(guest, allowed[0])).status).toBe(200)

    await heart(customer, extra)
    expect(await list({ ...customer, ...guest })).toHaveLength(MAX_FAVOURITES + 1)
  })
})
