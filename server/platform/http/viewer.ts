import type { Role } from "@zwirn/contract/accounts/user"
import type { Language } from "@zwirn/contract/language"
import type { Access } from "@zwirn/contract/route"
import type { Context } from "../context"
import { forbidden, sessionEnded, signInRequired } from "./refusal"

/** The signed-in person behind a call. */
export interface Viewer {
  id: string
  role: Role
  /** Holds an active customer card. */
  isMember: boolean
  tokenHash: Buffer
}

/** What decides the texts and prices that someone is shown. */
export interface Audience {
  language: Language
  isMember: boolean
}

export type FindViewer = (context: Context, token: string) => Promise<Viewer | undefined>

export type ViewerFor<A extends Access> = A extends "public"
  ? undefined
  : A extends "guest"
    ? Viewer | undefined
    : Viewer

/** The role check of every route. A stale token is refused even where guests may call, so that the app learns of it. */
export async function admit(context: Context, access: Access, authorization: string | undefined, find: FindViewer) {
  if (access === "public" || (access === "guest" && !authorization)) return undefined

  const token = /^Bearer (\S+)$/i.exec(authorization ?? "")?.[1]
  if (!token) throw signInRequired()
  const viewer = await find(context, token)
  if (!viewer) throw sessionEnded()
  if (access !== "guest" && access !== "customer" && access !== viewer.role) throw forbidden()
  return viewer
}
