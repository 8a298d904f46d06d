import { expect, it } from "@jest/globals"
import { screen, waitFor } from "@testing-library/react-native"
import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { cartRoutes } from "@zwirn/contract/cart/routes"
import * as SecureStore from "expo-secure-store"
import { phone } from "@/adapters/phone"
import { queryClient } from "@/lib/api/queryClient"
import { emptyCart, session } from "../stand-in/samples"
import { openApp, press, standInPerTest, storedOnPhone, type } from "./support/app"

const standIn = standInPerTest()

async function signIn() {
  await type("E-mail address", " Mara@Kunden.example")
  await type("Password", "nadel und faden")
  await press("Sign in")
}

it("signing in puts the token into the keychain and nowhere else", async () => {
  await openApp(standIn, "sign-in")
  await signIn()
  await screen.findByText("You are signed in.")

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^[\w.-]+$/), session.token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
  expect(await storedOnPhone()).toContain(session.user.email)
  expect(await storedOnPhone()).not.toContain(session.token)
})

it("a wrong entry is named beside its field before anything is sent", async () => {
  await openApp(standIn, "sign-in")
  await type("E-mail address", "mara")
  await press("Sign in")
  expect(await screen.findByText("Please enter a valid e-mail address.")).toBeOnTheScreen()
  expect(standIn.callsTo(accountRoutes.login)).toEqual([])
})

it("a refused sign-in shows the server's message and keeps what was typed", async () => {
  standIn.refuse(accountRoutes.login, 401, { message: "The password is wrong." })
  await openApp(standIn, "sign-in")
  await signIn()
  expect(await screen.findByText("The password is wrong.")).toBeOnTheScreen()
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("nadel und faden")
})

it("leaving a new password's code step asks first", async () => {
  standIn.answer(accountRoutes.forgotPassword, {})
  await openApp(standIn, `reset-password?email=${session.user.email}`)
  await press("Send code")
  await type("Six-digit code", "123456")
  await press("Back")
  expect(await screen.findByText("Discard your entries?")).toBeOnTheScreen()
})

it("a 401 leads to sign-in, and the cart's last change is sent afterwards", async () => {
  await openApp(standIn, "cart", { signedIn: true })
  await screen.findByText("€54.94")
  standIn.refuse(cartRoutes.sync, 401, { message: "You have been signed out." })
  await press("Increase quantity")

  expect(await screen.findByText("You have been signed out.")).toBeOnTheScreen()
  expect(await phone.tokenStore.read()).toBeNull()
  expect(screen.getByRole("button", { name: "Cart, 2 items" })).toBeOnTheScreen()

  const refused = standIn.callsTo(cartRoutes.sync).length
  standIn.recover(cartRoutes.sync)
  await signIn()
  await waitFor(() =>
    expect(standIn.callsTo(cartRoutes.sync)[refused].body.changes).toMatchObject([{ quantity: 2, asGuest: false }]),
  )
})

it("signing out takes the person's data off the phone", async () => {
  await openApp(standIn, "account", { signedIn: true })
  await screen.findByRole("button", { name: "Cart, 1 item" })
  await waitFor(async () => expect(await storedOnPhone()).toContain("queryKey"))
  standIn.answer(cartRoutes.sync, emptyCart)
  await press("Sign out")

  await waitFor(async () => expect(await storedOnPhone()).not.toContain(session.user.id))
  expect(await phone.tokenStore.read()).toBeNull()
  expect(screen.getByRole("button", { name: "Cart" })).toBeOnTheScreen()
  await waitFor(() =>
    expect(standIn.callsTo(accountRoutes.logout)).toMatchObject([
      { headers: { authorization: `Bearer ${session.token}` } },
    ]),
  )
})

it("signing out asks first while a change of the cart is unsent, and sends it once that is possible", async () => {
  await openApp(standIn, "cart", { signedIn: true })
  await screen.findByText("€54.94")
  standIn.fail()
  await press("Increase quantity")
  await press("My account")
  await press("Sign out")
  await screen.findByRole("button", { name: "Sign out anyway" })
  await press("Cancel")
  expect(await phone.tokenStore.read()).toBe(session.token)

  const failed = standIn.callsTo(cartRoutes.sync).length
  standIn.recover()
  await press("Sign out")
  await screen.findByText("You are signed out.")
  await waitFor(() => expect(queryClient.isMutating()).toBe(0))
  expect(standIn.callsTo(cartRoutes.sync)[failed]).toMatchObject({
    headers: { authorization: `Bearer ${session.token}` },
    body: { changes: [{ quantity: 2 }] },
  })
})
