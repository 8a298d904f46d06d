import { randomBytes } from "node:crypto"
import { withDatabase } from "@zwirn/server/platform/database/database"
import {
  administer,
  createDatabaseIfMissing,
  migrate,
  quotedDatabaseName,
  siblingDatabaseUrl,
} from "@zwirn/server/platform/database/setup"
import { devDatabaseUrl } from "./devSettings"

const END_OWN_CONNECTIONS =
  "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = (parse_ident($1))[1] AND usename = current_user"

/** WITH (FORCE) would fail whenever autovacuum is at work there, which a plain role may not end. */
export async function dropDatabase(url: string) {
  await withDatabase(siblingDatabaseUrl(url, "postgres"), (db) =>
    db.run(END_OWN_CONNECTIONS, [quotedDatabaseName(url)]),
  )
  await administer(url, (name) => `DROP DATABASE IF EXISTS ${name}`)
}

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
