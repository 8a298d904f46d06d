import { randomInt } from "node:crypto"
import { CODE_MINUTES, type User } from "@zwirn/contract/accounts/user"
import type { z } from "zod"
import { later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Queryable, Transaction } from "#platform/database/database"
import { wrongCode } from "./refusals"

const MAX_TRIES = 5

/** What a code is for, and the shape of the request that it confirms. */
export interface CodePurpose<Request> {
  name: string
  request: z.ZodType<Request>
}

export async function issueCode<Request>(
  { secrets, clock }: Context,
  tx: Transaction,
  purpose: CodePurpose<Request>,
  email: string,
  request: Request,
) {
  const expiresAt = later(clock.now(), { minutes: CODE_MINUTES })
  for (;;) {
    const code = String(randomInt(1_000_000)).padStart(6, "0")
    const isUnused = await tx.run(
      `INSERT INTO mailed_codes (purpose, email, code_hash, request, expires_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING`,
      [purpose.name, email, secrets.fingerprint(email + code), request, expiresAt],
    )
    if (isUnused) return code
  }
}

/**
 * Runs `confirm` on the request that the code was issued for, and uses up the address's codes for that purpose.
 * Refuses if there is no such request, or if `confirm` gives nothing.
 */
export async function redeemCode<Request, Result>(
  { db, secrets, clock }: Context,
  purpose: CodePurpose<Request>,
  { email, code }: { email: string; code: string },
  confirm: (tx: Transaction, request: Request) => Promise<Result | undefined>,
) {
  const result = await db.transaction(async (tx) => {
    // A guess is a try at every open code of the address. The row locks make guesses take turns.
    const tried = await tx.all<{ request: unknown; matches: boolean }>(
      `UPDATE mailed_codes SET tries = tries + 1
       WHERE id IN (SELECT id FROM mailed_codes
                    WHERE email = $1 AND purpose = $2 AND expires_at > $3 AND tries < $4
                    ORDER BY id FOR UPDATE)
       RETURNING request, code_hash = $5 AS matches`,
      [email, purpose.name, clock.now(), MAX_TRIES, secrets.fingerprint(email + code)],
    )
    const match = tried.find(({ matches }) => matches)
    const confirmed = match && (await confirm(tx, purpose.request.parse(match.request)))
    if (confirmed) await tx.run("DELETE FROM mailed_codes WHERE email = $1 AND purpose = $2", [email, purpose.name])
    return confirmed
  })
  // Thrown after the commit, so that the try counts.
  if (!result) throw wrongCode()
  return result
}

/** The codes that were sent to a person's address, and those that their account asked for. */
export const deleteCodesOf = (tx: Transaction, { id, email }: Pick<User, "id" | "email">) =>
  // A code that is being tried is locked, and its try may be waiting for the caller's lock on the account.
  tx.run(
    `DELETE FROM mailed_codes WHERE id IN (
       SELECT id FROM mailed_codes WHERE email = $1 OR request ->> 'userId' = $2 FOR UPDATE SKIP LOCKED)`,
    [email, id],
  )

export const deleteExpiredCodes = (db: Queryable, now: Date) =>
  db.run("DELETE FROM mailed_codes WHERE expires_at <= $1", [now])
