import { ok } from "node:assert"
import { setTimeout as pause } from "node:timers/promises"
import { startProductionProcess } from "../../dev/server/productionProcess"
import { clientFor } from "../support/client"

const PATIENCE_MILLISECONDS = 90_000

/** Two API processes and two workers, and a caller who tries again as the app and the warehouse do. */
export function createFleet(environment) {
  const running = { api: [], worker: [] }
  const everStarted = []
  let turn = 0

  async function start(role) {
    const process = await startProductionProcess(environment, role)
    everStarted.push(process)
    running[role].push(process)
  }

  async function send(route, input, as) {
    for (const deadline = Date.now() + PATIENCE_MILLISECONDS; Date.now() < deadline; await pause(100)) {
      const { url } = running.api[turn++ % running.api.length]
      // A lost connection is a TypeError, and an answer that breaks the contract is not.
      const answer = await clientFor(url)
        .send(route, input, as)
        .catch((error) => ok(error instanceof TypeError, error))
      if (answer && answer.status !== 503) return answer
      fleet.repeatedCalls++
    }
    throw new Error(`${route.method} ${route.path} got no answer`)
  }

  /** Gives the body of a call that must succeed, or be refused with the code `unless`. */
  async function call(route, input, as, unless = undefined) {
    const { status, body } = await send(route, input, as)
    if (status < 400 || body.code === unless) return body
    const logged = everStarted.flatMap(({ logLines }) => logLines.filter((line) => line.includes(route.path)).slice(-2))
    throw new Error(`${route.method} ${route.path} answered ${status} ${JSON.stringify(body)}\n${logged.join("\n")}`)
  }

  const fleet = {
    repeatedCalls: 0,
    call,

    async fillUp() {
      const missing = Object.entries(running).flatMap(([role, { length }]) => Array(2 - length).fill(role))
      for (const { reason } of await Promise.allSettled(missing.map(start))) if (reason) throw reason
    },

    killOldest: (role) => running[role].shift().stop("SIGKILL"),

    /** Gives what those printed that had ended by themselves. */
    async stop() {
      const crashes = []
      for (const process of everStarted)
        if ((await process.stop("SIGKILL")) !== null) crashes.push(await process.printed)
      return crashes
    },
  }
  return fleet
}
