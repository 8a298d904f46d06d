import { beforeEach, expect, it, jest } from "@jest/globals"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { act, screen, waitFor } from "@testing-library/react-native"
import { storeRoutes } from "@zwirn/contract/stores/routes"
import { openSettings } from "expo-linking"
import * as Location from "expo-location"
import { chooseMyStore } from "@/features/stores/myStore"
import { useNow } from "@/lib/useNow"
import { useHabits } from "@/store/habits"
import { product, variant } from "../stand-in/samples"
import { bremen, kiel } from "../stand-in/storeSamples"
import { openApp, passTime, press, standInPerTest, takeOverTimers } from "./support/app"

jest.mock("@/lib/useNow")
jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}))

const standIn = standInPerTest()

const STOCK = `products/${product.id}/stores/${variant.id}`

const cards = () =>
  screen.getAllByRole("button", { name: /^(Bremen|Kiel)/ }).map(({ props }) => props.accessibilityLabel)
const expectOrder = (...cities) => waitFor(() => expect(cards().map((card) => card.split(",")[0])).toEqual(cities))

function allowLocation(granted) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted })
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted })
}

beforeEach(() => {
  jest.clearAllMocks()
  useNow.mockReturnValue(new Date())
  allowLocation(false)
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: kiel.lat, longitude: kiel.lng } })
})

it.each([
  ["2027-01-09T12:30+01:00", "Today 10:00–13:00, 14:00–18:00, Updated yesterday"],
  ["2027-01-09T13:30+01:00", "Today 10:00–13:00, 14:00–18:00 · closed\u00a0now, Updated yesterday"],
  ["2027-01-10T12:30+01:00", "Closed today, Updated 2 days ago"],
])("at %s a store's card says: %s", async (now, facts) => {
  useNow.mockReturnValue(new Date(now))
  await openApp(standIn, STOCK)
  await screen.findByText("Kiel")
  expect(cards()).toEqual([
    "Bremen, None in stock, Opening hours not known, No stock reported yet",
    `Kiel, None in stock, ${facts} · Size L is in, may be outdated`,
  ])
})

it("the location is asked for only on a tap, and is used once it is allowed in the settings", async () => {
  await openApp(standIn, STOCK)
  await expectOrder("Bremen", "Kiel")
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()

  await press("Nearest first", "radio")
  await press("Open settings")
  expect(openSettings).toHaveBeenCalled()
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled()

  await act(() => focusManager.setFocused(false))
  allowLocation(true)
  await act(() => focusManager.setFocused(true))
  await expectOrder("Kiel", "Bremen")
  expect(screen.queryByText("Open settings")).toBeNull()
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1)
})

it("a position that never comes leaves the alphabet, and says why", async () => {
  takeOverTimers()
  allowLocation(true)
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined))
  await openApp(standIn, "stores")
  await press("Nearest first", "radio")
  await passTime(10_000)
  expect(await screen.findByText(/^Your location can't be found/)).toBeOnTheScreen()
  await expectOrder("Bremen", "Kiel")

  await press("Try again")
  await expectOrder("Kiel", "Bremen")
})

it("the product page follows the chosen size in my store, and shows no stock offline", async () => {
  chooseMyStore(kiel)
  await openApp(standIn, `products/${product.id}?variantId=${variant.id}`)
  expect(await screen.findByText("None in stock at Kiel · Size L is in · may be outdated")).toBeOnTheScreen()
  await press("Size L", "radio")
  expect(screen.getByText("Few left at Kiel")).toBeOnTheScreen()

  standIn.fail()
  await act(() => onlineManager.setOnline(false))
  await press("Check in store, You're offline")
  expect(await screen.findByRole("heading", { name: "You're offline" })).toBeOnTheScreen()
})

it.each([
  ["renamed", [bremen, { ...kiel, name: "Kiel Hafen" }], { id: kiel.id, name: "Kiel Hafen" }],
  ["closed for good", [bremen], null],
])("my store is kept up when it is %s", async (_, stores, mine) => {
  chooseMyStore(kiel)
  standIn.answer(storeRoutes.list, { stores })
  await openApp(standIn)
  await waitFor(() => expect(useHabits.getState().store).toEqual(mine))
})
