import type { Order } from "@zwirn/contract/orders/order"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { refundFor, returnItem } from "@zwirn/contract/returns/return"
import { returnRoutes } from "@zwirn/contract/returns/routes"
import { randomUUID } from "expo-crypto"
import { useEffect, useState } from "react"
import { useOrder } from "@/features/orders/api"
import { NotPossible } from "@/features/orders/NotPossible"
import { outdate, useRouteMutation } from "@/lib/api/queries"
import { leaveSteps } from "@/lib/navigation/root"
import type { ScreenProps } from "@/lib/navigation/routes"
import { noteReturns, useOpenReturns } from "@/store/openReturns"
import { LoadedForm } from "@/ui/feedback/Loaded"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { useLeaveGuard } from "@/ui/forms/useLeaveGuard"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { ItemChoice, type ItemDraft } from "./ItemChoice"
import { RefundSummary } from "./RefundSummary"
import { useReturnTexts } from "./texts"

export function NewReturnScreen({ route: { params } }: ScreenProps<"NewReturn">) {
  const t = useReturnTexts()
  const { orderId } = params
  const [returnId] = useState(randomUUID)

  // The return may become known through its own answer or, if that was lost, through the order.
  const exists = useOpenReturns(({ returns }) => returns.some(({ id }) => id === returnId))
  useEffect(() => {
    if (exists) leaveSteps(["NewReturn"], { name: "Return", params: { orderId, returnId } })
  }, [exists, orderId, returnId])

  return (
    <LoadedForm key={orderId} query={useOrder(orderId)}>
      {(order) =>
        order.canReturn ? (
          <ReturnForm order={order} returnId={returnId} isSent={exists} />
        ) : (
          <NotPossible orderId={orderId} title={t("nothingLeft")} hint={t("nothingLeftHint")} />
        )
      }
    </LoadedForm>
  )
}

function ReturnForm({ order, returnId, isSent }: { order: Order; returnId: string; isSent: boolean }) {
  const t = useReturnTexts()
  const [drafts, setDrafts] = useState<Record<string, ItemDraft>>({})
  const [hasTried, setTried] = useState(false)
  const request = useRouteMutation(returnRoutes.request, {
    onSuccess: (created) => noteReturns([created]),
    onSettled: () => void Promise.all([outdate(orderRoutes.order), outdate(orderRoutes.list)]),
  })

  const offered = order.items.filter(({ returnable }) => returnable.length > 0)
  const draftOf = (orderItemId: string) => drafts[orderItemId] ?? { qty: 0 }
  const chosen = offered.map(({ id }) => ({ orderItemId: id, ...draftOf(id) })).filter(({ qty }) => qty > 0)
  const items = returnItem.array().min(1).safeParse(chosen).data
  useLeaveGuard({ isDirty: chosen.length > 0 && !isSent, isSubmitting: request.isPending })

  function send() {
    setTried(true)
    if (items) request.mutate({ returnId, orderId: order.id, items })
  }

  const footer = (
    <>
      <RefundSummary refund={refundFor(order, chosen)} openAmount={order.payment.open} />
      {hasTried && !items && <Notice kind="danger" message={t(chosen.length > 0 ? "chooseReasons" : "chooseItems")} />}
      <FailureNotice error={request.error} />
      <Button label={t("confirm")} busy={request.isPending} onPress={send} />
    </>
  )

  return (
    <Page title={t("title")} intro={t("intro")} footer={footer}>
      {offered.map((item) => (
        <ItemChoice
          key={item.id}
          item={item}
          draft={draftOf(item.id)}
          needsReason={hasTried}
          onChange={(draft) => setDrafts({ ...drafts, [item.id]: draft })}
        />
      ))}
    </Page>
  )
}
