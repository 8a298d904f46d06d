import { departmentNames } from "@zwirn/contract/catalogue/department"
import { compareSizes, sizeKind, sizeKinds, sizeName } from "@zwirn/contract/catalogue/sizes"
import { Fragment } from "react"
import { useLanguage } from "@/lib/i18n/language"
import { saveMySizes, useHabits } from "@/store/habits"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Text } from "@/ui/primitives/Text"
import { useListingTexts } from "../texts"
import { isSameSet, withChosen, type FilterProps } from "./choice"
import { ValueChips } from "./ValueChips"

export function SizeFilter({ choice: { size: chosen }, facets, department, onChange }: FilterProps) {
  const t = useListingTexts()
  const language = useLanguage()
  const areMine = useHabits((habits) => isSameSet(department && habits.sizes[department], chosen))

  const sizes = withChosen(facets.sizes, chosen).sort((a, b) => compareSizes(a.value, b.value))
  const groups = sizeKinds
    .map((kind) => ({ kind, counts: sizes.filter(({ value }) => sizeKind(value) === kind) }))
    .filter(({ counts }) => counts.length > 0)

  return (
    <>
      {groups.map(({ kind, counts }) => (
        <Fragment key={kind}>
          {groups.length > 1 && (
            <Text size="small" tone="muted">
              {t(kind)}
            </Text>
          )}
          <ValueChips
            counts={counts}
            chosen={chosen}
            nameOf={(size) => sizeName(size, language)}
            onChange={(size) => onChange({ size })}
          />
        </Fragment>
      ))}
      {chosen && department && (
        <ChoiceRow
          role="checkbox"
          label={t("saveMySizes", { department: departmentNames[department][language] })}
          checked={areMine}
          onPress={() => saveMySizes(department, areMine ? [] : chosen)}
        />
      )}
    </>
  )
}
