import type { ProductRow } from "@zwirn/contract/catalogue/staffRoutes"
import { useProductEditorTexts } from "./texts"

/** Says why a product can't be bought, if it can't. */
export function useProductBadge() {
  const t = useProductEditorTexts()
  return ({ withdrawn, departments }: Pick<ProductRow, "withdrawn" | "departments">, hasStock: boolean) => {
    if (withdrawn) return { label: t("withdrawn"), look: "neutral" } as const
    if (departments.length === 0) return { label: t("without_department"), look: "warning" } as const
    return hasStock ? undefined : ({ label: t("soldOut"), look: "danger" } as const)
  }
}
