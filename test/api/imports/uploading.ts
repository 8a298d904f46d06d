import { isRunning, PART_BYTES } from "@zwirn/contract/imports/import"
import { importRoutes } from "@zwirn/contract/imports/routes"
import { randomUUID } from "node:crypto"
import { vi } from "vitest"
import { addCustomer } from "../../support/people"

/** A new staff member, who takes the console's steps. Each step that starts a job waits for its end. */
export async function staffAtConsole(shop, role = "merchandiser") {
  const person = await addCustomer(shop, { role, firstName: "Emre", lastName: "Kaya" })
  const routes = importRoutes[role]
  const send = (name, { id }, more = {}) => shop.send(routes[name], { importId: id, ...more }, person)
  const call = (name, { id }, more = {}) => shop.call(routes[name], { importId: id, ...more }, person)
  const ended = (record) =>
    vi.waitUntil(() => call("read", record).then((now) => !isRunning(now) && now), { timeout: 60_000 })

  async function upload(kind, content) {
    const bytes = Buffer.from(content)
    const record = await call("begin", { id: randomUUID() }, { kind, fileName: "datei.csv", size: bytes.length })
    for (let number = 0; number * PART_BYTES < bytes.length; number++) {
      await call("sendPart", record, { number, part: bytes.subarray(number * PART_BYTES, (number + 1) * PART_BYTES) })
    }
    return record
  }
  const check = async (record, choices = {}) =>
    ended(await call("check", record, { choices: { map: {}, full: false, ...choices } }))

  return {
    person,
    send,
    call,
    ended,
    check,
    dryRun: async (kind, content, choices = {}) => check(await upload(kind, content), choices),
    apply: async (record) => ended(await call("apply", record, { version: record.version })),
    list: async (filter = {}) => (await shop.call(routes.list, filter, person)).items,
  }
}
