import { listingRoutes } from "@zwirn/contract/listing/routes"
import { exportCatalogue } from "@zwirn/server/modules/catalogue/import/exportCatalogue"
import { parse } from "csv-parse/sync"
import { createWriteStream, readFileSync } from "node:fs"
import { beforeEach, describe, expect, test } from "vitest"
import { brief, ean, fileWith, importingShop } from "./importing"

const shop = importingShop()

const HEADER = "id,item_group_id,title,brand,gtin,gender,color,size,price,sale_price,quantity"
const DRESS_L = `K-L,K,Kleid,Auer,${ean(1)},female,Rot,L,100,,5`
const DRESS_M = "K-M,K,Kleid,Auer,,female,Rot,M,100,80,6"
const SKIRT = ",R,Rock,Auer,,female,Blau,S,50,,7"
const feed = (...rows) => [HEADER, ...rows].join("\n")
const RANGE = feed(DRESS_L, DRESS_M, SKIRT)

const tiles = async () =>
  (await shop.call(listingRoutes.products, { sort: "price_asc" })).items.map(
    ({ name, colour, price }) => `${name} ${colour} ${price}`,
  )

beforeEach(() => shop.catalogue(RANGE))

describe("a file changes only what it names", () => {
  test("so the same file again writes nothing", async () => {
    const before = await shop.snapshot()
    shop.clock.advance({ days: 1 })
    expect(await shop.catalogue(RANGE, { full: true })).toMatchObject({ accepted: 3, differences: [] })
    expect(await shop.snapshot()).toEqual(before)
  })

  test("so one of EAN and price sets that price, and keeps the old one", async () => {
    const report = await shop.catalogue(`EAN;Preis\n${ean(1)};40,00\n${ean(9)};10,00`)
    expect([report.accepted, report.refused[0].row, report.refused[0].column]).toEqual([1, 3, "EAN"])
    expect(await shop.variants("p.name, c.colour, v.size, v.guest_pays, v.shelf_stock")).toEqual([
      ["Kleid", "Rot", "L", 4000, 5],
      ["Kleid", "Rot", "M", 8000, 6],
      ["Rock", "Blau", "S", 5000, 7],
    ])
    expect(await shop.db.all("SELECT price FROM price_history")).toEqual([{ price: 10_000 }])
    expect(await tiles()).toEqual(["Kleid Rot 4000", "Rock Blau 5000"])
  })

  test("and an empty sale price ends the sale, while an empty text or quantity changes nothing", async () => {
    await shop.catalogue("sku,title,sale_price,quantity\nK-L,,70,\nK-M,,,")
    expect(await shop.variants("p.name, v.guest_pays, v.reference_price, v.shelf_stock")).toEqual([
      ["Kleid", 7000, 10_000, 5],
      ["Kleid", 10_000, null, 6],
      ["Rock", 5000, null, 7],
    ])
  })

  test.each(["K-L;nein", "K-L;nein\nK-M;ja", "K-M;ja\nK-L;nein"])(
    "so %j takes one size off sale, and not its product",
    async (rows) => {
      await shop.catalogue(`Artikelnummer;Aktiv\n${rows}`)
      expect(await shop.variants("p.active AND v.online_stock > 0")).toEqual([false, true, true])
      await shop.catalogue("Artikelnummer;Aktiv\nK-L;nein\nK-M;nein")
      expect(await shop.variants("p.active")).toEqual([false, false, true])
    },
  )

  test("and a draft that is marked in its first row only is the same when it comes again", async () => {
    const text = "title,size,price,quantity,status\nHose,S,70,3,draft\nHose,M,70,3,"
    await shop.catalogue(text)
    expect((await shop.catalogue(text)).differences).toEqual([])
  })

  test("and never puts back the pieces that orders hold", async () => {
    await shop.db.run("UPDATE variants SET reserved = 4")
    await shop.catalogue("sku,quantity\nK-L,9\nK-M,3")
    expect(await shop.variants("v.online_stock")).toEqual([5, 0, 3])
  })
})

test("a sale is shown against the lowest price of the 30 days before it", async () => {
  const struckThrough = []
  for (const [days, salePrice] of [
    [1, 80],
    [1, ""],
    [1, 70],
    [1, 75],
    [1, ""],
    [31, 90],
  ]) {
    shop.clock.advance({ days })
    await shop.catalogue(`sku,sale_price\nK-L,${salePrice}`)
    await shop.catalogue(`sku,member_price,quantity\nK-L,${10 + struckThrough.length},${struckThrough.length}`)
    struckThrough.push((await shop.variants("v.reference_price"))[0])
  }
  expect(struckThrough).toEqual([10_000, null, 8000, null, null, 10_000])
})

