import { z } from "zod"

/** The retailer's other systems. Each has a bearer token in the server's settings. */
export type Partner = "warehouse" | "till"

/**
 * Who may call a route. `public` ignores the session token; `guest` works without one, but answers for the person
 * when there is one; `customer` is anyone who is signed in; the staff roles are exact; `signed` is a body that the
 * warehouse has signed.
 */
export type Access = "public" | "guest" | "customer" | "agent" | "merchandiser" | Partner | "signed"

export interface Route {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
  /** `:name` takes the input field of that name. */
  path: string
  access: Access
  /** While an account waits to be erased, its sessions may call only the routes that say so. */
  openDuringDeletion?: true
  /** All that the caller sends, as one object. What is in neither path nor headers travels as query or JSON body. */
  input: z.ZodType<object, object>
  /** Input fields that travel as headers: field name to header name. */
  headers?: Record<string, string>
  /** The input field, a `sentFile`, that is the whole body. The other fields then travel as query. */
  fileField?: string
  /** For a route that takes more than the usual 64 KB. */
  maxBodyBytes?: number
  /** For a route that the app must wait longer for than usual. */
  timeoutMilliseconds?: number
  output: z.ZodType
  status?: 201 | 202
}

export const defineRoute = <const Declared extends Route>(route: Declared) => route

export type RouteInput<R extends Route> = z.input<R["input"]>
export type CheckedInput<R extends Route> = z.output<R["input"]>
export type RouteOutput<R extends Route> = z.output<R["output"]>

export const nothing = z.object({})

export interface FileAnswer {
  mediaType: string
  bytes: Uint8Array
  /** Set for content that never changes under its address and is nobody's secret. */
  cacheForGood?: boolean
}

/** The output of a route that answers with a file in place of JSON. */
export const file = z.custom<FileAnswer>()

/** The caller gives its bytes, and the server reads them as they arrive. */
export const sentFile = z.custom() as z.ZodType<AsyncIterable<Uint8Array>, Uint8Array>

export const hasJsonBody = (route: Route) => route.method !== "GET" && route.method !== "DELETE" && !route.fileField
