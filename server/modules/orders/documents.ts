import { documentFile } from "#modules/finance/documents/files"
import type { Queryable } from "#platform/database/database"
import { notFound } from "#platform/http/refusal"
import type { StoredOrder } from "./reading"

/** An erased customer's order lists no documents, so theirs stay in the archive. */
export function documentOf(db: Queryable, order: StoredOrder, number: string) {
  if (!order.documents.some((document) => document.number === number)) throw notFound()
  return documentFile(db, number)
}
