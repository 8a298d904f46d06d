import type { Text } from "@zwirn/contract/language"
import { useState } from "react"
import { useSettled } from "@/lib/useSettled"
import type { IconName } from "@/ui/primitives/Icon"

/** What stands in place of a list without rows. */
export interface EmptyList {
  title: Text
  hint?: Text
  icon?: IconName
}

/** A part of a section's records, such as the open ones. */
export interface ListView<Input = object> {
  label: Text
  input: Input
  empty?: EmptyList
}

export const ALL = { label: { de: "Alle", en: "All" }, input: {} }

/** What a list asks for. A search looks through the whole section, whichever view was chosen. */
export function useListFilter(views: ListView[] = []) {
  const [text, setText] = useState("")
  const [view, setView] = useState(views[0])
  const q = useSettled(text.trim())
  return { text, setText, views, view, setView, isSearch: q !== "", input: q ? { q } : (view?.input ?? {}) }
}

export type ListFilter = ReturnType<typeof useListFilter>
