import { beforeEach, expect, it, jest } from "@jest/globals"
import { act, screen, waitFor } from "@testing-library/react-native"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { AppState, Platform } from "react-native"
import { screenBrightness } from "@/adapters/screenBrightness"
import { answers } from "../stand-in/answers"
import { membership } from "../stand-in/cardSamples"
import { tile } from "../stand-in/samples"
import { openApp, press, standInPerTest, storedOnPhone, type } from "./support/app"

const mockScreen = { levels: [] }
jest.mock("expo-brightness", () => ({
  getBrightnessAsync: async () => mockScreen.levels.at(-1) ?? 0.4,
  setBrightnessAsync: async (level) => void mockScreen.levels.push(await Promise.resolve(level)),
  restoreSystemBrightnessAsync: async () => void mockScreen.levels.push("system"),
}))
const AS_BEFORE = Platform.OS === "ios" ? 0.4 : "system"

const standIn = standInPerTest()
beforeEach(() => void (mockScreen.levels = []))

const { cardNumber } = membership.card
const barcode = () => screen.findByRole("img", { name: /^Barcode/ })
const levelsBecome = (levels) => waitFor(() => expect(mockScreen.levels).toEqual(levels))

const moveApp = (state) =>
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (event === "change") listener(state)
    }
  })

async function comeBackToApp() {
  await moveApp("background")
  await moveApp("active")
}

async function openCard() {
  standIn.answer(cardRoutes.mine, membership)
  await openApp(standIn, "card", { signedIn: true })
  await barcode()
}

it("the screen is at full brightness only while the card is in front", async () => {
  await openCard()
  await levelsBecome([1])
  await moveApp("inactive")
  await levelsBecome([1, AS_BEFORE])
  await moveApp("active")
  await press("Home", /button|tab/)
  await levelsBecome([1, AS_BEFORE, 1, AS_BEFORE])
})

it("quick changes don't take full brightness for the person's own", async () => {
  screenBrightness.raise()()
  screenBrightness.raise()()
  await levelsBecome([1, AS_BEFORE, 1, AS_BEFORE])
})

it("a typo costs no attempt, a lock is explained, and the right entries show the card", async () => {
  await openApp(standIn, "card", { signedIn: true })
  await press("Link card")
  await type("Card number", "2 900001 234567")
  await type("Date of birth", "12,4,88")
  await press("Link card")
  await screen.findByText(/There is a typo/)
  expect(standIn.callsTo(cardRoutes.link)).toEqual([])

  standIn.refuse(cardRoutes.link, 429, { message: "Please try again in 58 minutes." })
  await type("Card number", "2 900001 234566")
  await press("Link card")
  await screen.findByText("Please try again in 58 minutes.")

  standIn.recover(cardRoutes.link)
  standIn.fail(cardRoutes.mine)
  await press("Link card")
  await barcode()
  expect(screen.getByText("€86.70")).toBeOnTheScreen()
  expect(standIn.callsTo(cardRoutes.link).at(-1).body).toEqual({ cardNumber, birthDate: "1988-04-12" })
})

it("a card that was linked on another device renews the prices on screen", async () => {
  await openApp(standIn, "products", { signedIn: true })
  await screen.findByText("€49.99")

  standIn.answer(cardRoutes.mine, membership)
  const items = [{ ...tile, price: 4499, memberPrice: 4499 }]
  standIn.answer(listingRoutes.products, { ...answers.get(listingRoutes.products), items })
  await comeBackToApp()

  expect(await screen.findByText("€44.99")).toBeOnTheScreen()
})

it("the card leaves the phone when the server ends the session", async () => {
  await openCard()
  expect(await storedOnPhone()).toContain(cardNumber)

  standIn.refuse(cardRoutes.mine, 401, { message: "You have been signed out." })
  await comeBackToApp()

  await waitFor(async () => expect(await storedOnPhone()).not.toContain(cardNumber))
})
