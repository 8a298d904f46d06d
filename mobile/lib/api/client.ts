import { onlineManager } from "@tanstack/react-query"
import { refusalBody } from "@zwirn/contract/refusal"
import { toHttpRequest } from "@zwirn/contract/request"
import { file, type FileAnswer, type Route, type RouteInput, type RouteOutput } from "@zwirn/contract/route"
import { parts } from "../device/device"
import { currentLanguage } from "../i18n/language"
import { Refused, TimedOut, Unreachable } from "./errors"

const TIMEOUT_MILLISECONDS = 15_000

export interface Credentials {
  token(): string | null
  /** The server no longer accepts the token. */
  onRejected(message: string): void
}

let credentials: Credentials | undefined

export function sendCallsWith(given: Credentials) {
  credentials = given
}

async function readFile(response: Response): Promise<FileAnswer> {
  const [mediaType = ""] = (response.headers.get("Content-Type") ?? "").split(";")
  if (mediaType === "text/html") throw new Error("Our server sends no pages")
  return { mediaType, bytes: new Uint8Array(await response.arrayBuffer()) }
}

/** Gives our server's answer. Anything else, such as a Wi-Fi's sign-in page, counts as no answer. */
async function exchange<R extends Route>(route: R, input: RouteInput<R>, token: string | null | undefined) {
  const { target, headers, ...request } = toHttpRequest(route, input)
  const timeout = new AbortController()
  const timer = setTimeout(() => timeout.abort(), route.timeoutMilliseconds ?? TIMEOUT_MILLISECONDS)
  try {
    const response = await fetch(parts().apiUrl + target, {
      ...request,
      headers: { ...headers, "Accept-Language": currentLanguage(), ...(token && { Authorization: `Bearer ${token}` }) },
      signal: timeout.signal,
    })
    const body: unknown = await (response.ok && route.output === file ? readFile(response) : response.json())
    return response.ok ? { body } : { refusal: new Refused(response.status, refusalBody.parse(body)) }
  } catch (cause) {
    if (timeout.signal.aborted) throw new TimedOut()
    onlineManager.setOnline(false)
    throw new Unreachable("The server can't be reached", { cause })
  } finally {
    clearTimeout(timer)
  }
}

/** Calls a route of the contract. Throws `Refused`, `Unreachable` or `TimedOut`. */
export async function api<R extends Route>(route: R, input: RouteInput<R>): Promise<RouteOutput<R>> {
  const token = credentials?.token()
  const { body, refusal } = await exchange(route, input, token)
  onlineManager.setOnline(refusal?.status !== 503)
  // The answer is not checked against the contract, so that this app keeps working when a newer server adds to it.
  if (!refusal) return body as RouteOutput<R>

  // A late answer to an earlier session must not end the present one, and neither must a wrong password.
  const rejectsSession = refusal.status === 401 && route.access !== "public" && token && token === credentials?.token()
  if (rejectsSession) credentials?.onRejected(refusal.message)
  throw refusal
}
