import type { Purchase } from "@zwirn/contract/receipts/claim"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { View } from "react-native"
import { usePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Card } from "@/ui/layout/Card"
import { PagedCards } from "@/ui/layout/PagedCards"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Icon } from "@/ui/primitives/Icon"
import { Text } from "@/ui/primitives/Text"
import { useReceiptTexts } from "./texts"

export function PurchasesScreen() {
  const t = useReceiptTexts()
  return (
    <PagedCards
      query={usePages(receiptRoutes.purchases)}
      title={t("purchases")}
      empty={
        <EmptyState icon="shopping-bag" title={t("noPurchases")} hint={t("noPurchasesHint")}>
          <KeepShoppingButton />
        </EmptyState>
      }
    >
      {(purchase) => <PurchaseCard {...purchase} />}
    </PagedCards>
  )
}

function PurchaseCard({ channel, label, day, amount }: Purchase) {
  const t = useReceiptTexts()
  const { money, date } = useFormats()
  const isOnline = channel === "online"
  return (
    <Card accessible className="flex-row items-center gap-3">
      <Icon name={isOnline ? "package" : "map-pin"} />
      <View className="flex-1">
        <Text weight="semibold">{isOnline ? t("order", { number: label }) : label}</Text>
        <Text size="small" tone="secondary">
          {date(day)}
        </Text>
      </View>
      <Text weight="bold">{money(amount)}</Text>
    </Card>
  )
}
