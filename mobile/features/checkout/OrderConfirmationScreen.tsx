import type { Order } from "@zwirn/contract/orders/order"
import { View } from "react-native"
import { placeOf } from "@/features/addresses/api"
import { TotalsTable } from "@/features/cart/TotalsTable"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useUser } from "@/store/session"
import { Loaded } from "@/ui/feedback/Loaded"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Icon } from "@/ui/primitives/Icon"
import { Heading, Text } from "@/ui/primitives/Text"
import { useOrder } from "./api"
import { OrderedItems } from "./OrderedItems"
import { useCheckoutTexts } from "./texts"

export function OrderConfirmationScreen({ route: { params } }: ScreenProps<"OrderConfirmation">) {
  return <Loaded query={useOrder(params.orderId)}>{(order) => <Confirmation order={order} />}</Loaded>
}

function Confirmation({ order }: { order: Order }) {
  const t = useCheckoutTexts()
  const email = useUser()?.email ?? ""

  return (
    <Page footer={<KeepShoppingButton />}>
      <View className="items-center gap-1.5 py-3">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-success-pale">
          <Icon name="check" size={30} colour="success-ink" />
        </View>
        <Heading className="text-center">{t("thanks")}</Heading>
        <Text selectable weight="semibold">
          {t("number", { number: order.number })}
        </Text>
        <Text size="small" tone="secondary" className="max-w-full text-center">
          {t("mailed", { email })}
        </Text>
      </View>
      <OrderedItems items={order.items} deliveryDays={order.deliveryDays} />
      <Card>
        <TotalsTable totals={order} />
      </Card>
      <Card title={t("address")} className="gap-1">
        <Text size="small" tone="secondary">{`${order.address.name}\n${placeOf(order.address)}`}</Text>
      </Card>
      <Card title={order.payment.name} className="gap-1">
        <Text size="small" tone="secondary">
          {order.payment.description}
        </Text>
      </Card>
    </Page>
  )
}
