import type { Purchase } from "@zwirn/contract/receipts/claim"
import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { usePages } from "@/lib/api/pages"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Card } from "@/ui/layout/Card"
import { PagedCards } from "@/ui/layout/PagedCards"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { IconRow } from "@/ui/primitives/IconRow"
import { LinkRow } from "@/ui/primitives/LinkRow"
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

function PurchaseCard({ id, channel, label, day, amount }: Purchase) {
  const t = useReceiptTexts()
  const go = useGo()
  const { money, date } = useFormats()
  const detail = `${money(amount)} · ${date(day)}`

  if (channel === "online") {
    const open = () => go.navigate("Order", { orderId: id })
    return (
      <Card padding="rows">
        <LinkRow icon="package" label={t("order", { number: label })} detail={detail} onPress={open} />
      </Card>
    )
  }

  return (
    <Card padding="rows">
      <IconRow icon="map-pin" label={label} detail={detail} />
    </Card>
  )
}
