import { keepPreviousData } from "@tanstack/react-query"
import { departmentNames, departments, type Department } from "@zwirn/contract/catalogue/department"
import { fitKeys, fitName } from "@zwirn/contract/catalogue/fits"
import { staffBrandRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import { useState } from "react"
import { View } from "react-native"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { toggled } from "@/features/listing/filters/choice"
import { fleeting, useRouteQuery } from "@/lib/api/queries"
import { useLanguage } from "@/lib/i18n/language"
import { useSettled } from "@/lib/useSettled"
import { Labelled } from "@/ui/forms/Labelled"
import { ToggleChip } from "@/ui/primitives/Chip"
import { useFieldNames } from "../editing/fieldNames"
import { SearchedChoice } from "../editing/SearchedChoice"
import { useEditingTexts } from "../editing/texts"
import { useProductEditorTexts } from "./texts"

export function BrandChoice(entry: Entry<string>) {
  const nameOf = useFieldNames()
  const [text, setText] = useState("")
  const query = useRouteQuery(
    staffBrandRoutes.list,
    { q: useSettled(text) },
    { ...fleeting, placeholderData: keepPreviousData },
  )
  const options = query.data?.items.map(({ name }) => ({ value: name, name }))
  return (
    <SearchedChoice
      {...entry}
      canAdd
      label={nameOf("brand")}
      options={options}
      query={query}
      onSearch={setText}
      hasMore={Boolean(query.data?.nextCursor)}
    />
  )
}

export function FitChoice(entry: Entry<string>) {
  const t = useEditingTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  const options = fitKeys.map((value) => ({ value, name: fitName(value, language) }))
  return <SearchedChoice {...entry} canAdd label={nameOf("fit")} options={options} none={t("none")} />
}

/** A unisex piece is in two. */
export function DepartmentChoice({ value: chosen, onChange, error }: Entry<Department[]>) {
  const t = useProductEditorTexts()
  const nameOf = useFieldNames()
  const language = useLanguage()
  return (
    <Labelled label={nameOf("departments")} error={error} hint={chosen.length === 0 ? t("noDepartment") : undefined}>
      <View className="flex-row flex-wrap gap-2 py-1.5">
        {departments.map((department) => (
          <ToggleChip
            key={department}
            label={departmentNames[department][language]}
            checked={chosen.includes(department)}
            onPress={() => onChange(toggled(chosen, department) ?? [])}
          />
        ))}
      </View>
    </Labelled>
  )
}
