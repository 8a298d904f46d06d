import { MAX_QUERY_LENGTH } from "@zwirn/contract/listing/filter"
import { useState } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useGo } from "@/lib/navigation/useGo"
import { useSettled } from "@/lib/useSettled"
import { noteSearch } from "@/store/habits"
import { SearchField } from "@/ui/forms/SearchField"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { SearchStart } from "./SearchStart"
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
    <View className="w-full max-w-shop flex-1 self-center">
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
        {query ? (
          <View className="px-4">
            <LinkRow icon="search" label={t("allResults", { query })} onPress={() => search(query)} />
          </View>
        ) : (
          <SearchStart onSearch={search} />
        )}
        {query !== "" && settled.length >= MIN_SUGGESTED_LENGTH && <Suggestions q={settled} />}
      </KeyboardAwareScrollView>
    </View>
  )
}
