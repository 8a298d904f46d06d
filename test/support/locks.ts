import { expect } from "vitest"

export const WAITING = "FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"

export const untilWaiting = ({ db }, calls = 1) =>
  expect.poll(() => db.run(`SELECT ${WAITING}`), { timeout: 60_000 }).toBe(calls)

/** Sends a call while another transaction has made `change`, which commits once the call waits for it. */
export async function overtaken(shop, change, send) {
  let answer
  await shop.db.transaction(async (tx) => {
    await change(tx)
    answer = send()
    await untilWaiting(shop)
  })
  return answer
}
