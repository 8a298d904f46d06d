import { expect, it, jest } from "@jest/globals"
import { screen } from "@testing-library/react-native"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { storeRoutes } from "@zwirn/contract/stores/routes"
import { ImageManipulator } from "expo-image-manipulator"
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker"
import { openSettings } from "expo-linking"
import { manipulatorPhotoShrinker } from "@/adapters/manipulatorPhotoShrinker"
import { membership } from "../stand-in/cardSamples"
import { sampleId } from "../stand-in/samples"
import { openApp, press, standInPerTest, type } from "./support/app"

jest.mock("expo-image-picker", () => ({ requestCameraPermissionsAsync: jest.fn(), launchCameraAsync: jest.fn() }))
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}))

const standIn = standInPerTest()

const place = { street: null, postcode: null, city: "Kiel", lat: 54, lng: 10 }
const store = { id: sampleId(61), name: "Kiel", ...place, openingHours: null }

async function fillForm(parts = {}) {
  standIn.answer(cardRoutes.mine, membership)
  standIn.answer(storeRoutes.list, { stores: [store] })
  await openApp(standIn, "card/receipts/new", { signedIn: true, ...parts })
  await press("Store: Please choose")
  await press(/^Kiel/, "radio")
  await type("Purchase date", "3.1.2027")
  await type("Receipt number", " AB001234 ")
  await type("Total amount in €", "49,9")
}

it("sends what was typed as day and cents, with a photo whose files are gone from the phone", async () => {
  const discard = jest.fn()
  const image = { saveAsync: async () => ({ uri: "file:///small.jpg", base64: "c21hbGw=" }), release() {} }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync: async () => image, release() {} })
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true })
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [{ uri: "file:///large.heic" }] })
  await fillForm({ shrinkPhoto: manipulatorPhotoShrinker({ discard }) })

  await press("Camera")
  await screen.findByRole("button", { name: "Remove photo" })
  await press("Submit receipt")

  await screen.findByText("Submitted")
  expect(standIn.callsTo(receiptRoutes.submit).map(({ body }) => body)).toEqual([
    { storeId: store.id, purchaseDate: "2027-01-03", receiptNumber: "AB001234", amount: 4990, photo: "c21hbGw=" },
  ])
  expect(discard.mock.calls).toEqual([["file:///large.heic"], ["file:///small.jpg"]])
})

it("a denied camera leads to the settings, a refusal keeps the entries, and leaving asks first", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: false })
  const message = "The photo may have at most 5 MB."
  standIn.refuse(receiptRoutes.submit, 413, { message, fields: { photo: message } })
  await fillForm()

  await press("Camera")
  await press("Open settings")
  expect(openSettings).toHaveBeenCalled()

  await press("Submit receipt")
  await screen.findByText(message)
  expect(screen.getByLabelText("Total amount in €")).toHaveDisplayValue("49,9")

  await press("Back")
  expect(await screen.findByText("Discard your entries?")).toBeOnTheScreen()
})

it("a look at the earlier receipts leads back to the form that was begun", async () => {
  await fillForm()
  await press("Receipts submitted so far")
  await press("Enter a receipt")
  expect(await screen.findByLabelText("Total amount in €")).toHaveDisplayValue("49,9")
})

it("a missing store is also named beside the button", async () => {
  standIn.answer(cardRoutes.mine, membership)
  await openApp(standIn, "card/receipts/new", { signedIn: true })
  await press("Submit receipt")
  expect(await screen.findByText("Please choose the store above.")).toBeOnTheScreen()
})

it("someone without a card is led to one", async () => {
  await openApp(standIn, "card/receipts/new", { signedIn: true })
  await press("Go to the customer card")
  expect(await screen.findByRole("button", { name: "Apply for card" })).toBeOnTheScreen()
})
