import { storeEntries } from "@zwirn/server/modules/banking/statements/entries"
import { openTicket } from "@zwirn/server/modules/support/customerTickets"
import { berlinDay } from "@zwirn/server/platform/berlinTime"
import type { Context } from "@zwirn/server/platform/context"
import { daysEarlier, DEMO_IBAN } from "./fillOrdersSteps"

/** Gives the agent a case to follow through: a question about a return, and a payment that names no order. */
export async function fillDesk(context: Context) {
  const order = await context.db.one<{ id: string; userId: string; total: number }>(
    `SELECT id, user_id AS "userId", total FROM orders
     WHERE id IN (SELECT order_id FROM returns WHERE status = 'label_issued')`,
  )
  await openTicket(daysEarlier(context, 0), order.userId, {
    orderId: order.id,
    subject: "Ist meine Retoure angekommen?",
    text: "Guten Tag, ich habe mein Paket vorgestern abgegeben und die Rechnung schon überwiesen. In der App steht sie aber noch als offen.",
  })

  const entry = {
    bookedOn: berlinDay(daysEarlier(context, 1).clock.now()),
    currency: "EUR",
    isReturn: false,
    endToEndId: "",
  }
  const payment = {
    identity: "payment",
    amount: order.total,
    name: "SEBNEM GROSS",
    iban: DEMO_IBAN,
    text: "Rechnung Zwirn",
  }
  const fee = { identity: "fee", amount: -1290, name: null, iban: null, text: "Entgelt Kontoführung" }
  await context.db.transaction((tx) =>
    storeEntries(context, tx, [
      { ...entry, ...payment, cause: "no_order" },
      { ...entry, ...fee, cause: "outgoing" },
    ]),
  )
}
