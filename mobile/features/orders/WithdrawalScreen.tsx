import type { Order } from "@zwirn/contract/orders/order"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useFullName, useUser } from "@/store/session"
import { Loaded } from "@/ui/feedback/Loaded"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { backToOrder, useOrder, useOrderChange } from "./api"
import { NotPossible } from "./NotPossible"
import { OrderedItems } from "./OrderedItems"
import { useOrderTexts } from "./texts"

export function WithdrawalScreen({ route: { params } }: ScreenProps<"Withdrawal">) {
  return <Loaded query={useOrder(params.orderId)}>{(order) => <Withdrawal order={order} />}</Loaded>
}

/** BGB §356a: who withdraws, from which contract, and where the confirmation goes. It asks for no reason. */
function Withdrawal({ order }: { order: Order }) {
  const t = useOrderTexts()
  const name = useFullName()
  const email = useUser()?.email ?? ""
  const withdrawal = useOrderChange(returnRoutes.withdraw)
  const confirm = () => withdrawal.mutate({ orderId: order.id }, { onSuccess: () => backToOrder(order.id) })

  if (!order.canWithdraw && (withdrawal.isIdle || withdrawal.isError))
    return <NotPossible orderId={order.id} title={t("cannotWithdraw")} hint={t("cannotWithdrawHint")} />

  const footer = (
    <>
      <FailureNotice error={withdrawal.error} />
      <Button label={t("confirmWithdrawal")} busy={withdrawal.isPending} onPress={confirm} />
    </>
  )

  return (
    <Page title={t("withdrawal")} intro={t(order.canCancel ? "withdrawUnshipped" : "withdrawShipped")} footer={footer}>
      <Card className="gap-2">
        <FactRow label={t("name")} value={name} />
        <FactRow label={t("order")} value={order.number} />
        <FactRow label={t("confirmationTo")} value={email} />
      </Card>
      <OrderedItems items={order.items} />
    </Page>
  )
}
