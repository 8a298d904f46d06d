import type { Role } from "@zwirn/contract/accounts/user"
import type { Language } from "@zwirn/contract/language"
import type { Access } from "@zwirn/contract/route"
import type { Context } from "../context"

/** The signed-in person behind a call. */
export interface Viewer {
  id: string
  role: Role
  /** Holds an active customer card. */
  isMember: boolean
  awaitsDeletion: boolean
  tokenHash: Buffer
}

/** What decides the texts and prices that someone is shown. */
export interface Audience {
  language: Language
  isMember: boolean
}

export type FindViewer = (context: Context, token: string) => Promise<Viewer | undefined>

export type ViewerFor<A extends Access> = A extends Role ? Viewer : A extends "guest" ? Viewer | undefined : undefined
