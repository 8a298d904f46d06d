import { withCheckDigit } from "@zwirn/contract/ean"
import { addDays } from "@zwirn/contract/typedDate"
import { linkCard } from "@zwirn/server/modules/cards/joining"
import { submitClaim } from "@zwirn/server/modules/receipts/claims"
import { decideClaim } from "@zwirn/server/modules/receipts/decisions"
import { listStores } from "@zwirn/server/modules/stores/stores"
import { berlinDay } from "@zwirn/server/platform/berlinTime"
import type { Context } from "@zwirn/server/platform/context"
import { discardMail } from "@zwirn/server/platform/mail/outbox"
import { accountOf } from "./fillPeople"
import { demoLogins, unlinkedDemoCard } from "./logins"
import { drawReceipt } from "./receiptPicture"

const heldCard = { cardNumber: withCheckDigit("290000123456"), birthDate: "1988-04-12" }

const REGISTRY = [
  { ...heldCard, tier: "premium", status: "active" },
  { ...unlinkedDemoCard, tier: "standard", status: "active" },
  { cardNumber: withCheckDigit("290000000002"), birthDate: "1975-11-30", tier: "premium", status: "active" },
  { cardNumber: withCheckDigit("290000000003"), birthDate: "1962-07-21", tier: "standard", status: "blocked" },
]

const ALREADY_BOOKED = "Bei diesem Einkauf lag Ihre Karte schon an der Kasse vor. Er ist also bereits gebucht."

const CLAIMS = [
  { daysAgo: 41, receiptNumber: "0412-77310", amount: 18_990, decision: { status: "approved" } },
  { daysAgo: 19, receiptNumber: "0207-10458", amount: 3495, decision: { status: "rejected", note: ALREADY_BOOKED } },
  { daysAgo: 2, receiptNumber: "0318-52964", amount: 12_985, decision: undefined },
] as const

export async function fillCards(context: Context) {
  const { db, clock } = context
  await db.run(
    `INSERT INTO loyalty_cards (card_number, birth_date, tier, status)
     SELECT * FROM json_to_recordset($1) AS card ("cardNumber" text, "birthDate" date, tier text, status text)`,
    [JSON.stringify(REGISTRY)],
  )
  const holder = await accountOf(context, demoLogins.cardHolder)
  const agent = await accountOf(context, demoLogins.agent)
  await linkCard(context, holder.id, heldCard)

  const stores = await listStores(db)
  for (const [index, { daysAgo, decision, ...printed }] of CLAIMS.entries()) {
    const store = stores[index]
    if (!store) break
    const receipt = { ...printed, storeId: store.id, purchaseDate: addDays(berlinDay(clock.now()), -daysAgo) }
    const photo = decision ? undefined : (await drawReceipt(store.name, receipt)).toString("base64")
    const { id } = await submitClaim(context, holder.id, { ...receipt, photo })
    if (decision) await decideClaim(context, agent.id, { claimId: id, ...decision })
  }
  // The demo's mailbox starts empty.
  await db.transaction((tx) => discardMail(context, tx, holder))
}
