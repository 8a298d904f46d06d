import { randomBytes } from "node:crypto"
import {
  administer,
  createDatabaseIfMissing,
  migrate,
  quotedDatabaseName,
  siblingDatabaseUrl,
} from "@zwirn/server/platform/database/setup"
import { devDatabaseUrl } from "./devSettings"

export const dropDatabase = (url: string) => administer(url, (name) => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)

/** The address of a database that doesn't exist yet, at the server of DATABASE_URL. */
export const scratchDatabaseUrl = () =>
  siblingDatabaseUrl(devDatabaseUrl, `zwirn_scratch_${randomBytes(6).toString("hex")}`)

/** A database for one test file or benchmark: a copy of another scratch database, or else empty and migrated. */
export async function createScratchDatabase(copyOf?: string) {
  const url = scratchDatabaseUrl()
  if (copyOf) {
    await administer(url, (name) => `CREATE DATABASE ${name} TEMPLATE ${quotedDatabaseName(copyOf)}`)
  } else {
    await createDatabaseIfMissing(url)
    await migrate(url)
  }
  return { url, drop: () => dropDatabase(url) }
}
