import { allRoutes } from "@zwirn/contract/routes"
import { once } from "node:events"
import { createServer } from "node:http"
import { text } from "node:stream/consumers"
import { answers } from "./answers"

const sendJson = (status, body) => (response) =>
  response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body))

const routeOf = (method, path) =>
  allRoutes.find(
    (route) => route.method === method && new RegExp(`^${route.path.replace(/:\w+/g, "[^/]+")}$`).test(path),
  )

/** A local server that answers with fixed JSON, and can be set to be slow, to fail or to refuse, route by route. */
export async function startStandIn() {
  const calls = []
  const habits = new Map()
  let habitOfAll

  const usual = (route) =>
    answers.has(route)
      ? sendJson(route.status ?? 200, answers.get(route))
      : sendJson(404, { code: "not_found", message: "The stand-in has no answer for this route." })

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://127.0.0.1")
    const route = routeOf(request.method, pathname)
    const sent = await text(request).catch(() => "")
    const body = sent && !route?.fileField ? JSON.parse(sent) : sent
    calls.push({ route, path: pathname, query: searchParams, headers: request.headers, body })
    const respond = habitOfAll ?? habits.get(route) ?? usual(route)
    respond(response.setHeader("Connection", "close"))
  }).listen(0, "127.0.0.1")
  await once(server, "listening")

  /** Without a route, for all. */
  const set = (route, habit) => void (route ? habits.set(route, habit) : (habitOfAll = habit))

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    callsTo: (route) => calls.filter((call) => call.route === route),

    answer: (route, body) => set(route, sendJson(route.status ?? 200, route.output.parse(body))),
    refuse: (route, status, body) => set(route, sendJson(status, { code: "refused", ...body })),
    /** Cuts the connection. */
    fail: (route) => set(route, (response) => response.destroy()),
    /** Answers as the sign-in page of a store's Wi-Fi does. */
    intercept: (status) =>
      set(undefined, (response) => response.writeHead(status, { "Content-Type": "text/html" }).end("<h1>Wi-Fi</h1>")),
    /** Holds the answers back until the function that it gives is called. */
    slow(route) {
      const waiting = []
      set(route, (response) => waiting.push(response))
      return () => {
        set(route, undefined)
        waiting.forEach(usual(route))
      }
    },
    recover: (route) => set(route, undefined),

    async stop() {
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
}
