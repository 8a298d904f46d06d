import { isKnownCategory } from "#modules/catalogue/categories"
import { prepared, type Statement } from "#platform/database/database"
import { isNarrow, type Criteria } from "./conditions"

// Filters combine in thousands of ways, and every connection keeps each plan in its memory.
const MAX_PREPARED = 200

const preparedByText = new Map<string, Statement>()

/** For a value that few pieces have, the best plan gathers and sorts them; for a common one it follows the list's order. */
const mayBeRare = (filter: Criteria, filters: Criteria[]) =>
  filter.brand?.length ||
  filter.fit?.length ||
  (filter.minPrice ?? filter.maxPrice) !== undefined ||
  (filter.category !== undefined && !isKnownCategory(filter.category)) ||
  (filter.size?.length && !isNarrow(filters)) ||
  // A category's indexes tell one colour from the others.
  (filter.colour?.length ?? 0) > (filter.category ? 1 : 0)

/** Planning takes longer than reading a page, so it is done once wherever the filters' values make no difference. */
export function plannedFor(filters: Criteria[], text: string): Statement {
  const startsFromText = filters.some(({ terms }) => terms)
  if (!startsFromText && filters.some((filter) => mayBeRare(filter, filters))) return text
  if (!preparedByText.has(text) && preparedByText.size < MAX_PREPARED) preparedByText.set(text, prepared(text))
  return preparedByText.get(text) ?? text
}
