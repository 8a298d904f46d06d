const PAGE_SIZE = 30

/** One row more than a page, which tells whether another follows. */
export const PAGE_ROWS = PAGE_SIZE + 1

/** Makes a page of at most `PAGE_ROWS` rows. Each has its key in the list's order as `cursor`. */
export const toPage = <Row extends { cursor: string | number }>(rows: Row[]) => ({
  items: rows.slice(0, PAGE_SIZE).map(({ cursor, ...item }) => item),
  nextCursor: rows.length > PAGE_SIZE ? String(rows[PAGE_SIZE - 1]?.cursor) : null,
})
