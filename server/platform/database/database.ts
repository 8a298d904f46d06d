import { createHash } from "node:crypto"
import pg from "pg"
import { createPatience } from "./busy"

export type Statement = string | { name: string; text: string }

/** Has each connection plan a statement once. For frequent statements whose best plan is the same for all values. */
export const prepared = (text: string): Statement => ({ name: createHash("sha1").update(text).digest("hex"), text })

export interface Queryable {
  all<Row extends object>(statement: Statement, values?: unknown[]): Promise<Row[]>
  first<Row extends object>(statement: Statement, values?: unknown[]): Promise<Row | undefined>
  /** For a statement that always gives a row. */
  one<Row extends object>(statement: Statement, values?: unknown[]): Promise<Row>
  /** Gives the number of rows that were touched. */
  run(statement: Statement, values?: unknown[]): Promise<number>
}

export interface Transaction extends Queryable {
  /** For libraries that take part in the transaction, such as COPY streams. */
  client: pg.PoolClient
}

export interface Database extends Queryable {
  pool: pg.Pool
  /**
   * Commits when `work` returns and rolls back when it throws; after a `Busy`, it runs `work` again. Inside, use only
   * `tx`, or the pool can run dry.
   */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>
  close(): Promise<void>
}

const types = new pg.TypeOverrides()
// Counts and sums stay far below 2^53, and a day has no zone to be shifted by.
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.DATE, String)

function queryable(client: pg.Pool | pg.PoolClient): Queryable {
  const query = <Row extends object>(statement: Statement, values?: unknown[]) =>
    client.query<Row>(typeof statement === "string" ? { text: statement, values } : { ...statement, values })

  return {
    all: async <Row extends object>(statement: Statement, values?: unknown[]) =>
      (await query<Row>(statement, values)).rows,
    first: async <Row extends object>(statement: Statement, values?: unknown[]) =>
      (await query<Row>(statement, values)).rows[0],
    async one<Row extends object>(statement: Statement, values?: unknown[]) {
      const [row] = (await query<Row>(statement, values)).rows
      if (!row) throw new Error("The statement gave no row")
      return row
    },
    run: async (statement, values) => (await query(statement, values)).rowCount ?? 0,
  }
}

async function transact<Result>(pool: pg.Pool, work: (tx: Transaction) => Promise<Result>) {
  const client = await pool.connect()
  let broken = false
  try {
    await client.query("BEGIN")
    const result = await work({ ...queryable(client), client })
    await client.query("COMMIT")
    return result
  } catch (error) {
    await client.query("ROLLBACK").catch(() => (broken = true))
    throw error
  } finally {
    client.release(broken)
  }
}

const SESSION_SETTINGS = [
  // Compiling a query takes longer than any of ours runs.
  "jit=off",
  // The defaults are for spinning disks and small machines: lists would be sorted in place of read from their index,
  // and a department's counts would go through files.
  "random_page_cost=1.1",
  "work_mem=16MB",
  // A machine that dies in a transaction would otherwise keep its locks for two hours.
  "tcp_keepalives_idle=15",
  "tcp_keepalives_interval=5",
  "tcp_keepalives_count=3",
]

interface PoolOptions {
  size?: number
  /** For getting a connection, and again for each statement. Without it, a statement may take any time. */
  timeoutMilliseconds?: number
  onLostConnection?: (error: Error) => void
}

export function openDatabase(
  url: string,
  { size = 10, timeoutMilliseconds, onLostConnection }: PoolOptions = {},
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: timeoutMilliseconds ?? 10_000,
    query_timeout: timeoutMilliseconds,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15_000,
    idleTimeoutMillis: 60_000,
    application_name: "zwirn",
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
    types,
  })
  // Without listeners, a connection that breaks would end the process. A running query fails by itself.
  pool.on("connect", (client) => client.on("error", (error) => onLostConnection?.(error)))
  pool.on("error", () => undefined)

  const patiently = createPatience()
  return {
    ...queryable(pool),
    pool,
    close: () => pool.end(),
    transaction: (work) => patiently(() => transact(pool, work)),
  }
}

/** Opens a database for one piece of work. */
export async function withDatabase<Result>(url: string, work: (db: Database) => Promise<Result>) {
  const db = openDatabase(url)
  try {
    return await work(db)
  } finally {
    await db.close()
  }
}
