import { FlashList } from "@shopify/flash-list"
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query"
import type { Text } from "@zwirn/contract/language"
import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { loadMore } from "@/lib/api/pages"
import { useLanguage } from "@/lib/i18n/language"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { ErrorState } from "@/ui/feedback/Loaded"
import { NextPage } from "@/ui/feedback/NextPage"
import { RowsSkeleton } from "@/ui/feedback/Skeleton"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { SearchField } from "@/ui/forms/SearchField"
import { SpreadRow } from "@/ui/layout/SpreadRow"
import { Button } from "@/ui/primitives/Button"
import { ToggleChip } from "@/ui/primitives/Chip"
import type { IconName } from "@/ui/primitives/Icon"
import { Heading } from "@/ui/primitives/Text"
import { useKitTexts } from "../texts"
import { useRoom } from "../useRoom"
import type { EmptyList, ListFilter } from "./useListFilter"

export const MAX_SEARCH_LENGTH = 100

export interface ListTexts {
  title: Text
  /** Says what the section is for. */
  hint: Text
  /** Stands in the search field. Without it, the list has none. */
  search?: Text
  /** Says what can be searched for, when nothing matches. */
  searchHint?: Text
  empty: EmptyList
  /** What "New" makes. */
  add?: Text
}

interface Props<Item> {
  texts: ListTexts
  icon: IconName
  filter: ListFilter
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>
  onAdd?: () => void
  children: (item: Item) => ReactElement
}

/** A section's searchable list, which comes page by page. */
export function RecordList<Item extends { id: string | number }>(props: Props<Item>) {
  const t = useKitTexts()
  const language = useLanguage()
  const { texts, filter, onAdd } = props
  return (
    <>
      <View className="gap-3 border-b border-border p-4">
        <SpreadRow className="min-h-9">
          <Heading className="shrink">{texts.title[language]}</Heading>
          {onAdd && texts.search && <Button size="small" icon="plus" label={t("add")} onPress={onAdd} />}
        </SpreadRow>
        {texts.search ? (
          <SearchField
            label={texts.search[language]}
            value={filter.text}
            maxLength={MAX_SEARCH_LENGTH}
            onChangeText={filter.setText}
          />
        ) : (
          onAdd && texts.add && <Button size="medium" icon="plus" label={texts.add[language]} onPress={onAdd} />
        )}
        {filter.views.length > 0 && !filter.isSearch && <Views {...filter} />}
      </View>
      {/* Another list starts at its top. */}
      <Rows key={JSON.stringify(filter.input)} {...props} />
    </>
  )
}

function Views({ views, view: chosen, setView }: ListFilter) {
  const t = useKitTexts()
  const language = useLanguage()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1"
    >
      <View role="radiogroup" aria-label={t("show")} className="flex-row gap-2 px-4 py-1">
        {views.map((view) => (
          <ToggleChip
            key={view.label.en}
            role="radio"
            label={view.label[language]}
            checked={view === chosen}
            onPress={() => setView(view)}
          />
        ))}
      </View>
    </ScrollView>
  )
}

function Rows<Item extends { id: string | number }>({ texts, icon, filter, query, onAdd, children }: Props<Item>) {
  const t = useKitTexts()
  const language = useLanguage()
  const { bottom } = useSafeAreaInsets()
  const { isStacked } = useRoom()
  const refresh = usePullToRefresh(query.refetch)
  const items = query.data?.pages.flatMap((page) => page.items)

  if (!items) return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <RowsSkeleton />
  if (items.length === 0 && filter.isSearch) {
    return (
      <EmptyState icon="search" title={t("noMatches")} hint={texts.searchHint?.[language]}>
        <Button variant="outline" label={t("clearSearch")} onPress={() => filter.setText("")} />
      </EmptyState>
    )
  }
  if (items.length === 0) {
    // On a tablet, the section's hint stands beside the list already.
    const empty = filter.view?.empty ?? { hint: isStacked && onAdd ? texts.hint : undefined, ...texts.empty }
    return <EmptyState icon={empty.icon ?? icon} title={empty.title[language]} hint={empty.hint?.[language]} />
  }

  return (
    <FlashList
      {...refresh}
      data={items}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => children(item)}
      onEndReached={() => loadMore(query)}
      ListFooterComponent={<NextPage pages={query} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  )
}
