import { staffBrandRoutes, staffCatalogueRoutes, staffColourRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import { staffTrendRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { describe, expect, it } from "vitest"
import { addProduct } from "../../support/goods"
import { LINK, merchandisersDesk } from "./desk"

const { shop, desk, tiles } = merchandisersDesk()

describe("a brand", () => {
  it("takes its new name into lists, search and selections", async () => {
    await addProduct(shop)
    const selection = { title: "Alma", titleEn: "", image: LINK, publishedAt: "2020-01-01T00:00:00Z" }
    const trend = await desk.save(staffTrendRoutes, { ...selection, filter: { brand: "alma roth" } })
    const brand = await desk.read(staffBrandRoutes, (await desk.list(staffBrandRoutes))[0])
    await desk.save(staffBrandRoutes, { ...brand, name: "Atelier Möwe", exclusive: true })

    expect(await tiles({ q: "möwe" })).toMatchObject([{ brand: "Atelier Möwe", exclusive: true }])
    await expect.poll(() => tiles({ trend: trend.id }), { timeout: 10_000 }).toHaveLength(1)
  })

  it("is listed from A to Z, is found loosely, and can't be there twice", async () => {
    for (const name of ["Zeder", "Élodie & Co.", "Müller"])
      await desk.save(staffBrandRoutes, { name, exclusive: false })
    const names = async (q) => (await desk.list(staffBrandRoutes, { q })).map(({ name }) => name)
    expect(await names()).toEqual(["Élodie & Co.", "Müller", "Zeder"])
    expect([...(await names("elodie co")), ...(await names("MUELL"))]).toEqual(["Élodie & Co.", "Müller"])

    const { body } = await desk.trySave(staffBrandRoutes, { name: "MÜLLER", exclusive: false })
    expect(body.fields).toEqual({ name: "Diese Marke gibt es schon." })
  })
})

it("an unknown colour name keeps its assigned family in later imports and edits, until that is taken back", async () => {
  const feed = (...rows) => shop.catalogue(["item_group_id,title,color,price,gender,quantity", ...rows].join("\n"))
  await feed("a,Kleid,Frühnebel,10.00,female,1", "b,Rock,Rot,10.00,female,1")
  expect(await desk.call(staffCatalogueRoutes.waiting)).toMatchObject({ unknownColours: 1 })
  const [listed] = await desk.list(staffColourRoutes)
  const unknown = await desk.read(staffColourRoutes, listed)
  expect(unknown).toMatchObject({ name: "Frühnebel", family: "other", samples: [{ name: "Kleid" }] })

  const assigned = await desk.save(staffColourRoutes, { ...unknown, family: "grey" })
  await feed("a,Kleid,Frühnebel,12.00,female,1", "c,Hose,FRÜHNEBEL,10.00,female,1")
  await (await desk.openProduct({ id: unknown.samples[0].productId })).submit()
  expect(await tiles({ colour: "grey" })).toMatchObject([{ name: "Hose" }, { name: "Kleid" }])
  expect(await desk.list(staffColourRoutes)).toMatchObject([{ family: "grey", productCount: 2 }])
  expect(await desk.call(staffCatalogueRoutes.waiting)).toMatchObject({ unknownColours: 0 })

  await desk.save(staffColourRoutes, { ...assigned, family: "other" })
  expect(await tiles({ colour: "grey" })).toEqual([])
})
