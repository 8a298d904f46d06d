import type { Text } from "@zwirn/contract/language"
import { emptyQueue } from "./texts"

/** One view for each status, of which the first is the queue of what is waiting. */
export const queueViews = <Name extends string>(statuses: readonly Name[], names: Record<Name, Text>) =>
  statuses.map((status, index) => ({
    label: names[status],
    input: { status },
    empty: index === 0 ? emptyQueue : undefined,
  }))
