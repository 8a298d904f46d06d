import type { StaffOrder } from "@zwirn/contract/orders/staffRoutes"
import type { OrderReturn } from "@zwirn/contract/returns/return"
import type { ReactNode } from "react"
import { useReturnTexts } from "@/features/returns/texts"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"

export type ReturnLine = OrderReturn["items"][number] & { item: StaffOrder["items"][number] }

/** With the EAN, which is what the agent finds on the garment's label. */
export function ReturnedLine({ line, children }: { line: ReturnLine; children?: ReactNode }) {
  const t = useReturnTexts()
  const { item, qty, acceptedQty: accepted, reason } = line
  return (
    <ArticleRow article={item}>
      <Text size="caption" tone="muted">
        {accepted === null ? t("pieces", { qty }) : t("accepted", { accepted, qty })} · {t(reason)} · {item.ean}
      </Text>
      {children}
    </ArticleRow>
  )
}
