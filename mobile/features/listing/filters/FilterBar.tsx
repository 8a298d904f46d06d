import type { Selection } from "@zwirn/contract/listing/routes"
import { useRef, useState, type ComponentRef, type ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useHabits } from "@/store/habits"
import { useDepartment } from "@/store/preferences"
import { Chip } from "@/ui/primitives/Chip"
import { useListingTexts } from "../texts"
import { isSameSet, type Choice } from "./choice"
import { filterParts, FilterSheet, type FilterPart } from "./FilterSheet"
import { useActiveFilters } from "./useActiveFilters"

const SHORTCUTS = filterParts.filter(({ name }) => name !== "fit")

interface Props {
  scope: Selection
  choice: Choice
  onChoose: (choice: Choice) => void
  /** Further chips, which stand before the shortcuts. */
  children: ReactNode
}

export function FilterBar({ scope, choice, onChoose, children }: Props) {
  const t = useListingTexts()
  const common = useCommonTexts()
  const [sheet, setSheet] = useState<{ only?: FilterPart }>()
  const active = useActiveFilters(choice)
  const usualDepartment = useDepartment()
  const department = scope.department ?? usualDepartment
  const mySizes = useHabits((habits) => habits.sizes[department])
  const myStore = useHabits((habits) => habits.store)
  const chips = useRef<ComponentRef<typeof ScrollView>>(null)

  function apply(chosen: Choice) {
    setSheet(undefined)
    onChoose(chosen)
    // The active filters stand at the start.
    chips.current?.scrollTo({ x: 0, animated: false })
  }
  const change = (changes: Choice) => apply({ ...choice, ...changes })

  return (
    <View className="flex-row items-center gap-2 py-1 pl-4">
      <Chip
        look="solid"
        icon="sliders"
        label={active.length > 0 ? t("filterWithCount", { active: active.length }) : t("filter")}
        onPress={() => setSheet({})}
      />
      <ScrollView
        ref={chips}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 py-1.5 pr-4"
      >
        {active.map(({ label, removal }) => (
          <Chip
            key={label}
            look="marked"
            label={label}
            spokenLabel={common("removeNamed", { name: label })}
            trailingIcon="x"
            onPress={() => change(removal)}
          />
        ))}
        {mySizes?.length && !isSameSet(mySizes, choice.size) ? (
          <Chip icon="user" label={t("mySizes")} onPress={() => change({ size: mySizes })} />
        ) : null}
        {myStore && !choice.store && (
          <Chip icon="map-pin" label={t("inMyStore")} onPress={() => change({ store: myStore.id })} />
        )}
        {children}
        {SHORTCUTS.map((part) => (
          <Chip
            key={part.name}
            label={t(part.name)}
            trailingIcon="chevron-down"
            onPress={() => setSheet({ only: part })}
          />
        ))}
      </ScrollView>
      {sheet && (
        <FilterSheet
          {...sheet}
          scope={scope}
          choice={choice}
          department={department}
          onApply={apply}
          onClose={() => setSheet(undefined)}
        />
      )}
    </View>
  )
}
