import { FlashList } from "@shopify/flash-list"
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query"
import { useState, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { loadMore } from "@/lib/api/pages"
import { useSettled } from "@/lib/useSettled"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { NextPage } from "@/ui/feedback/NextPage"
import { RowsSkeleton } from "@/ui/feedback/Skeleton"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { SearchField } from "@/ui/forms/SearchField"
import { Button } from "@/ui/primitives/Button"
import type { IconName } from "@/ui/primitives/Icon"
import { Heading } from "@/ui/primitives/Text"
import { useConsoleTexts } from "../texts"
import { Failure } from "./LoadedRecord"

const MAX_SEARCH_LENGTH = 100

/** `label` stands in the field, and `hint` says what can be searched for when nothing matches. */
export function useListSearch(label: string, hint?: string) {
  const [text, setText] = useState("")
  return { label, hint, text, setText, q: useSettled(text.trim()) || undefined }
}

interface Props<Item> {
  title: string
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>
  search?: ReturnType<typeof useListSearch>
  /** Shown beside the title, such as the button for a new record. */
  action?: ReactNode
  /** Shown below the search. */
  filters?: ReactNode
  empty: { icon: IconName; title: string; hint?: string }
  children: (item: Item) => ReactElement
}

/** A section's searchable list, which comes page by page. */
export function RecordList<Item extends { id: string | number }>({ title, action, filters, ...rows }: Props<Item>) {
  const { search } = rows
  return (
    <>
      <View className="gap-3 border-b border-border p-4">
        <View className="min-h-9 flex-row items-center justify-between gap-3">
          <Heading className="shrink">{title}</Heading>
          {action}
        </View>
        {search && (
          <SearchField
            label={search.label}
            value={search.text}
            maxLength={MAX_SEARCH_LENGTH}
            onChangeText={search.setText}
          />
        )}
        {filters}
      </View>
      <Rows {...rows} />
    </>
  )
}

function Rows<Item extends { id: string | number }>({ query, search, empty, children }: Omit<Props<Item>, "title">) {
  const t = useConsoleTexts()
  const { bottom } = useSafeAreaInsets()
  const refresh = usePullToRefresh(query.refetch)
  const items = query.data?.pages.flatMap((page) => page.items)

  if (!items) return query.error ? <Failure error={query.error} onRetry={query.refetch} /> : <RowsSkeleton />
  if (items.length === 0 && search?.q) {
    return (
      <EmptyState icon="search" title={t("noMatches")} hint={search.hint}>
        <Button variant="outline" label={t("clearSearch")} onPress={() => search.setText("")} />
      </EmptyState>
    )
  }
  if (items.length === 0) return <EmptyState {...empty} />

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
