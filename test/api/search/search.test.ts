import { listingRoutes } from "@zwirn/contract/listing/routes"
import * as fc from "fast-check"
import { beforeAll, describe, expect, it } from "vitest"
import { shopPerFile } from "../../support/shopPerFile"
import { addRange } from "./range"

const shop = shopPerFile()
beforeAll(() => addRange(shop))

const search = (q) => shop.call(listingRoutes.products, { q })
const namesIn = ({ items }) => [...new Set(items.map(({ name }) => name))]

const DRESSES = ["Sommerkleid", "Jackenkleid", "Little Black Dress"]

describe("finds exactly, and without a correction,", () => {
  it.each([
    ["Mütze, muetze, mutze, MÜTZEN, mu\u0308tze, beanie", ["Strickmütze"]],
    ["kleid, kleider, dress, dresses", DRESSES],
    ["mantel, mäntel, maenteln, coat, wool coat, mantel aus wolle", ["Wollmantel"]],
    ["rock, röcke, skirts, weißer rock, weisse roecke, white skirt", ["Faltenrock"]],
    ["hut, hüte", ["Strohhut"]],
    ["hats", ["Strohhut", "Strickmütze"]],
    ["sommer, sommer kleid, summer dress, kleid 38, kleid sale, sale", ["Sommerkleid"]],
    ["janker, trachten janker", ["Trachtenjanker"]],
    ["schuhe, boots, stiefeletten, chelseastiefelette", ["Chelsea-Stiefelette"]],
    ["t-shirt, tshirt, t shirts, tee", ["T-Shirt Brot & Barock"]],
    ["herrenhemd, hemden für männer, men's shirts", ["Oxfordhemd", "Flanellhemd"]],
    ["wasserdicht, waterproof jacket", ["Steppjacke"]],
    ["jack & söhne, jack und soehne, jacksohne, jack sohne, jack", ["T-Shirt Brot & Barock"]],
    ["leon dete, leon d'ete, Léon D’Été, leondete", ["Trockenes Sonnenschutz-Top Rocker"]],
    ["mulligans, mulligan's, mulligan", ["Chelsea-Stiefelette"]],
    ["sonder hav, sonderhav, soender, gloves", ["Lederhandschuhe"]],
    ["blaues wunder, blaues wunder hemd", ["Flanellhemd"]],
    ["k.oliver, koliver, oliver", ["Sweatshirt"]],
    ["oliv, olive jacke, olivgrüner blouson", ["Blouson"]],
    ["little black dress", ["Little Black Dress"]],
    ["w30, jeans W30", ["Jeans Nils", "Jeans Piet"]],
    ["W30/L32, jeans w30 l32, w30l32, w31", ["Jeans Nils"]],
    ["98, strampler 104, 98/104", ["Strampler"]],
    ["a&f, A & F juno, 38,5, juno 38.5, 38½", ["Einlegesohle Juno"]],
    ["d&g, D & G jeans, dg", ["Jeans Nils"]],
    ["w32, w31 l32, strampler 116, bh, xl", []],
    ["bluse, grünes kleid, waschmaschine, dose, 4006381333931", []],
  ])("%s", async (texts, names) => {
    for (const text of texts.split(", ")) {
      const found = await search(text)
      expect([namesIn(found).sort(), found.correctedQuery], text).toEqual([[...names].sort(), null])
    }
  })
})

describe("ranks", () => {
  it.each([
    ["jacke", ["Jacke Ida", "Steppjacke", "Lederjacke", "Blouson", "Jackenkleid"]],
    ["lederjacke", ["Lederjacke", "Jacke Ida"]],
    ["leder jacke", ["Lederjacke", "Jacke Ida"]],
    ["gürtel", ["Ledergürtel", "Hose mit Gürtel"]],
    ["vehling", ["Wollmantel", "Strohhut"]],
  ])("%s", async (text, names) => {
    expect(namesIn(await search(text))).toEqual(names)
    expect((await shop.call(listingRoutes.facets, { q: text })).total).toBe(names.length)
  })
})

