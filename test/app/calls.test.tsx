import { describe, expect, it, jest } from "@jest/globals"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, cleanup, screen, waitFor } from "@testing-library/react-native"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { addNetworkStateListener } from "expo-network"
import { phone } from "@/adapters/phone"
import { queryClient } from "@/lib/api/queryClient"
import { product, session } from "../stand-in/samples"
import { openApp, passTime, press, standInPerTest, storedOnPhone, takeOverTimers } from "./support/app"

const standIn = standInPerTest()

const findTile = () => screen.findByRole("link", { name: /Wrap dress, €49.99/ })
const OFFLINE_BAR = /^Offline/

describe("a call", () => {
  it("carries the token and the language", async () => {
    await openApp(standIn, "products?department=women&size=M", { signedIn: true })
    await findTile()
    const [{ headers, query }] = standIn.callsTo(listingRoutes.products)
    expect(headers).toMatchObject({ authorization: `Bearer ${session.token}`, "accept-language": "en" })
    expect(query.toString()).toBe("department=women&size=M&sort=newest")
  })

  it("shows that it is loading, gives up after 15 seconds, and can be tried again", async () => {
    takeOverTimers()
    standIn.slow(listingRoutes.products)
    await openApp(standIn, "products")
    expect(await screen.findByRole("progressbar")).toBeOnTheScreen()

    await passTime(15_000)
    expect(await screen.findByText("This is taking too long")).toBeOnTheScreen()
    standIn.recover(listingRoutes.products)
    await press("Try again")
    expect(await findTile()).toBeOnTheScreen()
  })

  it.each([403, 409, 422, 500])("shows the server's message for a %i", async (status) => {
    standIn.refuse(listingRoutes.products, status, { message: "The server's own words." })
    await openApp(standIn, "products")
    expect(await screen.findByText("The server's own words.")).toBeOnTheScreen()
    expect(screen.queryByText(OFFLINE_BAR)).toBeNull()
  })
})

describe("without the server", () => {
  it("says so, and carries on by itself when the network is back", async () => {
    standIn.fail()
    await openApp(standIn, "products")
    expect(await screen.findByText("You're offline")).toBeOnTheScreen()

    standIn.recover()
    await act(async () => addNetworkStateListener.mock.lastCall[0]({ isConnected: true }))
    await findTile()
    expect(screen.queryByText(OFFLINE_BAR)).toBeNull()
  })

  it.each([200, 401])(
    "a Wi-Fi's sign-in page with status %i counts as offline and signs nobody out",
    async (status) => {
      standIn.intercept(status)
      await openApp(standIn, "products", { signedIn: true })
      expect(await screen.findByText("You're offline")).toBeOnTheScreen()
      expect(await phone.tokenStore.read()).toBe(session.token)
    },
  )

  it("a new start shows what was stored, under the offline bar", async () => {
    await openApp(standIn, "products")
    await waitFor(async () => expect(await storedOnPhone()).toContain("nextCursor"))
    await cleanup()
    queryClient.clear()

    standIn.fail()
    await openApp(standIn, "products")
    expect(await screen.findByText(OFFLINE_BAR)).toBeOnTheScreen()
    expect(await findTile()).toBeOnTheScreen()
  })
})

describe("damage", () => {
  it("in what is stored doesn't stop the app", async () => {
    const silenced = ["error", "warn"].map((level) => jest.spyOn(console, level).mockImplementation(() => undefined))
    await AsyncStorage.multiSet([
      ["zwirn.cache", "{cut off"],
      ["zwirn.cart", JSON.stringify({ version: 0, state: { pending: "no list" } })],
      ["zwirn.preferences", "\u0000"],
    ])
    await openApp(standIn, "products")
    expect(await findTile()).toBeOnTheScreen()
    silenced.forEach((spy) => spy.mockRestore())
  })

  it("that breaks a screen is caught, with a way back to Home", async () => {
    const silenced = jest.spyOn(console, "error").mockImplementation(() => undefined)
    await openApp(standIn, `products/${product.id}`)
    await screen.findByText(product.description)
    await act(
      async () => void queryClient.setQueriesData({ queryKey: [catalogueRoutes.product.path] }, { colourways: 7 }),
    )

    await press("Go to Home")
    expect(await screen.findByText("New in")).toBeOnTheScreen()
    silenced.mockRestore()
  })
})
