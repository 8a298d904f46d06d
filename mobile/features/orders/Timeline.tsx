import type { Order, OrderEventKind, OrderStatus } from "@zwirn/contract/orders/order"
import { openURL } from "expo-linking"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { useFailureToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { Steps, type Step } from "@/ui/layout/Steps"
import { Button } from "@/ui/primitives/Button"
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

export function Timeline({ order }: { order: Pick<Order, "timeline" | "status" | "tracking"> }) {
  const t = useOrderTexts()
  const nameOf = useEventTexts()
  const { dayAndTime, money } = useFormats()
  const { timeline, status, tracking } = order

  const past = timeline.map(({ kind, at, amount }): Step => ({
    name: amount ? `${nameOf(kind)}: ${money(amount)}` : nameOf(kind),
    state: SETBACKS.includes(kind) ? "setback" : "done",
    when: dayAndTime(at),
  }))
  const coming = (STILL_TO_COME[status] ?? []).map((kind): Step => ({
    name: nameOf(kind),
    state: "coming",
    when: t("stillToCome"),
  }))

  return (
    <Card className="gap-3">
      <Steps steps={[...past, ...coming]} />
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
