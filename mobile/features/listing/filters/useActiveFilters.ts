import { colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import { fitName } from "@zwirn/contract/catalogue/fits"
import { sizeName } from "@zwirn/contract/catalogue/sizes"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useLanguage } from "@/lib/i18n/language"
import { useListingTexts } from "../texts"
import { toggled, type Choice } from "./choice"

interface ActiveFilter {
  label: string
  /** The change that takes it away. */
  removal: Choice
}

export function useActiveFilters({
  size,
  colour,
  brand,
  fit,
  minPrice,
  maxPrice,
  sale,
  store,
}: Choice): ActiveFilter[] {
  const t = useListingTexts()
  const common = useCommonTexts()
  const language = useLanguage()
  const { money } = useFormats()

  return [
    size?.map((value) => ({
      label: common("sizeNamed", { size: sizeName(value, language) }),
      removal: { size: toggled(size, value) },
    })),
    colour?.map((value) => ({
      label: colourFamilyTable[value].name[language],
      removal: { colour: toggled(colour, value) },
    })),
    minPrice !== undefined && { label: t("priceFrom", { min: money(minPrice) }), removal: { minPrice: undefined } },
    maxPrice !== undefined && { label: t("priceUpTo", { max: money(maxPrice) }), removal: { maxPrice: undefined } },
    sale && { label: t("saleOnly"), removal: { sale: undefined } },
    brand?.map((value) => ({ label: value, removal: { brand: toggled(brand, value) } })),
    fit?.map((value) => ({ label: fitName(value, language), removal: { fit: toggled(fit, value) } })),
    store !== undefined && { label: t("inMyStore"), removal: { store: undefined } },
  ].flatMap<ActiveFilter>((entries) => entries || [])
}
