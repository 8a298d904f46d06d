import type { ConsoleSection } from "@/features/console/section"
import { useWaiting } from "./api"
import { BankFiles } from "./bankFiles/BankFiles"
import { Cards } from "./cards/Cards"
import { Claims } from "./claims/Claims"
import { Orders } from "./orders/Orders"
import { Payments } from "./payments/Payments"
import { sectionTitles as titles } from "./texts"
import { Tickets } from "./tickets/Tickets"

export const agentSections: ConsoleSection[] = [
  { name: "tickets", title: titles.tickets, icon: "inbox", Screen: Tickets, useWaiting: () => useWaiting("tickets") },
  { name: "claims", title: titles.claims, icon: "file-text", Screen: Claims, useWaiting: () => useWaiting("claims") },
  { name: "orders", title: titles.orders, icon: "package", Screen: Orders },
  { name: "cards", title: titles.cards, icon: "credit-card", Screen: Cards },
  {
    name: "payments",
    title: titles.payments,
    icon: "download",
    Screen: Payments,
    useWaiting: () => useWaiting("payments"),
  },
  {
    name: "bank-files",
    title: titles.bankFiles,
    icon: "upload",
    Screen: BankFiles,
    useWaiting: () => useWaiting("bankFiles"),
  },
]
