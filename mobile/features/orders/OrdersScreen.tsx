import { orderRoutes } from "@zwirn/contract/orders/routes"
import { loadMore, usePages } from "@/lib/api/pages"
import { useOpenReturns } from "@/store/openReturns"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { Loaded } from "@/ui/feedback/Loaded"
import { NextPage } from "@/ui/feedback/NextPage"
import { FailureNotice } from "@/ui/feedback/Notice"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { CardList } from "@/ui/layout/CardList"
import { Page } from "@/ui/layout/Page"
import { KeepShoppingButton } from "@/ui/nav/KeepShoppingButton"
import { Heading } from "@/ui/primitives/Text"
import { useOrder } from "./api"
import { OrderCard } from "./OrderCard"
import { ReturnLinks } from "./ReturnLinks"
import { useOrderTexts } from "./texts"

export function OrdersScreen() {
  const t = useOrderTexts()
  const query = usePages(orderRoutes.list)
  const pull = usePullToRefresh(query.refetch)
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

  const header = (
    <>
      <Heading>{t("title")}</Heading>
      {[...new Set(returns.map(({ orderId }) => orderId))].map((orderId) => (
        <OpenReturnsOf key={orderId} orderId={orderId} />
      ))}
    </>
  )

  return (
    <Loaded query={query}>
      {({ pages }) =>
        pages[0]?.items.length === 0 ? (
          <EmptyState icon="package" title={t("none")} hint={t("noneHint")}>
            <KeepShoppingButton />
          </EmptyState>
        ) : (
          <CardList
            {...pull}
            items={pages.flatMap(({ items }) => items)}
            keyOf={({ id }) => id}
            header={header}
            footer={<NextPage pages={query} />}
            onEndReached={() => loadMore(query)}
          >
            {(order) => <OrderCard order={order} />}
          </CardList>
        )
      }
    </Loaded>
  )
}

/** Reading the order takes a return off this list once the warehouse has it. */
function OpenReturnsOf({ orderId }: { orderId: string }) {
  useOrder(orderId)
  return <ReturnLinks returns={useOpenReturns().returns.filter((open) => open.orderId === orderId)} />
}
