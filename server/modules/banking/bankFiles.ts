import type { BankFile, BankFileKind } from "@zwirn/contract/banking/banking"
import { recordAudit } from "#modules/audit/auditTrail"
import { lockCollectable, markExported } from "#modules/finance/debits"
import { ordersWithBankRefund, planPayouts } from "#modules/finance/refunds"
import { bookPayouts } from "#modules/returns/refunding"
import { inBerlin } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Queryable, Transaction } from "#platform/database/database"
import { asInstant } from "#platform/database/instants"
import { PAGE_ROWS, toPage } from "#platform/database/paging"
import { notFound } from "#platform/http/refusal"
import { inBankTransaction, inSlices } from "./bankWork"
import { debitsXml, refundsXml, totalOf } from "./pain"

// Orders to a file, so that one is made within seconds. The others go into the next.
const MAX_ORDERS = 20_000

const FILE = `id, kind, message_id AS "messageId", count, total, ${asInstant("created_at")} AS "createdAt"`

async function storeFile<Item extends { amount: number }>(
  context: Context,
  tx: Transaction,
  kind: BankFileKind,
  items: Item[],
  toXml: (context: Context, messageId: string, items: Item[]) => Promise<string>,
) {
  const now = context.clock.now()
  const { id } = await tx.one<{ id: number }>("SELECT coalesce(max(id), 0) + 1 AS id FROM finance_bank_files")
  const messageId = `ZWIRN-${kind === "debits" ? "DD" : "RF"}-${inBerlin(now).toFormat("yyyyMMdd")}-${id}`
  const sealed = context.secrets.seal(await toXml(context, messageId, items))
  return tx.one<BankFile>(
    `INSERT INTO finance_bank_files (id, kind, message_id, count, total, sealed_xml, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${FILE}`,
    [id, kind, messageId, items.length, totalOf(items), sealed, now],
  )
}

async function exportDebits(context: Context, tx: Transaction) {
  const debits = await lockCollectable(tx, MAX_ORDERS)
  if (debits.length === 0) return null
  const file = await storeFile(context, tx, "debits", debits, debitsXml)
  await markExported(tx, debits, file.id)
  return file
}

async function exportRefunds(context: Context, tx: Transaction) {
  const orderIds = (await ordersWithBankRefund(tx, MAX_ORDERS)).map(({ orderId }) => orderId)
  const payouts = []
  for (const slice of inSlices(orderIds)) payouts.push(...(await planPayouts(tx, slice, "bank")))
  if (payouts.length === 0) return null
  const file = await storeFile(context, tx, "refunds", payouts, refundsXml)
  for (const slice of inSlices(payouts)) await bookPayouts(context, tx, slice, file.id)
  return file
}

/** Puts what is waiting into a new file, so that each item is in exactly one. Gives null if nothing is waiting. */
export const createBankFile = (context: Context, actorId: string | null, kind: BankFileKind) =>
  inBankTransaction(context.db, async (tx) => {
    const file = await (kind === "debits" ? exportDebits : exportRefunds)(context, tx)
    if (!file) return null
    const subject = { kind: "bank_file", id: String(file.id) }
    await recordAudit(tx, { actorId, subject, action: "created", details: file, at: context.clock.now() })
    return file
  })

export async function listBankFiles(db: Queryable, cursor = Number.MAX_SAFE_INTEGER) {
  const rows = await db.all<BankFile & { cursor: number }>(
    `SELECT id AS cursor, ${FILE} FROM finance_bank_files WHERE id < $1 ORDER BY id DESC LIMIT $2`,
    [cursor, PAGE_ROWS],
  )
  return toPage(rows)
}

export async function getBankFile(db: Queryable, fileId: number) {
  const file = await db.first<BankFile>(`SELECT ${FILE} FROM finance_bank_files WHERE id = $1::bigint`, [fileId])
  if (!file) throw notFound()
  return file
}

/** The audit row tells colleagues that the file may be at the bank already. */
export async function readBankFile({ db, secrets, clock }: Context, actorId: string | null, fileId: number) {
  const file = await db.first<{ messageId: string; sealed: string }>(
    `SELECT message_id AS "messageId", sealed_xml AS sealed FROM finance_bank_files WHERE id = $1`,
    [fileId],
  )
  if (!file) throw notFound()
  const subject = { kind: "bank_file", id: String(fileId) }
  await db.transaction((tx) => recordAudit(tx, { actorId, subject, action: "fetched", at: clock.now() }))
  return {
    name: `${file.messageId}.xml`,
    mediaType: "application/xml",
    bytes: Buffer.from(secrets.unseal(file.sealed)),
  }
}
