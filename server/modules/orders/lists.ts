import type { OrderSummary } from "@zwirn/contract/orders/order"
import type { StaffOrder, staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import type { CheckedInput } from "@zwirn/contract/route"
import { ACCOUNT, standingOf, type Account } from "#modules/finance/standing"
import { prepared, type Queryable } from "#platform/database/database"
import { asInstant } from "#platform/database/instants"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { readLookup } from "./lookup"
import { IS_AWAITED } from "./reading"

type SummaryRow = Omit<OrderSummary, "paymentState" | "open"> & { account: Account }
type WithCustomer = Pick<StaffOrder, "customer">

const SUMMARY = `
  o.serial AS cursor, o.id, o.number, o.status, o.total, ${asInstant("o.placed_at")} AS "placedAt",
  (SELECT ${ACCOUNT} FROM finance_accounts a WHERE a.order_id = o.id),
  (SELECT sum(quantity) FROM order_items WHERE order_id = o.id) AS pieces,
  ARRAY(SELECT image FROM order_items WHERE order_id = o.id ORDER BY position LIMIT 4) AS images,
  (SELECT status FROM returns WHERE order_id = o.id ORDER BY position DESC LIMIT 1) AS "returnStatus"`

function summarise<Row extends SummaryRow>({ account, ...row }: Row) {
  const { state, open } = standingOf(account)
  return { ...row, paymentState: state, open }
}

const CUSTOMERS_ORDERS = prepared(`
  SELECT ${SUMMARY} FROM orders o
  WHERE o.user_id = $1 AND o.serial < $2 AND o.idempotency_key IS NOT NULL
  ORDER BY o.serial DESC LIMIT ${PAGE_ROWS}`)

export async function listOrders(db: Queryable, customerId: string, cursor = Number.MAX_SAFE_INTEGER) {
  const rows = await db.all<SummaryRow & { cursor: number }>(CUSTOMERS_ORDERS, [customerId, cursor])
  return toPage(rows.map(summarise))
}

const CUSTOMER = `
  SELECT json_build_object('id', id, 'name', first_name || ' ' || last_name, 'email', email) AS customer FROM users`

export const findCustomer = async (db: Queryable, customerId: string | null) =>
  (await db.first<WithCustomer>(`${CUSTOMER} WHERE id = $1`, [customerId]))?.customer ?? null

export async function eansOf(db: Queryable, items: { variantId: string }[]) {
  const variantIds = items.map(({ variantId }) => variantId)
  const rows = await db.all<{ id: string; ean: string }>("SELECT id, ean FROM variants WHERE id = ANY ($1)", [
    variantIds,
  ])
  return new Map(rows.map(({ id, ean }) => [id, ean]))
}

const AWAITING = {
  shipment: "o.status = 'paid'",
  return: `o.id = ANY (ARRAY(SELECT order_id FROM returns WHERE ${IS_AWAITED}))`,
}

export async function lookUpOrders(
  db: Queryable,
  { q: typed, awaiting, cursor = Number.MAX_SAFE_INTEGER }: CheckedInput<typeof staffOrderRoutes.lookup>,
) {
  const [condition, value] = typed ? readLookup(typed) : ["$1", true]
  // Matches are gathered first. Walking back through all orders until a page is full would take long for a rare name.
  const rows = await db.all<SummaryRow & WithCustomer & { cursor: number }>(
    `WITH found AS ${typed || awaiting ? "" : "NOT"} MATERIALIZED (
       SELECT serial FROM orders o WHERE ${condition} AND ${awaiting ? AWAITING[awaiting] : "true"})
     SELECT ${SUMMARY}, (${CUSTOMER} WHERE id = o.user_id)
     FROM (SELECT serial FROM found WHERE serial < $2 ORDER BY serial DESC LIMIT ${PAGE_ROWS}) page
     JOIN orders o USING (serial) ORDER BY o.serial DESC`,
    [value, cursor],
  )
  return toPage(rows.map(summarise))
}
