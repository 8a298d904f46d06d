import type { Order } from "@zwirn/contract/orders/order"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { useAction } from "@/lib/forms/useAction"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { Card } from "@/ui/layout/Card"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useOrderTexts } from "./texts"

/** The order's documents, and the way to customer service. */
export function OrderLinks({ order: { id: orderId, documents } }: { order: Order }) {
  const t = useOrderTexts()
  const go = useGo()
  const { money } = useFormats()
  const { run, isRunning, failure } = useAction()

  const share = (number: string) =>
    run(async () =>
      parts().fileSharer.share(`Zwirn-${number}.pdf`, await api(orderRoutes.document, { orderId, number })),
    )

  return (
    <>
      <Card padding="rows">
        {documents.map(({ kind, number, total }) => (
          <LinkRow
            key={number}
            icon="file-text"
            label={t(kind)}
            detail={`${number} · ${money(total)}`}
            onPress={() => share(number)}
          />
        ))}
        {isRunning && <Spinner />}
        <LinkRow icon="message-circle" label={t("help")} onPress={() => go.navigate("NewTicket", { orderId })} />
      </Card>
      <FailureNotice error={failure} />
    </>
  )
}
