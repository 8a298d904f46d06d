import { staffCatalogueRoutes } from "@zwirn/contract/catalogue/staffRoutes"
import type { Entry } from "@/features/consoleKit/forms/useEntry"
import { fleeting, useRouteQuery } from "@/lib/api/queries"
import { useFieldNames } from "./fieldNames"
import { SearchedChoice } from "./SearchedChoice"

export function CategoryChoice(props: Entry<string> & { none: string; canAdd?: boolean }) {
  const nameOf = useFieldNames()
  const query = useRouteQuery(staffCatalogueRoutes.categories, {}, fleeting)
  const options = query.data?.categories.map(({ slug, name }) => ({ value: slug, name }))
  return <SearchedChoice {...props} label={nameOf("category")} unnamed="…" options={options} query={query} />
}
