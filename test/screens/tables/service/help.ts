import { legalPageNames, legalRoutes } from "@zwirn/contract/legal/routes"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { supportRoutes } from "@zwirn/contract/support/routes"
import { press } from "./support"

const toTicket =
  (wanted) =>
  async ({ shop, person }) => {
    const { items } = await shop.call(supportRoutes.tickets, {}, person)
    return `/tickets/${items.find(({ status }) => status === wanted).id}`
  }

export const helpScreens = [
  { name: "navigation/menu", path: "/menu" },
  { name: "navigation/not-found", path: "/no/such/page" },

  {
    name: "contact/home",
    as: "cardHolder",
    path: "/contact",
    calls: [supportRoutes.contact, supportRoutes.tickets],
    empty: { as: "newcomer" },
  },
  { name: "contact/guest", path: "/contact", calls: [supportRoutes.contact] },
  {
    name: "contact/write",
    as: "regular",
    path: "/contact/new",
    steps: press("Nachricht senden", "Send message"),
    empty: { steps: undefined },
  },
  {
    name: "contact/order",
    as: "regular",
    path: "/contact/new",
    steps: press(/^Bestellung \(optional/, /^Order \(optional/),
    calls: [orderRoutes.list],
    empty: { as: "newcomer" },
    screenfuls: 1,
  },
  { name: "contact/ticket", as: "cardHolder", path: toTicket("closed"), calls: [supportRoutes.ticket] },
  { name: "contact/waiting", as: "regular", path: toTicket("open") },

  ...legalPageNames.map((page, index) => ({
    name: `legal/${page}`,
    path: `/legal/${page}`,
    calls: index === 0 ? [legalRoutes.page] : undefined,
    screenfuls: 1,
  })),
]
