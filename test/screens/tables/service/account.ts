import { addressRoutes } from "@zwirn/contract/addresses/routes"
import { alertRoutes } from "@zwirn/contract/alerts/routes"
import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { fill } from "../../../browser/support/steps"
import { deliveredOrder } from "../../../support/orders"
import { addCustomer, PASSWORD } from "../../../support/people"
import { demoVariants, inTurn, press, shortEmail } from "./support"

const enterEmail = ({ page, say }) => fill(page, { [say("E-Mail-Adresse", "E-mail address")]: shortEmail() })
const enterPassword = ({ page, say }) => fill(page, { [say("Passwort", "Password")]: PASSWORD })
const enterName = ({ page, say }) =>
  fill(page, { [say("Vorname", "First name")]: "Mara", [say("Nachname", "Last name")]: "Vogel" })

async function leavingCustomer(shop) {
  const customer = await addCustomer(shop)
  await shop.db.run("UPDATE users SET deletion_requested_at = $2 WHERE id = $1", [customer.id, shop.clock.now()])
  return customer
}

async function alertedCustomer(shop) {
  const customer = await addCustomer(shop)
  await shop.call(alertRoutes.changePrefs, { orders: true }, customer)
  const soldOut = await shop.db.one("SELECT id FROM variants WHERE online_stock = 0 ORDER BY ean LIMIT 1")
  await shop.call(alertRoutes.watch, { variantId: soldOut.id }, customer)
  await deliveredOrder(shop, customer, { items: (await demoVariants(shop, 9)).slice(-1) })
  return customer
}

export const accountScreens = [
  { name: "auth/sign-in", path: "/sign-in?next=Checkout" },
  {
    name: "auth/sign-in-refused",
    path: "/sign-in",
    steps: inTurn(enterEmail, enterPassword, press("Anmelden", "Sign in")),
    calls: [accountRoutes.login],
  },
  { name: "auth/needed", path: "/orders" },
  { name: "auth/register", path: "/register" },
  { name: "auth/register-errors", path: "/register", steps: press("Konto erstellen", "Create account") },
  {
    name: "auth/code",
    path: "/register",
    steps: inTurn(enterName, enterEmail, enterPassword, press("Konto erstellen", "Create account")),
  },
  { name: "auth/forgot", path: "/reset-password" },
  { name: "auth/new-password", path: "/reset-password", steps: inTurn(enterEmail, press("Code senden", "Send code")) },

  { name: "account/home", as: "cardHolder", path: "/account", empty: { as: undefined } },
  { name: "account/profile", as: "cardHolder", path: "/account/profile" },
  {
    name: "account/discard",
    as: "cardHolder",
    path: "/account/profile",
    steps: inTurn(enterName, press("Zurück", "Back")),
  },
  { name: "account/email", as: "regular", path: "/account/email" },
  { name: "account/password", as: "regular", path: "/account/password" },
  { name: "account/export", as: "regular", path: "/account/export" },
  { name: "account/delete", as: "regular", path: "/account/delete" },
  {
    name: "account/deleting",
    as: "newcomer",
    path: "/account/delete",
    steps: press("Löschung bestätigen", "Confirm deletion"),
    calls: [privacyRoutes.requestDeletion],
  },
  { name: "account/pending", as: leavingCustomer, path: "/account" },

  {
    name: "addresses/list",
    as: "regular",
    path: "/account/addresses",
    calls: [addressRoutes.list],
    empty: { as: "newcomer" },
  },
  { name: "addresses/new", as: "newcomer", path: "/account/addresses/edit", steps: press("Speichern", "Save") },
  { name: "addresses/edit", as: "regular", path: "/account/addresses", steps: press(/Standard$/, /Default$/) },
  {
    name: "addresses/delete",
    as: "regular",
    path: "/account/addresses",
    steps: inTurn(press(/Standard$/, /Default$/), press("Adresse löschen", "Delete address")),
  },

  {
    name: "alerts/inbox",
    as: alertedCustomer,
    path: "/notifications",
    calls: [alertRoutes.inbox],
    empty: { as: "newcomer" },
  },
  {
    name: "alerts/settings",
    as: alertedCustomer,
    path: "/notifications/settings",
    calls: [alertRoutes.prefs],
    empty: { as: "newcomer" },
  },
]
