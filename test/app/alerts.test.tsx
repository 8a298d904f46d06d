import { describe, expect, it } from "@jest/globals"
import { focusManager } from "@tanstack/react-query"
import { act, cleanup, screen, waitFor } from "@testing-library/react-native"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { openSettings } from "expo-linking"
import { rootNavigation } from "@/lib/navigation/root"
import { beginSession } from "@/store/session"
import { campaignAlert, noNews, priceAlert, shippedAlert } from "../stand-in/alertSamples"
import { product, session, variant } from "../stand-in/samples"
import { openApp, passTime, press, standInPerTest, takeOverTimers } from "./support/app"
import { centre, permissions } from "./support/notificationCentre"

const standIn = standInPerTest()

const SALES = /^Sales and campaigns/
const findSales = (checked) => screen.findByRole("switch", { name: SALES, checked })
const changes = () => standIn.callsTo(alertRoutes.changePrefs).map(({ body }) => body)
const openSettingsScreen = () => openApp(standIn, "notifications/settings", { signedIn: true })
const tap = ({ id, target }) => centre.tap({ identifier: id, content: { data: target } })

describe("the toggles", () => {
  it("ask for permission when the first goes on, and send the token", async () => {
    await openSettingsScreen()
    await findSales(false)
    expect(centre.questions).toEqual([])
    standIn.answer(alertRoutes.news, { ...noNews, wanted: true, upcoming: [campaignAlert] })
    await press(SALES, "switch")

    await waitFor(() => expect(centre.scheduled.size).toBe(1))
    expect(await findSales(true)).toBeOnTheScreen()
    expect(changes()).toEqual([{ pushToken: expect.any(String) }, { sales: true }])
  })

  it("stay off and say so when permission is refused, until it is given in the phone's settings", async () => {
    centre.allows = false
    await openSettingsScreen()
    await press(SALES, "switch")
    expect(await screen.findAllByText("Off on this device")).toHaveLength(3)
    await findSales(false)
    expect(changes()).toEqual([])

    await press("Open settings")
    expect(openSettings).toHaveBeenCalled()
    focusManager.setFocused(false)
    centre.allow()
    focusManager.setFocused(true)
    await waitFor(() => expect(screen.queryAllByText("Off on this device")).toHaveLength(0))
  })

  it("stay off and say so when registration fails, and can be tried again", async () => {
    permissions.requestPermissionsAsync.mockRejectedValueOnce(new Error("No activity"))
    await openSettingsScreen()
    await press(SALES, "switch")
    await screen.findByText("Notifications could not be turned on for this device.")
    await findSales(false)
    await press("Try again")
    await waitFor(() => expect(changes().at(-1)).toEqual({ sales: true }))
  })

  it("can be turned off on a phone that was never asked, without asking it", async () => {
    standIn.answer(alertRoutes.prefs, { sales: true, orders: false, priceDrops: false })
    standIn.answer(alertRoutes.news, { ...noNews, wanted: true })
    await openSettingsScreen()
    await screen.findByRole("button", { name: "Allow notifications" })
    await press(SALES, "switch")
    await waitFor(() => expect(changes()).toEqual([{ sales: false }]))
    expect(centre.questions).toEqual([])
  })

  it("move at once while the server is slow", async () => {
    standIn.slow(alertRoutes.changePrefs)
    await openSettingsScreen()
    await press(SALES, "switch")
    expect(await findSales(true)).toBeOnTheScreen()
  })

  it.each([403, 409, 422])("go back and show the server's message for a %i", async (status) => {
    standIn.refuse(alertRoutes.changePrefs, status, { message: "The server's own words." })
    await openSettingsScreen()
    await press(SALES, "switch")
    await screen.findByText("The server's own words.")
    expect(await findSales(false)).toBeOnTheScreen()
  })
})

describe("an alert", () => {
  it("is collected while the app is open, and a tap opens its screen and marks it as read", async () => {
    takeOverTimers()
    centre.allow()
    standIn.answer(alertRoutes.news, { ...noNews, wanted: true })
    await openApp(standIn, "", { signedIn: true })
    await waitFor(() => expect(centre.tasks.size).toBe(1))
    standIn.answer(alertRoutes.news, { ...noNews, wanted: true, due: [shippedAlert] })
    await passTime(60_000)
    await waitFor(() => expect(centre.everShown).toEqual([shippedAlert.title]))

    await centre.tap(centre.tray[0])
    await waitFor(() => expect(rootNavigation.getCurrentRoute()).toMatchObject(shippedAlert.target))
    await waitFor(() => expect(standIn.callsTo(alertRoutes.markRead)[0].path).toContain(shippedAlert.id))
  })

  it("that starts the app opens its screen, and not again at the next start", async () => {
    await tap(priceAlert)
    await openApp(standIn, "", { signedIn: true })
    expect(await screen.findByText(product.description)).toBeOnTheScreen()
    expect(rootNavigation.canGoBack()).toBe(true)
    await cleanup()
    await openApp(standIn)
    await screen.findByText("New in")
    expect(rootNavigation.canGoBack()).toBe(false)
  })

  it("for a screen that this app doesn't have opens the inbox", async () => {
    await tap({ ...priceAlert, target: { name: "Lottery" } })
    await openApp(standIn, "", { signedIn: true })
    expect(await screen.findByText("No notifications yet")).toBeOnTheScreen()
  })
})

it("a guest who backs out of signing in doesn't wait for the size after a later sign-in", async () => {
  const colourways = [{ ...product.colourways[0], variants: [{ ...variant, onlineStock: 0 }] }]
  standIn.answer(catalogueRoutes.product, { ...product, colourways })
  standIn.answer(alertRoutes.watches, { articles: [] })
  await openApp(standIn, `products/${product.id}?variantId=${variant.id}`)
  await press("Tell me when it's back")
  await screen.findByText("New to Zwirn?")
  await press("Back")

  await act(() => beginSession(session))
  await waitFor(() => expect(standIn.callsTo(alertRoutes.watches)).not.toEqual([]))
  expect(centre.questions).toEqual([])
})
