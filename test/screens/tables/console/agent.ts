import { auditRoutes } from "@zwirn/contract/audit/routes"
import { cardRoutes } from "@zwirn/contract/cards/routes"
import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { entriesOf, listOf, pressing, recordIn } from "./entries"

const openTicket = recordIn("tickets", "tickets WHERE order_id IS NOT NULL")
const openClaim = recordIn("claims", "receipt_claims WHERE status = 'submitted'")
const orderThatIs = (status) => recordIn("orders", `orders WHERE status = '${status}' ORDER BY number`)
const orderWithReturn = (status) =>
  recordIn("orders", `orders WHERE id IN (SELECT order_id FROM returns WHERE status = '${status}')`)
const heldCard = recordIn("cards", "loyalty_cards WHERE user_id IS NOT NULL")

async function answer(visit) {
  await visit.page.getByRole("textbox").fill("Guten Tag Frau Groß, Ihr Paket ist noch unterwegs.")
  if (visit.state !== "full") await pressing(["Antwort senden", "Send the answer"])(visit)
}

export const agentScreens = entriesOf("agent", "agent", [
  listOf("tickets", staffSupportRoutes.queue),
  { name: "ticket", path: openTicket, calls: [staffSupportRoutes.ticket] },
  { name: "ticket-side", path: openTicket, calls: [staffOrderRoutes.order, auditRoutes.agent] },
  { name: "ticket-answer", path: openTicket, steps: answer, calls: [staffSupportRoutes.answer], screenfuls: 1 },
  { name: "ticket-closed", path: recordIn("tickets", "tickets WHERE status = 'closed'") },

  listOf("claims", receiptRoutes.search),
  { name: "claim", path: openClaim, calls: [receiptRoutes.recordPhoto] },
  { name: "claim-photo", path: openClaim, steps: pressing(["Foto vergrößern", "Enlarge the photo"]), screenfuls: 1 },
  { name: "claim-rejected", path: recordIn("claims", "receipt_claims WHERE status = 'rejected'") },

  listOf("orders", staffOrderRoutes.lookup),
  {
    name: "orders-no-match",
    path: "/console/orders",
    steps: ({ page }) => page.getByRole("searchbox").fill("Niemand"),
  },
  { name: "order-paid", path: orderThatIs("paid") },
  {
    name: "order-cancel",
    path: orderThatIs("paid"),
    steps: pressing([/stornieren$/, /^Cancel/]),
  },
  {
    name: "order-shipment",
    path: orderThatIs("paid"),
    steps: pressing(["Versand erfassen", "Enter the shipment"]),
    screenfuls: 2,
  },
  {
    name: "order-delivery",
    path: orderThatIs("shipped"),
    steps: pressing(["Zustellung erfassen", "Enter the delivery"]),
    screenfuls: 1,
  },
  { name: "order-return", path: orderWithReturn("label_issued"), screenfuls: 2 },
  {
    name: "order-return-receipt",
    path: orderWithReturn("label_issued"),
    steps: pressing(["Eingang erfassen", "Receive"]),
    screenfuls: 1,
  },
  {
    name: "order-return-rejection",
    path: orderWithReturn("label_issued"),
    steps: pressing(["Ablehnen", "Reject"]),
    screenfuls: 1,
  },
  { name: "order-refunded", path: orderWithReturn("refunded") },

  listOf("cards", cardRoutes.search),
  { name: "card", path: heldCard },
  { name: "card-replace", path: heldCard, steps: pressing(["Ersatzkarte ausstellen", "Issue a replacement"]) },
  { name: "card-blocked", path: recordIn("cards", "loyalty_cards WHERE status = 'blocked'") },
])
