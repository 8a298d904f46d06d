import { keepPreviousData } from "@tanstack/react-query"
import { MAX_QUERY_LENGTH, type Filter } from "@zwirn/contract/listing/filter"
import { listingRoutes } from "@zwirn/contract/listing/routes"
import { useState } from "react"
import { View } from "react-native"
import { z } from "zod"
import { DepartmentChips } from "@/features/consoleKit/forms/ChoiceChips"
import { FieldRow } from "@/features/consoleKit/forms/FieldRow"
import { Remark } from "@/features/consoleKit/forms/Remark"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { Panel } from "@/features/consoleKit/record/Panel"
import { useFacets } from "@/features/listing/api"
import { FilterSheet } from "@/features/listing/filters/FilterSheet"
import { useActiveFilters } from "@/features/listing/filters/useActiveFilters"
import { useListingTexts } from "@/features/listing/texts"
import { fleeting, useRouteQuery } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useSettled } from "@/lib/useSettled"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { Input } from "@/ui/forms/Input"
import { Picture } from "@/ui/media/Picture"
import { Chip } from "@/ui/primitives/Chip"
import { CategoryChoice } from "./CategoryChoice"
import { useFieldNames } from "./fieldNames"
import { useEditingTexts } from "./texts"

const SAMPLES = 12

/** A form's filter, which is put together by choosing and so can't be mistyped. */
export const chosenFilter = z.custom<Filter>()

/** Chooses the items of a campaign or a trend with the shop's own filter sheet. */
export function ItemFilter({ value: filter, onChange, error }: Entry<Filter>) {
  const t = useEditingTexts()
  const common = useCommonTexts()
  const listing = useListingTexts()
  const nameOf = useFieldNames()
  const [isSheetOpen, setSheetOpen] = useState(false)
  const { department, category, q, ...choice } = filter
  const scope = { department, category, q: useSettled(q) }
  const active = useActiveFilters(choice)

  // Without what is unset, so that a filter that was put back counts as unchanged.
  const replace = (next: Filter) =>
    onChange(
      Object.fromEntries(Object.entries<unknown>(next).filter(([, value]) => value !== undefined && value !== "")),
    )
  const narrow = (changes: Filter) => replace({ ...filter, ...changes })

  return (
    <Panel title={t("selection")}>
      <DepartmentChips
        label={nameOf("department")}
        none={common("all")}
        value={department}
        onChange={(chosen) => narrow({ department: chosen })}
      />
      <FieldRow>
        <CategoryChoice none={common("all")} value={category ?? ""} onChange={(slug) => narrow({ category: slug })} />
        <Input
          label={t("words")}
          value={q ?? ""}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={(text) => narrow({ q: text })}
        />
      </FieldRow>
      <View className="flex-row flex-wrap gap-2">
        <Chip look="solid" icon="sliders" label={listing("filter")} onPress={() => setSheetOpen(true)} />
        {active.map(({ label, removal }) => (
          <Chip
            key={label}
            look="marked"
            trailingIcon="x"
            label={label}
            spokenLabel={common("removeNamed", { name: label })}
            onPress={() => narrow(removal)}
          />
        ))}
      </View>
      <Remark error={error} />
      <Matches filter={{ ...scope, ...choice }} />
      {isSheetOpen && (
        <FilterSheet
          scope={scope}
          choice={choice}
          onClose={() => setSheetOpen(false)}
          onApply={(chosen) => {
            setSheetOpen(false)
            replace({ department, category, q, ...chosen })
          }}
        />
      )}
    </Panel>
  )
}

function Matches({ filter }: { filter: Filter }) {
  const t = useEditingTexts()
  const facets = useFacets(filter)
  const tiles = useRouteQuery(listingRoutes.products, filter, { ...fleeting, placeholderData: keepPreviousData })

  if (facets.isPending) return <Spinner />
  if (!facets.data) return <FailureNotice error={facets.error} onRetry={() => void facets.refetch()} />
  if (facets.data.total === 0) return <Notice kind="warning" message={t("nothingMatches")} />
  return (
    <View className="gap-2 border-t border-border pt-3">
      <Remark hint={t("matches", { count: facets.data.total })} />
      <View className="h-[72px] flex-row flex-wrap gap-2 overflow-hidden">
        {tiles.data?.items.slice(0, SAMPLES).map(({ colourwayId, image }) => (
          <Picture key={colourwayId} source={image} width={54} className="rounded-tag" />
        ))}
      </View>
    </View>
  )
}
