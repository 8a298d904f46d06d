import { randomUUID } from "node:crypto"
import { hashPassword } from "@zwirn/server/modules/accounts/passwords"
import { findUserByEmail, insertUser } from "@zwirn/server/modules/accounts/users"
import { saveAddress } from "@zwirn/server/modules/addresses/addressBook"
import type { Context } from "@zwirn/server/platform/context"
import { DEMO_PASSWORD, demoLogins } from "./logins"

export async function fillPeople({ db, clock }: Context) {
  const passwordHash = await hashPassword(DEMO_PASSWORD)
  for (const login of Object.values(demoLogins)) {
    const user = await insertUser(db, { ...login, language: "de", passwordHash }, clock.now())
    if (user?.role !== "customer") continue
    const address = {
      name: `${user.firstName} ${user.lastName}`,
      street: "Lindenallee 14",
      postcode: "20259",
      city: "Hamburg",
    }
    await saveAddress(db, user.id, { addressId: randomUUID(), ...address })
  }
}

export async function accountOf({ db }: Context, { email }: { email: string }) {
  const user = await findUserByEmail(db, email)
  if (!user) throw new Error(`The demo has no account for ${email}`)
  return user
}
