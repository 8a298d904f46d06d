import type { OrderSummary } from "@zwirn/contract/orders/order"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Picture } from "@/ui/media/Picture"
import { Badge } from "@/ui/primitives/Badge"
import { IconNote } from "@/ui/primitives/IconNote"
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
  const open =
    order.open > 0 && t(order.open === order.total ? "whollyOpen" : "openAmount", { amount: money(order.open) })
  const returned = order.returnStatus && statuses("returnIs", { status: statuses(order.returnStatus) })

  return (
    <Tappable
      role="link"
      label={[order.number, badge.label, facts, money(order.total), open, returned].filter(Boolean).join(", ")}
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
          <View className="grow items-end self-end">
            <Text weight="bold">{money(order.total)}</Text>
            {open ? (
              <Text size="caption" weight="semibold" tone="warning-ink">
                {open}
              </Text>
            ) : null}
          </View>
        </SpreadRow>
        {returned ? (
          <View className="mt-2 border-t border-border pt-3">
            <IconNote icon="rotate-ccw" tone="ink" text={returned} />
          </View>
        ) : null}
      </Card>
    </Tappable>
  )
}
