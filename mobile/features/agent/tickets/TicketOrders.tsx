import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { View } from "react-native"
import { useCartTexts } from "@/features/cart/texts"
import { useConsole } from "@/features/console/kit/place"
import { live } from "@/features/console/kit/staffData"
import { useEventTexts, usePaymentTexts, useStatusTexts } from "@/features/orders/texts"
import { useStatusBadge } from "@/features/orders/useStatusBadge"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { Button } from "@/ui/primitives/Button"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { BadgedCard } from "../BadgedCard"
import { useTicketTexts } from "./texts"

const RECENT_ORDERS = 3

/** The order that the customer named, with what most questions are about. */
export function TicketOrder({ id, number }: { id: string; number: string }) {
  const t = useTicketTexts()
  const [cart, event, payment, status] = [useCartTexts(), useEventTexts(), usePaymentTexts(), useStatusTexts()]
  const { day, money } = useFormats()
  const badgeOf = useStatusBadge()
  const { open } = useConsole()
  const { data: order, error, isPending, refetch } = useRouteQuery(staffOrderRoutes.order, { orderId: id }, live)

  return (
    <BadgedCard title={number} badge={order && badgeOf(order.status)}>
      {isPending && <Spinner />}
      {order ? (
        <>
          {order.items.map((item) => (
            <ArticleRow
              key={item.id}
              article={item}
              aside={item.quantity > 1 && <Text size="small">{item.quantity} ×</Text>}
            />
          ))}
          <View className="gap-1">
            <FactRow label={event("placed")} value={day(order.placedAt)} />
            {order.deliveredAt ? <FactRow label={event("delivered")} value={day(order.deliveredAt)} /> : null}
            <FactRow label={cart("total")} value={money(order.total)} />
            <FactRow label={order.payment.name} value={payment(order.payment.state)} />
            {order.returns.map((sentBack) => (
              <FactRow key={sentBack.id} label={sentBack.code} value={status(sentBack.status)} />
            ))}
          </View>
        </>
      ) : (
        <FailureNotice error={error} onRetry={() => void refetch()} />
      )}
      <Button variant="outline" size="medium" label={t("openOrder")} onPress={() => open(id, "orders")} />
    </BadgedCard>
  )
}

/** Many who write about an order don't name it. */
export function RecentOrders({ email }: { email: string }) {
  const t = useTicketTexts()
  const statusText = useStatusTexts()
  const { day } = useFormats()
  const { open } = useConsole()
  const orders = useRouteQuery(staffOrderRoutes.lookup, { q: email }, live).data?.items ?? []
  if (orders.length === 0) return null

  return (
    <Card title={t("recentOrders")}>
      {orders.slice(0, RECENT_ORDERS).map(({ id, number, placedAt, status }) => (
        <LinkRow
          key={id}
          label={number}
          detail={`${day(placedAt)} · ${statusText(status)}`}
          onPress={() => open(id, "orders")}
        />
      ))}
    </Card>
  )
}
