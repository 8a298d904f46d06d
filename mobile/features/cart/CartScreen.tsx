import { cartRoutes } from "@zwirn/contract/cart/routes"
import { useState, type ReactNode } from "react"
import { CardWouldSave } from "@/features/card/CardWouldSave"
import { probeServer, useOnline } from "@/lib/api/connectivity"
import { Unreachable } from "@/lib/api/errors"
import { useRefreshOnReturn } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useGo } from "@/lib/navigation/useGo"
import { useCart, useCartState, useIsCartEmpty } from "@/store/cart"
import { useUser } from "@/store/session"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { ErrorState } from "@/ui/feedback/Loaded"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Page } from "@/ui/layout/Page"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Button } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { ArticlesSkeleton } from "@/ui/product/ArticlesSkeleton"
import { useCartSync } from "./api"
import { CartLineCard } from "./CartLineCard"
import { CartNotices } from "./CartNotices"
import { DiscountCode } from "./DiscountCode"
import { useCartTexts } from "./texts"
import { TotalsTable } from "./TotalsTable"
import { useRemoval, type Removal } from "./useRemoval"

export function CartScreen() {
  const t = useCartTexts()
  const common = useCommonTexts()
  const isEmpty = useIsCartEmpty()
  // An account's cart may have been filled on another device.
  const isUnknown = useCartState(({ ownerId, confirmed }) => ownerId !== null && confirmed === null)
  const removal = useRemoval()
  const sync = useCartSync()
  useRefreshOnReturn(cartRoutes.sync)

  if (isEmpty) {
    if (sync.isLoadingError && isUnknown) return <ErrorState error={sync.error} onRetry={sync.refetch} />
    return sync.isPending && !removal.notice ? <ArticlesSkeleton /> : <EmptyCart>{removal.notice}</EmptyCart>
  }

  return (
    <Page title={t("title")} footer={<CheckoutBar />}>
      <CartNotices />
      {/* The offline bar already says it when there is no connection. */}
      {!(sync.error instanceof Unreachable) && <FailureNotice error={sync.error} onRetry={() => void sync.refetch()} />}
      <Lines removal={removal} />
      <DiscountCode />
      <CardWouldSave />
      <IconNote icon="rotate-ccw" text={common("freeReturns")} />
    </Page>
  )
}

function Lines({ removal: { remove, notice, place } }: { removal: Removal }) {
  const cards = useCart().lines.map((line) => <CartLineCard key={line.variantId} line={line} onRemove={remove} />)
  return [...cards.slice(0, place), notice, ...cards.slice(place)]
}

export function EmptyCart({ children }: { children?: ReactNode }) {
  const t = useCartTexts()
  return (
    <EmptyState icon="shopping-bag" title={t("empty")} hint={t("emptyHint")}>
      <CartNotices />
      {children}
      <KeepShoppingButton />
    </EmptyState>
  )
}

function CheckoutBar() {
  const t = useCartTexts()
  const { totals, shippingTerms } = useCart()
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
