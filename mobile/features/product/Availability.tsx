import type { Variant } from "@zwirn/contract/catalogue/product"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { IconNote } from "@/ui/primitives/IconNote"
import { useProductTexts } from "./texts"

const FEW = 3

export function Availability({ variant: { onlineStock } }: { variant: Variant }) {
  const t = useProductTexts()
  const common = useCommonTexts()
  if (onlineStock === 0) return <IconNote icon="x-circle" tone="danger-ink" text={common("notOnline")} />
  if (onlineStock <= FEW)
    return <IconNote icon="clock" tone="warning-ink" text={t("fewLeft", { count: onlineStock })} />
  return <IconNote icon="check-circle" tone="success-ink" text={t("inStock")} />
}
