import { departmentNames } from "@zwirn/contract/catalogue/department"
import { compareSizes, sizeKind, sizeKinds, sizeName } from "@zwirn/contract/catalogue/sizes"
import { Fragment, useState } from "react"
import { useLanguage } from "@/lib/i18n/language"
import { saveMySizes, useHabits } from "@/store/habits"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useListingTexts } from "../texts"
import { isSameSet, withChosen, type FilterProps } from "./choice"
import { ValueChips } from "./ValueChips"

const FEW_SIZES = 16

export function SizeFilter({ choice: { size: chosen }, facets, department, isAlone, onChange }: FilterProps) {
  const t = useListingTexts()
  const language = useLanguage()
  const [showsAll, setShowsAll] = useState(isAlone || chosen !== undefined)
  const areMine = useHabits((habits) => isSameSet(department && habits.sizes[department], chosen))

  const sizes = withChosen(facets.sizes, chosen).sort((a, b) => compareSizes(a.value, b.value))
  const kinds = department === "kids" ? [...new Set(["height" as const, ...sizeKinds])] : sizeKinds
  const groups = kinds
    .map((kind) => ({ kind, counts: sizes.filter(({ value }) => sizeKind(value) === kind) }))
    .filter(({ counts }) => counts.length > 0)
  // A whole department has so many that they would push the other filters far down.
  const shown = showsAll || sizes.length <= FEW_SIZES ? groups : groups.slice(0, 1)

  return (
    <>
      {shown.map(({ kind, counts }) => (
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
      {shown.length < groups.length && (
        <TextLink label={t("moreSizes")} onPress={() => setShowsAll(true)} className="-my-1 self-start" />
      )}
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
