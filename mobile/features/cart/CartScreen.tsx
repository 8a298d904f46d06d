import { cartRoutes } from "@zwirn/contract/cart/routes"
import { useState } from "react"
import { CardWouldSave } from "@/features/card/CardWouldSave"
import { probeServer, useOnline } from "@/lib/api/connectivity"
import { Unreachable } from "@/lib/api/errors"
import { useRefreshOnReturn } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { useCart, type ShownCart } from "@/store/cart"
import { useUser } from "@/store/session"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { FailureNotice } from "@/ui/feedback/Notice"
import { CardsSkeleton } from "@/ui/feedback/Skeleton"
import { Page } from "@/ui/layout/Page"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Button } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { useCartSync } from "./api"
import { CartLineCard } from "./CartLineCard"
import { CartNotices } from "./CartNotices"
import { DiscountCode } from "./DiscountCode"
import { useCartTexts } from "./texts"
import { TotalsTable } from "./TotalsTable"

export function CartScreen() {
  const t = useCartTexts()
  const common = useCommonTexts()
  const cart = useCart()
  const sync = useCartSync()
  useRefreshOnReturn(cartRoutes.sync)

  if (cart.lines.length === 0) return sync.isPending ? <CardsSkeleton /> : <EmptyCart />

  return (
    <Page title={t("title")} footer={<CheckoutBar cart={cart} />}>
      <CartNotices />
      {/* The offline bar already says it when there is no connection. */}
      {!(sync.error instanceof Unreachable) && <FailureNotice error={sync.error} onRetry={() => void sync.refetch()} />}
      {cart.lines.map((line) => (
        <CartLineCard key={line.variantId} line={line} />
      ))}
      <DiscountCode code={cart.discountCode} />
      <CardWouldSave />
      <IconNote icon="rotate-ccw" text={common("freeReturns")} />
    </Page>
  )
}

export function EmptyCart() {
  const t = useCartTexts()
  return (
    <EmptyState icon="shopping-bag" title={t("empty")} hint={t("emptyHint")}>
      <CartNotices />
      <KeepShoppingButton />
    </EmptyState>
  )
}

function CheckoutBar({ cart: { totals, shippingTerms } }: { cart: ShownCart }) {
  const t = useCartTexts()
  const go = useGo()
  const user = useUser()
  const isOnline = useOnline()
  const [triedOffline, setTriedOffline] = useState(false)

  function checkOut() {
    setTriedOffline(!isOnline)
    if (!isOnline) probeServer()
    else if (user) go.navigate("Checkout")
    else go.navigate("SignIn", { next: "Checkout" })
  }

  return (
    <>
      <TotalsTable totals={totals} waivedByCard={shippingTerms?.waivedByCard} shippingUnknown={!shippingTerms} />
      {triedOffline && !isOnline && <FailureNotice error={new Unreachable()} />}
      <Button label={t("checkout")} onPress={checkOut} />
    </>
  )
}
