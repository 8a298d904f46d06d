import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { live } from "@/features/consoleKit/api"
import { useConsole } from "@/features/consoleKit/place"
import { Panel, PanelLinks } from "@/features/consoleKit/record/Panel"
import { useStatusTexts } from "@/features/orders/texts"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useAgentTexts } from "./texts"

const SHOWN = 3

/** Many who ask about an order don't name it. */
export function RecentOrders({ email }: { email: string }) {
  const t = useAgentTexts()
  const statusText = useStatusTexts()
  const { day, money } = useFormats()
  const { open } = useConsole()
  const orders = useRouteQuery(staffOrderRoutes.lookup, { q: email }, live).data?.items ?? []
  if (orders.length === 0) return null

  return (
    <Panel title={t("recentOrders")}>
      <PanelLinks>
        {orders.slice(0, SHOWN).map(({ id, number, total, placedAt, status }) => (
          <LinkRow
            key={id}
            label={`${number} · ${money(total)}`}
            detail={`${day(placedAt)} · ${statusText(status)}`}
            onPress={() => open(id, "orders")}
          />
        ))}
      </PanelLinks>
    </Panel>
  )
}
