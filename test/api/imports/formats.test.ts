import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { readEan } from "@zwirn/contract/ean"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { describe, expect, test } from "vitest"
import { brief, ean, fileWith, importingShop, workbookOf } from "./importing"

const shop = importingShop()

describe("Google Merchant columns", () => {
  test("become products that can be listed, searched and scanned, the first as the newest", async () => {
    const report = await shop.catalogue(`
      id,item_group_id,title,brand,gtin,gender,product_type,color,size,price,sale_price,quantity,image_link
      K-B-S,K,Wickelkleid,Alma Roth,${ean(1)},female,Dresses,Marine,S,89.00 EUR,59.00 EUR,3,https://b.example/k.jpg
      T,,Wollschal,ALMA ROTH,0${ean(2)},unisex,Accessories > Scarves,Rot,,19 EUR,25 EUR,4,
      K-B-M,K,Wickelkleid,Alma Roth,${ean(3)},female,Kleider,MARINE,M,89.00 EUR,,-2,https://b.example/k.jpg`)

    expect(report).toMatchObject({
      accepted: 3,
      refused: [],
      changes: { brands: { added: 1 }, colourways: { added: 2 } },
    })
    expect(
      await shop.variants(
        "p.departments, p.category_path, c.colour_family, v.guest_pays, v.reference_price, v.online_stock",
      ),
    ).toEqual([
      [["women"], ["dresses"], "blue", 8900, null, 0],
      [["women"], ["dresses"], "blue", 5900, 8900, 3],
      [["women", "men"], ["accessories", "scarves"], "red", 1900, null, 4],
    ])
    const names = async (filter) => (await shop.call(listingRoutes.products, filter)).items.map(({ name }) => name)
    expect(await names({ department: "women", sort: "newest" })).toEqual(["Wickelkleid", "Wollschal"])
    expect(await names({ q: "wollschal" })).toEqual(["Wollschal"])
    expect(await shop.call(catalogueRoutes.variantByEan, { ean: ean(2) })).toMatchObject({ colour: "Rot", price: 1900 })
  })

  test("name each refused row with its column and cause, and let the others in", async () => {
    const text = `
      id,Titel,EAN,Preis,Bestand
      1,"Kleid
      lang",${ean(1)},10,1
      2,Rock,${ean(1)},10,2
      3,Hose,4006381333932,10,1
      4,Hut,"4,00638E+12",10,1
      5,Schal,,10 USD,1
      6,Tuch,,0,1
      7,Top,,,1
      8,,,10,1
      9,Jacke,,10,viele`
    const report = await shop.catalogue(text)
    expect(brief(report.refused)).toEqual([
      "3 EAN repeated_gtin",
      "4 EAN wrong_check_digit",
      "5 EAN ruined_number",
      "6 Preis other_currency",
      "7 Preis zero_price",
      "8 Preis new_without_price",
      "9 Titel new_without_title",
      "10 Bestand not_a_quantity",
    ])
    expect(await shop.variants("p.name, v.shelf_stock")).toEqual([["Kleid lang", 1]])
    expect((await shop.catalogue(text, { language: "de" })).refused[1].cause).toContain("falsche Prüfziffer")
  })

  test("lose the variant from titles that name it, and take a sale only while it runs", async () => {
    shop.clock.set("2027-03-14T22:00Z")
    await shop.catalogue(`
      id,item_group_id,title,color,size,price,sale_price,sale_price_effective_date,availability,gender,age_group
      1,H,Hemd Jost - Blau / 104,Blau,104,30,20,2027-03-01/2027-03-14,in stock,male,kids
      2,H,Hemd Jost - Blau / 110,Blau,110,30,20,2027-02-01T00:00+0100/2027-02-14T23:59+0100,preorder,male,kids`)
    expect(await shop.variants("p.name, p.departments, p.category_path, v.guest_pays, v.shelf_stock")).toEqual([
      ["Hemd Jost", ["kids"], ["tops", "shirts"], 2000, 1],
      ["Hemd Jost", ["kids"], ["tops", "shirts"], 3000, 0],
    ])
  })
})

