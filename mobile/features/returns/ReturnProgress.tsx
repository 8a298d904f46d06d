import { isAwaited, type OrderReturn } from "@zwirn/contract/returns/return"
import { useOrderTexts } from "@/features/orders/texts"
import { useFormats } from "@/lib/i18n/formats"
import { Card } from "@/ui/layout/Card"
import { Steps, type Step } from "@/ui/layout/Steps"
import { useReturnTexts } from "./texts"

export function ReturnProgress({ status, createdAt, refundedAt }: OrderReturn) {
  const t = useReturnTexts()
  const coming = { state: "coming", when: useOrderTexts()("stillToCome") } as const
  const { dayAndTime } = useFormats()

  const steps: Step[] = [
    { name: t("stepRequested"), state: "done", when: dayAndTime(createdAt) },
    { name: t("stepArrived"), ...(isAwaited(status) ? coming : { state: "done" }) },
    status === "rejected"
      ? { name: t("stepRejected"), state: "setback" }
      : { name: t("stepRefunded"), ...(refundedAt ? { state: "done", when: dayAndTime(refundedAt) } : coming) },
  ]
  return (
    <Card>
      <Steps steps={steps} />
    </Card>
  )
}
