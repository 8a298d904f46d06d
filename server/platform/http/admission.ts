import type { IncomingMessage } from "node:http"
import { promisify } from "node:util"
import type { Access, Route } from "@zwirn/contract/route"
import { json, type Request, type Response } from "express"
import type { Context } from "../context"
import { receiveFile } from "./files"
import { checkPartnerToken, checkSignature } from "./partners"
import { deletionPending, forbidden, sessionEnded, signInRequired } from "./refusal"
import type { FindViewer } from "./viewer"

const USUAL_BODY_BYTES = 64 * 1024

/** A stale token is refused even where guests may call, so that the app learns of it. */
async function identify(context: Context, access: Access, authorization: string | undefined, findViewer: FindViewer) {
  if (access === "public" || access === "signed" || (access === "guest" && !authorization)) return undefined

  const token = /^Bearer (\S+)$/i.exec(authorization ?? "")?.[1]
  if (access === "warehouse" || access === "till") return void checkPartnerToken(context, access, token)
  if (!token) throw signInRequired()
  const viewer = await findViewer(context, token)
  if (!viewer) throw sessionEnded()
  if (access !== "guest" && access !== "customer" && access !== viewer.role) throw forbidden()
  return viewer
}

/** The access check of a route. It reads the body only after the token, so that strangers can't send large ones. */
export function admissionTo(route: Route, context: Context, findViewer: FindViewer) {
  const signedBodies = new WeakMap<IncomingMessage, Buffer>()
  const limit = route.maxBodyBytes ?? USUAL_BODY_BYTES
  const readBody = promisify(
    json({
      limit,
      verify: route.access === "signed" ? (request, _response, body) => signedBodies.set(request, body) : undefined,
    }),
  )

  return async (request: Request, response: Response) => {
    const viewer = await identify(context, route.access, request.get("Authorization"), findViewer)
    if (viewer?.awaitsDeletion && !route.openDuringDeletion) throw deletionPending()
    if (route.fileField) request.body = receiveFile(request, limit)
    else await readBody(request, response)
    if (route.access === "signed") checkSignature(context, request, signedBodies.get(request))
    return viewer
  }
}