test("a dry run reports what the import then does, and writes nothing", async () => {
  const text = feed(DRESS_L.replace("100", "90"), "H,H,Hut,Brünn,,male,Grau,58,30,,1")
  const before = await shop.snapshot()
  const report = await shop.catalogue(text, { dryRun: true, full: true })
  expect(await shop.snapshot()).toEqual(before)
  expect(report.changes).toMatchObject({
    products: { added: 1, changed: 0, removed: 1 },
    variants: { added: 1, changed: 1, removed: 2 },
  })
  expect(report.differences).toEqual([{ row: 2, item: ean(1), field: "price", before: "€100.00", after: "€90.00" }])
  expect(await shop.catalogue(text, { full: true })).toEqual({ ...report, dryRun: false })
})

test("a changed brand is reported by its names, and another letter case is no change", async () => {
  const { differences } = await shop.catalogue(feed(DRESS_L.replace("Auer", "AUER"), SKIRT.replace("Auer", "Brünn")))
  expect(differences).toEqual([{ row: 3, item: "Rock", field: "brand", before: "Auer", after: "Brünn" }])
})

test("a colour that changes together with its price is found by its new name", async () => {
  await shop.catalogue(RANGE.replaceAll("Rot", "Salbei").replaceAll(",100,", ",90,"))
  expect((await shop.call(listingRoutes.products, { q: "salbei" })).items).toMatchObject([{ colour: "Salbei" }])
})

describe("a variant stays the same one", () => {
  test.each([
    ["its GTIN arrives", feed(DRESS_M.replace(",,", `,${ean(2)},`), SKIRT.replace("Auer,", `Auer,${ean(3)}`))],
    ["its GTIN is corrected", feed(DRESS_L.replace(ean(1), ean(4)))],
    ["its SKU changes", RANGE.replaceAll("K-", "N-")],
    ["its size is renamed", RANGE.replace(",M,", ",M/40,")],
    ["its brand is renamed", RANGE.replaceAll("Auer", "Auerfeld")],
    ["its colour is renamed", RANGE.replaceAll("Rot", "Weinrot")],
    ["its product is renamed", RANGE.replaceAll("Kleid", "Kleid Mia").replace("Rock", "Rock Ida")],
    ["its product gets another number", RANGE.replaceAll(",K,", ",K2,")],
  ])("when %s", async (_, text) => {
    const before = await shop.variants("v.id, c.id")
    const { changes } = await shop.catalogue(text)
    expect(Object.values(changes).some(({ changed }) => changed > 0)).toBe(true)
    expect(await shop.variants("v.id, c.id")).toEqual(before)
    expect(await tiles()).toHaveLength(2)
    expect(await shop.db.all("SELECT FROM products WHERE active")).toHaveLength(2)
    expect((await shop.catalogue(text)).differences).toEqual([])
  })

  test("when it moves to another colour", async () => {
    await shop.catalogue("sku,color\nK-M,Grün")
    expect(await tiles()).toEqual(["Rock Blau 5000", "Kleid Grün 8000", "Kleid Rot 10000"])
    await shop.catalogue("sku,color\nK-L,grün")
    expect(await tiles()).toEqual(["Rock Blau 5000", "Kleid grün 8000"])
  })

  test("when its EAN turns up under another brand and name, which its product doesn't take", async () => {
    await shop.catalogue(`sku,gtin,title,brand,size\n,${ean(1)},Kappe,Brünn,L\nK-M,,Kleid,Auer,M`)
    expect(await shop.variants("p.name, v.sku")).toEqual([
      ["Kappe", "K-L"],
      ["Kleid", "K-M"],
      ["Rock", null],
    ])
  })

  test("when another supplier uses its numbers", async () => {
    const text = feed("K-M,K,Kappe,Brünn,,male,Rot,M,20,,1")
    await shop.catalogue(text)
    await shop.catalogue(text)
    expect(await shop.variants("p.name, v.price")).toEqual([
      ["Kappe", 2000],
      ["Kleid", 10_000],
      ["Kleid", 10_000],
      ["Rock", 5000],
    ])
  })
})

