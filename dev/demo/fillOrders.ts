import { randomUUID } from "node:crypto"
import { createBankFile } from "@zwirn/server/modules/banking/bankFiles"
import { writeCode } from "@zwirn/server/modules/discounts/editing"
import { later } from "@zwirn/server/platform/berlinTime"
import type { Context } from "@zwirn/server/platform/context"
import { daysEarlier, DEMO_IBAN, pastOrder, type Purchase } from "./fillOrdersSteps"
import { accountOf } from "./fillPeople"
import { demoLogins } from "./logins"

const CODES = [
  { code: "ZWIRN10", kind: "percent", value: 10 },
  { code: "WILLKOMMEN", kind: "amount", value: 1000, minSubtotal: 5000, maxUsesPerCustomer: 1 },
  { code: "KARTE20", kind: "percent", value: 20, membersOnly: true },
] as const

async function fillCodes(context: Context) {
  const startsAt = later(context.clock.now(), { years: -1 }).toISOString()
  const open = { startsAt, endsAt: null, minSubtotal: 0, maxUses: null, maxUsesPerCustomer: null, membersOnly: false }
  for (const code of CODES) await writeCode(context.db, randomUUID(), { ...open, ...code, active: true })
}

// One well-stocked variant of each product, shuffled the same way every time.
const GOODS = `
  SELECT DISTINCT ON (md5(p.group_key)) v.id
  FROM variants v JOIN colourways c ON c.id = v.colourway_id JOIN products p ON p.id = c.product_id
  WHERE $1 = ANY (p.departments) AND v.online_stock > 6 AND v.price < 20000 ORDER BY md5(p.group_key), v.ean`

/** Gives a function that buys the department's next items for this person. */
async function shopper(context: Context, login: { email: string }, department: string) {
  const customer = await accountOf(context, login)
  let bought = 0
  return async (daysAgo: number, itemCount: number, terms?: Pick<Purchase, "payment" | "code">) => {
    const goods = (await context.db.all<{ id: string }>(GOODS, [department])).map(({ id }) => id)
    const variantIds = Array.from({ length: itemCount }).flatMap(() => goods[bought++ % goods.length] ?? [])
    return pastOrder(context, customer, { daysAgo, variantIds, ...terms })
  }
}

const card = (token: string) => ({ payment: { method: "test_card", token } })
const debit = ({ firstName, lastName }: { firstName: string; lastName: string }) => ({
  payment: { method: "sepa_debit", mandate: { holder: `${firstName} ${lastName}`, iban: DEMO_IBAN, accepted: true } },
})

/** Gives the regular customer an order in every state, oldest first, and the card holder some savings. */
export async function fillOrders(context: Context) {
  const { regular, cardHolder } = demoLogins
  await fillCodes(context)
  const buy = await shopper(context, regular, "women")
  const buyWithCard = await shopper(context, cardHolder, "men")

  const whollyRefunded = await buy(70, 1, card("succeed"))
  await whollyRefunded.shipAndDeliver(67)
  await (await whollyRefunded.sendBack(65)).receive(62)

  const collected = await buyWithCard(50, 3, debit(cardHolder))
  await collected.shipAndDeliver(47)
  const debitReturned = await buy(49, 1, debit(regular))
  await debitReturned.shipAndDeliver(46)
  await createBankFile(daysEarlier(context, 46), null, "debits")
  await collected.collectDebit(43)
  await debitReturned.collectDebit(43)
  await debitReturned.returnDebit(41)

  const tooLateToReturn = await buy(34, 2)
  await tooLateToReturn.shipAndDeliver(31)
  await tooLateToReturn.transfer(25)
  const stillReturnable = await buy(32, 3, { code: "ZWIRN10" })
  await stillReturnable.shipAndDeliver(29)
  await stillReturnable.transfer(22)

  const rejected = await buy(24, 1, card("succeed"))
  await rejected.shipAndDeliver(21)
  await (await rejected.sendBack(15)).reject(12, "Im Paket lag ein anderer Artikel. Wir senden ihn an Sie zurück.")
  const partlyRefunded = await buy(20, 3, card("succeed"))
  await partlyRefunded.shipAndDeliver(17)
  await (await partlyRefunded.sendBack(16)).receive(13)
  const awaitingRefund = await buy(15, 2)
  await awaitingRefund.shipAndDeliver(12)
  await awaitingRefund.transfer(10)
  await (await awaitingRefund.sendBack(5)).receive(2)
  const beingReturned = await buy(8, 2)
  await beingReturned.shipAndDeliver(5)
  await beingReturned.sendBack(2)

  await (await buyWithCard(7, 2, debit(cardHolder))).shipAndDeliver(4)
  await (await buy(6, 1)).cancel(6)
  await (await buy(3, 2)).ship(2)
  await buy(2, 1)
  await buy(0, 1, card("late"))
}
