import type { Partner } from "@zwirn/contract/route"
import type { Request } from "express"
import { Webhook, WebhookVerificationError } from "standardwebhooks"
import type { Context } from "../context"
import { Refusal } from "./refusal"

const unknownPartner = () =>
  new Refusal(401, "unknown_partner", {
    de: "Token oder Signatur fehlt, stimmt nicht oder ist zu alt.",
    en: "The token or the signature is missing, wrong or too old.",
  })

const TOKEN_SETTINGS = { warehouse: "WAREHOUSE_TOKEN", till: "TILL_TOKEN" } as const

/** A partner whose setting is empty is never admitted. */
export function checkPartnerToken({ settings, secrets }: Context, partner: Partner, token: string | undefined) {
  const expected = settings[TOKEN_SETTINGS[partner]]
  // Keyed hashes are compared, so that the time taken tells nothing about the token.
  if (!expected || !token || secrets.fingerprint(token) !== secrets.fingerprint(expected)) throw unknownPartner()
}

const SIGNATURE_HEADERS = ["webhook-id", "webhook-timestamp", "webhook-signature"]

/** By the Standard Webhooks specification. */
export function checkSignature({ settings }: Context, request: Request, body: Buffer | undefined) {
  if (!settings.WAREHOUSE_WEBHOOK_SECRET || !body) throw unknownPartner()
  const headers = Object.fromEntries(SIGNATURE_HEADERS.map((name) => [name, request.get(name) ?? ""]))
  try {
    new Webhook(settings.WAREHOUSE_WEBHOOK_SECRET).verify(body, headers)
  } catch (error) {
    throw error instanceof WebhookVerificationError ? unknownPartner() : error
  }
}
