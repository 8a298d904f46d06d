import type { Language } from "@zwirn/contract/language"
import type { Order } from "@zwirn/contract/orders/order"
import type { OrderPayment } from "@zwirn/contract/payments/payment"
import { toHttpRequest } from "@zwirn/contract/request"
import type { OrderReturn } from "@zwirn/contract/returns/return"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import { howToPay } from "#modules/finance/howToPay"
import { standingOf } from "#modules/finance/standing"
import { nameMethod, type PaymentMethod } from "#modules/payments/paymentMethod"
import type { Context } from "#platform/context"
import { hasCustomer, timeOf, type StoredOrder, type StoredReturn } from "./reading"
import { rightsOn } from "./rights"

export function presentReturn({ settings }: Context, order: StoredOrder, stored: StoredReturn): OrderReturn {
  const { carrier, parcelNumber, ...shown } = stored
  const recipient = {
    name: settings.RETURN_NAME,
    street: settings.RETURN_STREET,
    postcode: settings.RETURN_POSTCODE,
    city: settings.RETURN_CITY,
  }
  const label =
    stored.status === "label_issued" && carrier && parcelNumber && order.address
      ? { carrier, parcelNumber, dropOffCode: `${parcelNumber}/${stored.code}`, sender: order.address, recipient }
      : null
  const labelUrl = toHttpRequest(returnRoutes.label, { returnId: stored.id }).target
  return { ...shown, orderId: order.id, orderNumber: order.number, label, labelUrl }
}

function presentPayment(
  context: Context,
  methods: PaymentMethod[],
  order: StoredOrder,
  language: Language,
): OrderPayment {
  const { method, credited, received, refunded } = order.account
  const isPayable = hasCustomer(order) && order.status !== "pending_payment"
  return {
    ...nameMethod(methods, method, language),
    ...standingOf(order.account),
    credited,
    received,
    refunded,
    howToPay: isPayable ? howToPay(context, order.account, order) : null,
    failure: order.paymentFailure?.[language] ?? null,
  }
}

export function presentOrder<Stored extends StoredOrder>(
  context: Context,
  methods: PaymentMethod[],
  order: Stored,
  language: Language,
): Omit<Order, "address"> & { address: Stored["address"] } {
  const { customerId, isListed, paymentFailure, account, mandate, ...shown }: StoredOrder = order
  return {
    ...shown,
    ...rightsOn(order, context.clock.now()),
    payment: presentPayment(context, methods, order, language),
    deliveryDays: context.settings.DELIVERY_DAYS,
    deliveredAt: timeOf(order, "delivered"),
    withdrawnAt: timeOf(order, "withdrawn"),
    returns: order.returns.map((stored) => presentReturn(context, order, stored)),
    documents: order.documents.map(({ returnId, ...document }) => document),
  }
}
