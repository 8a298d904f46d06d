import { createReadStream } from "node:fs"
import { stat, writeFile } from "node:fs/promises"
import { join } from "node:path"
import {
  bankFileKinds,
  MAX_STATEMENT_BYTES,
  type BankFileKind,
  type StatementReport,
} from "@zwirn/contract/banking/banking"
import { formatAmount, formatMoney } from "@zwirn/contract/money"
import { Argument, Command, InvalidArgumentError } from "commander"
import { createBankFile, listBankFiles, readBankFile } from "#modules/banking/bankFiles"
import { statementTooLarge } from "#modules/banking/statements/faults"
import { importStatement } from "#modules/banking/statements/importStatement"
import { waitingBankWork } from "#modules/banking/waiting"
import { bankMethods } from "#modules/payments/bankMethods"
import { systemClock } from "#platform/clock"
import type { Context } from "#platform/context"
import { migrate } from "#platform/database/setup"
import { Refusal } from "#platform/http/refusal"
import { createSmtpMailer } from "#platform/mail/mailer"
import { readSettings } from "#platform/settings"
import { SetupError } from "#platform/setupError"
import { createServer } from "../createServer"
import { fromCaller } from "./terminal"

/** Bank work needs the server's settings, and queues mail for its worker. */
async function withShop(work: (context: Context) => Promise<void>) {
  // The running server has the port for metrics.
  const settings = readSettings({ ...process.env, METRICS_PORT: "", DATABASE_REPLICA_URL: "" })
  await migrate(settings.DATABASE_URL)
  const mailer = createSmtpMailer(settings)
  const server = await createServer({ settings, mailer, paymentMethods: bankMethods, clock: systemClock })
  try {
    await work(server.context)
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(error.message) : error
  } finally {
    await server.stop()
  }
}

const tally = ({ count, total }: { count: number; total: number }) => `${count} for ${formatMoney(total, "en")}`

async function saveFile(context: Context, fileId: number, folder: string) {
  const { name, bytes } = await readBankFile(context, null, fileId)
  const path = fromCaller(join(folder, name))
  await writeFile(path, bytes, { mode: 0o600 }).catch((error: Error) => {
    throw new SetupError(`The file can't be saved (${error.message}). Get it with \`bank fetch ${fileId} FOLDER\`.`)
  })
  console.log(path)
}

async function printWaiting({ db }: Context) {
  const { debits, refunds, unmatched, refundsWithoutAccount } = await waitingBankWork(db)
  console.error(`Waiting: debits ${tally(debits)}, refunds ${tally(refunds)}, unmatched entries ${unmatched}.`)
  const numbers = refundsWithoutAccount.map(({ number }) => number).sort()
  if (numbers.length > 0) console.error(`No IBAN to refund to: ${numbers.join(", ")}.`)
}

async function openStatementFile(path: string) {
  const found = await stat(path).catch(() => undefined)
  if (!found?.isFile()) throw new SetupError(`There is no file ${path}.`)
  if (found.size > MAX_STATEMENT_BYTES) throw statementTooLarge()
  return createReadStream(path)
}

const describeReport = ({ booked, repeated, unmatched }: StatementReport, dryRun = false) =>
  [
    `${dryRun ? "Would book" : "Booked"} ${booked}, known already ${repeated}, unmatched ${unmatched.length}.`,
    ...unmatched.map(({ bookedOn, amount, currency, cause, name, text }) =>
      [bookedOn, `${formatAmount(amount, "en")} ${currency}`, cause, name, text].join("\t"),
    ),
  ].join("\n")

function readFileId(typed: string) {
  if (!/^\d{1,15}$/.test(typed)) throw new InvalidArgumentError("Give the number that `bank status` lists first.")
  return Number(typed)
}

export const bankCommand = new Command("bank").description("exchange files with the retailer's bank")

bankCommand
  .command("status")
  .description("show what is waiting, and the latest files")
  .action(() =>
    withShop(async (context) => {
      await printWaiting(context)
      for (const file of (await listBankFiles(context.db)).items) {
        console.log([file.id, file.kind, file.messageId, tally(file)].join("\t"))
      }
    }),
  )

bankCommand
  .command("export")
  .description("put the waiting debits (pain.008) or refunds (pain.001) into a new file")
  .addArgument(new Argument("<kind>").choices(bankFileKinds))
  .argument("[folder]", "where to save it", ".")
  .action((kind: BankFileKind, folder: string) =>
    withShop(async (context) => {
      const file = await createBankFile(context, null, kind)
      console.error(file ? `File ${file.id} holds ${kind}: ${tally(file)}.` : `No ${kind} are waiting.`)
      if (file) await saveFile(context, file.id, folder)
      await printWaiting(context)
    }),
  )

bankCommand
  .command("fetch")
  .description("save an exported file again, which collects and pays nothing anew")
  .argument("<number>", "the file's number", readFileId)
  .argument("[folder]", "where to save it", ".")
  .action((fileId: number, folder: string) => withShop((context) => saveFile(context, fileId, folder)))

bankCommand
  .command("import")
  .description("book a statement (camt.053)")
  .argument("<file>")
  .option("--dry-run", "show what would be booked, and change nothing")
  .option("--json", "print the report as JSON")
  .action((file: string, { dryRun, json }: { dryRun?: boolean; json?: boolean }) =>
    withShop(async (context) => {
      const report = await importStatement(context, null, await openStatementFile(fromCaller(file)), dryRun)
      console.log(json ? JSON.stringify(report) : describeReport(report, dryRun))
    }),
  )
