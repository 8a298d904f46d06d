import { staffOrderRoutes, type StaffOrder } from "@zwirn/contract/orders/staffRoutes"
import { useState } from "react"
import { change } from "@/features/consoleKit/api"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { ButtonRow } from "@/features/consoleKit/record/ButtonRow"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useOrderTexts } from "@/features/orders/texts"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { Button } from "@/ui/primitives/Button"
import { DeliveryForm, ShipmentForm } from "./ParcelForms"
import { useStaffOrderTexts } from "./texts"

const STEPS = {
  paid: { name: "ship", Form: ShipmentForm },
  shipped: { name: "deliver", Form: DeliveryForm },
} as const

/** What can happen to the order in its present status. */
export function NextStep({ order }: { order: StaffOrder }) {
  const t = useStaffOrderTexts()
  const orderText = useOrderTexts()
  const { date } = useFormats()
  const [isEntering, setEntering] = useState(false)
  const { status, returnWindow } = order
  const step = status === "paid" || status === "shipped" ? STEPS[status] : undefined

  if (returnWindow) {
    const day = date(returnWindow.lastDay)
    const message = returnWindow.daysLeft === null ? orderText("returnEnded", { day }) : t("returnUntil", { day })
    return <Notice kind="info" icon="rotate-ccw" message={message} />
  }
  if (step && isEntering) {
    return (
      <Panel title={t(step.name)}>
        <step.Form order={order} onCancel={() => setEntering(false)} />
      </Panel>
    )
  }
  if (!step && !order.canCancel) return null

  return (
    <ButtonRow>
      {order.canCancel && (
        <ActionButton
          variant="outline"
          label={orderText("cancel")}
          question={{ title: orderText("cancelTitle"), message: t("cancelHint"), action: orderText("cancelNow") }}
          action={() => change(staffOrderRoutes.cancel, { orderId: order.id })}
        />
      )}
      {step && <Button size="medium" icon="truck" label={t(step.name)} onPress={() => setEntering(true)} />}
    </ButtonRow>
  )
}
