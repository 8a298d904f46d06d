import { beforeEach, describe, expect, it, jest } from "@jest/globals"
import { act, screen, waitFor } from "@testing-library/react-native"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { auditRoutes } from "@zwirn/contract/audit/routes"
import {
  staffBrandRoutes,
  staffCatalogueRoutes,
  staffColourRoutes,
  staffProductRoutes,
} from "@zwirn/contract/catalogue/staffRoutes"
import { staffDiscountRoutes } from "@zwirn/contract/discounts/routes"
import { PART_BYTES } from "@zwirn/contract/imports/import"
import { importRoutes } from "@zwirn/contract/imports/routes"
import { staffCampaignRoutes, staffOutfitRoutes, staffTrendRoutes } from "@zwirn/contract/inspiration/staffRoutes"
import { mediaRoutes } from "@zwirn/contract/media/routes"
import { staffStoreRoutes } from "@zwirn/contract/stores/staffRoutes"
import { refreshConsole } from "@/features/consoleKit/api"
import * as samples from "../stand-in/merchandisingSamples"
import { press, standInPerTest, type } from "./support/app"
import { confirm, openConsole, pageOf } from "./support/staff"

const standIn = standInPerTest()
const imports = importRoutes.merchandiser
const { dryRun, staffProduct } = samples

const sentTo = (route) => standIn.callsTo(route).map(({ body }) => body)
const fileOf = (size, read) => ({ name: "file", size, read, discard: jest.fn() })

beforeEach(() => {
  standIn.answer(staffCatalogueRoutes.waiting, { withoutDepartment: 0, unknownColours: 1 })
  standIn.answer(staffCatalogueRoutes.categories, { categories: [{ slug: "dresses", name: "Dresses" }] })
  standIn.answer(alertRoutes.reach, { subscribers: 3, reached: 2, notifiedAt: null })
  standIn.answer(auditRoutes.merchandiser, pageOf())
})

function openRecord(section, routes, record, parts = {}) {
  standIn.answer(routes.list, pageOf(record))
  for (const route of [routes.read, routes.save].filter(Boolean)) standIn.answer(route, record)
  return openConsole(standIn, "merchandiser", `console/${section}/${record.id}`, parts)
}

/** Gives what was sent. */
async function save(routes) {
  await press("Save")
  await waitFor(() => expect(screen.queryByLabelText("Save")).toBeNull())
  return sentTo(routes.save).at(-1)
}

it.each([
  [
    "campaigns",
    staffCampaignRoutes,
    samples.campaign,
    () => type("Start: time", "9.30"),
    { startsAt: "2027-01-04T08:30:00.000Z", endsAt: samples.campaign.endsAt },
  ],
  [
    "outfits",
    staffOutfitRoutes,
    samples.outfit,
    () => press(/^Show in the shop/, "checkbox"),
    { publishedAt: null, pieces: [{ colourwayId: 1 }] },
  ],
  ["trends", staffTrendRoutes, samples.trend, () => press("Men", "radio"), { filter: { department: "men" } }],
  [
    "codes",
    staffDiscountRoutes,
    samples.discountCode,
    () => type("Minimum spend in €", "1.299,00"),
    { minSubtotal: 129_900, value: 3361 },
  ],
  ["brands", staffBrandRoutes, samples.staffBrand, () => press(/^Only at Zwirn/, "checkbox"), { exclusive: true }],
  ["colours", staffColourRoutes, samples.colour, () => press("Grey", "radio"), { family: "grey" }],
  ["stores", staffStoreRoutes, samples.staffStore, () => type("Postcode", "01067"), { postcode: "01067", lat: 54.32 }],
])("the editor of %s saves a change, and the rest as it was", async (section, routes, record, edit, expected) => {
  await openRecord(section, routes, record)
  await edit()
  expect(await save(routes)).toMatchObject({ ...expected, version: 1 })
})

it("a product's editor follows a colleague's change until something is typed, and again once that is discarded", async () => {
  async function colleagueRenames(name, version) {
    standIn.answer(staffProductRoutes.read, { ...staffProduct, name, version })
    await act(refreshConsole)
    await screen.findByRole("heading", { name })
  }
  await openRecord("products", staffProductRoutes, staffProduct)
  await screen.findByLabelText("Name")
  await colleagueRenames("Tea dress", 2)
  await screen.findByDisplayValue("Tea dress")

  await type("Material", "Silk")
  await colleagueRenames("Sun dress", 3)
  expect(screen.getByLabelText("Material")).toHaveDisplayValue("Silk")
  await press("Discard")
  await confirm("Discard")
  await screen.findByDisplayValue("Sun dress")

  await type("Material", "Linen")
  expect(await save(staffProductRoutes)).toMatchObject({ name: "Sun dress", material: "Linen", version: 3 })
})

