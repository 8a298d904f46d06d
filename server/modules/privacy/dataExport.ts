import { Readable } from "node:stream"
import { pipeline } from "node:stream/promises"
import type { Language, Text } from "@zwirn/contract/language"
import type { Context } from "#platform/context"
import type { StreamedFile } from "#platform/http/files"
import { countAttempt, type AttemptLimit } from "#platform/http/rateLimits"
import { holdings } from "./holdings"

const exportsPerAccount: AttemptLimit = { name: "data-exports", attempts: 10, seconds: 60 * 60 }

const about: Text = {
  de: "Diese Daten speichern wir zu Ihrem Konto. Beträge sind in Cent angegeben. Zwecke, Empfänger, Fristen und Ihre Rechte finden Sie in der App unter „Datenschutz“.",
  en: "This is the data that we keep for your account. Amounts are in cents. Purposes, recipients, periods and your rights are in the app under “Privacy”.",
}

const asJson = (value: unknown, indent: string) => JSON.stringify(value, null, 2).replaceAll("\n", `\n${indent}`)

async function* listAsJson(entries: Readable) {
  let written = 0
  yield "["
  for await (const entry of entries) yield `${written++ ? "," : ""}\n    ${asJson(entry, "    ")}`
  yield "\n  ]"
}

async function* membersAsJson(data: Record<string, unknown>) {
  for (const [place, [name, value]] of Object.entries(data).entries()) {
    yield `${place ? "," : "{"}\n  "${name}": `
    yield* value instanceof Readable ? listAsJson(value) : [asJson(value, "  ")]
  }
  yield "\n}\n"
}

export async function exportData(context: Context, userId: string, language: Language): Promise<StreamedFile> {
  await countAttempt(context, exportsPerAccount, userId)
  const data = { about: about[language], retailer: context.settings.RETAILER_NAME, exportedAt: context.clock.now() }
  for (const holding of holdings) Object.assign(data, await holding.export(context, userId))
  return { mediaType: "application/json", writeTo: (output) => pipeline(membersAsJson(data), output) }
}
