import { MAX_LINK_FAILURES } from "@zwirn/contract/cards/card"
import { later } from "#platform/berlinTime"
import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import { tooManyAttempts } from "#platform/http/refusal"
import { workOnSchedule } from "#platform/jobs/worker"

// The platform's attempt limits run from the first attempt. This lock runs from the last failure.
const LOCKED_FOR = { hours: 1 }
const FORGOTTEN_AFTER = { hours: 24 }

const HOLD = `
  INSERT INTO card_link_failures AS known (subject, failures, expires_at) SELECT unnest($1::text[]), 0, $2
  ON CONFLICT (subject) DO UPDATE SET failures = CASE WHEN known.expires_at > $2 THEN known.failures ELSE 0 END
  RETURNING failures, expires_at AS "expiresAt"`

const COUNT_FAILURE = `
  UPDATE card_link_failures
  SET failures = failures + 1,
      expires_at = CASE WHEN failures + 1 < ${MAX_LINK_FAILURES} THEN $2::timestamptz ELSE $3 END
  WHERE subject = ANY ($1)`

/**
 * Refuses a guess while the account or the card is locked. Otherwise it holds both until the transaction ends, so that
 * simultaneous guesses are counted one by one. Gives the way to count this one as wrong.
 */
export async function admitGuess({ secrets, clock }: Context, tx: Transaction, userId: string, cardNumber: string) {
  // Always the account first, so that no two guesses wait for each other.
  const subjects = [userId, cardNumber].map((subject) => secrets.fingerprint(subject))
  const counters = await tx.all<{ failures: number; expiresAt: Date }>(HOLD, [subjects, clock.now()])

  const now = clock.now()
  const waits = counters
    .filter(({ failures }) => failures >= MAX_LINK_FAILURES)
    .map(({ expiresAt }) => expiresAt.getTime() - now.getTime())
  if (waits.length > 0) throw tooManyAttempts(Math.max(1, ...waits))

  return () => tx.run(COUNT_FAILURE, [subjects, later(now, FORGOTTEN_AFTER), later(now, LOCKED_FOR)])
}

export const linkLockSweeper = workOnSchedule("sweep-card-locks", "25 * * * *", ({ db, clock }) =>
  db.run(
    `DELETE FROM card_link_failures
     WHERE subject IN (SELECT subject FROM card_link_failures WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
    [clock.now()],
  ),
)
