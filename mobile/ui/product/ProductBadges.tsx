import { percentOff } from "@zwirn/contract/catalogue/prices"
import type { Pricing } from "@zwirn/contract/catalogue/product"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { Badge } from "../primitives/Badge"

interface Props {
  pricing: Pricing
  exclusive: boolean
}

export function useBadgeTexts({ pricing: { price, referencePrice }, exclusive }: Props) {
  const t = useCommonTexts()
  const { reduction } = useFormats()
  const percent = referencePrice === null ? 0 : percentOff(price, referencePrice)
  return { reduction: percent > 0 && reduction(percent), exclusive: exclusive && t("exclusive") }
}

export function ProductBadges(props: Props) {
  const { reduction, exclusive } = useBadgeTexts(props)
  return (
    <>
      {reduction && <Badge shape="tag" look="accent" label={reduction} />}
      {exclusive && <Badge shape="tag" look="surface" label={exclusive} />}
    </>
  )
}
