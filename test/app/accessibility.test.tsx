import { beforeEach, expect, it, jest } from "@jest/globals"
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { cartRoutes } from "@zwirn/contract/cart/routes"
import { AccessibilityInfo, Platform, TextInput } from "react-native"
import { rootNavigation } from "@/lib/navigation/root"
import { askFirst } from "@/ui/feedback/Confirmation"
import { openApp, press, standInPerTest, type } from "./support/app"

const standIn = standInPerTest()

const isIos = Platform.OS === "ios"
const speech = jest.mocked(
  AccessibilityInfo[isIos ? "announceForAccessibilityWithOptions" : "announceForAccessibility"],
)
const said = () => speech.mock.calls.map(([message]) => message)
const isSaid = (message) => waitFor(() => expect(said()).toContainEqual(expect.stringMatching(message)))
beforeEach(() => void speech.mockClear())

const modals = () => screen.container.queryAll(({ type }) => type === "Modal")

/** VoiceOver's scrub, or Android's back button. */
const goBackFrom = (element) =>
  isIos ? fireEvent(element, "accessibilityEscape") : fireEvent(modals().at(-1), "requestClose")

it("a form's errors are said with their fields, and so is the server's refusal", async () => {
  standIn.refuse(accountRoutes.login, 401, { message: "The password is wrong." })
  await openApp(standIn, "sign-in")
  await press("Sign in")
  await isSaid(/^E-mail address: Please/)
  await isSaid(/^Password: Please/)

  await type("E-mail address", "mara@kunden.example")
  await type("Password", "nadel")
  await press("Sign in")
  await isSaid("The password is wrong.")
})

it("the cart's new total and a removal are said", async () => {
  await openApp(standIn, "cart")
  await screen.findByText("€54.94")
  expect(said()).toEqual([])

  standIn.slow(cartRoutes.sync)
  await press("Increase quantity")
  const total = await screen.findByText("€104.93")
  const liveRegions = screen.container.queryAll(({ props }) => props["aria-live"] === "polite")
  if (isIos) await isSaid("€104.93")
  else expect(liveRegions).toContain(total.parent)

  await press(/^Remove /)
  await isSaid(/removed/)
})

it("a sheet's field takes the focus once the sheet is there, and going back closes the sheet", async () => {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear()
  await openApp(standIn, "cart")
  await press(/^Discount code/)
  const field = await screen.findByDisplayValue("")
  expect(focus).not.toHaveBeenCalled()
  await fireEvent(modals()[0], "show")
  expect(focus).toHaveBeenCalledTimes(1)

  await goBackFrom(field)
  expect(modals()).toEqual([])
})

it("a question shows over an open sheet, and both give way to a screen that an alert opens", async () => {
  const onConfirm = jest.fn()
  const ask = () => act(() => askFirst({ title: "Sure?", message: "It is final.", action: "Go ahead", onConfirm }))
  await openApp(standIn, "stores")
  await press(/^Kiel/)
  await ask()
  expect(modals()).toHaveLength(isIos ? 1 : 2)
  await goBackFrom(screen.getByText("It is final."))
  expect(screen.queryByText("It is final.")).toBeNull()
  expect(screen.getByText("Make this my store")).toBeOnTheScreen()

  await ask()
  await press("Go ahead")
  expect(onConfirm).toHaveBeenCalledTimes(1)

  await ask()
  await act(() => rootNavigation.navigate("Cart"))
  await waitFor(() => expect(modals()).toHaveLength(0))
  expect(onConfirm).toHaveBeenCalledTimes(1)
})
