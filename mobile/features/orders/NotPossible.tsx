import { EmptyState } from "@/ui/feedback/EmptyState"
import { Button } from "@/ui/primitives/Button"
import { backToOrder } from "./api"
import { useOrderTexts } from "./texts"

/** Stands in for a return or a withdrawal that the order doesn't allow, as after an old link. */
export function NotPossible({ orderId, title, hint }: { orderId: string; title: string; hint: string }) {
  const t = useOrderTexts()
  return (
    <EmptyState icon="rotate-ccw" title={title} hint={hint}>
      <Button label={t("toOrder")} onPress={() => backToOrder(orderId)} />
    </EmptyState>
  )
}
