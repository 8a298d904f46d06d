import { once } from "node:events"
import { networkInterfaces } from "node:os"
import { runCommand, SetupError } from "@zwirn/server/platform/setupError"
import { stopOnSignal } from "@zwirn/server/platform/shutdown"
import { Command } from "commander"
import { toString as drawQrCode } from "qrcode"
import { DEMO_PASSWORD, demoLogins, unlinkedDemoCard } from "./demo/logins"
import { spawnExpo } from "./expo"
import { startMailbox } from "./server/mailbox"
import { startDevServer } from "./server/startDevServer"
import { serveTags } from "./tags/serveTags"

const options = new Command("npm run dev --")
  .description("Starts the demo shop: server, worker, mailbox and app.")
  .option("--phone [address]", "serve a phone in the same network too, which reaches this machine at that address")
  .option("--api <url>", "start only the app, for a server that is already running")
  .option("--port-offset <number>", "add this to every port", Number, 0)
  .parse()
  .opts<{ phone?: true | string; api?: string; portOffset: number }>()

const port = (usual: number) => usual + options.portOffset
const appPort = port(8081)

function hostName() {
  if (options.phone !== true) return options.phone ?? "127.0.0.1"
  const network = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)
  if (!network) throw new SetupError("This machine is in no network that a phone could share.")
  return network.address
}

async function startBackend(host: string) {
  const apiPort = process.env.PORT || String(port(3000))
  const mailbox = await startMailbox({ smtp: port(1025), web: port(1080) })
  const server = await startDevServer({
    HOST: options.phone ? "0.0.0.0" : "127.0.0.1",
    PORT: apiPort,
    SMTP_URL: mailbox.smtpUrl,
    ALLOWED_ORIGINS: ["localhost", "127.0.0.1", host].map((name) => `http://${name}:${appPort}`).join(),
  })
  const tags = await serveTags(server.context.db, port(1090))

  const apiUrl = `http://${host}:${apiPort}`
  const logins = Object.values(demoLogins).map(({ email }) => email)
  console.log(`
  Mailbox   ${mailbox.url}
  Tags      ${tags.url}  (swing tags to print or scan)
  Logins    ${logins.join(", ")}
  Password  ${DEMO_PASSWORD}
  Card      ${unlinkedDemoCard.cardNumber}, born ${unlinkedDemoCard.birthDate}  (for any account to link)`)
  return {
    apiUrl,
    async stop() {
      await tags.close()
      await server.stop()
      await mailbox.stop()
    },
  }
}

// Expo runs headless, so that it needs no network, and then shows no code for a phone.
async function printAddresses(host: string, apiUrl: string) {
  console.log(`  API       ${apiUrl}
  Shop      http://localhost:${appPort}  (the first load takes about a minute)`)
  const link = `exp://${host}:${appPort}`
  const forPhone = `  Phone     ${link}  (for Expo Go)\n\n${await drawQrCode(link, { type: "terminal", small: true })}`
  console.log(options.phone ? forPhone : "")
}

await runCommand(async () => {
  const host = hostName()
  const backend = options.api ? { apiUrl: options.api, stop: () => Promise.resolve() } : await startBackend(host)
  await printAddresses(host, backend.apiUrl)
  const expo = spawnExpo(["start", "--web", options.phone ? "--lan" : "--localhost", "--port", String(appPort)], {
    project: "dev/app",
    // Without a terminal nobody is there to look at a browser.
    env: {
      EXPO_PUBLIC_API_URL: backend.apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      ...(!process.stdout.isTTY && { BROWSER: "none" }),
    },
  })

  const finished = once(expo, "exit").then(() => backend.stop())
  stopOnSignal(() => {
    expo.kill()
    return finished
  })
  await finished
  process.exit(expo.exitCode ?? 0)
})