describe("colour and department words", () => {
  it.each(["blaues hemd herren", "blue shirt men", "herrenhemd blau"])("filter in %s", async (text) => {
    expect((await search(text)).items).toMatchObject(
      ["Hellblau", "Marine"].map((colour) => ({ name: "Oxfordhemd", colour })),
    )
  })

  it.each(["navy hemd", "dunkel blaues hemd"])("put the shade before the rest of its family in %s", async (text) => {
    expect((await search(text)).items.map(({ colour }) => colour)).toEqual(["Marine", "Blau", "Hellblau"])
  })

  it("are not found inside other words", async () => {
    expect(new Set((await search("rot")).items.map(({ colour }) => colour))).toEqual(new Set(["Rot"]))
    expect(namesIn(await search("brot"))).toEqual(["T-Shirt Brot & Barock"])
  })
})

describe("corrects", () => {
  it.each([
    ["kelid", "Kleid"],
    ["kelider", "Kleid"],
    ["mütez", "Mütze"],
    ["hsoe", "Hose"],
    ["hemt", "Hemd"],
    ["schwarze lederjakce", "schwarze Lederjacke"],
    ["somerkleit", "Sommerkleid"],
    ["jankre", "Janker"],
    ["muligans", "Mulligan's"],
    ["skrit", "skirt"],
    ["hemd herern", "hemd Herren"],
    ["chel", "Chelsea"],
    ["jackeida", "jacke ida"],
    ["lederklied", "Lederkleid"],
    ["kleid für hochzeit", "kleid"],
  ])("%s to %s", async (typed, meant) => {
    const [found, expected] = [await search(typed), await search(meant)]
    expect(found).toEqual({ ...expected, correctedQuery: meant })
    expect(found.items).not.toEqual([])
  })
})

it("answers any text, in lists, counts and suggestions", async () => {
  const hostile = fc.constantFrom(
    ..."%_'\"&|!\\():*<->\0 ",
    "👗",
    "\ud83d",
    "𝒜𝒜𝒜𝒜𝒜",
    "İ",
    "ß",
    "½",
    "ŉ",
    "constructor",
    "kleid",
    "und",
  )
  const texts = fc.oneof(fc.string({ unit: hostile }), fc.string({ unit: "binary", maxLength: 90, size: "max" }))
  const routes = [listingRoutes.products, listingRoutes.facets, listingRoutes.suggestions]
  await fc.assert(
    fc.asyncProperty(texts, async (q) => {
      for (const route of routes) expect((await shop.send(route, { q })).status).toBe(200)
    }),
  )
  for (const q of ["%", "_", "'", "&", "\\", "👗"]) expect((await search(q)).items).toEqual([])
})

describe("suggests", () => {
  const suggest = (q, as = {}) => shop.call(listingRoutes.suggestions, { q }, as)

  it.each([
    ["leo", "Léon D'Été"],
    ["jack und s", "Jack & Söhne"],
    ["jacks", "Jack & Söhne"],
    ["d&g", "Dorn & Gaspar"],
    ["a&f", "Amsel & Fink"],
    ["hav", "Sønder Hav"],
    ["mullgians", "Mulligan's"],
  ])("for %s the brand %s", async (text, name) => {
    expect((await suggest(text)).brands).toMatchObject([{ name }])
  })

  it("categories by any of their names, in each department that has them", async () => {
    const shirts = (department) => ({ slug: "shirts", name: "Hemden", department })
    expect((await suggest("hem")).categories).toEqual([shirts("women"), shirts("men")])
    expect((await suggest("herren hem")).categories).toEqual([shirts("men")])
    expect((await suggest("roec", { language: "en" })).categories).toMatchObject([{ name: "Skirts" }])
    expect((await suggest("kelid")).categories).toMatchObject([{ name: "Kleider" }])
    expect((await suggest("man")).categories[0]).toMatchObject({ slug: "coats" })
    expect((await suggest("herren")).categories).toContainEqual(shirts("men"))
    expect(await suggest("%")).toEqual({ brands: [], categories: [] })
  })
})
