import { queueMail } from "@zwirn/server/platform/mail/outbox"
import { expect, it } from "vitest"
import { shopPerFile } from "../../support/shopPerFile"

const shop = shopPerFile()

it("sends a code before the mail that is already waiting", async () => {
  const send = (tx, subject, block) =>
    queueMail(
      shop.context,
      tx,
      { email: "mara@kunden.example", language: "de" },
      { subject, title: "", blocks: [block] },
    )
  await shop.db.transaction(async (tx) => {
    for (let count = 0; count < 200; count++) await send(tx, "Erstattung", { paragraph: "Unterwegs" })
    await send(tx, "Code", { code: "123456" })
  })
  await expect.poll(() => shop.mailbox.unread.length, { timeout: 60_000 }).toBe(201)
  expect(shop.mailbox.unread.findIndex(({ subject }) => subject === "Code")).toBeLessThan(100)
})
