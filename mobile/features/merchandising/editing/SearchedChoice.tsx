import { fold, includesLoosely } from "@zwirn/contract/fold"
import { useState } from "react"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Spinner } from "@/ui/feedback/Skeleton"
import { PickerField } from "@/ui/forms/PickerField"
import { SearchField } from "@/ui/forms/SearchField"
import { Sheet } from "@/ui/layout/Sheet"
import { Button } from "@/ui/primitives/Button"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { View } from "react-native"
import { Remark } from "./layout"
import { useEditingTexts } from "./texts"
import type { Entry } from "./useEntry"

const MAX_SHOWN = 25

interface Props extends Entry<string> {
  label: string
  /** Missing while they are on their way. */
  options: { value: string; name: string }[] | undefined
  /** Where the options come from. */
  query?: { error: unknown; refetch: () => unknown }
  /** For options that the server narrows down. */
  onSearch?: (text: string) => void
  /** The name of the empty choice, if that is allowed. */
  none?: string
  /** Whether what was typed can be chosen as a new one. */
  canAdd?: boolean
}

/** One of many, chosen in a sheet with a search. */
export function SearchedChoice({ label, options, query, onSearch, none, canAdd, value, onChange, error }: Props) {
  const t = useEditingTexts()
  const [text, setText] = useState<string>()
  const typed = text?.trim() ?? ""
  const offered = [...(none ? [{ value: "", name: none }] : []), ...(options ?? [])]
  const found = offered.filter(({ name }) => includesLoosely(name, typed))

  function search(next: string) {
    setText(next)
    onSearch?.(next.trim())
  }
  function choose(chosen: string) {
    setText(undefined)
    onChange(chosen)
  }

  return (
    <>
      <PickerField
        label={label}
        value={offered.find((option) => option.value === value)?.name ?? (value ? (options ? value : "…") : undefined)}
        placeholder={t("choose")}
        error={error}
        onPress={() => search("")}
      />
      {text !== undefined && (
        <Sheet title={label} onClose={() => setText(undefined)}>
          <SearchField label={t("search")} value={text} maxLength={100} onChangeText={search} />
          <FailureNotice error={query?.error} onRetry={() => void query?.refetch()} />
          {!options && !query?.error && <Spinner />}
          <View role="radiogroup" aria-label={label}>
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
          {found.length > MAX_SHOWN && <Remark hint={t("narrowDown")} />}
          {canAdd && options && typed !== "" && !found.some(({ name }) => fold(name) === fold(typed)) && (
            <Button
              variant="outline"
              icon="plus"
              label={t("addNamed", { name: typed })}
              onPress={() => choose(typed)}
            />
          )}
        </Sheet>
      )}
    </>
  )
}
