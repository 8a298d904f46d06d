import type { Order } from "@zwirn/contract/orders/order"
import { View } from "react-native"
import { placeOf } from "@/features/addresses/api"
import { TotalsTable } from "@/features/cart/TotalsTable"
import { Card } from "@/ui/layout/Card"
import { Text } from "@/ui/primitives/Text"
import { DeliveryTime, OrderedItems } from "./OrderedItems"
import { useOrderTexts } from "./texts"

/** What was ordered, for how much, and where to. */
export function OrderContents({ order }: { order: Order }) {
  const t = useOrderTexts()
  return (
    <>
      <OrderedItems items={order.items}>
        {order.status === "paid" && <DeliveryTime days={order.deliveryDays} />}
        <View className="border-t border-border pt-3">
          <TotalsTable totals={order} />
        </View>
      </OrderedItems>
      <Card title={t("address")} className="gap-1">
        <Text size="small" tone="secondary">{`${order.address.name}\n${placeOf(order.address)}`}</Text>
      </Card>
    </>
  )
}
