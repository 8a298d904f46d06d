import type { Refund } from "@zwirn/contract/returns/return"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { LiveValue } from "@/ui/feedback/LiveValue"
import { Text } from "@/ui/primitives/Text"
import { useReturnTexts } from "./texts"

interface Props {
  refund: Refund
  /** What is still to pay on the order. Given while the parcel is awaited, to say what will happen then. */
  openAmount?: number
}

export function RefundSummary({ refund, openAmount }: Props) {
  const t = useReturnTexts()
  const { money } = useFormats()
  const remarks = [
    refund.shipping > 0 && t("withShipping", { amount: money(refund.shipping) }),
    openAmount !== undefined && t(openAmount > 0 ? "lowersOpenAmount" : "refundLater"),
  ].filter(Boolean)

  return (
    <View className="gap-1">
      <LiveValue
        spoken={`${t("refund")} ${money(refund.total)}`}
        className="flex-row flex-wrap items-baseline justify-between gap-x-2"
      >
        <Text weight="bold">{t("refund")}</Text>
        <Text size="heading" weight="bold">
          {money(refund.total)}
        </Text>
      </LiveValue>
      {remarks.length > 0 && (
        <Text size="caption" tone="secondary">
          {remarks.join(" ")}
        </Text>
      )}
    </View>
  )
}
