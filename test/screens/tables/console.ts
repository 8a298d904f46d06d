import { agentScreens } from "./console/agent"
import { bankScreens } from "./console/bank"
import { importScreens } from "./console/imports"
import { merchandiserScreens } from "./console/merchandiser"

export const consoleScreens = [
  { name: "console/frame/guest", path: "/console" },
  { name: "console/frame/customer", as: "customer", path: "/console" },
  { name: "console/frame/agent", as: "agent", path: "/console" },
  { name: "console/frame/merchandiser", as: "merchandiser", path: "/console", screenfuls: 1 },
  { name: "console/frame/no-section", as: "agent", path: "/console/products" },
  { name: "console/frame/no-record", as: "agent", path: "/console/orders/none", screenfuls: 1 },
  ...agentScreens,
  ...bankScreens,
  ...merchandiserScreens,
  ...importScreens,
]
