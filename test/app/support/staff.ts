import { expect } from "@jest/globals"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { rootNavigation } from "@/lib/navigation/root"
import { session } from "../../stand-in/samples"
import { openApp, press, type } from "./app"

export const pageOf = (...items) => ({ items, nextCursor: null })

/** Signs in on the open sign-in screen. */
export async function signInAs(standIn, person) {
  const user = { ...session.user, ...person }
  standIn.answer(accountRoutes.login, { ...session, user })
  standIn.answer(accountRoutes.me, user)
  await type("E-mail address", user.email)
  await type("Password", "nadel und faden")
  await press("Sign in")
  await waitFor(() => expect(rootNavigation.getCurrentRoute().name).not.toBe("SignIn"))
}

/** Follows a link as a guest, and signs in from there. */
export async function openConsole(standIn, role, path, parts = {}) {
  await openApp(standIn, path, parts)
  await press("Sign in")
  await signInAs(standIn, { role })
}

/** Answers the app's question, whose button can read like the one that raised it. */
export const confirm = async (name) => fireEvent.press((await screen.findAllByRole("button", { name })).at(-1))