describe("Shopify columns", () => {
  const HEADER =
    "Handle,Title,Body (HTML),Vendor,Tags,Option1 Name,Option1 Value,Option2 Name,Option2 Value,Variant SKU," +
    "Variant Price,Variant Compare At Price,Variant Barcode,Image Src,Variant Image,Status"

  test("take a product's texts and option names from its first row, even a refused one", async () => {
    const report = await shop.catalogue(`
      ${HEADER}
      mia,Kleid Mia,<p>Leicht &amp; weit</p><li>Leinen</li>,Nordlys,"baby blue, Women's",SIZE,36,Farbe,Sand,'007,80,,4006381333932,https://b.example/1.jpg,,active
      tuch,Tuch,,Nordlys,,Title,Default Title,,,,15,15,'1234,,,draft
      mia,,,,,,38,,Sand,'008,80,100,'${ean(1)},https://b.example/2.jpg,,
      mia,,,,,,38,,Rot,'009,80,70,,,https://b.example/rot.jpg,
      mia,,,,,,,,,,,,,https://b.example/rot.jpg,,`)

    expect([report.accepted, ...brief(report.refused)]).toEqual([3, "2 Variant Barcode wrong_check_digit"])
    expect(
      await shop.variants("p.description, p.departments, p.withdrawn, v.sku, c.colour, v.size, v.price, v.sale_price"),
    ).toEqual([
      ["Leicht & weit\nLeinen", ["women"], false, "009", "Rot", "38", 8000, null],
      ["Leicht & weit\nLeinen", ["women"], false, "008", "Sand", "38", 10_000, 8000],
      [null, [], true, null, "", "", 1500, null],
    ])
    expect(await shop.variants("replace(c.images::text, 'https://b.example/', '')")).toEqual([
      "{rot.jpg,1.jpg,2.jpg}",
      "{1.jpg,2.jpg}",
      "{}",
    ])
  })

  test("give all sizes the colour of the product's metafield, unless it lists several", async () => {
    const { refused } = await shop.catalogue(`
      Handle,Title,Option1 Name,Option1 Value,Variant Price,Price / EURO,Color (product.metafields.shopify.color-pattern),Image Src
      a,Hemd,Size,L,30,,black
      a,,,M,30,,
      a,,,,,,,https://b.example/a.jpg
      b,Shirt,Size,S,20,,black; white`)
    expect(refused).toEqual([])
    expect(await shop.variants("c.colour")).toEqual(["black", "black", ""])
  })

  test.each([
    ["size_is_date", "10. Dez", "Weit"],
    ["too_long", "36", "Weit".repeat(20_000)],
  ])("keep what a first row that is refused as %s says of its product", async (code, size, body) => {
    const { refused } = await shop.catalogue(`
      ${HEADER}
      mia,Kleid Mia,${body},Nordlys,Damen,Size,${size},Color,Sand,,80,,,https://b.example/1.jpg,,draft
      mia,,,,,,Petite,,Sand,,80,,,,,`)
    expect(refused).toMatchObject([{ row: 2, code }])
    expect(await shop.variants("p.name, b.name, p.departments, p.withdrawn, v.size, c.images")).toEqual([
      ["Kleid Mia", "Nordlys", ["women"], true, "Petite", ["https://b.example/1.jpg"]],
    ])
  })

  test("take no formula's error for a number or a name", async () => {
    const { refused } = await shop.catalogue("Handle,Title,Price\n#BEZUG!,Hemd,30\na,#NAME?,30\nb,#1 Fan!,30")
    expect(brief(refused)).toEqual(["2 Handle formula_error", "3 Title formula_error"])
    expect(await shop.variants("p.name")).toEqual(["#1 Fan!"])
  })

  test("prefer a good row's title to one that ends in a ruined size", async () => {
    await shop.catalogue("Handle,Title,Size,Price\na,Hemd 10/12,10. Dez,30\na,Hemd 14/16,14/16,30")
    expect(await shop.variants("p.name")).toEqual(["Hemd"])
  })

  test("keep variants apart that differ in a further option, or share a SKU", async () => {
    const report = await shop.catalogue(`
      ${HEADER}
      a,Jeans,,N,,Waist,30,Length,32,SAME,80,,,,,
      a,,,,,,30,,34,SAME,80,,,,,
      a,,,,,,30,,34,SAME,90,,,,,
      b,Pulli,,N,,Color,Blau,Material,Wolle,SAME,80,,,,,`)
    expect(brief(report.refused)).toEqual(["4 Variant SKU repeated_row"])
    expect(await shop.variants("c.colour, v.size")).toEqual([
      ["", "30/32"],
      ["", "30/34"],
      ["Blau / Wolle", ""],
    ])
    for (const inHouse of await shop.variants("v.ean")) expect(readEan(inHouse).ean).toMatch(/^2/)
  })
})

