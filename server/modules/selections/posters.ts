import type { Queryable } from "#platform/database/database"
import { PAGE_ROWS, toPage } from "#platform/database/paging"

/** What campaigns, trends and outfits have in common for their editors. */
export const POSTER_COLUMNS = `id, title, coalesce(title_en, '') AS "titleEn", image`

/** Lists `selection`, which is `columns FROM table`, newest first. */
export const posterList =
  <Row>(selection: string) =>
  async (db: Queryable, { q = "", cursor = Number.MAX_SAFE_INTEGER }) =>
    toPage(
      await db.all<Row & { cursor: number }>(
        `SELECT serial AS cursor, ${selection}
         WHERE serial < $1 AND mentions(concat(title, title_en), $2) ORDER BY serial DESC LIMIT $3`,
        [cursor, q, PAGE_ROWS],
      ),
    )
