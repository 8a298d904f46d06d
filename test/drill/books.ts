// What must hold after the drill. The expected side is worked out from the callers' answers and the price list alone.
import { deepStrictEqual } from "node:assert"
import { devSettings } from "../../dev/server/devSettings"
import { readPain } from "../api/banking/bank"

const { SHIPPING_FEE } = devSettings()

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0)
const byNumber = (a, b) => a.number.localeCompare(b.number)

/** A return brings back one piece of the first item, and the shipping fee if that is the only piece. */
function accountOf({ order: { number, items }, fate, isPaid }, variants) {
  const priceOf = ({ variantId }) => variants.find(({ id }) => id === variantId).price
  const total = sum(items, (item) => priceOf(item) * item.quantity) + SHIPPING_FEE
  const returned = sum(items, ({ quantity }) => quantity) === 1 ? total : priceOf(items[0])
  const credited = { cancelled: total, returned }[fate] ?? 0
  const status = { waiting: "paid", returned: "delivered" }[fate] ?? fate
  return { number, status, total, credited, received: isPaid ? total : 0, refunded: isPaid ? credited : 0 }
}

async function checkOrdersAndMoney({ db, secrets }, purchases, variants) {
  const accounts = purchases.map((purchase) => accountOf(purchase, variants)).sort(byNumber)
  const stored = await db.all(
    `SELECT number, status, a.total, credited, received, refunded
     FROM orders o LEFT JOIN finance_accounts a ON a.order_id = o.id ORDER BY number`,
  )
  deepStrictEqual(stored, accounts)

  const files = await db.all("SELECT sealed_xml FROM finance_bank_files")
  const paidOut = files.flatMap(({ sealed_xml }) => readPain(secrets.unseal(sealed_xml)).items).sort(byNumber)
  deepStrictEqual(
    paidOut.map(({ number, amount }) => [number, amount]),
    accounts.filter(({ refunded }) => refunded > 0).map(({ number, refunded }) => [number, refunded]),
  )
}

async function checkStock({ db }, purchases, variants) {
  for (const { id, stock } of variants) {
    const pieces = (counts) =>
      sum(purchases.filter(counts), ({ order }) => order.items.find(({ variantId }) => variantId === id)?.quantity ?? 0)
    const returned = purchases.filter(({ fate, order }) => fate === "returned" && order.items[0].variantId === id)
    const shelf = stock - pieces(({ isShipped }) => isShipped) + returned.length
    const reserved = pieces(({ fate }) => fate === "waiting")
    deepStrictEqual(
      await db.one("SELECT shelf_stock AS shelf, reserved, online_stock AS online FROM variants WHERE id = $1", [id]),
      { shelf, reserved, online: shelf - reserved },
    )
  }
}

async function checkSeries({ db }, prefix, purchases) {
  const documents = await db.all(
    `SELECT o.number, right(d.number, 6)::integer = rank() OVER (PARTITION BY left(d.number, 7) ORDER BY d.number) AS "inTurn"
     FROM finance_documents d JOIN orders o ON o.id = d.order_id WHERE starts_with(d.number, $1) ORDER BY o.number`,
    [prefix],
  )
  deepStrictEqual(documents, purchases.map(({ order: { number } }) => ({ number, inTurn: true })).sort(byNumber))
  return documents.length
}

// Left out on purpose when the parcel is back before the mail is written.
const LABEL_MAIL = /^Ihre Rücksendung zur Bestellung \S+$/

/** Each mail has a subject of its own. */
function checkMails(mails, purchases) {
  for (const { order, email, fate, isPaid } of purchases) {
    const subjects = mails
      .filter(({ recipients }) => recipients.join() === email)
      .map(({ subject }) => subject)
      .filter((subject) => subject.includes(order.number) && !LABEL_MAIL.test(subject))
    const due = { waiting: 1, cancelled: 2, shipped: 2, returned: isPaid ? 4 : 3 }[fate]
    deepStrictEqual([order.number, fate, new Set(subjects).size], [order.number, fate, due])
  }
}

export async function checkBooks(context, { purchases, variants, mails }) {
  await checkOrdersAndMoney(context, purchases, variants)
  await checkStock(context, purchases, variants)
  const shipped = purchases.filter(({ isShipped }) => isShipped)
  const returned = purchases.filter(({ fate }) => fate === "returned")
  checkMails(mails, purchases)
  const different = new Set(mails.map(({ subject }) => subject)).size
  return {
    orders: purchases.length,
    invoices: await checkSeries(context, "RE", shipped),
    creditNotes: await checkSeries(context, "RK", returned),
    mails: different,
    mailsSentAgain: mails.length - different,
  }
}
