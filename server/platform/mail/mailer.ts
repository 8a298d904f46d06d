import { createTransport } from "nodemailer"
import { z } from "zod"
import type { Settings } from "../settings"

const attachment = z.object({ filename: z.string(), content: z.string(), encoding: z.literal("base64") })

export const mail = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
  attachments: z.array(attachment).optional(),
})
type Mail = z.infer<typeof mail>

export interface Mailer {
  send(mail: Mail): Promise<void>
  close(): void
}

export function createSmtpMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    connectionTimeout: 10_000,
    socketTimeout: 30_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  })
  const from = { name: "Zwirn", address: settings.RETAILER_EMAIL }

  return {
    async send({ to, ...content }) {
      // As an object, the address is never read as a list of several.
      await transport.sendMail({ ...content, from, to: { name: "", address: to } })
    },
    close: () => transport.close(),
  }
}
