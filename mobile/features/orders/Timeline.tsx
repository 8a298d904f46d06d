import type { Order, OrderEventKind, OrderStatus } from "@zwirn/contract/orders/order"
import { cva } from "class-variance-authority"
import { openURL } from "expo-linking"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { useFailureToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { Button } from "@/ui/primitives/Button"
import { Icon } from "@/ui/primitives/Icon"
import { Text } from "@/ui/primitives/Text"
import { CopyRow } from "./CopyRow"
import { useEventTexts, useOrderTexts } from "./texts"

const STILL_TO_COME: Partial<Record<OrderStatus, OrderEventKind[]>> = {
  pending_payment: ["paid", "shipped", "delivered"],
  paid: ["shipped", "delivered"],
  shipped: ["delivered"],
}

const SETBACKS: OrderEventKind[] = [
  "payment_declined",
  "expired",
  "cancelled",
  "return_rejected",
  "debit_returned",
  "transfer_reversed",
]

const dot = cva("h-5 w-5 items-center justify-center rounded-full border-[1.5px]", {
  variants: { state: { done: "border-ink bg-ink", setback: "border-accent bg-accent", coming: "border-outline" } },
})

interface StepProps {
  kind: OrderEventKind
  at?: string
  amount?: number | null
  /** The line to the next step, if there is one. */
  line?: "done" | "coming"
}

function Step({ kind, at, amount, line }: StepProps) {
  const t = useOrderTexts()
  const name = useEventTexts()(kind)
  const { dayAndTime, money } = useFormats()
  const outcome = SETBACKS.includes(kind) ? "setback" : "done"

  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View className={dot({ state: at ? outcome : "coming" })}>
          {at ? <Icon name={outcome === "done" ? "check" : "x"} size={12} colour="surface" /> : null}
        </View>
        {line && <View className={line === "done" ? "w-0.5 flex-1 bg-ink" : "w-0.5 flex-1 bg-border"} />}
      </View>
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-2" style={{ paddingBottom: line ? 18 : 0 }}>
        <Text size="small" weight="semibold" tone={at ? "ink" : "muted"}>
          {amount ? `${name}: ${money(amount)}` : name}
        </Text>
        <Text size="small" tone={at ? "secondary" : "muted"}>
          {at ? dayAndTime(at) : t("stillToCome")}
        </Text>
      </View>
    </View>
  )
}

export function Timeline({
  order: { timeline, status, tracking },
}: {
  order: Pick<Order, "timeline" | "status" | "tracking">
}) {
  const steps: StepProps[] = [...timeline, ...(STILL_TO_COME[status] ?? []).map((kind) => ({ kind }))]
  const lineTo = (next?: StepProps) => next && (next.at ? "done" : "coming")

  return (
    <Card className="gap-3">
      <View role="list">
        {steps.map((step, index) => (
          <Step key={index} {...step} line={lineTo(steps[index + 1])} />
        ))}
      </View>
      {tracking && <Tracking {...tracking} />}
    </Card>
  )
}

function Tracking({ carrier, number, url }: NonNullable<Order["tracking"]>) {
  const t = useOrderTexts()
  const showFailure = useFailureToast()
  return (
    <View className="gap-2 border-t border-border pt-2">
      <CopyRow label={carrier ? `${t("trackingNumber")} (${carrier})` : t("trackingNumber")} value={number} />
      {url ? (
        <Button
          variant="outline"
          size="medium"
          icon="external-link"
          label={t("track")}
          onPress={() => void openURL(url).catch(showFailure)}
        />
      ) : null}
    </View>
  )
}
