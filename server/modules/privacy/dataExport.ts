import type { Language, Text } from "@zwirn/contract/language"
import type { FileAnswer } from "@zwirn/contract/route"
import type { Context } from "#platform/context"
import { countAttempt, type AttemptLimit } from "#platform/http/rateLimits"
import { holdings } from "./holdings"

const exportsPerAccount: AttemptLimit = { name: "data-exports", attempts: 10, seconds: 60 * 60 }

const about: Text = {
  de: "Diese Daten speichern wir zu Ihrem Konto. Beträge sind in Cent angegeben. Zwecke, Empfänger, Fristen und Ihre Rechte finden Sie in der App unter „Datenschutz“.",
  en: "This is the data that we keep for your account. Amounts are in cents. Purposes, recipients, periods and your rights are in the app under “Privacy”.",
}

export async function exportData(context: Context, userId: string, language: Language): Promise<FileAnswer> {
  await countAttempt(context, exportsPerAccount, userId)
  const data = { about: about[language], retailer: context.settings.RETAILER_NAME, exportedAt: context.clock.now() }
  for (const holding of holdings) Object.assign(data, await holding.export(context, userId))
  return { mediaType: "application/json", bytes: Buffer.from(JSON.stringify(data, null, 2)) }
}
