import type { Sort } from "@zwirn/contract/listing/filter"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useListingTexts } from "../texts"
import { SheetChip } from "./SheetChip"

interface Props {
  options: Sort[]
  sort: Sort
  onSort: (sort: Sort) => void
}

export function SortChip({ options, sort, onSort }: Props) {
  const t = useListingTexts()
  return (
    <SheetChip title={t("sort")} chosen={t(sort)} onChoose={onSort}>
      {(choose) =>
        options.map((option) => (
          <ChoiceRow
            key={option}
            role="radio"
            label={t(option)}
            checked={option === sort}
            onPress={() => choose(option)}
          />
        ))
      }
    </SheetChip>
  )
}
