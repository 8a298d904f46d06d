import { SetupError } from "@zwirn/server/platform/setupError"
import { MailDev } from "maildev"

/** Catches all mail and shows it in a browser. It stays on loopback, since it holds sign-in codes. */
export async function startMailbox(ports: { smtp: number; web: number }) {
  const mailbox = new MailDev({ ...ports, ip: "127.0.0.1", webIp: "127.0.0.1", silent: true })
  await mailbox.start().catch((error: Error) => {
    throw new SetupError(`The mailbox can't listen (${error.message}). Free the port, or move all with --port-offset.`)
  })
  return { smtpUrl: `smtp://127.0.0.1:${ports.smtp}`, url: `http://localhost:${ports.web}`, stop: () => mailbox.stop() }
}
