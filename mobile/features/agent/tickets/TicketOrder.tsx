import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { View } from "react-native"
import { useCartTexts } from "@/features/cart/texts"
import { live } from "@/features/consoleKit/api"
import { useConsole } from "@/features/consoleKit/place"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useEventTexts, usePaymentTexts, useStatusTexts } from "@/features/orders/texts"
import { useStatusBadge } from "@/features/orders/useStatusBadge"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { FactRow } from "@/ui/layout/FactRow"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { useTicketTexts } from "./texts"

/** The order that the customer named, with what most questions are about. */
export function TicketOrder({ id, number }: { id: string; number: string }) {
  const t = useTicketTexts()
  const [cart, event, payment, status] = [useCartTexts(), useEventTexts(), usePaymentTexts(), useStatusTexts()]
  const { day, money } = useFormats()
  const badgeOf = useStatusBadge()
  const { open } = useConsole()
  const { data: order, error, isPending, refetch } = useRouteQuery(staffOrderRoutes.order, { orderId: id }, live)

  return (
    <Panel title={number} badge={order && badgeOf(order.status)}>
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
              <FactRow
                key={sentBack.id}
                label={status("return", { code: sentBack.code })}
                value={status(sentBack.status)}
              />
            ))}
          </View>
        </>
      ) : (
        <FailureNotice error={error} onRetry={() => void refetch()} />
      )}
      <Button variant="outline" size="medium" label={t("openOrder")} onPress={() => open(id, "orders")} />
    </Panel>
  )
}
