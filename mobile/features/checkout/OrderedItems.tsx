import type { Order, OrderItem } from "@zwirn/contract/orders/order"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { Card } from "@/ui/layout/Card"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { useCheckoutTexts } from "./texts"

interface Props {
  items: Omit<OrderItem, "id">[]
  deliveryDays: Order["deliveryDays"]
}

/** Each item with its material, and the delivery time, as BGB §312j wants them shown before an order. */
export function OrderedItems({ items, deliveryDays }: Props) {
  const t = useCheckoutTexts()
  const { money } = useFormats()
  return (
    <Card title={t("items")} className="gap-3">
      {items.map(({ unitPrice, quantity, material, ...item }) => (
        <ArticleRow
          key={item.variantId}
          article={item}
          aside={
            <View className="items-end">
              <Text size="small" weight="bold">
                {money(unitPrice * quantity)}
              </Text>
              <Text size="caption" tone="muted">
                {t("quantity", { quantity, price: money(unitPrice) })}
              </Text>
            </View>
          }
        >
          {material ? (
            <Text size="caption" tone="muted">
              {t("material", { material })}
            </Text>
          ) : null}
        </ArticleRow>
      ))}
      <IconNote icon="truck" text={t("delivery", deliveryDays)} />
    </Card>
  )
}
