import { email, personName, type Role } from "@zwirn/contract/accounts/user"
import { messagesIn } from "@zwirn/contract/fieldMessages"
import { Argument, Command, InvalidArgumentError } from "commander"
import type { z } from "zod"
import { changeRole, insertUserWithoutPassword, listStaff } from "#modules/accounts/staffAccounts"
import { findUserByEmail } from "#modules/accounts/users"
import { recordAudit } from "#modules/audit/auditTrail"
import { systemClock } from "#platform/clock"
import type { Transaction } from "#platform/database/database"
import { SetupError } from "#platform/setupError"
import { withShopDatabase } from "./terminal"

interface Names {
  firstName?: string
  lastName?: string
}

const checkedBy = (schema: z.ZodType<string>) => (typed: string) => {
  const result = schema.safeParse(typed, messagesIn("en"))
  if (!result.success) throw new InvalidArgumentError(result.error.issues[0]?.message ?? "")
  return result.data
}

/** Prints what `work` says, once it is committed. */
async function report(work: (tx: Transaction) => Promise<string>) {
  console.log(await withShopDatabase((db) => db.transaction(work)))
}

const auditRole = (tx: Transaction, id: string, role: Role) =>
  recordAudit(tx, {
    actorId: null,
    subject: { kind: "user", id },
    action: "role_set",
    details: { role },
    at: systemClock.now(),
  })

async function addStaff(tx: Transaction, role: Role, address: string, { firstName, lastName }: Names) {
  const person = firstName && lastName && { email: address, firstName, lastName, role, language: "de" as const }
  const created = person && (await insertUserWithoutPassword(tx, person, systemClock.now()))
  if (created) {
    await auditRole(tx, created.id, role)
    return `Made the ${role} account ${address}. Its owner now chooses a password in the app, with "Forgot your password?".`
  }

  const user = await findUserByEmail(tx, address)
  if (!user) throw new SetupError(`${address} has no account. Give --first-name and --last-name to make one.`)
  if (user.deletionRequestedAt)
    throw new SetupError(`${address} is waiting to be deleted. Its owner can withdraw that.`)
  if (user.role === role) return `${address} already has the role ${role}.`
  await changeRole(tx, user.id, role)
  await auditRole(tx, user.id, role)
  return `The existing account ${address} now has the role ${role}. It keeps its name and password, and is signed out.`
}

async function revokeStaff(tx: Transaction, address: string) {
  const user = await findUserByEmail(tx, address)
  if (!user || user.role === "customer") throw new SetupError(`${address} is not a staff account.`)
  await changeRole(tx, user.id, "customer")
  await auditRole(tx, user.id, "customer")
  return `${address} is now a customer's account, and is signed out.`
}

async function describeStaff(tx: Transaction) {
  const rows = (await listStaff(tx)).map((member) => [member.email, member.role, member.name].join("\t"))
  return rows.join("\n") || "There are no staff accounts."
}

export const staffCommand = new Command("staff").description("make, list and revoke staff accounts")

staffCommand
  .command("add")
  .description("give a role to an address; a new account's owner chooses the password by a mailed code")
  .addArgument(new Argument("<role>").choices(["agent", "merchandiser"]))
  .argument("<email>", "the person's own address", checkedBy(email))
  .option("--first-name <name>", "for a new account", checkedBy(personName))
  .option("--last-name <name>", "for a new account", checkedBy(personName))
  .action((role: Role, address: string, names: Names) => report((tx) => addStaff(tx, role, address, names)))

staffCommand
  .command("revoke")
  .description("take the role away, and sign the account out")
  .argument("<email>", "the account's address", checkedBy(email))
  .action((address: string) => report((tx) => revokeStaff(tx, address)))

staffCommand
  .command("list")
  .description("print each staff account's address, role and name")
  .action(() => report(describeStaff))
