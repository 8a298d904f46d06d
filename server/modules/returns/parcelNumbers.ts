import type { Context } from "#platform/context"
import type { Transaction } from "#platform/database/database"
import type { Settings } from "#platform/settings"

const WARN_BELOW = 1000n

// The weights of the last digit and of the one before it, which then take turns.
const WEIGHTS = { identcode: [4, 9], gs1: [3, 1] } as const

export function withParcelCheckDigit(digits: string, scheme: Settings["RETURN_CHECK_DIGIT"]) {
  if (scheme === "none") return digits
  const [odd, even] = WEIGHTS[scheme]
  const sum = [...digits].reverse().reduce((total, digit, place) => total + Number(digit) * (place % 2 ? even : odd), 0)
  return `${digits}${(10 - (sum % 10)) % 10}`
}

/** Gives the next number of the carrier's range, if one is left. The caller stores it in the same transaction. */
export async function nextParcelNumber({ settings, log }: Context, tx: Transaction) {
  const { first, last } = settings.RETURN_PARCEL_NUMBERS
  await tx.run("SELECT pg_advisory_xact_lock(hashtext('parcel numbers'))")
  const { serial } = await tx.one<{ serial: string }>(
    "SELECT coalesce(max(parcel_serial) + 1, $1) AS serial FROM returns WHERE parcel_serial BETWEEN $1 AND $2",
    [first, last],
  )
  const left = BigInt(last) - BigInt(serial)
  if (left < WARN_BELOW) log.warn("RETURN_PARCEL_NUMBERS is running out. Ask the carrier for a new range.")
  if (left < 0n) return undefined
  return { serial, number: withParcelCheckDigit(serial.padStart(first.length, "0"), settings.RETURN_CHECK_DIGIT) }
}
