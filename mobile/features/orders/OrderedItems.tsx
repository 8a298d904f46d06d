import type { Order, OrderItem } from "@zwirn/contract/orders/order"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { useLargeText } from "@/ui/layout/useLargeText"
import { Badge } from "@/ui/primitives/Badge"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { useOrderTexts } from "./texts"

type Item = Omit<OrderItem, "id" | "returnable" | "returnedQty"> & { returnedQty?: number }

/** Each item with its material, as BGB §312j wants it shown before an order. */
export function OrderedItems({ title, items, children }: { title?: string; items: Item[]; children?: ReactNode }) {
  const t = useOrderTexts()
  return (
    <Card title={title ?? t("items")} className="gap-3">
      {items.map((item) => (
        <ItemRow key={item.variantId} item={item} />
      ))}
      {children}
    </Card>
  )
}

function ItemRow({ item }: { item: Item }) {
  const t = useOrderTexts()
  const go = useGo()
  const { money } = useFormats()
  const isStacked = useLargeText()
  const { productId, variantId, unitPrice, quantity, material, returnedQty = 0 } = item

  const price = (
    <View className={isStacked ? "items-start" : "items-end"}>
      <Text size="small" weight="bold">
        {money(unitPrice * quantity)}
      </Text>
      {quantity > 1 && (
        <Text size="caption" tone="muted">
          {quantity} × {money(unitPrice)}
        </Text>
      )}
    </View>
  )

  return (
    <ArticleRow article={item} aside={!isStacked && price} onOpen={() => go.push("Product", { productId, variantId })}>
      {isStacked && price}
      {material ? (
        <Text size="caption" tone="muted">
          {t("material", { material })}
        </Text>
      ) : null}
      {returnedQty > 0 && <Badge look="neutral" label={t("returned", { count: returnedQty })} className="self-start" />}
    </ArticleRow>
  )
}

export function DeliveryTime({ days }: { days: Order["deliveryDays"] }) {
  const t = useOrderTexts()
  return <IconNote icon="truck" text={t("delivery", days)} />
}
