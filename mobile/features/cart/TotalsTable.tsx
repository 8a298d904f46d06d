import type { Totals } from "@zwirn/contract/cart/cart"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { LiveValue } from "@/ui/feedback/LiveValue"
import { FactRow } from "@/ui/layout/FactRow"
import { Badge } from "@/ui/primitives/Badge"
import { Text } from "@/ui/primitives/Text"
import { useCartTexts } from "./texts"

interface Props {
  totals: Totals
  waivedByCard?: boolean
  shippingUnknown?: boolean
}

export function TotalsTable({ totals, waivedByCard, shippingUnknown }: Props) {
  const t = useCartTexts()
  const { money } = useFormats()
  return (
    <View className="gap-1">
      <FactRow label={t("subtotal")} value={money(totals.subtotal)} />
      {totals.discount > 0 && <FactRow label={t("discount")} value={`−${money(totals.discount)}`} />}
      <FactRow label={t("shipping")} value={shippingUnknown ? t("shippingUnknown") : money(totals.shipping)}>
        {waivedByCard && <Badge look="success" label={t("customerCard")} />}
      </FactRow>
      <LiveValue
        spoken={`${t("total")} ${money(totals.total)}`}
        className="flex-row flex-wrap items-baseline gap-x-1.5"
      >
        <Text weight="bold">{t("total")}</Text>
        <Text size="caption" tone="secondary">
          {t("withVat")}
        </Text>
        <Text size="heading" weight="bold" className="grow text-right">
          {money(totals.total)}
        </Text>
      </LiveValue>
    </View>
  )
}
