import type { CheckedInput, Route, RouteOutput } from "@zwirn/contract/route"
import type { Context } from "../context"
import type { Audience, ViewerFor } from "./viewer"

export interface Call<R extends Route = Route> {
  input: CheckedInput<R>
  viewer: ViewerFor<R["access"]>
  audience: Audience
  /** The caller's network address, for limits. */
  network: string
}

export interface Endpoint<R extends Route = Route> {
  route: R
  answer(context: Context, call: Call<R>): Promise<RouteOutput<R>> | RouteOutput<R>
}

/** Answers a route of the contract. Its input is checked and its caller admitted before `answer` runs. */
export const handle = <R extends Route>(route: R, answer: Endpoint<R>["answer"]): Endpoint => ({ route, answer })
