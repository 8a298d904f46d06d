import { messagesIn } from "@zwirn/contract/fieldMessages"
import type { Language } from "@zwirn/contract/language"
import { hasJsonBody, type Route } from "@zwirn/contract/route"
import type { Request } from "express"
import { invalidInput, unreadableRequest } from "./refusal"

export const languageOf = (request: Request): Language => (request.acceptsLanguages("de", "en") === "en" ? "en" : "de")

function bodyOf(request: Request) {
  const body: unknown = request.body
  if (body === undefined && Number(request.get("Content-Length")) > 0) throw unreadableRequest(415)
  if (Array.isArray(body)) throw unreadableRequest(400)
  return body ?? {}
}

// An empty field in a query, as in `?size=&sort=newest`, is one that was not filled in.
const queryOf = (request: Request) => Object.fromEntries(Object.entries(request.query).filter(([, value]) => value))

/** Gathers a route's input from path, headers and query or body, and checks it against the contract. */
export function readInput(route: Route, request: Request, language: Language) {
  const headers = Object.entries(route.headers ?? {}).map(([field, header]) => [field, request.get(header)] as const)
  const given = {
    ...(hasJsonBody(route) ? bodyOf(request) : queryOf(request)),
    ...(route.fileField && { [route.fileField]: request.body as unknown }),
    ...Object.fromEntries(headers),
    ...request.params,
  }

  const result = route.input.safeParse(given, messagesIn(language))
  if (result.success) return result.data
  // Reversed, so that the first problem of each field is the one that stays.
  const problems = result.error.issues.map((issue) => [issue.path.join("."), issue.message] as const).reverse()
  throw invalidInput(Object.fromEntries(problems))
}
