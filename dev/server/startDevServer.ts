import { createServer } from "@zwirn/server/createServer"
import { bankMethods } from "@zwirn/server/modules/payments/bankMethods"
import { systemClock } from "@zwirn/server/platform/clock"
import { createSmtpMailer } from "@zwirn/server/platform/mail/mailer"
import { fillDemoShop } from "../demo/fillDemoShop"
import { claimDemoDatabase, markDemoFilled } from "./demoDatabase"
import { devSettings } from "./devSettings"
import { startPretendWarehouse } from "./pretendWarehouse"
import { createTestCard } from "./testCard"

function printSteps() {
  let last = ""
  return (step: string) => {
    if (step !== last) console.log(`  ${(last = step)}`)
  }
}

/** The server's dev entry: the real server and worker on the demo shop, with stand-ins handed in. */
export async function startDevServer(environment: Record<string, string>) {
  const settings = devSettings(environment)
  const needsFilling = await claimDemoDatabase(settings.DATABASE_URL)
  const server = await createServer({
    settings,
    mailer: createSmtpMailer(settings),
    paymentMethods: [...bankMethods, createTestCard({ lateSeconds: 20 })],
    clock: systemClock,
  })

  if (needsFilling) {
    console.log("Filling the demo shop. This happens once.")
    await fillDemoShop(server.context, "full", printSteps())
    await markDemoFilled(server.context.db)
  }
  await server.work()
  startPretendWarehouse(server.context)
  await server.serve()
  return server
}
