import { colourFamilies, colourFamilyTable } from "@zwirn/contract/catalogue/colourFamilies"
import { useLanguage } from "@/lib/i18n/language"
import { Swatch } from "@/ui/product/Swatch"
import { withChosen, type FilterProps } from "./choice"
import { ValueChips } from "./ValueChips"

export function ColourFilter({ choice, facets, onChange }: FilterProps) {
  const language = useLanguage()
  const counts = withChosen(facets.colours, choice.colour)
  return (
    <ValueChips
      counts={counts.sort((a, b) => colourFamilies.indexOf(a.value) - colourFamilies.indexOf(b.value))}
      chosen={choice.colour}
      nameOf={(family) => colourFamilyTable[family].name[language]}
      leadOf={(family) => <Swatch family={family} />}
      onChange={(colour) => onChange({ colour })}
    />
  )
}
