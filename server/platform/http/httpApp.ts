import { file, type Route } from "@zwirn/contract/route"
import cors from "cors"
import express, { type RequestHandler, type Response } from "express"
import helmet from "helmet"
import type { Context } from "../context"
import { admissionTo } from "./admission"
import type { Endpoint } from "./endpoint"
import { errorHandler } from "./errorHandler"
import { sendFile } from "./files"
import { languageOf, readInput } from "./input"
import type { Gate } from "./overload"
import { limitCalls, networkOf } from "./rateLimits"
import { notFound } from "./refusal"
import type { FindViewer } from "./viewer"

const VERBS = { GET: "get", POST: "post", PUT: "put", PATCH: "patch", DELETE: "delete" } as const

async function send(response: Response, route: Route, answer: unknown) {
  // Prices depend on the viewer, so no cache on the way may keep an answer.
  response.status(route.status ?? 200).set("Cache-Control", "no-store")
  if (route.output === file) await sendFile(response, file.parse(answer))
  else response.json(answer)
}

interface HttpParts {
  findViewer: FindViewer
  gate: Gate
  timeCalls?: RequestHandler
}

function serve(context: Context, endpoint: Endpoint, { findViewer, gate }: HttpParts): RequestHandler {
  const { route } = endpoint
  const pass = gate.openLane()
  const admit = admissionTo(route, context, (...lookup) => pass(() => findViewer(...lookup)))
  return async (request, response) => {
    const viewer = await admit(request, response)
    const audience = { language: languageOf(request), isMember: viewer?.isMember ?? false }
    const input = readInput(route, request, audience.language)
    const call = { input, viewer, audience, network: networkOf(request) }
    const answer = () => endpoint.answer(context, call)
    // Whatever takes a file is still reading its body.
    await send(response, route, await (route.fileField ? answer() : pass(answer)))
  }
}

export function createHttpApp(context: Context, endpoints: Endpoint[], parts: HttpParts) {
  const { ALLOWED_ORIGINS, CALLS_PER_MINUTE, TRUSTED_PROXIES } = context.settings
  const app = express().set("trust proxy", TRUSTED_PROXIES).set("etag", false)

  if (parts.timeCalls) app.use(parts.timeCalls)
  app.use(helmet())
  if (ALLOWED_ORIGINS.length > 0) app.use(cors({ origin: ALLOWED_ORIGINS, maxAge: 7200 }))
  app.use(limitCalls(CALLS_PER_MINUTE))

  for (const endpoint of endpoints) {
    app[VERBS[endpoint.route.method]](endpoint.route.path, serve(context, endpoint, parts))
  }

  app.use((_request, _response, next) => next(notFound()))
  app.use(errorHandler(context.log))
  return app
}
