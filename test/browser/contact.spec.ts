import { orderRoutes } from "@zwirn/contract/orders/routes"
import { staffSupportRoutes } from "@zwirn/contract/support/staffRoutes"
import { DEMO_PASSWORD, demoLogins } from "../../dev/demo/logins"
import { change, orderFor, sync } from "../support/carts"
import { addVariant } from "../support/goods"
import { addCustomer } from "../support/people"
import { expect, test } from "./support/journey"
import { button, field, fill, heading, inspect, link, openAccount, openAs, radio, text } from "./support/steps"

test("a customer asks about an order, is told of the answer, and replies", async ({ page, shop }) => {
  const customer = await addCustomer(shop)
  const agent = await addCustomer(shop, { role: "agent", firstName: "Lena" })
  const cart = await sync(shop, customer, change(await addVariant(shop), 1))
  const order = await shop.call(orderRoutes.place, orderFor(cart), customer)

  await openAs(page, customer.email, "/contact")
  await button(page, /^Nachricht schreiben/).click()
  await button(page, /^Bestellung \(optional\)/).click()
  await expect(radio(page, new RegExp(order.number))).toBeVisible()
  await inspect(page, "contact-orders")
  await radio(page, new RegExp(order.number)).click()
  await fill(page, {
    Betreff: "Abgabe beim Nachbarn",
    "Ihre Nachricht": "Guten Tag,\nich bin am Freitag nicht da. Geht das?",
  })
  await inspect(page, "contact-form")
  await button(page, "Nachricht senden").click()
  await expect(heading(page, "Abgabe beim Nachbarn")).toBeVisible()

  const [ticket] = (await shop.call(staffSupportRoutes.queue, { q: order.number }, agent)).items
  const answer = "Ja, der Paketdienst hinterlässt Ihnen dann eine Karte."
  await shop.call(staffSupportRoutes.answer, { ticketId: ticket.id, version: 1, text: answer }, agent)

  await openAccount(page)
  await button(page, /^Hilfe & Kontakt, 1 neue Antwort/).click()
  await link(page, /^Neue Antwort.*Abgabe beim Nachbarn/).click()
  await field(page, "Ihre Nachricht").fill("Vielen Dank!")
  await expect(text(page, answer)).toBeVisible()
  await button(page, "Nachricht senden").click()
  await expect(field(page, "Ihre Nachricht")).toHaveValue("")
  await inspect(page, "contact-conversation")

  await openAccount(page)
  await expect(button(page, "Hilfe & Kontakt, Anrufen oder schreiben")).toBeVisible()
})

test.describe("abroad, on a small phone", () => {
  test.use({ timezoneId: "America/Los_Angeles", viewport: { width: 320, height: 900 } })

  test("the hours follow Berlin's clock, and the number and the messages stay offline", async ({ page, context }) => {
    await page.clock.install({ time: "2027-01-16T17:30:00+01:00" })
    await openAs(page, demoLogins.cardHolder.email, "/contact", DEMO_PASSWORD)
    await expect(text(page, "Heute sind wir bis 18:00 Uhr für Sie da.")).toBeVisible()
    await expect(text(page, "Kostenlos aus dem deutschen Festnetz")).toBeVisible()
    await inspect(page, "contact-open")

    await context.setOffline(true)
    await page.clock.fastForward("30:00")
    await expect(text(page, "Am Montag sind wir ab 8:00 Uhr wieder da.")).toBeVisible()
    await expect(button(page, "Anrufen (geschlossen)")).toBeEnabled()
    await expect(link(page, /Neue Antwort/)).toBeVisible()
    await inspect(page, "contact-closed-offline")

    await button(page, /^Nachricht schreiben/).click()
    await fill(page, { Betreff: "Mantel", "Ihre Nachricht": "Gibt es ihn in Grau?" })
    await button(page, "Nachricht senden").click()
    await expect(text(page, "Sie sind offline")).toBeVisible()
    await inspect(page, "contact-form-offline")
    await context.setOffline(false)
    await button(page, "Erneut versuchen").click()
    await expect(heading(page, "Mantel")).toBeVisible()
  })
})
