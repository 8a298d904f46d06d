import { hasJsonBody, type Route, type RouteInput } from "./route"

export interface HttpRequest {
  method: Route["method"]
  /** Path and query. */
  target: string
  headers: Record<string, string>
  body?: string | Uint8Array<ArrayBuffer>
}

/** Spreads a route's input over path, headers and query or body. The server gathers it again the same way. */
export function toHttpRequest<R extends Route>(route: R, input: RouteInput<R>): HttpRequest {
  const rest = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined))
  const take = (field: string) => {
    const value = String(rest.get(field))
    rest.delete(field)
    return value
  }

  const path = route.path.replace(/:(\w+)/g, (_, field: string) => encodeURIComponent(take(field)))
  const headers = Object.fromEntries(
    Object.entries(route.headers ?? {})
      .filter(([field]) => rest.has(field))
      .map(([field, header]) => [header, take(field)]),
  )

  if (hasJsonBody(route)) {
    const body = JSON.stringify(Object.fromEntries(rest))
    return { method: route.method, target: path, headers: { ...headers, "Content-Type": "application/json" }, body }
  }

  const { fileField = "" } = route
  const body = rest.get(fileField) as HttpRequest["body"]
  rest.delete(fileField)

  const query = new URLSearchParams()
  for (const [field, value] of rest) for (const entry of [value].flat()) query.append(field, String(entry))
  const search = query.toString()
  return { method: route.method, target: search ? `${path}?${search}` : path, headers, body }
}