test("an in-house EAN depends on the row alone, and is drawn again if another variant has it", async () => {
  const inHouse = (await shop.variants("v.ean"))[1]
  await shop.db.run("DELETE FROM variants WHERE ean = $1", [inHouse])
  await shop.catalogue(feed(DRESS_M))
  expect(await shop.variants("v.ean")).toContain(inHouse)

  await shop.db.run("DELETE FROM variants WHERE ean = $1", [inHouse])
  expect((await shop.catalogue(feed(DRESS_M, `Z,Z,Zylinder,Auer,${inHouse},male,,,30,,1`))).accepted).toBe(2)
  expect(await shop.variants("v.ean")).toEqual([ean(1), expect.stringMatching(/^2/), expect.any(String), inHouse])
})

describe("a full feed", () => {
  test("takes off sale what it leaves out, until a file describes it again", async () => {
    await shop.catalogue(feed(DRESS_L), { full: true })
    expect(await shop.variants("p.active, v.shelf_stock")).toEqual([
      [true, 5],
      [true, 0],
      [false, 0],
    ])
    expect(await tiles()).toEqual(["Kleid Rot 10000"])
    await shop.catalogue(feed(SKIRT))
    expect(await tiles()).toEqual(["Rock Blau 5000", "Kleid Rot 10000"])
  })

  test("spares what a refused row names, and doesn't bring back what staff withdrew", async () => {
    await shop.db.run("UPDATE products SET withdrawn = true WHERE name = 'Rock'")
    const report = await shop.catalogue(RANGE.replace("100,80", "100 USD,80"), { full: true })
    expect(brief(report.refused)).toEqual(["3 price other_currency"])
    expect(await shop.variants("p.active, v.shelf_stock")).toEqual([
      [true, 5],
      [true, 6],
      [false, 7],
    ])
  })

  test.each([
    ["size_is_date", DRESS_L, DRESS_L.replace(",L,", ",10. Dez,")],
    ["size_is_date", SKIRT, SKIRT.replace(",S,", ",10. Dez,")],
    ["too_long", SKIRT, SKIRT.replace("Rock", "Rock".repeat(99))],
    ["too_many_cells", DRESS_M, DRESS_M.replace(",80,", ",79,99,")],
  ])("spares a row that is refused as %s", async (code, row, spoilt) => {
    const before = await shop.snapshot()
    expect((await shop.catalogue(RANGE.replace(row, spoilt), { full: true })).refused).toMatchObject([{ code }])
    expect(await shop.snapshot()).toEqual(before)
  })

  test("is refused if it ends in the middle of a row", async () => {
    const path = fileWith(RANGE.slice(0, -20))
    await expect(shop.catalogue("", { path, full: true })).rejects.toMatchObject({ code: "cut_off_full_feed" })
    expect(await tiles()).toHaveLength(2)
  })

  test.each([HEADER, RANGE.replaceAll("100", "teuer")])("is refused if it is empty or mostly refused", async (text) => {
    const before = await shop.snapshot()
    await expect(shop.catalogue(text, { full: true })).rejects.toMatchObject({ code: "doubtful_full_feed" })
    expect(await shop.snapshot()).toEqual(before)
  })
})

test("the export holds no formula, and importing it changes nothing", async () => {
  await shop.catalogue(`
    id;title;description;brand;product_type;color;size;price;member_price;active;image_link;additional_image_link
    007;"=SUM(A1) ""x"" \\N";"<p>- Ein &lt;b&gt;Wort&lt;/b&gt;</p><p>a,b</p>";+Plus;Deko > Kerzen;@rot;3-4;9,99;8;nein;https://b.example/w_1,h_2/a.jpg;https://b.example/b.jpg,https://b.example/c.jpg
    -1;Trägertop;;Auer;Kinder > Oberteile > Tops;;;5;;;;`)
  const path = fileWith("")
  expect(await exportCatalogue(shop.db, createWriteStream(path))).toBe(5)
  const cells = parse(readFileSync(path), { bom: true }).flat()
  expect(cells).toContain(`'=SUM(A1) "x" \\N`)
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([])

  const before = await shop.snapshot()
  expect(await shop.catalogue("", { path, full: true })).toMatchObject({ accepted: 5, refused: [], differences: [] })
  expect(await shop.snapshot()).toEqual(before)
})
