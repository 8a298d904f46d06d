import { listingRoutes } from "@zwirn/contract/listing/routes"
import { storeRoutes } from "@zwirn/contract/stores/routes"
import { beforeEach, describe, expect, test } from "vitest"
import { brief, ean, importingShop } from "./importing"

const shop = importingShop()

beforeEach(async () => {
  await shop.catalogue(`
    sku,title,gtin,gender,size,price,quantity
    K-L,Kleid,${ean(1)},female,L,100,5
    K,Kleid,${ean(2)},female,M,100,5
    K,Kleid,${ean(3)},female,S,100,0`)
  await shop.stores(`
    Filialnummer;Name;Straße;PLZ;Ort;Breitengrad;Längengrad;Öffnungszeiten
    dd1;Altmarkt;Altmarkt 7;1067;Dresden;51,05;13,74;Mo-Sa 10-20 Uhr
    B1;Mitte;;;Berlin;52.52;13.40;`)
})

const stock = async () =>
  (
    await shop.db.all(`SELECT code || ' ' || size || ' ' || quantity AS entry FROM store_stock
                       JOIN stores s ON s.number = store_number JOIN variants v ON v.number = variant_number ORDER BY 1`)
  ).map(({ entry }) => entry)

describe("a file of stores", () => {
  const stores = async () => (await shop.call(storeRoutes.list)).stores

  test("gives addresses, places and hours", async () => {
    const [berlin, dresden] = await stores()
    expect(berlin).toMatchObject({ name: "Mitte", street: null, openingHours: null })
    expect(dresden).toMatchObject({ street: "Altmarkt 7", postcode: "01067", city: "Dresden", lat: 51.05, lng: 13.74 })
    expect(dresden.openingHours.slice(5)).toEqual([[{ opens: "10:00", closes: "20:00" }], []])
  })

  test("changes what it names, and refuses what it can't read", async () => {
    const report = await shop.stores(`
      store_code,name,city,lat,lng,opening_hours
      DD1,Prager Straße,,,,
      DD1,Neumarkt,,,,
      B1,,,,,immer
      K1,Dom,Köln,509375,6.96,
      M1,Tal,,48.1,11.6,`)
    expect(brief(report.refused)).toEqual([
      "3 store_code repeated_row",
      "4 opening_hours not_hours",
      "5 lat not_a_coordinate",
      "6 city empty_cell",
    ])
    expect(await stores()).toMatchObject([{ name: "Mitte" }, { name: "Prager Straße", postcode: "01067" }])
  })

  test("closes the stores that a full feed leaves out, until one names them again", async () => {
    await shop.stores("store_code\nB1", { full: true })
    expect(await stores()).toMatchObject([{ city: "Berlin" }])
    await shop.stores("store_code\nDD1")
    expect(await stores()).toHaveLength(2)
  })

  test("doesn't reopen a store that staff closed", async () => {
    await shop.db.run("UPDATE stores SET closed = true WHERE code = 'DD1'")
    await shop.stores("store_code,opening_hours\nDD1,Mo-Sa 10-19")
    expect(await stores()).toMatchObject([{ city: "Berlin" }])
  })

  test("keeps a store open whose row a full feed refuses", async () => {
    const others = ["K1", "K2", "K3"].map((code) => `${code},Dom,Köln,50.9,6.9\n`).join("")
    await shop.stores(`code,name,city,lat,lng\nB1,Mitte, Alex,Berlin,52,13\n,Tal,München,48,11\n${others}`, {
      full: true,
    })
    expect((await stores()).map(({ city }) => city)).toEqual(["Berlin", "Köln", "Köln", "Köln"])
  })
})

