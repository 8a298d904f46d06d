import { bankMethods } from "#modules/payments/bankMethods"
import { systemClock } from "#platform/clock"
import { withDatabase } from "#platform/database/database"
import { migrate, onceDatabaseAnswers, readDemoMark } from "#platform/database/setup"
import { loadEnvFile } from "#platform/envFile"
import { createSmtpMailer } from "#platform/mail/mailer"
import { readSettings, type Settings } from "#platform/settings"
import { runCommand, SetupError } from "#platform/setupError"
import { stopOnSignal } from "#platform/shutdown"
import { createServer } from "./createServer"

async function prepare(settings: Settings) {
  await migrate(settings.DATABASE_URL)
  if (await withDatabase(settings.DATABASE_URL, readDemoMark)) {
    throw new SetupError("This database holds the demo shop and its test logins. Set DATABASE_URL to another.")
  }
  return createServer({ settings, mailer: createSmtpMailer(settings), paymentMethods: bankMethods, clock: systemClock })
}

await runCommand(async () => {
  const only = process.argv.slice(2).join(" ")
  if (!["", "api", "worker"].includes(only)) {
    throw new SetupError("Run `npm start` for API and worker, or `npm start api` or `npm start worker` for one.")
  }
  loadEnvFile()
  const settings = readSettings(process.env)
  const server = await onceDatabaseAnswers(settings.DATABASE_WAIT_SECONDS, () => prepare(settings))

  stopOnSignal(() => server.stop())
  if (only !== "api") await server.work()
  const url = only === "worker" ? undefined : await server.serve()
  server.context.log.info({ url, metricsUrl: server.metricsUrl }, "Zwirn is ready")
})
