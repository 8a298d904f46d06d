import type { OrderStatus } from "@zwirn/contract/orders/order"
import type { ReturnStatus } from "@zwirn/contract/returns/return"
import type { BadgeLook } from "@/ui/primitives/Badge"
import { useStatusTexts } from "./texts"

const LOOKS: Record<OrderStatus | ReturnStatus, BadgeLook> = {
  pending_payment: "warning",
  paid: "neutral",
  shipped: "warning",
  delivered: "success",
  cancelled: "danger",
  requested: "neutral",
  label_issued: "warning",
  received: "success",
  refunded: "success",
  rejected: "danger",
}

/** The badge for an order's or a return's status. */
export function useStatusBadge() {
  const t = useStatusTexts()
  return (status: OrderStatus | ReturnStatus) => ({ label: t(status), look: LOOKS[status] })
}
