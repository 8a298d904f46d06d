import type { Remark } from "@zwirn/contract/imports/report"
import type { Language } from "@zwirn/contract/language"
import type { Queryable } from "#platform/database/database"
import type { Cause } from "./causes"
import { LISTED_REFUSALS, LISTED_WARNINGS } from "./limits"
import type { Table } from "./table"

/** Made from the `detail` that the query gives for the row. */
type CauseOf = (detail: string) => Cause

/** Collects the refused rows and the warnings of one import. */
export class Remarks<Field extends string> {
  refusedCount = 0
  private readonly refused: Remark[] = []
  private readonly warnings: Remark[] = []
  private readonly warningCounts: Record<string, number> = {}

  constructor(
    private readonly db: Queryable,
    private readonly table: Table<Field>,
    private readonly language: Language,
  ) {}

  /** Without a field, the remark is about the row's end. */
  refuse(row: number, field: Field | undefined, cause: Cause) {
    if (this.refusedCount++ < LISTED_REFUSALS) this.refused.push(this.remark(row, field, cause))
  }

  warn(row: number, field: Field, cause: Cause) {
    if (this.countWarnings(cause, 1) <= LISTED_WARNINGS) this.warnings.push(this.remark(row, field, cause))
  }

  /** Refuses the rows that a statement gives, as `row`, `field` and `detail`. */
  async refuseAll(statement: string, causeOf: CauseOf) {
    const { listed, further } = await this.find(statement, LISTED_REFUSALS)
    for (const { row, field, detail } of listed) this.refuse(row, field, causeOf(detail))
    this.refusedCount += further
  }

  /** Warns of the rows that a statement gives, as `row`, `field` and `detail`. */
  async warnAll(statement: string, causeOf: CauseOf) {
    const { listed, further } = await this.find(statement, LISTED_WARNINGS)
    for (const { row, field, detail } of listed) this.warn(row, field, causeOf(detail))
    if (further > 0) this.countWarnings(causeOf(""), further)
  }

  summary() {
    const inOrder = (remarks: Remark[]) => remarks.sort((a, b) => a.row - b.row)
    const { refusedCount, warningCounts } = this
    return { refused: inOrder(this.refused), refusedCount, warnings: inOrder(this.warnings), warningCounts }
  }

  private countWarnings({ code }: Cause, more: number) {
    return (this.warningCounts[code] = (this.warningCounts[code] ?? 0) + more)
  }

  private async find(statement: string, limit: number) {
    const listed = await this.db.all<{ row: number; field: Field; detail: string; total: number }>(
      `WITH found (row, field, detail) AS (${statement})
       SELECT row, field, coalesce(detail::text, '') AS detail, count(*) OVER () AS total
       FROM found ORDER BY row LIMIT ${limit}`,
    )
    return { listed, further: (listed[0]?.total ?? 0) - listed.length }
  }

  private remark(row: number, field: Field | undefined, cause: Cause): Remark {
    const { headers, placement } = this.table
    const index = field === undefined ? headers.length - 1 : placement[field]?.[0]
    return { row, column: headers[index ?? -1] ?? field ?? "", cause: cause[this.language], code: cause.code }
  }
}
