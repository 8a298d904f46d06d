import { MAX_QUERY_LENGTH } from "@zwirn/contract/listing/filter"
import { useState } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useGo } from "@/lib/navigation/useGo"
import { useSettled } from "@/lib/useSettled"
import { forgetSearches, noteSearch, useHabits } from "@/store/habits"
import { EmptyState } from "@/ui/feedback/EmptyState"
import { SearchField } from "@/ui/forms/SearchField"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Heading } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { Suggestions } from "./Suggestions"
import { useSearchTexts } from "./texts"

const MIN_SUGGESTED_LENGTH = 2

export function SearchScreen() {
  const t = useSearchTexts()
  const go = useGo()
  const { bottom } = useSafeAreaInsets()
  const [typed, setTyped] = useState("")
  const query = typed.trim()
  const settled = useSettled(query)

  function search(q: string) {
    if (!q) return
    noteSearch(q)
    go.navigate("Listing", { q })
  }

  return (
    <View className="w-full max-w-form flex-1 self-center">
      <View className="px-4 py-2">
        <SearchField
          autoFocus
          label={t("field")}
          maxLength={MAX_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => search(query)}
        />
      </View>
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: bottom }}>
        <View className="px-4">
          {query ? (
            <LinkRow icon="search" label={t("allResults", { query })} onPress={() => search(query)} />
          ) : (
            <RecentSearches onSearch={search} />
          )}
        </View>
        {query !== "" && settled.length >= MIN_SUGGESTED_LENGTH && <Suggestions q={settled} />}
      </KeyboardAwareScrollView>
    </View>
  )
}

function RecentSearches({ onSearch }: { onSearch: (query: string) => void }) {
  const t = useSearchTexts()
  const searches = useHabits((habits) => habits.searches)
  if (searches.length === 0) return <EmptyState icon="search" title={t("prompt")} hint={t("promptHint")} />

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading level={2} size="body">
          {t("recent")}
        </Heading>
        <TextLink label={t("forget")} onPress={forgetSearches} />
      </View>
      {searches.map((query) => (
        <LinkRow key={query} icon="clock" label={query} onPress={() => onSearch(query)} />
      ))}
    </>
  )
}
