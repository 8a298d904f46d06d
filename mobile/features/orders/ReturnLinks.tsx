import type { OrderReturn } from "@zwirn/contract/returns/return"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useStatusTexts } from "./texts"

export function ReturnLinks({ returns }: { returns: OrderReturn[] }) {
  const t = useStatusTexts()
  const common = useCommonTexts()
  const go = useGo()
  const { money } = useFormats()
  if (returns.length === 0) return null

  return (
    <Card padding="rows">
      {returns.map(({ id, orderId, code, status, items, refund }) => {
        const count = items.reduce((sum, { qty }) => sum + qty, 0)
        return (
          <LinkRow
            key={id}
            icon="rotate-ccw"
            label={t("return", { code })}
            detail={[t(status), common("items", { count }), money(refund.total)].join(" · ")}
            onPress={() => go.navigate("Return", { orderId, returnId: id })}
          />
        )
      })}
    </Card>
  )
}
