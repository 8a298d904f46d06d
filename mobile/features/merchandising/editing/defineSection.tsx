import type { Text } from "@zwirn/contract/language"
import type { Route } from "@zwirn/contract/route"
import { useState, type ComponentType } from "react"
import type { z } from "zod"
import { ChoiceChips } from "@/features/console/kit/ChoiceChips"
import { ListAndRecord } from "@/features/console/kit/ListAndRecord"
import { LoadedRecord } from "@/features/console/kit/LoadedRecord"
import { useConsole } from "@/features/console/kit/place"
import { RecordList, useListSearch } from "@/features/console/kit/RecordList"
import { live } from "@/features/console/kit/staffData"
import type { ConsoleSection } from "@/features/console/section"
import { useRoutePages } from "@/lib/api/pages"
import { useRouteQuery } from "@/lib/api/queries"
import { useLanguage } from "@/lib/i18n/language"
import { Button } from "@/ui/primitives/Button"
import { useEditingTexts } from "./texts"

const NEW = "new"

interface Giving<Answer> extends Route {
  output: z.ZodType<Answer>
}

interface Definition<Item, Saved> extends Omit<ConsoleSection, "Screen"> {
  routes: { list: Giving<{ items: Item[]; nextCursor: string | null }>; read: Giving<Saved> }
  /** What `routes.read` calls the id. */
  idField?: string
  /** Without `add`, the section's records can't be made by hand. */
  texts: { search: Text; choose: Text; hint: Text; add?: Text }
  /** The values of the list's `state`, each with its name. */
  states?: Record<string, Text>
  Row: ComponentType<{ item: NoInfer<Item> }>
  Editor: ComponentType<{ record?: NoInfer<Saved> }>
}

/** A merchandiser's section: a searchable list, and beside it the editor of the chosen record or of a new one. */
export function defineSection<Item extends { id: string }, Saved>(definition: Definition<Item, Saved>): ConsoleSection {
  const { routes, idField = "recordId", texts, states = {}, Row, Editor, ...section } = definition
  const { title, icon } = section

  function List() {
    const t = useEditingTexts()
    const language = useLanguage()
    const { open } = useConsole()
    const search = useListSearch(texts.search[language])
    const [state, setState] = useState(Object.keys(states)[0])
    const query = useRoutePages(routes.list, { q: search.q, state: search.q ? undefined : state }, live)

    const action = texts.add !== undefined && (
      <Button size="small" icon="plus" label={t("add")} onPress={() => open(NEW)} />
    )
    const filters = state !== undefined && !search.q && (
      <ChoiceChips
        label={t("show")}
        options={Object.keys(states)}
        labelOf={(option) => states[option]?.[language] ?? option}
        value={state}
        onChange={setState}
      />
    )
    return (
      <RecordList
        {...{ query, search, action, filters }}
        title={title[language]}
        empty={{ icon, title: t("nothingHere") }}
      >
        {(item) => <Row item={item} />}
      </RecordList>
    )
  }

  function SavedRecord({ id }: { id: string }) {
    const query = useRouteQuery(routes.read, { [idField]: id }, live)
    return <LoadedRecord query={query}>{(record) => <Editor record={record} />}</LoadedRecord>
  }

  function Screen() {
    const language = useLanguage()
    return (
      <ListAndRecord list={<List />} placeholder={{ icon, title: texts.choose[language], hint: texts.hint[language] }}>
        {(id) => (id === NEW ? <Editor /> : <SavedRecord id={id} />)}
      </ListAndRecord>
    )
  }

  return { ...section, Screen }
}
