import type { Order } from "@zwirn/contract/orders/order"
import { View } from "react-native"
import { backToOrder, useOrder } from "@/features/orders/api"
import { OrderContents } from "@/features/orders/OrderContents"
import { PaymentCard } from "@/features/orders/PaymentCard"
import { leaveSteps } from "@/lib/navigation/root"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useUser } from "@/store/session"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Loaded } from "@/ui/feedback/Loaded"
import { Spinner } from "@/ui/feedback/Skeleton"
import { useAnnouncement } from "@/ui/feedback/useAnnouncement"
import { Page } from "@/ui/layout/Page"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Button } from "@/ui/primitives/Button"
import { Icon } from "@/ui/primitives/Icon"
import { Heading, Text } from "@/ui/primitives/Text"
import { useCheckoutTexts } from "./texts"

export function OrderConfirmationScreen({ route: { params } }: ScreenProps<"OrderConfirmation">) {
  return <Loaded query={useOrder(params.orderId)}>{(order) => <Outcome order={order} />}</Loaded>
}

function Outcome({ order }: { order: Order }) {
  const t = useCheckoutTexts()
  if (order.status === "pending_payment") {
    return (
      <EmptyState icon="clock" title={t("awaitingPayment")} hint={t("awaitingPaymentHint")}>
        <Spinner />
        <Button label={t("followOrder")} onPress={() => backToOrder(order.id)} />
        <KeepShoppingButton variant="outline" />
      </EmptyState>
    )
  }
  if (order.status === "cancelled") {
    return (
      <EmptyState icon="x-circle" title={t("notPlaced")} hint={order.payment.failure ?? t("notPlacedHint")}>
        <Button label={t("toCart")} onPress={() => leaveSteps(["OrderConfirmation"], { name: "Cart" })} />
      </EmptyState>
    )
  }
  return <Confirmation order={order} />
}

function Confirmation({ order }: { order: Order }) {
  const t = useCheckoutTexts()
  const email = useUser()?.email ?? ""
  useAnnouncement(t("thanks"))

  return (
    <Page footer={<KeepShoppingButton />}>
      <View className="items-center gap-1.5 py-3">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-success-pale">
          <Icon name="check" size={30} colour="success-ink" />
        </View>
        <Heading className="text-center">{t("thanks")}</Heading>
        <Text selectable weight="semibold" className="text-center">
          {t("number", { number: order.number })}
        </Text>
        <Text size="small" tone="secondary" className="max-w-full text-center">
          {t("mailed", { email })}
        </Text>
        <Button
          variant="outline"
          size="medium"
          label={t("followOrder")}
          onPress={() => backToOrder(order.id)}
          className="mt-2"
        />
      </View>
      <OrderContents order={order} />
      <PaymentCard order={order} />
    </Page>
  )
}
