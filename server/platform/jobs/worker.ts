import type { PgBoss } from "pg-boss"
import type { Context } from "../context"
import type { Job } from "./queue"

export interface Worker {
  queue: string
  /** For work that comes round by itself, in Berlin time. */
  cron?: string
  /** For jobs that can take hours. They are fetched singly, so that none waits behind another of its batch. */
  isLong?: boolean
  run(context: Context, data: unknown): Promise<unknown>
}

export const work = <Data extends object>(
  job: Job<Data>,
  handler: (context: Context, data: Data) => Promise<unknown>,
): Worker => ({ queue: job.name, run: (context, data) => handler(context, job.data.parse(data)) })

export const workOnSchedule = (queue: string, cron: string, run: (context: Context) => Promise<unknown>): Worker => ({
  queue,
  cron,
  run,
})

// A job is tried for about two days, which outlasts a mail server's weekend. Scheduled work just waits for its next turn.
const QUEUED = { notify: true, retryLimit: 300, retryDelay: 2, retryBackoff: true, retryDelayMax: 600 }
const SCHEDULED = { policy: "stately", retryLimit: 0 }
const LIFETIME = { expireInSeconds: 900, heartbeatSeconds: 10, deleteAfterSeconds: 3600 }
// It is the missing heartbeat that tells of a dead worker.
const LONG = { expireInSeconds: 24 * 3600, heartbeatSeconds: 30 }

/** Dead workers are looked for often. Each look counts the jobs, so finished ones are cleared away early. */
export const SUPERVISION = { superviseIntervalSeconds: 5, monitorIntervalSeconds: 4, maintenanceIntervalSeconds: 600 }

export async function createQueues(boss: PgBoss, workers: Worker[]) {
  for (const { queue, cron, isLong } of workers) {
    await boss.createQueue(queue, { ...LIFETIME, ...(cron ? SCHEDULED : QUEUED), ...(isLong && LONG) })
  }
}

export async function startWorkers(boss: PgBoss, context: Context, workers: Worker[]) {
  for (const worker of workers) {
    const pace = worker.cron
      ? { pollingIntervalSeconds: 10 }
      : {
          localConcurrency: 2,
          notifyPollingIntervalSeconds: 2,
          batchSize: worker.isLong ? 1 : 10,
          burstWhenBatchFull: true,
        }

    await boss.work(worker.queue, { ...pace, heartbeatRefreshSeconds: 2, perJobResults: true }, async (jobs) => {
      const results = []
      for (const { id, data } of jobs) results.push({ id, status: await attempt(worker, context, data) })
      return results
    })
    if (worker.cron) await boss.schedule(worker.queue, worker.cron, null, { tz: "Europe/Berlin" })
  }
}

async function attempt(worker: Worker, context: Context, data: unknown) {
  try {
    await worker.run(context, data)
    return "completed" as const
  } catch (error) {
    context.log.error({ err: error, queue: worker.queue }, "A job failed")
    return "failed" as const
  }
}
