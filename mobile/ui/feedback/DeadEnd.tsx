import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { KeepShoppingButton } from "../nav/KeepShoppingButton"
import { EmptyState } from "./EmptyState"

/** Where a link leads that the app doesn't know. */
export function DeadEnd() {
  const t = useCommonTexts()
  return (
    <EmptyState icon="compass" title={t("deadEnd")} hint={t("deadEndHint")}>
      <KeepShoppingButton />
    </EmptyState>
  )
}
