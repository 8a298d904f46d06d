import { includesLoosely } from "@zwirn/contract/fold"
import { useState } from "react"
import { View } from "react-native"
import { SearchField } from "@/ui/forms/SearchField"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useListingTexts } from "../texts"
import { toggled, withChosen, type FilterProps } from "./choice"

const FIRST_SHOWN = 6
const MORE_SHOWN = 30

export function BrandFilter({ choice, facets, isAlone, onChange }: FilterProps) {
  const t = useListingTexts()
  const [typed, setTyped] = useState("")
  const [limit, setLimit] = useState(isAlone ? MORE_SHOWN : FIRST_SHOWN)
  // Fixed while the sheet is open, so that a row doesn't move from under the finger.
  const [chosenBefore] = useState(choice.brand ?? [])

  const brands = withChosen(facets.brands, choice.brand)
  const rank = (name: string) => Number(chosenBefore.includes(name))
  const matching = brands
    .filter(({ value }) => includesLoosely(value, typed))
    .sort((a, b) => rank(b.value) - rank(a.value) || b.count - a.count)

  return (
    <>
      {brands.length > FIRST_SHOWN && <SearchField label={t("searchBrands")} value={typed} onChangeText={setTyped} />}
      <View>
        {matching.slice(0, limit).map(({ value, count }) => (
          <ChoiceRow
            key={value}
            role="checkbox"
            label={value}
            aside={count}
            checked={choice.brand?.includes(value) ?? false}
            onPress={() => onChange({ brand: toggled(choice.brand, value) })}
          />
        ))}
        {matching.length === 0 && <Text tone="secondary">{t("noBrand")}</Text>}
        {matching.length > limit && <TextLink label={t("moreBrands")} onPress={() => setLimit(limit + MORE_SHOWN)} />}
      </View>
    </>
  )
}
