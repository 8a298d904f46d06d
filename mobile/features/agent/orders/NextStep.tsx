import { staffOrderRoutes, type StaffOrder } from "@zwirn/contract/orders/staffRoutes"
import { useState } from "react"
import { View } from "react-native"
import { useOrderTexts } from "@/features/orders/texts"
import { useAction } from "@/lib/forms/useAction"
import { useFormats } from "@/lib/i18n/formats"
import { askFirst } from "@/ui/feedback/Confirmation"
import { Notice } from "@/ui/feedback/Notice"
import { useFailureToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { Button } from "@/ui/primitives/Button"
import { change } from "../api"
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
      <Card title={t(step.name)} className="gap-3">
        <step.Form order={order} onCancel={() => setEntering(false)} />
      </Card>
    )
  }
  if (!step && !order.canCancel) return null

  return (
    <View className="flex-row flex-wrap gap-2">
      {order.canCancel && <CancelButton orderId={order.id} />}
      {step && (
        <Button size="medium" icon="truck" label={t(step.name)} onPress={() => setEntering(true)} className="grow" />
      )}
    </View>
  )
}

function CancelButton({ orderId }: { orderId: string }) {
  const t = useOrderTexts()
  const message = useStaffOrderTexts()("cancelHint")
  const showFailure = useFailureToast()
  const { run, isRunning } = useAction()
  const cancel = () => run(() => change(staffOrderRoutes.cancel, { orderId }).catch(showFailure))

  return (
    <Button
      variant="outline"
      size="medium"
      label={t("cancel")}
      busy={isRunning}
      onPress={() => askFirst({ title: t("cancelTitle"), message, action: t("cancelNow"), onConfirm: cancel })}
      className="grow"
    />
  )
}
