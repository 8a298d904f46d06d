import { getUser } from "#modules/accounts/users"
import { documentFile } from "#modules/finance/documents/files"
import { contractFiles } from "#modules/legal/pages"
import { writeOrderMail, type OrderChange } from "#modules/orders/history"
import { presentOrder } from "#modules/orders/present"
import { getOrder, hasCustomer } from "#modules/orders/reading"
import type { PaymentMethod } from "#modules/payments/paymentMethod"
import type { Context } from "#platform/context"
import { work } from "#platform/jobs/worker"
import type { Letter } from "#platform/mail/letter"
import { queueMail } from "#platform/mail/outbox"
import type { ServerModule } from "#platform/module"
import { writers } from "./letters"
import { wording } from "./wording"

async function tellCustomer(context: Context, methods: PaymentMethod[], change: OrderChange) {
  const { db } = context
  const write = writers[change.kind]
  if (!write) return
  const order = await getOrder(db, change.orderId)
  if (!hasCustomer(order) || !order.isListed) return

  const customer = await getUser(db, order.customerId)
  const { language, firstName, lastName } = customer
  const words = wording[language](order.number)
  const draft = write({ order: presentOrder(context, methods, order, language), change, language, words })
  if (!draft) return

  const files: Letter["files"] = draft.attach === "terms" ? contractFiles(context.settings, language) : []
  const document = order.documents.find(({ returnId }) => returnId === change.returnId)
  if (document && draft.attach === "document") files.push(await documentFile(db, document.number))
  const letter = {
    subject: draft.subject,
    title: draft.title,
    blocks: [{ paragraph: `${words.greeting(`${firstName} ${lastName}`)}\n${draft.opening}` }, ...draft.blocks],
    files,
  }
  await db.transaction((tx) => queueMail(context, tx, customer, letter))
}

export const orderMailModule = (methods: PaymentMethod[]): ServerModule => ({
  workers: [work(writeOrderMail, (context, change) => tellCustomer(context, methods, change))],
})
