import type { Language } from "@zwirn/contract/language"
import { z } from "zod"
import type { Context } from "../context"
import type { Transaction } from "../database/database"
import { defineJob } from "../jobs/queue"
import { work } from "../jobs/worker"
import { renderLetter, type Letter } from "./letter"
import { mail, type Mailer } from "./mailer"

export interface Recipient {
  /** Their account, by which mail to an earlier address of theirs is found again. */
  id?: string
  email: string
  language: Language
}

/** How the address of an erased account ends. RFC 2606 reserves this domain, and no mail is sent there. */
export const NOBODY = "@erased.invalid"

// A waiting mail may hold a sign-in code, so it is sealed. The recipient's fingerprint lets it be found again.
const sendMail = defineJob(
  "send-mail",
  z.object({ recipient: z.string(), userId: z.string().optional(), sealed: z.string() }),
)

/** The mail goes out once the transaction has committed, and is tried again while the mail server is away. */
export async function queueMail(context: Context, tx: Transaction, recipient: Recipient, letter: Letter) {
  if (recipient.email.endsWith(NOBODY)) return
  const content = { to: recipient.email, ...renderLetter(letter, recipient.language, context.settings) }
  const envelope = {
    recipient: context.secrets.fingerprint(recipient.email),
    userId: recipient.id,
    sealed: context.secrets.seal(JSON.stringify(content)),
  }
  // A code would expire behind a sale's confirmations.
  await context.jobs.enqueue(tx, sendMail, envelope, { isUrgent: letter.blocks.some((block) => "code" in block) })
}

/** Takes a person's mail out of the queue, whether it is waiting or has been sent. */
export async function discardMail({ jobs, secrets }: Context, tx: Transaction, { id, email }: Required<Recipient>) {
  await jobs.discard(tx, sendMail, { userId: id })
  await jobs.discard(tx, sendMail, { recipient: secrets.fingerprint(email) })
}

// Only these statuses (RFC 3463) say that the address is no good. A bare 550 may as well mean a wrong SMTP_URL.
const unknownMailbox = z.object({
  command: z.literal("RCPT TO"),
  response: z.string().regex(/^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/),
})

export const mailWorker = (mailer: Mailer) =>
  work(sendMail, async ({ secrets, log }, { sealed }) => {
    try {
      await mailer.send(mail.parse(JSON.parse(secrets.unseal(sealed))))
    } catch (error) {
      if (!unknownMailbox.safeParse(error).success) throw error
      log.warn({ err: error }, "The mail server refused a recipient")
    }
  })
