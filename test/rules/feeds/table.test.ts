import { MAX_ROWS } from "@zwirn/server/modules/feeds/limits"
import { openTable } from "@zwirn/server/modules/feeds/table"
import { stringify } from "csv-stringify/sync"
import * as fc from "fast-check"
import { describe, expect, test } from "vitest"
import { fileWith, workbookOf } from "./files"

const layout = {
  fields: { title: "artikelname", size: "größe", price: "variant price, price, preis", picture: "bild" },
  lists: ["picture"],
  needs: [["title"], ["price"]],
}

async function read(content, map) {
  const table = await openTable(fileWith(content), layout, map)
  const rows = []
  for await (const batch of table.lines()) {
    for (const line of batch) {
      const cell = (field) => line.cells[table.placement[field]?.[0]]?.trim()
      rows.push([line.row, table.misfit(line)?.code ?? cell("title"), cell("price")])
    }
  }
  return { ...table, rows }
}

const refusalOf = (content, map) =>
  read(content, map).then(
    () => "accepted",
    (error) => `${error.code}: ${error.message}`,
  )

describe("a text file", () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aä€ ,;|"\t\n😀'), maxLength: 8 }).map((text) => `x${text}x`)

  test("reads the same whatever its separators, line ends, quotes and title rows", () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.oneof(cell, fc.constant("Kleid")), fc.constantFrom("9.90", "9,90")), {
          minLength: 1,
          maxLength: 3,
        }),
        fc.record({
          delimiter: fc.constantFrom(",", ";", "\t", "|"),
          record_delimiter: fc.constantFrom("\n", "\r\n", "\r"),
          quoted: fc.boolean(),
          bom: fc.boolean(),
          eof: fc.boolean(),
        }),
        fc.constantFrom([], [["Preisliste, Herbst; 2027"], [""]], [["sep=;"]]),
        async (rows, dialect, above) => {
          const text = stringify([...above, ["ARTIKELNAME", " Preis "], ["", ""], ...rows], {
            ...dialect,
            quoted_match: /\n/,
          })
          expect((await read(text)).rows).toEqual(rows.map((cells, index) => [above.length + 3 + index, ...cells]))
        },
      ),
    ))

  test.each(["", '"'])("keeps count of rows across the chunks in which it is read (quote: %j)", async (quote) => {
    const titles = Array.from({ length: 40_000 }, (_, index) => "ä".repeat(index % 5) + index)
    const { rows } = await read(`title;price\r\n${titles.map((title) => `${quote}${title}${quote};1\r\n`).join("")}`)
    expect(rows.map(String)).toEqual(titles.map((title, index) => `${index + 2},${title},1`))
  })

  test("takes stray quotes, spaces after separators, mixed line ends and a repeated header", async () => {
    const { rows } = await read('title, price\r\nSchal 58" lang, "9,90"\ntitle, price\n"Ebbe" Shirt,5\n')
    expect(rows).toEqual([
      [2, 'Schal 58" lang', "9,90"],
      [4, '"Ebbe" Shirt', "5"],
    ])
  })

  test("marks a row whose cells have slipped, a total, and one in which the file ends", async () => {
    const { rows } = await read("title,price,size\nKleid,39,90,\nRock,20,M\nSumme,59.90,\nHose,12")
    expect(rows.map(([, title]) => title)).toEqual(["too_many_cells", "Rock", "sum_of_rows", "cut_off"])
  })

  test("takes rows that all end in a separator, or all leave out their last cell", async () => {
    const expected = [
      [2, "Kleid", "39"],
      [3, "Rock", "20"],
    ]
    expect((await read("title;price\nKleid;39;\nRock;20;")).rows).toEqual(expected)
    expect((await read("title;price;size\nKleid;39\nRock;20")).rows).toEqual(expected)
  })

  test.each([
    ["Windows-1252", Buffer.from("title;price\nMütze;9", "latin1"), /not_utf8.*"CSV UTF-8" or \.xlsx/],
    ["UTF-16", Buffer.from("title;price\nHut;9", "utf16le"), /not_utf8/],
    ["nothing", "\n\n", /empty_file/],
    ["a quote that never ends", 'title,price\nKleid,1\n"Rock,2\nHose,3\n', /unclosed_quote.*row 3/],
    ["a quote that ends rows later", 'title,price,size\n"Rock,2,M\nHose,3,L\nSchal,4,58"\n', /unclosed_quote.*row 2/],
    [
      "no price column",
      "title;Preis (netto);Price (USD)\nKleid;1;2",
      /missing_column.*for: price\..*"Preis \(netto\)"/,
    ],
    ["two price columns", "title;price;Price\nKleid;1;2", /repeated_column/],
    ["an endless row", `title;price\n${"x".repeat(2_000_000)}`, /row_too_long: Row 2/],
    ["too many rows", `title;price\n${"a;1\n".repeat(MAX_ROWS)}`, /file_too_large.*2,500,000/],
  ])("is refused for holding %s", async (_, content, refusal) => expect(await refusalOf(content)).toMatch(refusal))
})

