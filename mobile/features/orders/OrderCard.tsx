import type { OrderSummary } from "@zwirn/contract/orders/order"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Picture } from "@/ui/media/Picture"
import { Badge } from "@/ui/primitives/Badge"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useOrderTexts, useStatusTexts } from "./texts"
import { useStatusBadge } from "./useStatusBadge"

export function OrderCard({ order }: { order: OrderSummary }) {
  const t = useOrderTexts()
  const statuses = useStatusTexts()
  const common = useCommonTexts()
  const go = useGo()
  const { date, money } = useFormats()
  const badge = useStatusBadge()(order.status)

  const facts = `${date(order.placedAt)} · ${common("items", { count: order.pieces })}`
  const remarks = [
    order.open > 0 && t("openAmount", { amount: money(order.open) }),
    order.returnStatus && statuses("returnIs", { status: statuses(order.returnStatus) }),
  ].filter(Boolean)

  return (
    <Tappable
      role="link"
      label={[order.number, badge.label, facts, money(order.total), ...remarks].join(", ")}
      onPress={() => go.navigate("Order", { orderId: order.id })}
    >
      <Card className="gap-1">
        <SpreadRow>
          <Text weight="bold">{order.number}</Text>
          <Badge {...badge} />
        </SpreadRow>
        <Text size="small" tone="secondary">
          {facts}
        </Text>
        <SpreadRow className="mt-2">
          <View className="flex-row gap-2">
            {order.images.map((image, index) => (
              <Picture key={index} source={image} width={56} className="rounded-tile" />
            ))}
          </View>
          <Text weight="bold" className="self-end">
            {money(order.total)}
          </Text>
        </SpreadRow>
        {remarks.length > 0 && (
          <Text size="small" weight="semibold" className="mt-2">
            {remarks.join(" · ")}
          </Text>
        )}
      </Card>
    </Tappable>
  )
}
