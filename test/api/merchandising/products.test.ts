import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { staffCatalogueRoutes, staffProductRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import { typedProduct } from "@zwirn/contract/catalogue/typedProduct"
import { readEan } from "@zwirn/contract/ean"
import { randomUUID } from "node:crypto"
import { describe, expect, it } from "vitest"
import { addProduct, addVariant, changeProduct } from "../../support/goods"
import { LINK, merchandisersDesk } from "./desk"

const { shop, desk, tiles } = merchandisersDesk()

const size = (label, typed = {}) => ({
  [randomUUID()]: {
    ...{ size: label, ean: "", sku: "", price: "89,95", salePrice: "", memberPrice: "", stock: "3", seenStock: 0 },
    ...typed,
  },
})

const newProduct = (typed = {}) =>
  typedProduct.parse({
    ...{
      name: "Steppjacke",
      nameEn: "",
      brand: "Nordkante",
      departments: ["women"],
      category: "Jacken",
      fit: "Schmal",
    },
    ...{ material: "", makerContact: "", description: "", descriptionEn: "", withdrawn: false },
    colourways: { a: { id: null, colour: "Marine", images: [LINK], variants: { ...size("2xl"), ...size("S") } } },
    ...typed,
  })

it("33,61 typed into the form is 3361, and still is after an edit that leaves it alone", async () => {
  const product = await addProduct(shop)
  const first = await desk.openProduct(product)
  first.variant.price = "33,61"
  await first.submit()

  for (const [language, shown] of Object.entries({ de: "33,61", en: "33.61" })) {
    const { form, variant, submit } = await desk.openProduct(product, language)
    expect(variant.price).toBe(shown)
    form.name = `Kleid ${language}`
    await submit()
    expect(await tiles()).toMatchObject([{ name: form.name, price: 3361 }])
  }
  expect(await shop.db.all("SELECT price FROM price_history")).toEqual([{ price: 5000 }])
})

it("a reduction is struck through in the shop and stands in the trail, and a save without changes doesn't", async () => {
  const product = await addProduct(shop)
  const { variant, submit } = await desk.openProduct(product)
  variant.salePrice = "35 €"
  await submit()
  await (await desk.openProduct(product)).submit()

  expect(await tiles({ sale: true })).toMatchObject([{ price: 3500, referencePrice: 5000 }])
  expect(await desk.trail("product", product)).toMatchObject([
    { actor: "Emre Vogel", details: { changes: [{ field: "salePrice", part: "Rot · M", before: null, after: 3500 }] } },
  ])
})

describe("a new product", () => {
  it("is found by the shop's filters, search and scanner", async () => {
    await addProduct(shop, { brand: "NORDKANTE" })
    const saved = await desk.save(staffProductRoutes, newProduct())
    const filter = { category: "Jackets", colour: "blue", size: "XXL", fit: "slim", q: "jacke" }
    expect(await tiles(filter)).toMatchObject([{ productId: saved.id, brand: "NORDKANTE", price: 8995, image: LINK }])

    const [{ ean }] = saved.colourways[0].variants
    expect(readEan(ean).ean).toMatch(/^2/)
    expect(await shop.call(catalogueRoutes.variantByEan, { ean })).toMatchObject({ size: "S", onlineStock: 3 })
    expect(await desk.trail("product", saved)).toMatchObject([{ action: "created" }])
  })

  it("waits until it has a department", async () => {
    const saved = await desk.save(staffProductRoutes, newProduct({ departments: [], category: "Jacken > Wendejacken" }))
    expect(await tiles()).toEqual([])
    expect(await desk.list(staffProductRoutes, { state: "without_department" })).toMatchObject([{ id: saved.id }])
    expect(await desk.call(staffCatalogueRoutes.waiting)).toMatchObject({ withoutDepartment: 1 })
    const { categories } = await desk.call(staffCatalogueRoutes.categories)
    expect(categories).toContainEqual({ slug: "wendejacken", name: expect.stringMatching(/Jacken › Wendejacken$/) })

    const { form, submit } = await desk.openProduct(saved)
    form.departments = ["women", "men"]
    await submit()
    expect(await tiles({ department: "men", category: "wendejacken" })).toHaveLength(1)
    expect(await desk.call(staffCatalogueRoutes.waiting)).toMatchObject({ withoutDepartment: 0 })
  })
})

it("a refusal names its field, and nothing of the save stays", async () => {
  const other = await addVariant(shop)
  const product = await addProduct(shop, { name: "Rock" })
  const before = await shop.snapshot()

  for (const [code, field, added] of [
    ["size_exists", "size", size("medium")],
    ["ean_taken", "ean", size("L", { ean: other.ean })],
    ["member_price_too_high", "memberPrice", size("L", { memberPrice: "99" })],
  ]) {
    const { form, key, colourway, submit } = await desk.openProduct(product)
    form.brand = "Neue Marke"
    Object.assign(colourway.variants, added)
    const { body } = await submit()
    expect(body).toMatchObject({ code })
    expect(Object.keys(body.fields)).toEqual([`colourways.${key}.variants.${Object.keys(added)[0]}.${field}`])
  }

  for (const [code, colourway] of [
    ["colour_exists", { colour: "ROT" }],
    ["unknown_picture", { images: [`/pictures/${"0".repeat(32)}`] }],
    ["not_found", { id: other.colourwayId }],
    ["not_found", { variants: { [other.id]: Object.values(size("L"))[0] } }],
  ]) {
    const { form, submit } = await desk.openProduct(product)
    form.colourways.added = { id: null, colour: "Blau", images: [], variants: size("M"), ...colourway }
    expect((await submit()).body).toMatchObject({ code })
  }
  expect(await shop.snapshot()).toEqual(before)
})

it("two EANs or two colour names that were mixed up change places in one save", async () => {
  const inColour = (colour) => ({ id: null, colour, images: [], variants: size("M") })
  const colourways = { a: inColour("Rot"), b: inColour("Blau") }
  const { form, submit } = await desk.openProduct(await desk.save(staffProductRoutes, newProduct({ colourways })))
  const [first, second] = Object.values(form.colourways)
  const [one, other] = [first, second].flatMap(({ variants }) => Object.values(variants))
  ;[first.colour, second.colour, one.ean, other.ean] = [second.colour, first.colour, other.ean, one.ean]

  expect((await submit()).body).toMatchObject({
    colourways: [
      { id: first.id, colour: "Blau", family: "blue", variants: [{ ean: one.ean }] },
      { id: second.id, colour: "Rot", family: "red", variants: [{ ean: other.ean }] },
    ],
  })
})

it("a withdrawn product leaves the shop, and a later feed doesn't bring it back", async () => {
  const feed = "item_group_id,title,brand,price,gender,quantity\nk1,Kleid,Alma,10.00,female,4"
  await shop.catalogue(feed)
  const { form, submit } = await desk.openProduct((await desk.list(staffProductRoutes))[0])
  form.withdrawn = true
  await submit()
  await shop.catalogue(feed, { full: true })
  expect(await tiles()).toEqual([])
  expect(await desk.list(staffProductRoutes, { state: "withdrawn" })).toMatchObject([{ name: "Kleid", onlineStock: 4 }])
})

describe("the list", () => {
  it("finds sold-out and withdrawn products too", async () => {
    const jacket = await addProduct(shop, { name: "Lederjacke", category: "jackets", variants: [{ stock: 0 }] })
    const hat = await addProduct(shop, { name: "Mütze aus Wolle", brand: "Ocker & Co.", category: "hats" })
    await changeProduct(shop, hat.id, { name: "Mütze aus Alpaka", withdrawn: true })

    const found = async (q) => (await desk.list(staffProductRoutes, { q })).map(({ id }) => id)
    for (const q of ["jacke", jacket.variants[0].ean]) expect(await found(q), q).toEqual([jacket.id])
    for (const q of ["mütze alp", "ocker & co.", hat.groupId]) expect(await found(q), q).toEqual([hat.id])
    for (const q of ["%", "'", "\\", "&", ":*", "🧵"]) expect(await found(q), q).toEqual([])
  })

  it("comes page by page, newest first", async () => {
    const rows = Array.from({ length: 40 }, (_, index) => `g${index},Kleid ${index},Alma,10.00`)
    await shop.catalogue(["item_group_id,title,brand,price", ...rows].join("\n"))
    const { items, nextCursor } = await desk.call(staffProductRoutes.list)
    const all = [...items, ...(await desk.list(staffProductRoutes, { cursor: nextCursor }))]
    expect(all.map(({ name }) => name)).toEqual(rows.map((_, index) => `Kleid ${index}`))
  })
})
