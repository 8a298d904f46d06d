import type { Clock } from "./clock"
import type { Database } from "./database/database"
import type { JobQueue } from "./jobs/queue"
import type { Log } from "./log"
import type { Secrets } from "./secrets"
import type { Settings } from "./settings"

/** What every route and job is given. */
export interface Context {
  settings: Settings
  db: Database
  /** For reads that may be a few seconds old. It is `db` itself unless the settings name a replica. */
  replica: Database
  jobs: JobQueue
  clock: Clock
  secrets: Secrets
  log: Log
}
