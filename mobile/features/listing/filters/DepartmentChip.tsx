import { departmentNames, departments, type Department } from "@zwirn/contract/catalogue/department"
import type { Selection } from "@zwirn/contract/listing/routes"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useLanguage } from "@/lib/i18n/language"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useFacets } from "../api"
import { useListingTexts } from "../texts"
import { SheetChip } from "./SheetChip"

interface Props {
  selection: Selection
  onChoose: (department: Department | undefined) => void
}

/** Narrows a list that spans all departments, such as a search or a brand's. */
export function DepartmentChip({ selection, onChoose }: Props) {
  const t = useListingTexts()
  const language = useLanguage()
  const { department } = selection
  return (
    <SheetChip title={t("department")} chosen={department && departmentNames[department][language]} onChoose={onChoose}>
      {(choose) =>
        [undefined, ...departments].map((option) => (
          <Option key={option ?? "all"} option={option} selection={selection} onChoose={choose} />
        ))
      }
    </SheetChip>
  )
}

function Option({ option, selection, onChoose }: Props & { option?: Department }) {
  const t = useCommonTexts()
  const language = useLanguage()
  const total = useFacets({ ...selection, department: option }).data?.total
  return (
    <ChoiceRow
      role="radio"
      label={option ? departmentNames[option][language] : t("all")}
      aside={total === undefined ? undefined : t("items", { count: total })}
      checked={option === selection.department}
      onPress={() => onChoose(option)}
    />
  )
}
