import type { Order } from "@zwirn/contract/orders/order"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { useRefreshOnReturn } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { askFirst } from "@/ui/feedback/Confirmation"
import { Loaded } from "@/ui/feedback/Loaded"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { Page } from "@/ui/layout/Page"
import { Badge } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { useOrder, useOrderChange } from "./api"
import { OrderContents } from "./OrderContents"
import { OrderLinks } from "./OrderLinks"
import { PaymentCard } from "./PaymentCard"
import { ReturnLinks } from "./ReturnLinks"
import { useOrderTexts } from "./texts"
import { Timeline } from "./Timeline"
import { useStatusBadge } from "./useStatusBadge"

export function OrderScreen({ route: { params } }: ScreenProps<"Order">) {
  useRefreshOnReturn(orderRoutes.order)
  return <Loaded query={useOrder(params.orderId)}>{(order) => <OrderDetail order={order} />}</Loaded>
}

function OrderDetail({ order }: { order: Order }) {
  const t = useOrderTexts()
  const badgeOf = useStatusBadge()
  const { day, dayAndTime } = useFormats()
  const { withdrawnAt, returnWindow } = order

  return (
    <Page
      title={order.number}
      aside={<Badge {...badgeOf(order.status)} />}
      footer={order.canReturn && <ReturnOffer order={order} />}
    >
      {withdrawnAt ? <Notice kind="info" message={t("withdrawnAt", { time: dayAndTime(withdrawnAt) })} /> : null}
      <Timeline order={order} />
      <ReturnLinks returns={order.returns} />
      <OrderContents order={order} />
      <PaymentCard order={order} />
      <OrderLinks order={order} />
      <WaysOut order={order} />
      {returnWindow?.daysLeft === null && (
        <IconNote icon="info" text={t("returnEnded", { day: day(returnWindow.lastDay) })} />
      )}
    </Page>
  )
}

function ReturnOffer({ order: { id: orderId, returnWindow } }: { order: Order }) {
  const t = useOrderTexts()
  const go = useGo()
  const { day } = useFormats()
  return (
    <>
      <Button label={t("returnItems")} onPress={() => go.navigate("NewReturn", { orderId })} />
      <Text size="small" tone="secondary" className="-mt-1 text-center">
        {returnWindow?.daysLeft
          ? t("returnUntil", { day: day(returnWindow.lastDay), count: returnWindow.daysLeft })
          : t("returnToday")}
      </Text>
    </>
  )
}

function WaysOut({ order: { id: orderId, canCancel, canWithdraw } }: { order: Order }) {
  const t = useOrderTexts()
  const go = useGo()
  const cancelling = useOrderChange(orderRoutes.cancel)
  const askToCancel = () =>
    askFirst({
      title: t("cancelTitle"),
      message: t("cancelHint"),
      action: t("cancelNow"),
      refusal: t("keep"),
      onConfirm: () => cancelling.mutate({ orderId }),
    })

  return (
    <>
      <FailureNotice error={cancelling.error} />
      {canCancel && <Button variant="outline" label={t("cancel")} busy={cancelling.isPending} onPress={askToCancel} />}
      {canWithdraw && (
        <Button variant="outline" label={t("withdraw")} onPress={() => go.navigate("Withdrawal", { orderId })} />
      )}
    </>
  )
}
