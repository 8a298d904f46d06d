// Walks the contract, so that a new route is covered as soon as it is declared.
import { toHttpRequest } from "@zwirn/contract/request"
import { file, hasJsonBody } from "@zwirn/contract/route"
import { allRoutes } from "@zwirn/contract/routes"
import { createLog } from "@zwirn/server/platform/log"
import * as fc from "fast-check"
import { beforeAll, beforeEach, expect, it } from "vitest"
import { seededRandom } from "../../../../dev/demo/garments/random"
import { changeVariant } from "../../../support/goods"
import { signed } from "../../../support/orders"
import { shopPerFile } from "../../../support/shopPerFile"
import { jobsDone } from "../../privacy/busyCustomer"
import { agentScenes } from "./agentScenes"
import { customerScenes } from "./customerScenes"
import { merchandiserScenes } from "./merchandiserScenes"
import { asText, spoilersFor } from "./oddValues"
import { fillWorld } from "./world"

// For each route. BAD_INPUTS=Infinity sends all that pass its schema, which takes minutes.
const PASSING_INPUTS_SENT = Number(process.env.BAD_INPUTS ?? 14)
const REFUSED_INPUTS_SENT = 4

/**
 * Pairs of a route and a scene, for routes that need or use up a certain state. A scene makes that state anew, and gives
 * the fields that a sample lacks. `as` is its caller, and `writeFile` makes its file from a list of values.
 */
const scenes = [...customerScenes, ...agentScenes, ...merchandiserScenes]

const random = seededRandom(fc.readConfigureGlobal().seed)
const logged = []
const shop = shopPerFile({ log: createLog("error", { write: (line) => logged.push(JSON.parse(line)) }) })
const causeOf = (entry) => entry?.err?.stack.split("\n")[0].slice(0, 200)

let world
beforeAll(async () => void (world = await fillWorld(shop)), 180_000)
// A full feed empties the shelf.
beforeEach(() => changeVariant(shop, world.variant, {}))

/** A header carries only printable ASCII. */
function asItArrives(route, input, writeFile = String) {
  const carried = ([field, value]) => {
    const texts = Array.isArray(value) ? value.map(asText) : asText(value)
    if (field === route.fileField) return Buffer.from(Array.isArray(texts) ? writeFile(texts) : (texts ?? ""))
    if (route.headers?.[field]) return asText(value)?.replace(/[^ -~]/g, "ÿ")
    if (route.path.includes(`:${field}`)) return asText(value)
    return hasJsonBody(route) ? value : texts
  }
  return Object.fromEntries(Object.entries(input).map((entry) => [entry[0], carried(entry)]))
}

const liftLimits = () =>
  shop.db.run("DELETE FROM attempt_counters; DELETE FROM card_link_failures; UPDATE mailed_codes SET tries = 0")

async function send(route, call, spoil = (sound) => sound) {
  const input = asItArrives(route, spoil(call.input), call.writeFile)
  const { target, headers, ...request } = toHttpRequest(route, input)
  const caller = route.access === "signed" ? signed(input) : (call.as ?? world[route.access])
  const credentials = { ...caller?.headers, ...(caller?.token && { Authorization: `Bearer ${caller.token}` }) }
  const response = await fetch(shop.url + target, { ...request, headers: { ...headers, ...credentials } })
  const answer = { ok: response.ok, status: response.status, text: await response.text(), input }
  return response.status === 429 ? liftLimits().then(() => send(route, call, spoil)) : answer
}

/** Each gives a call that succeeds. Where no scene says how, it is found by trying. */
async function stagingsOf(route) {
  const stagings = scenes
    .filter(([staged]) => staged === route)
    .map(([, scene]) => async () => {
      await liftLimits()
      const { as, writeFile, ...fields } = await scene(world)
      return { as, writeFile, input: { ...world.sample(route), ...fields } }
    })
  if (stagings.length > 0) return stagings
  for (const input of world.guesses(route)) {
    const { ok, text } = await send(route, { input })
    const cursor = ok && "cursor" in input && JSON.parse(text).nextCursor
    if (ok) return [() => ({ input }), ...(cursor ? [() => ({ input: { ...input, cursor } })] : [])]
  }
  throw new Error("No input gets this route to succeed, so bad input would never reach its code. Give it a scene.")
}

/** Every spoilt input meets the schema here, and some of each outcome are sent. */
function chooseSpoilers(route, { input, writeFile }, share) {
  const wanted = { true: Math.ceil(PASSING_INPUTS_SENT * share), false: Math.ceil(REFUSED_INPUTS_SENT * share) }
  const passes = (spoil) => route.input.safeParse(asItArrives(route, spoil(input), writeFile)).success
  return random.shuffled(spoilersFor(input)).filter((spoil) => wanted[passes(spoil)]-- > 0)
}

function faultIn(route, { ok, status, text, input }) {
  if (status >= 500) return causeOf(logged.at(-1)) ?? text
  // An empty field in the path leads to another route.
  if (!ok || route.output === file || !route.input.safeParse(input).success) return undefined
  const [issue] = route.output.safeParse(JSON.parse(text)).error?.issues ?? []
  return issue && `The answer's ${issue.path.join(".")} breaks the contract: ${issue.message}`
}

const named = (routes) => routes.map((route) => [`${route.method} ${route.path}`, route])

it.each(named(allRoutes))("%s succeeds, and never fails on bad input", { timeout: 600_000 }, async (_name, route) => {
  const faults = new Map()
  const stagings = await stagingsOf(route)
  for (const stage of stagings) {
    let call = await stage()
    for (const spoil of chooseSpoilers(route, call, 1 / stagings.length)) {
      const answer = await send(route, call, spoil)
      const fault = faultIn(route, answer)
      if (fault) faults.set(fault, JSON.stringify(spoil(call.input)).slice(0, 700))
      if (!answer.ok) await liftLimits()
      else if (route.method !== "GET") call = await stage()
    }
    // So what was refused above was refused for its odd value.
    const sound = await send(route, call)
    expect(sound.ok, sound.text).toBe(true)
  }
  expect([...faults]).toEqual([])
})

it("what bad input has left behind fails no job, and no route that reads it", { timeout: 600_000 }, async () => {
  const faults = []
  for (const [name, route] of named(allRoutes.filter(({ method }) => method === "GET"))) {
    const inputs = route.path.includes(":") ? [] : world.guesses(route)
    for (const input of inputs) faults.push([name, faultIn(route, await send(route, { input }))])
  }
  await jobsDone(shop)
  faults.push(...logged.filter(({ queue }) => queue).map((entry) => [entry.queue, causeOf(entry)]))
  expect(faults.filter(([, fault]) => fault)).toEqual([])
})
