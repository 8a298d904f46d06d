import type { Variant } from "@zwirn/contract/catalogue/product"
import { IconNote } from "@/ui/primitives/IconNote"
import { useProductTexts } from "./texts"

const FEW = 3

export function Availability({ variant: { onlineStock } }: { variant: Variant }) {
  const t = useProductTexts()
  // The buy bar says this one, where it is always in sight.
  if (onlineStock === 0) return null
  if (onlineStock <= FEW)
    return <IconNote icon="clock" tone="warning-ink" text={t("fewLeft", { count: onlineStock })} />
  return <IconNote icon="check-circle" tone="success-ink" text={t("inStock")} />
}
