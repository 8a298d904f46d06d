import { describe, expect, it, jest } from "@jest/globals"
import { act, screen, waitFor } from "@testing-library/react-native"
import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { cartRoutes } from "@zwirn/contract/cart/routes"
import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { phone } from "@/adapters/phone"
import { noteSearch } from "@/store/habits"
import { sampleId, session, variant } from "../stand-in/samples"
import { openApp, press, standInPerTest, storedOnPhone, type } from "./support/app"

const standIn = standInPerTest()

it("a new password puts the new token in the keychain", async () => {
  standIn.answer(accountRoutes.changePassword, { ...session, token: "a-new-token" })
  await openApp(standIn, "account/password", { signedIn: true })
  await type("Current password", "nadel und faden")
  await type("New password", "garn und schere")
  await press("Save password")
  await screen.findByText("Your password has been changed.")
  expect(await phone.tokenStore.read()).toBe("a-new-token")
})

it("the profile takes no date of birth, but not one that doesn't exist", async () => {
  standIn.answer(accountRoutes.updateMe, session.user)
  await openApp(standIn, "account/profile", { signedIn: true })
  await type("Date of birth (optional)", "30.2.1988")
  await press("Save")
  await screen.findByText(/valid date/)
  await type("Date of birth (optional)", " ")
  await press("Save")
  await waitFor(() => expect(standIn.callsTo(accountRoutes.updateMe)).toMatchObject([{ body: { birthDate: null } }]))
})

it("whoever signs in after another's session was ended gets their cart, and nothing else of theirs", async () => {
  standIn.refuse(privacyRoutes.exportData, 401, { message: "You have been signed out." })
  await openApp(standIn, "account/export", { signedIn: true })
  await act(async () => noteSearch("maternity jeans"))
  await waitFor(async () => expect(await storedOnPhone()).toContain(variant.id))
  await press("Create file")

  const user = { ...session.user, id: sampleId(61), email: "jonas@kunden.example" }
  standIn.answer(accountRoutes.login, { token: "his-token", user })
  await type("E-mail address", user.email)
  await type("Password", "nadel und faden")
  expect(await storedOnPhone()).toContain("maternity jeans")
  await press("Sign in")
  await waitFor(() =>
    expect(standIn.callsTo(cartRoutes.sync).flatMap(({ body }) => body.changes)).toMatchObject([
      { variantId: variant.id },
    ]),
  )
  expect(await storedOnPhone()).not.toContain("maternity jeans")
})

describe("deleting the account", () => {
  it("signs nobody out until the server has the request, and then clears the phone", async () => {
    const fileSharer = { share: jest.fn(), forget: jest.fn() }
    standIn.fail(privacyRoutes.requestDeletion)
    await openApp(standIn, "account/delete", { signedIn: true, fileSharer })
    await press("Confirm deletion")
    await screen.findByText(/^You're offline/)
    expect(await phone.tokenStore.read()).toBe(session.token)

    standIn.answer(privacyRoutes.requestDeletion, { erasureAt: "2027-02-01T10:00:00Z" })
    await press("Try again")
    await screen.findByText("Welcome to Zwirn")
    expect(await phone.tokenStore.read()).toBeNull()
    expect(await storedOnPhone()).not.toContain(session.user.email)
    expect(fileSharer.forget).toHaveBeenCalled()
  })

  it("leaves whoever signs in again with the date, and with signing out as a way back to the shop", async () => {
    const user = { ...session.user, deletionRequestedAt: "2027-01-04T10:00:00Z" }
    standIn.answer(accountRoutes.login, { ...session, user })
    standIn.answer(accountRoutes.me, user)
    await openApp(standIn, "sign-in")
    await type("E-mail address", user.email)
    await type("Password", "nadel und faden")
    await press("Sign in")
    expect(await screen.findByText(/1 February 2027/)).toBeOnTheScreen()
    expect(screen.getAllByRole("button")).toHaveLength(2)

    await press("Sign out")
    expect(await screen.findByRole("button", { name: "Menu" })).toBeOnTheScreen()
  })

  it("is noticed on a phone whose language is not the account's", async () => {
    standIn.answer(accountRoutes.me, { ...session.user, language: "de", deletionRequestedAt: "2027-01-04T10:00:00Z" })
    await openApp(standIn, "account", { signedIn: true })
    expect(await screen.findByText("Deletion is pending")).toBeOnTheScreen()
  })
})
