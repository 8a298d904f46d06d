import { withCheckDigit } from "@zwirn/contract/ean"
import { hashPassword } from "@zwirn/server/modules/accounts/passwords"
import { startSession } from "@zwirn/server/modules/accounts/sessions"
import { insertUser } from "@zwirn/server/modules/accounts/users"
import { randomInt, randomUUID } from "node:crypto"

export const PASSWORD = "nadel und faden"
const passwordHash = await hashPassword(PASSWORD)

export const ADDRESS = { name: "Mara Vogel", street: "Altmarkt 7", postcode: "01067", city: "Dresden" }

export const newEmail = () => `${randomUUID()}@kunden.example`

/** A signed-in person, to pass as a call's `as`. `card` is the status of their customer card, if they have one. */
export async function addCustomer({ context: { db, clock } }, { card = undefined, ...person } = {}) {
  const defaults = { email: newEmail(), firstName: "Mara", lastName: "Vogel", language: "de", passwordHash }
  const user = await insertUser(db, { ...defaults, ...person }, clock.now())
  if (card) {
    await db.run("INSERT INTO loyalty_cards (card_number, status, user_id, linked_at) VALUES ($1, $2, $3, $4)", [
      withCheckDigit(`29${randomInt(1e9, 1e10)}`),
      card,
      user.id,
      clock.now(),
    ])
  }
  const { token } = await startSession(db, user, clock.now())
  return { ...user, token, deviceId: randomUUID() }
}
