import type { CheckedInput, FileAnswer, Route, RouteOutput } from "@zwirn/contract/route"
import type { Context } from "../context"
import type { StreamedFile } from "./files"
import type { Audience, ViewerFor } from "./viewer"

export interface Call<R extends Route = Route> {
  input: CheckedInput<R>
  viewer: ViewerFor<R["access"]>
  audience: Audience
  /** The caller's network address, for limits. */
  network: string
}

type Answer<R extends Route> = RouteOutput<R> | (RouteOutput<R> extends FileAnswer ? StreamedFile : never)

export interface Endpoint<R extends Route = Route> {
  route: R
  answer(context: Context, call: Call<R>): Promise<Answer<R>> | Answer<R>
}

/** Answers a route of the contract. Its input is checked and its caller admitted before `answer` runs. */
export const handle = <R extends Route>(route: R, answer: Endpoint<R>["answer"]): Endpoint => ({ route, answer })

/** Like `handle`, for a route that only reads and whose answer may be a few seconds old. */
export const handleOnReplica = <R extends Route>(route: R, answer: Endpoint<R>["answer"]) =>
  handle(route, (context, call) => answer({ ...context, db: context.replica }, call))
