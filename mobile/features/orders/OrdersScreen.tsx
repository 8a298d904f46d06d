import { orderRoutes } from "@zwirn/contract/orders/routes"
import { usePages } from "@/lib/api/pages"
import { useOpenReturns } from "@/store/openReturns"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Page } from "@/ui/layout/Page"
import { PagedCards } from "@/ui/layout/PagedCards"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { useOrder } from "./api"
import { OrderCard } from "./OrderCard"
import { ReturnLinks } from "./ReturnLinks"
import { useOrderTexts } from "./texts"

export function OrdersScreen() {
  const t = useOrderTexts()
  const query = usePages(orderRoutes.list)
  const { returns } = useOpenReturns()

  // At the parcel shop the drop-off code has to be within reach, whatever became of the list.
  if (!query.data && query.error && returns.length > 0) {
    return (
      <Page title={t("title")}>
        <ReturnLinks returns={returns} />
        <FailureNotice error={query.error} onRetry={() => void query.refetch()} />
      </Page>
    )
  }

  return (
    <PagedCards
      query={query}
      title={t("title")}
      action={[...new Set(returns.map(({ orderId }) => orderId))].map((orderId) => (
        <OpenReturnsOf key={orderId} orderId={orderId} />
      ))}
      empty={
        <EmptyState icon="package" title={t("none")} hint={t("noneHint")}>
          <KeepShoppingButton />
        </EmptyState>
      }
    >
      {(order) => <OrderCard order={order} />}
    </PagedCards>
  )
}

/** Reading the order takes a return off this list once the warehouse has it. */
function OpenReturnsOf({ orderId }: { orderId: string }) {
  useOrder(orderId)
  return <ReturnLinks returns={useOpenReturns().returns.filter((open) => open.orderId === orderId)} />
}
