import { receiptRoutes } from "@zwirn/contract/receipts/routes"
import { usePages } from "@/lib/api/pages"
import { useGo } from "@/lib/navigation/useGo"
import { useIsMember } from "@/store/card"
import { Card } from "@/ui/layout/Card"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useReceiptTexts } from "./texts"

export function ReceiptLinks() {
  const t = useReceiptTexts()
  const go = useGo()
  const isMember = useIsMember()
  const { items = [], waiting = 0 } = usePages(receiptRoutes.mine).data?.pages[0] ?? {}

  return (
    <Card padding="rows">
      {isMember && (
        <LinkRow
          icon="file-plus"
          label={t("enter")}
          detail={t("enterHint")}
          onPress={() => go.navigate("NewReceipt")}
        />
      )}
      {items.length > 0 && (
        <LinkRow
          icon="file-text"
          label={t("claims")}
          detail={waiting > 0 ? t("waiting", { count: waiting }) : t("noneWaiting")}
          onPress={() => go.navigate("Receipts")}
        />
      )}
      <LinkRow
        icon="shopping-bag"
        label={t("purchases")}
        detail={t("purchasesHint")}
        onPress={() => go.navigate("CardPurchases")}
      />
    </Card>
  )
}
