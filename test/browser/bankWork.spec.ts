import { readPain, statementOf } from "../api/banking/bank"
import { byDebit, deliveredOrder } from "../support/orders"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { chooseFile, confirm, downloaded, openConsole, TABLET } from "./support/staff"
import { button, heading, inspect, radio, tab, text } from "./support/steps"

test.use({ viewport: TABLET })

async function makeFile(page, kind) {
  await button(page, "Neue Bankdatei").click()
  await button(page.getByRole("group", { name: kind, exact: true }), "Datei erstellen").click()
  await confirm(page, "Datei erstellen")
  return readPain(await downloaded(page, "Datei speichern")).items
}

test("an agent books a statement, assigns what didn't match, and exports refunds and debits", async ({
  page,
  shop,
}) => {
  const ida = await addCustomer(shop, { firstName: "Ida", lastName: "Müller" })
  const order = await deliveredOrder(shop, ida)
  const debited = await deliveredOrder(shop, await addCustomer(shop), { payment: byDebit() })
  await openConsole(page, "agent", "payments")
  await button(page, "Kontoauszug einlesen").click()
  await chooseFile(page, "Datei wählen", "umsatz.csv", "Buchungstag;Betrag")
  await expect(page.getByRole("alert")).toHaveText(/camt\.053/)
  await chooseFile(
    page,
    "Datei wählen",
    "auszug.xml",
    statementOf([{ amount: order.total + 1000, name: "IDA MUELLER", text: "Kleid" }]),
  )
  await expect(text(page, "Vorschau")).toBeVisible()
  await inspect(page, "statement-preview")
  await button(page, "Auszug buchen").click()
  await expect(text(page, /^Gebucht$/)).toBeVisible()

  await button(page, /IDA MUELLER/).click()
  await radio(page, new RegExp(order.number)).click()
  await expect(page.getByRole("alert")).toHaveText(/^10,00\s€ sind zu viel/)
  await button(page, `${order.number} zuordnen`).click()
  await expect(text(page, `${order.number} zugeordnet`)).toBeVisible()

  await button(page, `Bestellung ${order.number}`).click()
  await expect(text(page, "Zu erstatten")).toBeVisible()
  await button(page, "Zurück zu Zahlungen").click()
  await button(page, /Entgelt Kontoführung/).click()
  await button(page, "Ohne Zuordnung ablegen").click()
  await confirm(page, "Ohne Zuordnung ablegen")
  await button(page, "Nächster Vorgang").click()
  await expect(heading(page, "SEBNEM GROSS")).toBeVisible()
  await expect(tab(page, "Zahlungen, 1 offen")).toBeVisible()

  await tab(page, /^Bankdateien/).click()
  const item = ({ number }, amount) => expect.objectContaining({ number, amount })
  expect(await makeFile(page, "Lastschriften")).toContainEqual(item(debited, debited.total))
  expect(await makeFile(page, "Erstattungen")).toContainEqual(item(order, 1000))
  await expect(text(page, /^Lena Brandt · /)).toHaveCount(2)
  await inspect(page, "bank-file")
})
