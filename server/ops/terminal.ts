import { resolve } from "node:path"
import { withDatabase, type Database } from "#platform/database/database"
import { migrate } from "#platform/database/setup"
import { readDatabaseUrl } from "#platform/settings"

/** npm runs a script in the project's root, and tells it in INIT_CWD where it was called. */
export const fromCaller = (file: string) => resolve(process.env.INIT_CWD ?? "", file)

/** Works on the database at DATABASE_URL, brought up to date. */
export async function withShopDatabase<Result>(work: (db: Database) => Promise<Result>) {
  const url = readDatabaseUrl(process.env)
  await migrate(url)
  return withDatabase(url, work)
}
