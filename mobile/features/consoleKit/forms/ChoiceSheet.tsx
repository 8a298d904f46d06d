import { fold, includesLoosely } from "@zwirn/contract/fold"
import { useState } from "react"
import { View } from "react-native"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { SearchField } from "@/ui/forms/SearchField"
import { Sheet } from "@/ui/layout/Sheet"
import { Button } from "@/ui/primitives/Button"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { MAX_SEARCH_LENGTH } from "../list/RecordList"
import { useKitTexts } from "../texts"
import { Remark } from "./Remark"
import type { Entry } from "./useEntry"

const MAX_SHOWN = 40

export interface ChoiceSheetProps extends Entry<string> {
  title: string
  intro?: string
  /** Missing while they are on their way. */
  options: { value: string; name: string }[] | undefined
  /** Where the options come from. */
  query?: { error: unknown; refetch: () => unknown }
  /** For options that the server narrows down. */
  onSearch?: (text: string) => void
  /** Whether the server has more than these. */
  hasMore?: boolean
  /** Whether what was typed can be chosen as a new one. */
  canAdd?: boolean
  onClose: () => void
}

/** One of many, with a search. */
export function ChoiceSheet({
  title,
  intro,
  options,
  query,
  onSearch,
  hasMore,
  canAdd,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps) {
  const t = useKitTexts()
  const [text, setText] = useState("")
  const typed = text.trim()
  const found = options?.filter(({ name }) => includesLoosely(name, typed)) ?? []
  const isUnknown = options !== undefined && typed !== "" && !found.some(({ name }) => fold(name) === fold(typed))

  function search(next: string) {
    setText(next)
    onSearch?.(next.trim())
  }
  function close() {
    onSearch?.("")
    onClose()
  }
  function choose(chosen: string) {
    close()
    onChange(chosen)
  }

  return (
    <Sheet tall title={title} onClose={close}>
      <Remark hint={intro} />
      <SearchField label={t("search")} value={text} maxLength={MAX_SEARCH_LENGTH} onChangeText={search} />
      <FailureNotice error={query?.error} onRetry={() => void query?.refetch()} />
      {!options && !query?.error && <Spinner />}
      <View role="radiogroup" aria-label={title}>
        {found.slice(0, MAX_SHOWN).map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            label={option.name}
            checked={option.value === value}
            onPress={() => choose(option.value)}
          />
        ))}
      </View>
      {options && found.length === 0 && <Remark hint={t("noMatches")} />}
      {(hasMore === true || found.length > MAX_SHOWN) && <Remark hint={t("narrowDown")} />}
      {canAdd && isUnknown && (
        <Button variant="outline" icon="plus" label={t("addNamed", { name: typed })} onPress={() => choose(typed)} />
      )}
    </Sheet>
  )
}
