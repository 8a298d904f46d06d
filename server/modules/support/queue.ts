import type { CheckedInput } from "@zwirn/contract/route"
import type { QueuedTicket, staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { FOR_STAFF, SUMMARY } from "./columns"
import { cursorAlong, readCursor } from "./cursor"
import { havingAll, wordsOf } from "./words"

const MANY_TICKETS = 2000

/** What was typed, read as an e-mail address, tickets' serial numbers and words. Any of them may be null. */
async function readSearch(db: Queryable, typed: string) {
  if (typed.includes("@")) return [typed.toLowerCase(), null, null]
  const words = wordsOf(typed)
  if (words.length === 0) return [null, null, null]
  const named = /^s?(\d{1,15})$/.exec(words.join(""))?.[1]

  // Walking along the tickets until a page is full is quick for a common word, but reads them all for a rare one.
  const found = await db.all<{ serial: number }>(
    `SELECT serial FROM tickets WHERE words @@ $1::tsquery LIMIT ${MANY_TICKETS}`,
    [havingAll(words)],
  )
  if (found.length === MANY_TICKETS) return [null, [named], havingAll(words)]
  return [null, [named, ...found.map(({ serial }) => serial)], null]
}

// Planned for its values each time, so the conditions on what is null fall away before an index is chosen.
const queue = (isOldestFirst: boolean) => `
  SELECT ${SUMMARY}, ${FOR_STAFF}, ${cursorAlong("status_since")} FROM tickets t
  WHERE ($1::text IS NULL OR t.status = $1)
    AND ($2::timestamptz IS NULL OR (t.status_since, t.serial) ${isOldestFirst ? ">" : "<"} ($2, $3))
    AND (NOT $4
         OR ($5::text IS NOT NULL AND t.user_id = (SELECT id FROM users WHERE email = $5))
         OR t.serial = ANY ($6)
         OR t.words @@ $7::tsquery)
  ORDER BY ${isOldestFirst ? "t.status_since, t.serial" : "t.status_since DESC, t.serial DESC"} LIMIT ${PAGE_ROWS}`

export async function readQueue(
  db: Queryable,
  { q = "", status, cursor }: CheckedInput<typeof staffSupportRoutes.queue>,
) {
  const isSearch = q !== ""
  const shown = status ?? (isSearch ? null : "open")
  const rows = await db.all<QueuedTicket & { cursor: string }>(queue(shown === "open"), [
    shown,
    ...readCursor(cursor),
    isSearch,
    ...(await readSearch(db, q)),
  ])
  const { openCount } = await db.one<{ openCount: number }>(
    `SELECT count(*) AS "openCount" FROM tickets WHERE status = 'open'`,
  )
  return { ...toPage(rows), openCount }
}
