import { refusalBody } from "@zwirn/contract/refusal"
import { toHttpRequest } from "@zwirn/contract/request"
import { file } from "@zwirn/contract/route"
import { deepStrictEqual } from "node:assert"

/** Calls a server by the contract, and holds every answer to it. `as` is `{ token?, language? }`. */
export function clientFor(baseUrl) {
  async function send(route, input = {}, as = {}) {
    const { method, target, headers, body } = toHttpRequest(route, input)
    const response = await fetch(baseUrl + target, {
      method,
      body,
      headers: {
        ...headers,
        "Accept-Language": as.language ?? "de",
        ...(as.token && { Authorization: `Bearer ${as.token}` }),
        ...as.headers,
      },
    })
    const answer = { status: response.status, headers: response.headers }
    if (response.ok && route.output === file) return { ...answer, body: Buffer.from(await response.arrayBuffer()) }

    const json = await response.json()
    // Parsing strips unknown fields, so an answer that says more than the contract fails here.
    deepStrictEqual(json, (response.ok ? route.output : refusalBody).parse(json))
    return { ...answer, body: json }
  }

  /** Gives the body of a call that must succeed. */
  async function call(route, input = {}, as = {}) {
    const { status, body } = await send(route, input, as)
    if (status >= 400) throw new Error(`${route.method} ${route.path} answered ${status}: ${JSON.stringify(body)}`)
    return body
  }

  return { send, call }
}
