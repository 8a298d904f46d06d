import { fitName } from "@zwirn/contract/catalogue/fits"
import { useLanguage } from "@/lib/i18n/language"
import { withChosen, type FilterProps } from "./choice"
import { ValueChips } from "./ValueChips"

export function FitFilter({ choice, facets, onChange }: FilterProps) {
  const language = useLanguage()
  return (
    <ValueChips
      counts={withChosen(facets.fits, choice.fit)}
      chosen={choice.fit}
      nameOf={(fit) => fitName(fit, language)}
      onChange={(fit) => onChange({ fit })}
    />
  )
}