describe("the stores' stock feed", () => {
  test("replaces the quantities that it names, and no price", async () => {
    await shop.stock(`store,ean,quantity\nB1,${ean(1)},9\nB1,${ean(2)},9`)
    const report = await shop.stock(`
      Filiale;EAN;id;price;Menge;availability
      b1;${ean(1)};;1,00;-2;
      Altmarkt;;K-L;;;limited availability
      DD1;;${ean(3)};;1.200;
      DD1;${ean(1)};;;7;
      DD1;${ean(9)};;;1;
      DD1;;K;;1;
      XX;${ean(1)};;;1;
      B1;${ean(2)};;;viele;
      B1;${ean(3)};;;;
      B1;${ean(3)};;;;bald`)
    expect(brief(report.refused)).toEqual([
      "5 EAN repeated_row",
      "6 EAN unknown_variant",
      "7 id ambiguous_sku",
      "8 Filiale unknown_store",
      "9 Menge not_a_quantity",
      "10 Menge empty_cell",
      "11 availability not_an_availability",
    ])
    expect(report).toMatchObject({
      accepted: 3,
      changes: { stock: { added: 2, changed: 1 } },
      differences: [{ before: "9", after: "0" }],
    })
    expect(await stock()).toEqual(["B1 L 0", "B1 M 9", "DD1 L 1", "DD1 S 1200"])
    expect(await shop.variants("v.price, v.shelf_stock")).toEqual([
      [10_000, 5],
      [10_000, 5],
      [10_000, 0],
    ])
  })

  test.each([
    [";", ["5,000", "12,000", "1,000"], [5, 12, 1]],
    [",", ["5.000", "12.000", "1.000"], [5, 12, 1]],
    [";", ["5", "1.200", "1.000"], [5, 1200, 1000]],
    [",", ["5", "1,200", "1,000"], [5, 1200, 1000]],
    [";", ["5", "1,200", "1,000"], [5, 1200]],
    [",", ["5", "1.200", "1.000"], [5, 1200]],
    ["\t", ["5", "1.200", "1.000"], [5, 1200]],
    [";", ["5,000", "12,000", "1,500"], [5, 12]],
    [";", ["0.000", "5.000", "1.500"], [0]],
    [";", ["3", "5.000", "12.000"], [3]],
    [";", ["1,000"], []],
  ])("with %j between cells, reads the quantities %j as %j and refuses the rest", async (separator, cells, pieces) => {
    const rows = [["store", "ean", "quantity"], ...cells.map((cell, n) => ["B1", ean(n + 1), `"${cell}"`])]
    const { refused } = await shop.stock(rows.map((row) => row.join(separator)).join("\n"))
    expect(await stock()).toEqual(pieces.map((count, n) => `B1 ${"LMS"[n]} ${count}`))
    expect(refused.map(({ code }) => code)).toEqual(cells.slice(pieces.length).map(() => "ambiguous_quantity"))
  })

  test("doesn't count an unknown EAN for another variant with its SKU, which a full feed spares", async () => {
    await shop.stock("store,sku,quantity\nB1,K-L,1")
    const text = `
      store,ean,sku,quantity
      B1,${ean(8)},K-L,8
      B1,${ean(9)},K,9
      DD1,${ean(8)},K-L,8
      DD1,${ean(1)},K-L,4
      DD1,${ean(2)},K,5
      B1,${ean(2)},K,2
      B1,${ean(3)},K,3`
    const { refused } = await shop.stock(text, { full: true })
    expect(brief(refused)).toEqual([2, 3, 4].map((row) => `${row} ean unknown_variant`))
    expect(await stock()).toEqual(["B1 L 1", "B1 M 2", "B1 S 3", "DD1 L 4", "DD1 M 5"])
  })

  test("finds by its SKU a variant that came without an EAN, and one whose SKU looks like an EAN", async () => {
    await shop.catalogue(`sku,title,gtin,size,price\nH,Hut,,56,30\n${ean(7)},Hut,${ean(4)},58,30`)
    await shop.stock(`store,ean,sku,quantity\nB1,${ean(9)},H,1\nB1,,${ean(7)},2`)
    expect(await stock()).toEqual(["B1 56 1", "B1 58 2"])
  })

  test("writes nothing in a dry run", async () => {
    const before = await shop.snapshot()
    expect((await shop.stock("store,sku,quantity\nB1,K-L,9", { dryRun: true })).changes.stock.added).toBe(1)
    expect(await shop.snapshot()).toEqual(before)
  })

  test("as a full feed, empties only the rest of the stores that it names", async () => {
    await shop.stock(`store,ean,quantity\nB1,${ean(1)},1\nB1,${ean(2)},2\nDD1,${ean(1)},3`)
    const { changes } = await shop.stock(`store,ean,quantity\nB1,${ean(2)},4`, { full: true })
    expect([changes.stock.removed, ...(await stock())]).toEqual([1, "B1 M 4", "DD1 L 3"])
  })

  test.each([`B1;4,01235E+12;K-L;7`, `B1;${ean(1)};;7;Stück`])("as a full feed, spares what %s names", async (row) => {
    await shop.stock("store,sku,quantity\nB1,K-L,1")
    const text = `store;ean;sku;quantity\nB1;${ean(2)};;2\n${row}\nB1;${ean(3)};;3`
    expect((await shop.stock(text, { full: true })).refused).toHaveLength(1)
    expect(await stock()).toEqual(["B1 L 1", "B1 M 2", "B1 S 3"])
  })

  test("takes turns with another that is sent at the same time", async () => {
    await Promise.all(["B1", "DD1"].map((store) => shop.stock(`store,sku,quantity\n${store},K-L,2`)))
    expect(await stock()).toEqual(["B1 L 2", "DD1 L 2"])
  })
})

describe("a stock feed without stores", () => {
  const sizesOnSale = async () => (await shop.call(listingRoutes.facets, {})).sizes.map(({ value }) => value)

  test("counts the warehouse's shelf, on which the pieces of unshipped orders still lie", async () => {
    await shop.db.run("UPDATE variants SET reserved = 2 WHERE size = 'L'")
    await shop.stock(`ean,quantity\n${ean(1)},2\n${ean(3)},4`)
    expect(await shop.variants("v.online_stock")).toEqual([0, 5, 4])
    expect(await sizesOnSale()).toEqual(["S", "M"])

    await shop.stock(`ean,availability\n${ean(3)},in stock`, { full: true })
    expect(await shop.variants("v.shelf_stock")).toEqual([0, 0, 4])
    expect(await sizesOnSale()).toEqual(["S"])
  })

  test("asks first if a column looks like stores", async () => {
    const text = "Verkaufsfiliale,sku,quantity\nB1,K-L,1"
    await expect(shop.stock(text)).rejects.toMatchObject({ code: "perhaps_store_column" })
    await shop.stock(text, { map: { Verkaufsfiliale: "store_code" } })
    expect([await stock(), await shop.variants("v.shelf_stock")]).toEqual([["B1 L 1"], [5, 5, 0]])
  })
})
