import { createServer } from "@zwirn/server/createServer"
import { bankMethods } from "@zwirn/server/modules/payments/bankMethods"
import { later } from "@zwirn/server/platform/berlinTime"
import { setTimeout as pause } from "node:timers/promises"
import { devSettings } from "../../dev/server/devSettings"
import { createScratchDatabase } from "../../dev/server/scratchDatabase"
import { createTestCard } from "../../dev/server/testCard"
import { clientFor } from "./client"

/** Runs on from `startsAt` until a test moves it. */
function movableClock(startsAt) {
  const unmoved = startsAt ? Date.parse(startsAt) - Date.now() : 0
  let offset = unmoved
  const now = () => new Date(Date.now() + offset)
  const set = (instant) => void (offset = new Date(instant).getTime() - Date.now())
  return { now, set, advance: (duration) => set(later(now(), duration)), reset: () => void (offset = unmoved) }
}

function memoryMailbox() {
  const unread = []
  return {
    unread,
    send: async (mail) => void unread.push(mail),
    close() {},

    /** Waits for the oldest unread mail to this address, and takes it out. */
    async take(address) {
      for (let waited = 0; waited < 20_000; waited += 20) {
        const index = unread.findIndex(({ to }) => to === address)
        if (index >= 0) return unread.splice(index, 1)[0]
        await pause(20)
      }
      throw new Error(`No mail reached ${address}`)
    },
  }
}

export const codeIn = (mail) => /^\d{6}$/m.exec(mail.text)?.[0]

/** The real server and its worker on a database of their own. `parts` replaces what the entry point hands in. */
export async function startShop({ environment = {}, copyOf = undefined, startsAt = undefined, ...parts } = {}) {
  const database = await createScratchDatabase(copyOf)
  const clock = movableClock(startsAt)
  const mailbox = memoryMailbox()
  const card = createTestCard()
  const paymentMethods = [...bankMethods, card]
  const settings = devSettings({ DATABASE_URL: database.url, ...environment })
  const server = await createServer({ settings, clock, mailer: mailbox, paymentMethods, ...parts })
  const url = await server.serve()
  await server.work()

  return {
    ...clientFor(url),
    url,
    databaseUrl: database.url,
    server,
    context: server.context,
    db: server.context.db,
    clock,
    mailbox,
    card,
    async stop() {
      await server.stop()
      await database.drop()
    },
  }
}
