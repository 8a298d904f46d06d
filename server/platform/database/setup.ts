import { setTimeout as pause } from "node:timers/promises"
import { fileURLToPath } from "node:url"
import { runner } from "node-pg-migrate"
import pg from "pg"
import { SetupError } from "../setupError"
import { withDatabase, type Queryable } from "./database"
import { hasSqlState, isOutage, NO_SUCH_DATABASE, NOT_PERMITTED } from "./faults"

const MIGRATIONS = fileURLToPath(new URL("../../migrations", import.meta.url))

function unreachable(url: string, error: unknown) {
  const { host, port, database } = new pg.Client(url)
  // A host with two addresses fails with an error for each, and no message of its own.
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error
  const cause = first instanceof Error ? first.message : String(first)
  const remedy = hasSqlState(error, NO_SUCH_DATABASE)
    ? "Create it with `npm run ops -- migrate`, or set DATABASE_URL to another."
    : "Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database."
  return new SetupError(`The database ${database} at ${host}:${port} can't be reached (${cause}). ${remedy}`, {
    cause: error,
  })
}

export async function checkDatabase(url: string) {
  const { encoding } = await withDatabase(url, (db) =>
    db.one<{ encoding: string }>("SELECT current_setting('server_encoding') AS encoding"),
  ).catch((error: unknown) => {
    throw unreachable(url, error)
  })
  if (encoding !== "UTF8") {
    throw new SetupError(`The database is encoded as ${encoding}. Set DATABASE_URL to one that was created as UTF8.`)
  }
}

/** Tries `start` again for some seconds while PostgreSQL is away, as it is when both come up together. */
export async function onceDatabaseAnswers<Result>(seconds: number, start: () => Promise<Result>) {
  const deadline = performance.now() + seconds * 1000
  for (;;) {
    try {
      return await start()
    } catch (error) {
      if (!isOutage(error instanceof SetupError ? error.cause : error) || performance.now() >= deadline) throw error
    }
    await pause(500)
  }
}

/** The address of another database on the same server. */
export const siblingDatabaseUrl = (url: string, name: string) => url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)

export const quotedDatabaseName = (url: string) => pg.escapeIdentifier(new pg.Client(url).database ?? "")

/** Runs a statement about the database at `url` from outside it. `statementFor` gets its quoted name. */
export async function administer(url: string, statementFor: (quotedName: string) => string) {
  const statement = statementFor(quotedDatabaseName(url))
  await withDatabase(siblingDatabaseUrl(url, "postgres"), (db) => db.run(statement)).catch((error: unknown) => {
    if (!hasSqlState(error, NOT_PERMITTED)) throw error
    throw new SetupError("The role in DATABASE_URL may not create databases: give it CREATEDB, or name another.")
  })
}

/** Tells whether the database had to be made. */
export async function createDatabaseIfMissing(url: string) {
  try {
    await checkDatabase(url)
    return false
  } catch (error) {
    if (!(error instanceof SetupError && hasSqlState(error.cause, NO_SUCH_DATABASE))) throw error
  }
  await administer(url, (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`)
  return true
}

/** Gives the names of the migrations that it ran. Processes that start together take turns. */
export async function migrate(url: string) {
  await checkDatabase(url)
  const applied = await withDatabase(url, async ({ pool }) => {
    // A connection of the runner's own would end the process if it broke.
    const dbClient = await pool.connect()
    return runner({
      dbClient,
      dir: MIGRATIONS,
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: () => undefined,
    }).finally(() => dbClient.release())
  })
  return applied.map((migration) => migration.name)
}

export const readDemoMark = (db: Queryable) => db.first<{ filled: boolean }>("SELECT filled FROM demo_mark")
