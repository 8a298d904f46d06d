import { bankMethods } from "#modules/payments/bankMethods"
import { systemClock } from "#platform/clock"
import { withDatabase } from "#platform/database/database"
import { migrate, readDemoMark } from "#platform/database/setup"
import { loadEnvFile } from "#platform/envFile"
import { createSmtpMailer } from "#platform/mail/mailer"
import { readSettings } from "#platform/settings"
import { runCommand, SetupError } from "#platform/setupError"
import { stopOnSignal } from "#platform/shutdown"
import { createServer } from "./createServer"

await runCommand(async () => {
  loadEnvFile()
  const settings = readSettings(process.env)
  await migrate(settings.DATABASE_URL)
  if (await withDatabase(settings.DATABASE_URL, readDemoMark)) {
    throw new SetupError("This database holds the demo shop and its test logins. Set DATABASE_URL to another.")
  }

  const server = await createServer({
    settings,
    mailer: createSmtpMailer(settings),
    paymentMethods: bankMethods,
    clock: systemClock,
  })
  stopOnSignal(() => server.stop())
  await server.work()
  server.context.log.info({ url: await server.serve() }, "Zwirn is ready")
})
