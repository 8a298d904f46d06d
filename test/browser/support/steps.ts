import { AxeBuilder } from "@axe-core/playwright"
import { expect } from "@playwright/test"
import { PASSWORD } from "../../support/people"
import { codeIn } from "../../support/shop"

const byRole = (role) => (within, name) => within.getByRole(role, { name, exact: typeof name === "string" })

export const button = byRole("button")
export const link = byRole("link")
export const tab = byRole("tab")
export const radio = byRole("radio")
export const checkbox = byRole("checkbox")
export const heading = byRole("heading")

// Screens below the open one stay in the page.
export const text = (within, content) => within.getByText(content).filter({ visible: true })
export const field = (within, label) => within.getByLabel(label, { exact: true }).filter({ visible: true })

/** A tile's label ends in its prices. */
export const tiles = (page) => link(page, /€/)

export async function fill(page, entries) {
  for (const [label, value] of Object.entries(entries)) await field(page, label).fill(value)
}

// Once Home has loaded, its footer has a button of the same name.
export const openAccount = (page) => button(page, "Mein Konto").first().click()

/** Signs in on the open sign-in screen. */
export async function signIn(page, email, password = PASSWORD) {
  await fill(page, { "E-Mail-Adresse": email, Passwort: password })
  await button(page, "Anmelden").click()
  await expect(field(page, "Passwort")).toHaveCount(0)
}

/** Opens a path as a signed-in person. */
export async function openAs(page, email, path, password = PASSWORD) {
  await page.goto("/sign-in")
  await signIn(page, email, password)
  await page.goto(path)
}

/** Registers from the open sign-in screen. */
export async function register(page, mailbox, email) {
  await button(page, "Konto erstellen").click()
  await fill(page, { Vorname: "Şahin", Nachname: "Łukasiewicz-Groß", "E-Mail-Adresse": email, Passwort: PASSWORD })
  await button(page, "Konto erstellen").click()
  await field(page, "Sechsstelliger Code").fill(codeIn(await mailbox.take(email)))
  await button(page, "Bestätigen").click()
}

/** Adds a variant on its product page, and opens the cart. */
export async function putInCart(page, { productId, id }) {
  await page.goto(`/products/${productId}?variantId=${id}`)
  await button(page, "In den Warenkorb").click()
  await button(page, /^Warenkorb, \d+ Artikel/).click()
}

export async function violationsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, for whose sake axe would open a second page each time.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))
}

/** Holds the open screen to WCAG 2.2 AA. With SCREENSHOTS set to a folder, it also leaves a picture there. */
export async function inspect(page, name) {
  await expect(page.getByRole("progressbar")).toHaveCount(0)
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(({ playState, effect }) => playState !== "running" || effect.getTiming().iterations > 1),
  )
  if (process.env.SCREENSHOTS) {
    await page.waitForTimeout(1_000)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` })
  }
  // A screen that is still settling, as after a resize, is looked at again.
  await expect
    .configure({ soft: true })
    .poll(() => violationsOn(page), { message: `accessibility of ${name}`, timeout: 45_000 })
    .toEqual([])
}
