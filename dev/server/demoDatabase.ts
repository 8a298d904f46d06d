import { withDatabase, type Queryable } from "@zwirn/server/platform/database/database"
import { createDatabaseIfMissing, migrate, readDemoMark } from "@zwirn/server/platform/database/setup"
import { SetupError } from "@zwirn/server/platform/setupError"
import { dropDatabase } from "./scratchDatabase"

// Migrating and starting a server leave rows of their own, which are nobody's data.
const DATA_TABLES = `
  SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema', 'pgboss') AND tablename <> 'migrations'`

async function stateOf(db: Queryable) {
  const tables = (await db.all<{ name: string }>(DATA_TABLES)).map(({ name }) => name)
  const mark = tables.includes("public.demo_mark") ? await readDemoMark(db) : undefined
  if (mark) return mark.filled ? "filled" : "half-filled"
  for (const table of tables) if (await db.first(`SELECT FROM ${table} LIMIT 1`)) return "foreign"
  return "empty"
}

/** Makes sure that the database is the demo's own and migrated. Tells whether it still has to be filled. */
export async function claimDemoDatabase(url: string) {
  await createDatabaseIfMissing(url)
  const state = await withDatabase(url, stateOf)
  if (state === "foreign") {
    throw new SetupError(
      "This database holds data, and test logins must not meet it. Set DATABASE_URL to an empty one.",
    )
  }
  if (state === "half-filled") {
    await dropDatabase(url)
    await createDatabaseIfMissing(url)
  }
  await migrate(url)
  await withDatabase(url, (db) => db.run("INSERT INTO demo_mark DEFAULT VALUES ON CONFLICT DO NOTHING"))
  return state !== "filled"
}

export const markDemoFilled = (db: Queryable) => db.run("UPDATE demo_mark SET filled = true")
