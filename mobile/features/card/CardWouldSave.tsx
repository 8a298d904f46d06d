import { savedWithCard } from "@zwirn/contract/cards/card"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { useMembership } from "@/store/card"
import { useCart } from "@/store/cart"
import { Card } from "@/ui/layout/Card"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useCardTexts } from "./texts"

/** Tells someone without a card what one would take off their cart. */
export function CardWouldSave() {
  const t = useCardTexts()
  const go = useGo()
  const { money } = useFormats()
  const card = useMembership()?.card
  const { lines, shippingTerms, totals } = useCart()
  const { prices, shipping } = savedWithCard(lines, totals.shipping)
  if (card || !shippingTerms || prices + shipping === 0) return null

  return (
    <Card padding="rows">
      <LinkRow
        icon="credit-card"
        // A discount code may take less off lower prices.
        label={t(totals.discount > 0 ? "wouldSaveUpTo" : "wouldSave", { amount: money(prices + shipping) })}
        detail={prices && shipping ? t("onBoth", { prices: money(prices), shipping: money(shipping) }) : t("joinNow")}
        detailTone="success-ink"
        onPress={() => go.navigate("CustomerCard")}
      />
    </Card>
  )
}
