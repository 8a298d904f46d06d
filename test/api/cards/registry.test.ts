import { cardRoutes } from "@zwirn/contract/cards/routes"
import { withCheckDigit } from "@zwirn/contract/ean"
import { importCards } from "@zwirn/server/modules/cards/import/importCards"
import { beforeEach, expect, test } from "vitest"
import { fileWith } from "../../rules/feeds/files"
import { addCustomer } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { brief } from "../imports/importing"

const shop = shopPerFile()
beforeEach(() => shop.db.run("DELETE FROM card_events; DELETE FROM loyalty_cards"))

const [A, B, C, D] = [1, 2, 3, 4].map((digit) => withCheckDigit(`29000012345${digit}`))
const HEADER = "card_number,birth_date,tier,status"

const load = (lines, options) =>
  importCards(shop.db, { path: fileWith(`${lines.join("\r\n")}\r\n`), now: shop.clock.now(), ...options })
const registry = async () =>
  (await shop.db.all("SELECT card_number, birth_date, tier, status FROM loyalty_cards ORDER BY 1")).map((card) =>
    Object.values(card).join(),
  )

test("a registry from a German spreadsheet can be linked, and a dry run or a repeat changes nothing", async () => {
  const file = [
    "\ufeffKundenkarten, Stand Januar",
    "Kartennummer;Name;Geburtsdatum;Kartenart;Gesperrt",
    `${A};Vogel;12.04.1988;Premium;nein`,
    "",
    `${B};Roth;3.1.59;;ja`,
  ]
  expect((await load(file, { dryRun: true })).changes.cards.added).toBe(2)
  expect(await registry()).toEqual([])

  expect(await load(file)).toMatchObject({ accepted: 2, refused: [] })
  expect(await registry()).toEqual([`${A},1988-04-12,premium,active`, `${B},1959-01-03,standard,blocked`])
  expect((await load(file)).changes.cards).toEqual({ added: 0, changed: 0, removed: 0 })
  const linked = await shop.call(cardRoutes.link, { cardNumber: A, birthDate: "1988-04-12" }, await addCustomer(shop))
  expect(linked.card.tier).toBe("premium")
})

test("names each refused row with its column and cause", async () => {
  const report = await load([
    HEADER,
    `${A},1988-04-12,bronze,active`,
    `${A},1990-01-01,,`,
    "2900001234567,1988-04-12,,",
    "2.9E+12,1988-04-12,,",
    "4711,1988-04-12,,",
    `${B},31.02.1988,,`,
    `${B},2999-01-01,,`,
    `${C},1988-04-12,,ruhend`,
    `${D},,,`,
  ])

  expect(brief(report.refused)).toEqual([
    "3 card_number repeated_row",
    "4 card_number wrong_check_digit",
    "5 card_number ruined_number",
    "6 card_number not_a_card_number",
    "7 birth_date not_a_birth_date",
    "8 birth_date not_a_birth_date",
    "9 status unknown_status",
  ])
  expect(brief(report.warnings)).toEqual(["2 tier unknown_value", "10 birth_date no_birth_date"])
  expect(await registry()).toEqual([`${A},1988-04-12,standard,active`, `${D},,standard,active`])
})

test.each([
  [["30/04/1990"], "1988-12-04"],
  [["04/30/1990"], "1988-04-12"],
  [["30.04.1990"], undefined],
  [["30/04/1990", "04/30/1990"], undefined],
])("04/12/1988 beside %j is %s", async (others, day) => {
  const { refused } = await load([
    "number,dob",
    `${A},04/12/1988`,
    ...others.map((date, row) => `${[B, C][row]},${date}`),
  ])
  const card = await shop.db.first("SELECT birth_date FROM loyalty_cards WHERE card_number = $1", [A])
  expect([card?.birth_date, brief(refused)]).toEqual([day, day ? [] : ["2 dob ambiguous_date"]])
})

test("a list of blocks changes only the status, but new cards need a column of dates", async () => {
  const blocks = ["Karte;Status", `${A};gesperrt`]
  await expect(load(blocks)).rejects.toThrow(/birth_date/)
  await load([HEADER, `${A},1988-04-12,premium,active`])

  expect((await load(blocks)).differences).toEqual([
    { row: 2, item: A, field: "status", before: "active", after: "blocked" },
  ])
  expect(await registry()).toEqual([`${A},1988-04-12,premium,blocked`])
  expect((await load(["Karte;Aktiv", `${A};ja`])).differences).toMatchObject([{ after: "active" }])
})

test.each(["soon,,", "April 12, 1988,standard,active"])(
  "a full file blocks what it leaves out, except cards from the app and the refused row %s",
  async (cells) => {
    const rows = [A, B, C, D].map((number) => `${number},1988-04-12,standard,active`)
    await load([HEADER, ...rows])
    await shop.call(cardRoutes.apply, { birthDate: "1988-04-12" }, await addCustomer(shop))

    await load([HEADER, rows[0], rows[1], `${C},${cells}`], { full: true })

    expect((await registry()).map((card) => card.split(",")[3])).toEqual([
      "active",
      "active",
      "active",
      "blocked",
      "active",
    ])
  },
)

test("an older file neither lifts an agent's block nor revives an erased card", async () => {
  const file = [HEADER, `${A},1988-04-12,standard,active`, `${B},1988-04-12,standard,active`]
  await load(file)
  const agent = await addCustomer(shop, { role: "agent" })
  const [{ id, version }] = (await shop.call(cardRoutes.search, { q: A }, agent)).items
  await shop.call(cardRoutes.change, { cardId: id, version, status: "blocked" }, agent)
  await shop.db.run("UPDATE loyalty_cards SET status = 'closed', birth_date = NULL WHERE card_number = $1", [B])

  const { refused, warnings } = await load(file)

  expect(brief([...warnings, ...refused])).toEqual(["2 status blocked_by_agent", "3 card_number card_closed"])
  expect(await registry()).toEqual([`${A},1988-04-12,standard,blocked`, `${B},,standard,closed`])
})
