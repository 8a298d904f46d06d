import type { Order } from "@zwirn/contract/orders/order"
import { orderRoutes } from "@zwirn/contract/orders/routes"
import type { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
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
export function OrderLinks({ order }: { order: Order }) {
  return (
    <Card padding="rows">
      <DocumentRows order={order} route={orderRoutes.document} />
      <HelpRow orderId={order.id} />
    </Card>
  )
}

export function HelpRow({ orderId }: { orderId: string }) {
  const t = useOrderTexts()
  const go = useGo()
  return <LinkRow icon="message-circle" label={t("help")} onPress={() => go.navigate("NewTicket", { orderId })} />
}

interface DocumentsProps {
  order: Pick<Order, "id" | "documents">
  route: typeof orderRoutes.document | typeof staffOrderRoutes.document
}

export function DocumentRows({ order: { id: orderId, documents }, route }: DocumentsProps) {
  const t = useOrderTexts()
  const { money } = useFormats()
  const { run, isRunning, failure } = useAction()

  const share = (number: string) =>
    run(async () => parts().fileSharer.share(`Zwirn-${number}.pdf`, await api(route, { orderId, number })))

  return (
    <>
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
      <FailureNotice error={failure} />
    </>
  )
}
