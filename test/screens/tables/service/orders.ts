import { cartRoutes } from "@zwirn/contract/cart/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { checkbox, radio } from "../../../browser/support/steps"
import { fillCart, readOrder } from "../../../support/orders"
import { demoVariants, inTurn, press } from "./support"

/** The path below the person's newest order that fits. */
const toOrder =
  (fits, below = () => "") =>
  async ({ shop, person }) => {
    for (const summary of (await shop.call(orderRoutes.list, {}, person)).items) {
      const order = await readOrder(shop, person, summary)
      if (fits(order)) return `/orders/${order.id}${below(order)}`
    }
    throw new Error(`The demo has no order for ${fits}`)
  }

const is =
  (wanted) =>
  ({ status }) =>
    status === wanted

const toConfirmation = (status) => toOrder(is(status), () => "/confirmation")
const toReturn = (status) =>
  toOrder(
    ({ returns }) => returns.some(is(status)),
    ({ returns }) => `/returns/${returns[0].id}`,
  )
const isUntouched = ({ canReturn, returns }) => canReturn && returns.length === 0
const toNewReturn = toOrder(isUntouched, () => "/return")

async function toCheckout({ shop, person }) {
  await fillCart(shop, person, { items: await demoVariants(shop, 2) })
  return "/checkout"
}

const chooseDebit = ({ page }) => radio(page, /^SEPA/).click()
const chooseDeclinedCard = inTurn(
  ({ page }) => radio(page, /^Test/).click(),
  ({ page }) => radio(page, /abgelehnt|declined/i).click(),
)
const placeOrder = press("Zahlungspflichtig bestellen", "Place order and pay")
const chooseFirstItem = ({ page, say }) => checkbox(page, say("Zurückgeben", "Return this")).first().click()
const requestReturn = press("Rückgabe anmelden", "Request the return")

const ofRegular = [
  { name: "checkout/thanks", path: toConfirmation("paid"), calls: [orderRoutes.order] },
  { name: "checkout/waiting", path: toConfirmation("pending_payment") },
  { name: "checkout/failed", path: toConfirmation("cancelled") },

  { name: "orders/list", path: "/orders", calls: [orderRoutes.list], empty: { as: "newcomer" }, screenfuls: 2 },
  { name: "orders/shipped", path: toOrder(is("shipped")), calls: [orderRoutes.order], screenfuls: 5 },
  { name: "orders/delivered", path: toOrder(({ returns }) => returns.some(is("refunded"))) },
  { name: "orders/debit", as: "cardHolder", path: toOrder(({ payment }) => payment.howToPay?.kind === "debit") },
  { name: "orders/cancelled", path: toOrder(is("cancelled")), screenfuls: 1 },
  { name: "orders/cancel", path: toOrder(is("paid")), steps: press("Bestellung stornieren", "Cancel order") },
  {
    name: "orders/withdraw",
    path: toOrder(is("shipped"), () => "/withdrawal"),
    empty: { path: toOrder(is("cancelled"), () => "/withdrawal") },
  },

  {
    name: "returns/new",
    path: toNewReturn,
    calls: [orderRoutes.order],
    empty: { path: toOrder(is("shipped"), () => "/return") },
  },
  { name: "returns/no-reason", path: toNewReturn, steps: inTurn(chooseFirstItem, requestReturn) },
  { name: "returns/label", path: toReturn("label_issued"), calls: [orderRoutes.order] },
  { name: "returns/refunded", path: toReturn("refunded") },
  { name: "returns/rejected", path: toReturn("rejected") },
]

export const orderScreens = [
  {
    name: "checkout/first",
    as: "newcomer",
    path: toCheckout,
    calls: [orderRoutes.checkoutTerms, cartRoutes.sync],
    empty: { path: "/checkout" },
  },
  {
    name: "checkout/errors",
    as: "newcomer",
    path: toCheckout,
    steps: inTurn(chooseDebit, placeOrder),
  },
  { name: "checkout/member", as: "cardHolder", path: toCheckout, steps: chooseDebit },
  {
    name: "checkout/mandate",
    as: "cardHolder",
    path: toCheckout,
    steps: inTurn(chooseDebit, press(/^DE.* entfernen$/, /^Remove DE/)),
  },
  {
    name: "checkout/declined",
    as: "customer",
    path: toCheckout,
    steps: inTurn(chooseDeclinedCard, placeOrder),
    calls: [orderRoutes.place],
    screenfuls: 1,
  },
  ...ofRegular.map((screen) => ({ as: "regular", ...screen })),
]
