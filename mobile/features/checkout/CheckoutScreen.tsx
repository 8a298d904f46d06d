import type { SavedAddress } from "@zwirn/contract/addresses/routes"
import type { orderRoutes } from "@zwirn/contract/orders/routes"
import type { RouteOutput } from "@zwirn/contract/route"
import { useState } from "react"
import { View } from "react-native"
import { useAddresses } from "@/features/addresses/api"
import { useCartSync } from "@/features/cart/api"
import { CartNotices } from "@/features/cart/CartNotices"
import { EmptyCart } from "@/features/cart/CartScreen"
import { TotalsTable } from "@/features/cart/TotalsTable"
import { useAction } from "@/lib/forms/useAction"
import { useCart } from "@/store/cart"
import { useOrderAttempt } from "@/store/orderAttempt"
import { Loaded } from "@/ui/feedback/Loaded"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { CardsSkeleton } from "@/ui/feedback/Skeleton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useCheckoutTerms, usePlaceOrder } from "./api"
import { DeliveryAddress, useDeliveryAddress } from "./DeliveryAddress"
import { OrderedItems } from "./OrderedItems"
import { useCheckoutTexts } from "./texts"

export function CheckoutScreen() {
  const terms = useCheckoutTerms()
  const addresses = useAddresses()
  return (
    <Loaded query={terms}>
      {(loadedTerms) => <Loaded query={addresses}>{(saved) => <Checkout {...loadedTerms} saved={saved} />}</Loaded>}
    </Loaded>
  )
}

interface Props extends RouteOutput<typeof orderRoutes.checkoutTerms> {
  saved: SavedAddress[]
}

function Checkout({ paymentOptions, deliveryDays, saved }: Props) {
  const t = useCheckoutTexts()
  const cart = useCart()
  const sync = useCartSync()
  const address = useDeliveryAddress(saved)
  const [method, setMethod] = useState(paymentOptions[0]?.method ?? "")
  const placing = usePlaceOrder()
  const { run, failure, isRunning } = useAction()
  const isOutcomeUnknown = useOrderAttempt().idempotencyKey !== null && !isRunning
  useLeaveGuard({ isDirty: address.isNew && address.form.isDirty, isSubmitting: isRunning })

  const placeOrder = () =>
    run(async () => {
      const addressId = await address.settle()
      if (addressId) await placing.mutateAsync({ addressId, payment: { method }, expectedTotal: cart.totals.total })
    })

  if (cart.lines.length === 0) return sync.isFetching || placing.isSuccess ? <CardsSkeleton /> : <EmptyCart />

  const footer = (
    <>
      <TotalsTable totals={cart.totals} waivedByCard={cart.shippingTerms?.waivedByCard} />
      {cart.isConfirmed ? (
        <FailureNotice error={failure} onRetry={placeOrder} />
      ) : (
        <FailureNotice error={sync.error} onRetry={() => void sync.refetch()} />
      )}
      {/* The server orders its own cart, so that has to be the one on screen. */}
      <Button label={t("placeOrder")} busy={isRunning} disabled={!cart.isConfirmed} onPress={placeOrder} />
    </>
  )

  return (
    <Page title={t("title")} footer={footer}>
      <CartNotices />
      {isOutcomeUnknown && <Notice kind="info" message={t("outcomeUnknown")} />}
      <DeliveryAddress {...address} />
      <Card title={t("payment")}>
        <View role="radiogroup" aria-label={t("payment")}>
          {paymentOptions.map((option) => (
            <ChoiceRow
              key={option.method}
              role="radio"
              label={option.name}
              detail={option.description}
              checked={option.method === method}
              onPress={() => setMethod(option.method)}
            />
          ))}
        </View>
      </Card>
      <OrderedItems
        items={cart.lines.map((line) => ({ ...line, unitPrice: line.price }))}
        deliveryDays={deliveryDays}
      />
    </Page>
  )
}
