import type { Text } from "@zwirn/contract/language"
import type { Route } from "@zwirn/contract/route"
import type { ComponentType } from "react"
import type { z } from "zod"
import { useRoutePages } from "@/lib/api/pages"
import { useRouteQuery } from "@/lib/api/queries"
import { useLanguage } from "@/lib/i18n/language"
import type { IconName } from "@/ui/primitives/Icon"
import { live } from "./api"
import { ListAndRecord } from "./list/ListAndRecord"
import { RecordList, type ListTexts } from "./list/RecordList"
import { useListFilter, type ListView } from "./list/useListFilter"
import { NEW_RECORD, useConsole } from "./place"
import { LoadedRecord } from "./record/LoadedRecord"

const FOLLOW_MILLISECONDS = 700

export interface ConsoleSection {
  /** Its part of the link `console/<name>/<record>`. */
  name: string
  /** At most 13 letters, to fit the rail. */
  title: Text
  icon: IconName
  Screen: ComponentType
  /** How much work is waiting there. */
  useWaiting?: () => number | undefined
}

interface Reading<Answer, Input extends object = object> extends Route {
  input: z.ZodType<object, Input>
  output: z.ZodType<Answer>
}

interface PageOf<Item> {
  items: Item[]
  nextCursor: string | null
}

interface Definition<Item, Filter extends object, Saved, Address extends object> extends Omit<
  ConsoleSection,
  "Screen" | "title"
> {
  /** `choose` and `hint` stand beside the list until a record is chosen. */
  texts: ListTexts & { choose: Text }
  routes: { list: Reading<PageOf<Item>, Filter>; read: Reading<Saved, Address> }
  /** What `routes.read` calls the id, if not `recordId`. */
  idField?: NoInfer<keyof Address & string>
  /** The list starts with the first. */
  views?: ListView<NoInfer<Filter>>[]
  /** Tells what the server is still working on. That is followed closely. */
  isRunning?: (one: NoInfer<Item | Saved>) => boolean
  /** `isFound` is true in the results of a search, which come from all views. */
  Row: ComponentType<{ item: NoInfer<Item>; isFound: boolean }>
  Page: ComponentType<{ record: NoInfer<Saved> }>
  /** The page behind the list's "New" button. */
  New?: ComponentType
}

/** A section of the console: a list, and beside it the page of the chosen record or of a new one. */
export function defineSection<
  Item extends { id: string | number },
  Filter extends object,
  Saved,
  Address extends object,
>(definition: Definition<Item, Filter, Saved, Address>): ConsoleSection {
  const { name, icon, useWaiting, texts, idField = "recordId", views, isRunning = () => false } = definition
  const { Row, Page, New } = definition
  const routes: { list: Reading<PageOf<Item>>; read: Reading<Saved> } = definition.routes

  const following = <Data,>(shownIn: (data: Data) => (Item | Saved)[]) => ({
    ...live,
    refetchInterval: ({ state }: { state: { data: Data | undefined } }) =>
      state.data && shownIn(state.data).some(isRunning) ? FOLLOW_MILLISECONDS : live.refetchInterval({ state }),
  })
  const listOptions = following(({ pages }: { pages: PageOf<Item>[] }) => pages[0]?.items ?? [])
  const recordOptions = following((record: Saved) => [record])

  function List() {
    const { open } = useConsole()
    const filter = useListFilter(views)
    const query = useRoutePages(routes.list, filter.input, listOptions)
    return (
      <RecordList {...{ texts, icon, filter, query }} onAdd={New && (() => open(NEW_RECORD))}>
        {(item) => <Row item={item} isFound={filter.isSearch} />}
      </RecordList>
    )
  }

  function ChosenRecord({ id }: { id: string }) {
    const query = useRouteQuery(routes.read, { [idField]: id }, recordOptions)
    return <LoadedRecord query={query}>{(record) => <Page record={record} />}</LoadedRecord>
  }

  function Screen() {
    const language = useLanguage()
    return (
      <ListAndRecord list={<List />} placeholder={{ icon, title: texts.choose[language], hint: texts.hint[language] }}>
        {(id) => (id === NEW_RECORD && New ? <New /> : <ChosenRecord id={id} />)}
      </ListAndRecord>
    )
  }

  return { name, icon, useWaiting, title: texts.title, Screen }
}
