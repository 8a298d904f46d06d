import { staffOrderRoutes } from "@zwirn/contract/orders/staffRoutes"
import { purgeArchive } from "@zwirn/server/modules/finance/archive"
import { expect, test } from "vitest"
import { byDebit, deliveredOrder, IBAN, sendBack } from "../../support/orders"
import { addCustomer, ADDRESS } from "../../support/people"
import { shopPerFile } from "../../support/shopPerFile"
import { bankClerk, statementOf } from "../banking/bank"
import { search } from "../privacy/database"

const shop = shopPerFile()

async function archivesWith(...traces) {
  const tables = (await search(shop.context, traces)).map(({ table }) => table)
  return [...new Set(tables.filter((table) => table.startsWith("finance_")))].sort()
}

test("the archive forgets a person ten years after the end of the year, unless money is still owed", async () => {
  shop.clock.set("2027-03-01T10:00+01:00")
  const [mara, debtor, bank] = [await addCustomer(shop), await addCustomer(shop), await bankClerk(shop)]
  const order = await deliveredOrder(shop, mara, { payment: byDebit() })
  const statement = statementOf(await bank.exportFor("debits", order))
  await bank.upload(statement)
  await sendBack(shop, mara, order)
  await bank.exportFile("refunds")
  const unpaid = {
    address: { ...ADDRESS, name: "Udo Saumig" },
    payment: byDebit("Udo Saumig", "DE02120300000000202051"),
  }
  await deliveredOrder(shop, debtor, unpaid)

  shop.clock.set("2037-12-31T23:00+01:00")
  await purgeArchive(shop.context)
  expect(await archivesWith("Vogel", IBAN)).toEqual(
    ["bank_files", "documents", "mandates", "payments", "statement_entries"].map((name) => `finance_${name}`),
  )

  shop.clock.set("2038-01-01T00:00+01:00")
  await purgeArchive(shop.context)
  expect(await archivesWith("Vogel", IBAN)).toEqual([])
  expect(await archivesWith("Saumig")).toEqual(["finance_documents", "finance_mandates"])

  const successor = await bankClerk(shop)
  expect((await successor.upload(statement)).body).toMatchObject({ booked: 0, repeated: 1 })
  expect(await shop.call(staffOrderRoutes.order, { orderId: order.id }, successor.agent)).toMatchObject({
    documents: [],
    payment: { state: "refunded" },
  })
})
