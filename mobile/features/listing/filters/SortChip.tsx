import type { Sort } from "@zwirn/contract/listing/filter"
import { useState } from "react"
import { View } from "react-native"
import { Sheet } from "@/ui/layout/Sheet"
import { Chip } from "@/ui/primitives/Chip"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useListingTexts } from "../texts"

interface Props {
  options: Sort[]
  sort: Sort
  onSort: (sort: Sort) => void
}

export function SortChip({ options, sort, onSort }: Props) {
  const t = useListingTexts()
  const [isOpen, setOpen] = useState(false)

  function choose(option: Sort) {
    setOpen(false)
    onSort(option)
  }

  return (
    <View>
      <Chip
        label={t(sort)}
        spokenLabel={t("sortedBy", { sort: t(sort) })}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t("sort")} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t("sort")}>
            {options.map((option) => (
              <ChoiceRow
                key={option}
                role="radio"
                label={t(option)}
                checked={option === sort}
                onPress={() => choose(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  )
}
