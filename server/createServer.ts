import { PgBoss } from "pg-boss"
import { findViewer } from "#modules/accounts/sessions"
import type { Clock } from "#platform/clock"
import type { Context } from "#platform/context"
import { openDatabase } from "#platform/database/database"
import { openReplica } from "#platform/database/replica"
import { healthEndpoint } from "#platform/health"
import { createHttpApp } from "#platform/http/httpApp"
import { listen } from "#platform/http/listen"
import { createGate } from "#platform/http/overload"
import { counterSweeper } from "#platform/http/rateLimits"
import { createJobQueue } from "#platform/jobs/queue"
import { createQueues, startWorkers, SUPERVISION } from "#platform/jobs/worker"
import { createLog, type Log } from "#platform/log"
import type { Mailer } from "#platform/mail/mailer"
import { mailWorker } from "#platform/mail/outbox"
import { offerMetrics } from "#platform/metrics"
import { createSecrets } from "#platform/secrets"
import { shopModules, type ModuleParts } from "./shopModules"

/** What an entry point hands in: the real things in production, and stand-ins in development and tests. */
export interface ServerParts extends ModuleParts {
  mailer: Mailer
  clock: Clock
  log?: Log
}

/** Builds the server on a migrated database. It takes no calls or jobs until `serve` or `work` is called. */
export async function createServer({
  settings,
  mailer,
  clock,
  log = createLog(settings.LOG_LEVEL),
  ...parts
}: ServerParts) {
  const db = openDatabase(settings.DATABASE_URL, {
    size: settings.DATABASE_POOL_SIZE,
    onLostConnection: (error) => log.warn({ err: error }, "A database connection was lost"),
  })
  const boss = new PgBoss({ connectionString: settings.DATABASE_URL, max: 3, useListenNotify: true, ...SUPERVISION })
  boss.on("error", (error) => log.error({ err: error }, "The job queue failed"))

  const modules = shopModules({ settings, ...parts })
  const endpoints = [healthEndpoint, ...modules.flatMap((module) => module.endpoints ?? [])]
  const workers = [mailWorker(mailer), counterSweeper, ...modules.flatMap((module) => module.workers ?? [])]

  try {
    await boss.start()
    await createQueues(boss, workers)
  } catch (error) {
    await boss.stop({ graceful: false })
    throw error
  }

  const { DATABASE_REPLICA_URL: replicaUrl, METRICS_HOST, METRICS_PORT } = settings
  const replica = replicaUrl ? openReplica(replicaUrl, settings.DATABASE_POOL_SIZE, db, log) : undefined
  const [jobs, secrets] = [createJobQueue(boss), createSecrets(settings.APP_SECRET)]
  const context: Context = { settings, db, replica: replica?.db ?? db, jobs, clock, secrets, log }

  const gate = createGate(settings.CALLS_AT_ONCE)
  const metrics =
    METRICS_PORT === undefined ? undefined : await offerMetrics(METRICS_HOST, METRICS_PORT, { db, replica, boss, gate })

  let listener: Awaited<ReturnType<typeof listen>> | undefined
  return {
    context,
    metricsUrl: metrics?.url,

    /** Starts answering calls, and gives the address. */
    async serve() {
      const app = createHttpApp(context, endpoints, { findViewer, gate, timeCalls: metrics?.timeCalls })
      listener = await listen(app, settings.HOST, settings.PORT)
      return listener.url
    },

    work: () => startWorkers(boss, context, workers),

    /** Lets running calls and jobs finish, then lets go of everything. */
    async stop() {
      await listener?.close()
      await boss.stop({ graceful: true, timeout: 15_000 })
      mailer.close()
      await Promise.all([metrics?.close(), replica?.close(), db.close()])
    },
  }
}

export type Server = Awaited<ReturnType<typeof createServer>>