it("an editor catches up with a colleague's change once its own is taken back by hand", async () => {
  await openRecord("brands", staffBrandRoutes, samples.staffBrand)
  await press(/^Only at Zwirn/, "checkbox")
  standIn.answer(staffBrandRoutes.read, { ...samples.staffBrand, name: "Nordkante", version: 2 })
  await act(refreshConsole)
  await screen.findByRole("heading", { name: "Nordkante" })

  await press(/^Only at Zwirn/, "checkbox")
  expect(await screen.findByDisplayValue("Nordkante")).toBeOnTheScreen()
})

describe("a picture that is still on its way", () => {
  let file, finishReading
  beforeEach(async () => {
    file = fileOf(3, () => new Promise((resolve) => (finishReading = () => resolve(Uint8Array.of(1, 2, 3)))))
    standIn.answer(mediaRoutes.upload, { picture: "/pictures/new" })
    await openRecord("products", staffProductRoutes, staffProduct, { pickFile: async () => file })
  })

  it("holds the save back, and undoes neither a price nor sizes that were typed meanwhile", async () => {
    await press("From a file")
    await type("Price, size M", "33,61")
    await press("Add sizes")
    await type("New sizes", "m, L; 38,5, L")
    await press(/^Add \d sizes/)
    expect(await screen.findByRole("button", { name: "Save" })).toBeDisabled()
    finishReading()
    await screen.findByLabelText("Remove Picture 1")
    await screen.findByRole("button", { name: "Save", disabled: false })

    const { images, variants } = (await save(staffProductRoutes)).colourways["saved-1"]
    expect(images).toEqual(["/pictures/new"])
    expect(Object.values(variants)).toMatchObject(["M", "L", "38,5"].map((size) => ({ size, price: 3361 })))
    expect(file.discard).toHaveBeenCalled()
  })

  it("goes with its colour, and doesn't bring back the form as it was then", async () => {
    await press("Add a colour")
    await confirm("From a file")
    await press("Remove the colour")
    await type("Price, size M", "33,61")
    finishReading()
    await waitFor(() => expect(sentTo(mediaRoutes.upload)).toHaveLength(1))
    await act(refreshConsole)
    await screen.findByRole("button", { name: "Save", disabled: false })

    const { colourways } = await save(staffProductRoutes)
    expect(Object.keys(colourways)).toEqual(["saved-1"])
    expect(Object.values(colourways["saved-1"].variants)).toMatchObject([{ price: 3361 }])
  })
})

it("an upload goes on at the part that failed, and its dry run appears by itself", async () => {
  const read = jest.fn(async (start) => {
    if (read.mock.calls.length === 2) standIn.fail(imports.sendPart)
    return Buffer.from(`from ${start}`)
  })
  const file = fileOf(PART_BYTES + 1, read)
  const unchecked = (status) => ({ ...dryRun, status, report: null })
  standIn.answer(imports.list, pageOf())
  standIn.answer(imports.sendPart, {})
  standIn.answer(imports.begin, unchecked("uploading"))
  standIn.answer(imports.read, unchecked("checking"))
  await openConsole(standIn, "merchandiser", "console/imports/new", { pickFile: async () => file })
  await press(/^Stock/, "radio")
  await press("Choose a file")
  await screen.findByText("Try again")
  standIn.answer(imports.sendPart, {})
  await press("Try again")

  await screen.findByText(/You can leave this page/)
  standIn.answer(imports.read, dryRun)
  expect(await screen.findByText("The check digit is wrong.")).toBeOnTheScreen()
  expect(sentTo(imports.begin)[0]).toMatchObject({ kind: "stock", size: file.size })
  expect(sentTo(imports.sendPart)).toEqual([0, PART_BYTES, PART_BYTES].map((start) => `from ${start}`))
  expect(file.discard).toHaveBeenCalledTimes(1)
})

it("a corrected column can't be applied before a dry run has shown it", async () => {
  await openRecord("imports", imports, dryRun)
  await press("Shelf, 7, Not used")
  await press("Quantity", "radio")
  expect(screen.queryByLabelText("Apply")).toBeNull()

  const choices = { map: { Shelf: "quantity" }, full: false }
  for (const route of [imports.check, imports.read, imports.apply])
    standIn.answer(route, { ...dryRun, choices, version: 2 })
  await press("Check again")
  await press("Apply")
  await waitFor(() => expect(sentTo(imports.apply)).toEqual([{ version: 2 }]))
  expect(sentTo(imports.check)).toEqual([{ choices }])
})
