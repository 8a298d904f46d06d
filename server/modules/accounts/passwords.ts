import { argon2id, hash, verify } from "argon2"
import pLimit from "p-limit"

// OWASP's recommended minimum for argon2id.
const COST = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const

// Each hash takes 19 MB and a core of its own while it runs.
const inTurn = pLimit(1)

// Keyboards differ in whether "ü" is one character or two.
const canonical = (password: string) => password.normalize("NFKC")

export const hashPassword = (password: string) => inTurn(() => hash(canonical(password), COST))

/** Takes as long without a hash as with one, so that the time doesn't tell whether an account exists. */
export async function passwordMatches(passwordHash: string | undefined, password: string) {
  if (passwordHash) return inTurn(() => verify(passwordHash, canonical(password)))
  await hashPassword(password)
  return false
}
