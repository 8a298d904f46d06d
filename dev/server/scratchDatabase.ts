import { randomBytes } from "node:crypto"
import { administer, createDatabaseIfMissing, migrate, siblingDatabaseUrl } from "@zwirn/server/platform/database/setup"
import { devDatabaseUrl } from "./devSettings"

export const dropDatabase = (url: string) => administer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)

/** The address of a database that doesn't exist yet, at the server of DATABASE_URL. */
export const scratchDatabaseUrl = () =>
  siblingDatabaseUrl(devDatabaseUrl, `zwirn_scratch_${randomBytes(6).toString("hex")}`)

/** An empty, migrated database for one test file or benchmark. */
export async function createScratchDatabase() {
  const url = scratchDatabaseUrl()
  await createDatabaseIfMissing(url)
  await migrate(url)
  return { url, drop: () => dropDatabase(url) }
}
