import type { SavedAddress } from "@zwirn/contract/addresses/routes"
import type { orderRoutes } from "@zwirn/contract/orders/routes"
import type { RouteOutput } from "@zwirn/contract/route"
import { useAddresses } from "@/features/addresses/api"
import { useCartSync } from "@/features/cart/api"
import { CartNotices } from "@/features/cart/CartNotices"
import { EmptyCart } from "@/features/cart/CartScreen"
import { DiscountCode } from "@/features/cart/DiscountCode"
import { TotalsTable } from "@/features/cart/TotalsTable"
import { CheckoutLegalLinks } from "@/features/legal/LegalLinks"
import { DeliveryTime, OrderedItems } from "@/features/orders/OrderedItems"
import { useAction } from "@/lib/forms/useAction"
import { useCart } from "@/store/cart"
import { useOrderAttempt } from "@/store/orderAttempt"
import { ErrorState, LoadedForm } from "@/ui/feedback/Loaded"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { CardsSkeleton } from "@/ui/feedback/Skeleton"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { useCheckoutTerms, usePlaceOrder } from "./api"
import { DeliveryAddress, useDeliveryAddress } from "./DeliveryAddress"
import { PaymentMethods } from "./PaymentMethods"
import { useCheckoutTexts } from "./texts"
import { NEW_MANDATE, usePayment } from "./usePayment"

export function CheckoutScreen() {
  const terms = useCheckoutTerms()
  const addresses = useAddresses()
  return (
    <LoadedForm query={terms}>
      {(loadedTerms) => (
        <LoadedForm query={addresses}>{(saved) => <Checkout {...loadedTerms} saved={saved} />}</LoadedForm>
      )}
    </LoadedForm>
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
  const payment = usePayment(paymentOptions)
  const placing = usePlaceOrder()
  const { run, failure, isRunning } = useAction()
  const isOutcomeUnknown = useOrderAttempt().idempotencyKey !== null && !isRunning

  const openForms = [address.isNew && address.form, payment.answer === NEW_MANDATE && payment.mandateForm]
  useLeaveGuard({
    isDirty: openForms.some((form) => form && form.isDirty),
    isSubmitting: isRunning || isOutcomeUnknown,
  })

  const placeOrder = () =>
    run(async () => {
      // Both forms show their errors at once. The one that is checked last gets the focus.
      const choice = await payment.settle()
      const addressId = await address.settle()
      if (choice && addressId)
        await placing.mutateAsync({ addressId, payment: choice, expectedTotal: cart.totals.total })
    })

  if (cart.lines.length === 0) {
    if (sync.isFetching || placing.isSuccess) return <CardsSkeleton />
    return sync.error ? <ErrorState error={sync.error} onRetry={sync.refetch} /> : <EmptyCart />
  }

  // Only the button may take on a new total, since it alone says that the order is binding.
  const isTotalAgreed = placing.variables?.expectedTotal === cart.totals.total
  const footer = (
    <>
      <TotalsTable totals={cart.totals} waivedByCard={cart.shippingTerms?.waivedByCard} />
      {/* The marked field may be scrolled out of sight. */}
      {openForms.some((form) => form && form.hasErrors) && <Notice kind="danger" message={t("checkEntries")} />}
      {cart.isConfirmed ? (
        <FailureNotice error={failure} onRetry={isTotalAgreed ? placeOrder : undefined} />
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
      <PaymentMethods payment={payment} />
      <DiscountCode />
      <OrderedItems items={cart.lines.map((line) => ({ ...line, unitPrice: line.price }))}>
        <DeliveryTime days={deliveryDays} />
      </OrderedItems>
      <CheckoutLegalLinks />
    </Page>
  )
}
