import { setTimeout as pause } from "node:timers/promises"
import type { Log } from "../log"
import { openDatabase, type Database, type Queryable } from "./database"

const CHECK_MILLISECONDS = 2_000
// Leaves the primary time to answer before the app gives up.
const PATIENCE_MILLISECONDS = 4_000

const positionOf = async (primary: Queryable) =>
  (await primary.one<{ position: string }>("SELECT pg_current_wal_flush_lsn() AS position")).position

// A server that is no replica has replayed nothing.
const hasReplayed = async (replica: Queryable, position: string) =>
  (await replica.run("SELECT WHERE pg_is_in_recovery() AND pg_last_wal_replay_lsn() >= $1", [position])) > 0

/** A streaming replica, which is used for as long as it answers and has all that the primary had one check earlier. */
export function openReplica(url: string, size: number, primary: Database, log: Log) {
  const replica = openDatabase(url, { size, timeoutMilliseconds: PATIENCE_MILLISECONDS })
  // A connection of its own, so that a busy replica is not taken for an absent one.
  const checker = openDatabase(url, { size: 1, timeoutMilliseconds: PATIENCE_MILLISECONDS })
  let isInUse: boolean | undefined
  let isOpen = true

  async function keepChecking() {
    let earlier: string | undefined
    while (isOpen) {
      const position = await positionOf(primary).catch(() => earlier)
      const wanted = earlier ?? position
      let fault: unknown
      const isCurrent = wanted && (await hasReplayed(checker, wanted).catch((error: unknown) => void (fault = error)))
      if (isCurrent && !isInUse) log.info("Catalogue reads go to the replica")
      if (!isCurrent && isInUse !== false) log.warn({ err: fault }, "The replica is away or behind")
      isInUse = Boolean(isCurrent)
      earlier = position
      await pause(CHECK_MILLISECONDS, undefined, { ref: false })
    }
  }
  void keepChecking()

  // A replica also cancels a read that is in the way of what it has to replay.
  const read = <Result>(from: (db: Queryable) => Promise<Result>) =>
    isInUse ? from(replica).catch(() => from(primary)) : from(primary)

  const db: Database = {
    ...primary,
    all: (statement, values) => read((source) => source.all(statement, values)),
    first: (statement, values) => read((source) => source.first(statement, values)),
    one: (statement, values) => read((source) => source.one(statement, values)),
  }

  return {
    db,
    isInUse: () => isInUse === true,
    async close() {
      isOpen = false
      await Promise.all([replica.close(), checker.close()])
    },
  }
}

export type Replica = ReturnType<typeof openReplica>
