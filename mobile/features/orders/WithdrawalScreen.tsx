import { returnRoutes } from "@zwirn/contract/returns/routes"
import type { ScreenProps } from "@/lib/navigation/routes"
import { leaveSteps } from "@/lib/navigation/root"
import { useFullName, useUser } from "@/store/session"
import { Loaded } from "@/ui/feedback/Loaded"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { FactRow } from "@/ui/layout/FactRow"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { useOrder, useOrderChange } from "./api"
import { OrderedItems } from "./OrderedItems"
import { useOrderTexts } from "./texts"

/** BGB §356a: who withdraws, from which contract, and where the confirmation goes. It asks for no reason. */
export function WithdrawalScreen({
  route: {
    params: { orderId },
  },
}: ScreenProps<"Withdrawal">) {
  const t = useOrderTexts()
  const name = useFullName()
  const email = useUser()?.email ?? ""
  const withdrawal = useOrderChange(returnRoutes.withdraw)
  const confirm = () =>
    withdrawal.mutate(
      { orderId },
      { onSuccess: () => leaveSteps(["Withdrawal"], { name: "Order", params: { orderId } }) },
    )

  const footer = (
    <>
      <FailureNotice error={withdrawal.error} />
      <Button label={t("confirmWithdrawal")} busy={withdrawal.isPending} onPress={confirm} />
    </>
  )

  return (
    <Loaded query={useOrder(orderId)}>
      {(order) => (
        <Page
          title={t("withdraw")}
          intro={t(order.canCancel ? "withdrawUnshipped" : "withdrawShipped")}
          footer={footer}
        >
          <Card className="gap-2">
            <FactRow label={t("name")} value={name} />
            <FactRow label={t("order")} value={order.number} />
            <FactRow label={t("confirmationTo")} value={email} />
          </Card>
          <OrderedItems items={order.items} />
        </Page>
      )}
    </Loaded>
  )
}
