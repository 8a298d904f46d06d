import type { TicketSummary } from "@zwirn/contract/support/ticket"
import { NUMBER_PREFIX } from "./columns"

const PAGE_SIZE = 25

/** One more than a page, which tells whether another page follows. */
export const ROWS_TO_READ = PAGE_SIZE + 1

/** The time and the serial number after which a list goes on. */
export function readCursor(cursor: string | undefined) {
  if (!cursor) return [null, null]
  const [milliseconds, serial] = cursor.split("-")
  return [new Date(Number(milliseconds)), serial]
}

export function pageOf<Row extends TicketSummary>(rows: Row[], timeOf: (row: Row) => string) {
  const items = rows.slice(0, PAGE_SIZE)
  const last = rows.length > PAGE_SIZE && items.at(-1)
  return { items, nextCursor: last ? `${Date.parse(timeOf(last))}-${last.number.slice(NUMBER_PREFIX.length)}` : null }
}
