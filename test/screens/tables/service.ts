import { orderRoutes } from "@zwirn/contract/orders/routes"

export const serviceScreens = [
  { name: "orders/list", as: "regular", path: "/orders", calls: [orderRoutes.list], empty: { as: "newcomer" } },
]
