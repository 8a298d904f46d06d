import { getUser } from "#modules/accounts/users"
import { documentFile } from "#modules/finance/documents/files"
import { contractFiles } from "#modules/legal/pages"
import { writeOrderMail, type OrderChange } from "#modules/orders/history"
import { presentOrder } from "#modules/orders/present"
import { getOrder, hasCustomer, returnIn, type StoredOrder } from "#modules/orders/reading"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import { labelFile } from "#modules/returns/labels"
import type { Context } from "#platform/context"
import { work } from "#platform/jobs/worker"
import { queueMail } from "#platform/mail/outbox"
import type { ServerModule } from "#platform/module"
import type { Occasion } from "./blocks"
import { writers, type Draft } from "./letters"
import { wording } from "./wording"

async function attachments(context: Context, { attach }: Draft, stored: StoredOrder, occasion: Occasion) {
  const { order, change, language } = occasion
  if (attach === "terms") return contractFiles(context.settings, language)
  if (attach === "label") return [await labelFile(context, returnIn(order, change.returnId), language)]
  const document = attach && stored.documents.find(({ returnId }) => returnId === change.returnId)
  return document ? [await documentFile(context.db, document.number)] : []
}

async function tellCustomer(context: Context, methods: PaymentMethod[], change: OrderChange) {
  const { db } = context
  const write = writers[change.kind]
  if (!write) return
  const order = await getOrder(db, change.orderId)
  if (!hasCustomer(order) || !order.isListed) return

  const customer = await getUser(db, order.customerId)
  const { language, firstName, lastName } = customer
  const words = wording[language](order.number)
  const occasion = { order: presentOrder(context, methods, order, language), change, language, words }
  const draft = write(occasion)
  if (!draft) return

  const letter = {
    subject: draft.subject,
    title: draft.title,
    blocks: [{ paragraph: `${words.greeting(`${firstName} ${lastName}`)}\n${draft.opening}` }, ...draft.blocks],
    files: await attachments(context, draft, order, occasion),
  }
  await db.transaction((tx) => queueMail(context, tx, customer, letter))
}

export const orderMailModule = (methods: PaymentMethod[]): ServerModule => ({
  workers: [work(writeOrderMail, (context, change) => tellCustomer(context, methods, change))],
})