describe("plain columns", () => {
  test.each([
    ["Blue / 40", "Blue", "40"],
    ["40 / Blue", "Blue", "40"],
    ["XL/Navy", "Navy", "XL"],
    ["Blau/Weiß / W30/L32", "Blau/Weiß", "W30/L32"],
    ["Schwarz/32/34", "Schwarz", "32/34"],
    ["Größe: 98/104 | Farbe: 010", "010", "98/104"],
    ["Harvest / One Size", "Harvest", "One Size"],
    ["Mint / 3-6 Monate", "Mint", "3-6 Monate"],
  ])("read the variant %s", async (cell, colour, size) => {
    await shop.catalogue(`Product;Variant;Price\nRock;${cell};10`)
    expect(await shop.variants("c.colour, v.size")).toEqual([[colour, size]])
  })

  test("gather rows by brand, name and department when nothing else groups them", async () => {
    const { changes } = await shop.catalogue(`
      Art.-Nr.;Bezeichnung;Marke;Geschlecht;Größe;VK brutto
      1;Chino;Auer;D;36;1.299,00 €
      1;Chino;auer;D;38;84,5
      2;Chino;Auer;H;50;49,-
      3;Chino;Brünn;H;50;5 €`)
    expect([changes.products.added, changes.variants.added]).toEqual([3, 4])
  })

  test("take a parent's row for the product, not for a variant", async () => {
    const report = await shop.catalogue(`
      Artikelnummer;Vaterartikel;Artikelname;Hersteller;Größe;Preis
      100;;Parka;Auer;;99
      100-M;100;;;M;99`)
    expect(report).toMatchObject({ accepted: 1, refused: [] })
    expect(await shop.variants("p.name, b.name, v.size")).toEqual([["Parka", "Auer", "M"]])
  })

  test("keep a row that lends its number to a group of rows like itself", async () => {
    expect((await shop.catalogue("id;item_group_id;title;price\n7;7;Schal kurz;20\n8;7;Schal lang;25")).accepted).toBe(
      2,
    )
  })

  test("read a workbook, with the shop's further columns", async () => {
    const path = fileWith(
      workbookOf({
        Artikel: [
          [
            "Name",
            "title_en",
            "Marke",
            "Exklusiv",
            "Passform",
            "EAN",
            "Größe",
            "Preis",
            "member_price",
            "maker_contact",
          ],
          ["Mantel", "Coat", "Auer", "ja", "Slim Fit", Number(ean(1)), 38, 1299, 999.9, "Auer, Ulm"],
        ],
      }),
    )
    await shop.catalogue("", { path })
    expect(
      await shop.variants("p.name_en, b.exclusive, p.fit, v.ean, v.size, v.price, v.member_price, p.maker_contact"),
    ).toEqual([["Coat", true, "slim", ean(1), "38", 129_900, 99_990, "Auer, Ulm"]])
  })

  test("name a missing column once, and take it when it is mapped by hand", async () => {
    const text = "Name;Taler\nRock;10\nHose;20"
    await expect(shop.catalogue(text)).rejects.toThrow(/missing for: price\..*"Taler"/)
    const { accepted, columns } = await shop.catalogue(text, { map: { Taler: "price" } })
    expect([accepted, columns[1]]).toEqual([2, { header: "Taler", field: "price" }])
  })

  test("leave a product without a department inactive until an import chooses one", async () => {
    const text = "Name;Geschlecht;Preis\nHemd;Herren;10\nRock;;10"
    expect(brief((await shop.catalogue(text)).warnings)).toContain("3 Geschlecht no_department")
    expect(await shop.variants("p.active")).toEqual([true, false])
    await shop.catalogue(text, { department: "women" })
    await shop.catalogue(text, { department: "kids" })
    expect(await shop.variants("p.departments")).toEqual([["men"], ["women"]])
  })
})