describe("columns", () => {
  test("are found in any spelling, and the surest of two is taken", async () => {
    const { placement } = await read("Titel [title];GROESSE;Price / EURO;Variant Price;Bild 1;Bild 2\n")
    expect(placement).toEqual({ title: [0], size: [1], price: [3], picture: [4, 5] })
  })

  test("can be mapped and passed over by hand", async () => {
    const text = "Ware;Preis;Taler;Größe\nKleid;1;2;M"
    expect((await read(text, { ware: "title", Taler: "price", Größe: "" })).placement).toEqual({
      title: [0],
      price: [2],
    })
    expect(await refusalOf(text, { Wahre: "title" })).toMatch(/no_such_column/)
    expect(await refusalOf(text, { Ware: "titel" })).toMatch(/no_such_field.*title, size, price/)
  })
})

describe("a workbook", () => {
  test("is read from the sheet that has the columns, with the spreadsheet's row numbers", async () => {
    const richText =
      '<c r="B6" t="inlineStr"><is><r><t>Rock </t></r><r><t>&amp; Top</t></r><rPh><t>x</t></rPh></is></c>'
    const { sheet, rows } = await read(
      workbookOf({
        Hinweise: [["Bitte ausfüllen"]],
        Artikel: [
          ["Herbst"],
          [],
          [undefined, "Artikelname", "Preis"],
          [undefined, "Kleid <Mia>", { number: "39.899999999999999" }],
          [],
          [undefined, { xml: richText }, { xml: '<c r="C6"><f>C4*2</f><v>79.8</v></c>' }],
        ],
      }),
    )
    expect(sheet).toBe("Artikel")
    expect(rows).toEqual([
      [4, "Kleid <Mia>", "39.9"],
      [6, "Rock & Top", "79.8"],
    ])
  })

  test.each([
    ["4.006381333931E12", "General", "4006381333931"],
    [710, "00000", "00710"],
    [47.481, "#,##0.00\\ [$€-407]", "47.48"],
    [47.5, '"$"#,##0.00', "47.5 $"],
    [46_115, "dd\\.mmm", "2026-04-03"],
  ])("gives the number %s in the format %s as %s", async (number, format, text) => {
    const { rows } = await read(
      workbookOf({
        Blatt: [
          ["title", "price"],
          ["Kleid", { number, format }],
        ],
      }),
    )
    expect(rows).toEqual([[2, "Kleid", text]])
  })

  test.each([
    ["1", "1988-04-12"],
    ["true", "1988-04-12"],
    ["false", "1984-04-11"],
  ])("counts its days as it says, with date1904=%s", async (flag, day) => {
    const Blatt = [
      ["title", "price"],
      ["Kleid", { number: 30_783, format: "dd.mm.yyyy" }],
    ]
    expect((await read(workbookOf({ Blatt }, `<workbookPr date1904="${flag}"/>`))).rows).toEqual([[2, "Kleid", day]])
  })

  test("is refused if it is damaged", async () => {
    const workbook = Buffer.from(workbookOf({ Blatt: [["title", "price"]] }))
    expect(await refusalOf(workbook.subarray(0, 300))).toMatch(/not_a_workbook/)
    const sheetChecksum = workbook.indexOf("PK\x01\x02") + 16
    workbook[sheetChecksum] ^= 1
    expect(await refusalOf(workbook)).toMatch(/not_a_workbook/)
  })
})
