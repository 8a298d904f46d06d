import type { Order } from "@zwirn/contract/orders/order"
import { isAwaited, type OrderReturn } from "@zwirn/contract/returns/return"
import { backToOrder, useOrder } from "@/features/orders/api"
import { HelpRow } from "@/features/orders/OrderLinks"
import { useOrderTexts, useStatusTexts } from "@/features/orders/texts"
import { useStatusBadge } from "@/features/orders/useStatusBadge"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useOpenReturns } from "@/store/openReturns"
import { DeadEnd } from "@/ui/feedback/DeadEnd"
import { Loaded } from "@/ui/feedback/Loaded"
import { Notice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { Badge } from "@/ui/primitives/Badge"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { DropOff } from "./DropOff"
import { RefundSummary } from "./RefundSummary"
import { ReturnProgress } from "./ReturnProgress"
import { useReturnTexts } from "./texts"

export function ReturnScreen({ route: { params } }: ScreenProps<"Return">) {
  const query = useOrder(params.orderId)
  const stored = useOpenReturns().returns
  const found = [...(query.data?.returns ?? []), ...stored].find(({ id }) => id === params.returnId)
  if (found) return <ReturnDetail orderReturn={found} order={query.data} />
  return <Loaded query={query}>{() => <DeadEnd />}</Loaded>
}

/** Offline, the order may be missing. */
function ReturnDetail({ orderReturn, order }: { orderReturn: OrderReturn; order?: Order }) {
  const t = useReturnTexts()
  const orders = useOrderTexts()
  const statuses = useStatusTexts()
  const badgeOf = useStatusBadge()
  const { code, orderId, orderNumber, status, label, note, refund } = orderReturn

  return (
    <Page title={statuses("return", { code })} aside={<Badge {...badgeOf(status)} />}>
      {note ? <Notice kind="warning" message={note} /> : null}
      {status === "requested" && <Notice kind="info" message={t("labelFollows")} />}
      {label && <DropOff label={label} code={code} orderNumber={orderNumber} />}
      <ReturnProgress {...orderReturn} />
      <Card title={order && t("contents")} className="gap-3">
        {orderReturn.items.map(({ orderItemId, qty, reason, acceptedQty }) => {
          const item = order?.items.find(({ id }) => id === orderItemId)
          const amount = acceptedQty === null ? t("pieces", { qty }) : t("accepted", { accepted: acceptedQty, qty })
          return (
            item && (
              <ArticleRow key={orderItemId} article={item}>
                <Text size="caption" tone="muted">
                  {amount} · {t(reason)}
                </Text>
              </ArticleRow>
            )
          )
        })}
        <RefundSummary refund={refund} openAmount={isAwaited(status) ? order?.payment.open : undefined} />
      </Card>
      <Card padding="rows">
        <LinkRow icon="package" label={`${orders("order")} ${orderNumber}`} onPress={() => backToOrder(orderId)} />
        <HelpRow orderId={orderId} />
      </Card>
    </Page>
  )
}
