import type { ConnectionOptions, PgBoss } from "pg-boss"
import type { z } from "zod"
import { prepared, type Transaction } from "../database/database"

/** A kind of job. A lower module declares one to tell a higher module, which works it, without importing that. */
export interface Job<Data extends object = object> {
  name: string
  /** Checked when the job is worked, since an earlier release may have queued it. */
  data: z.ZodType<Data>
}

export const defineJob = <Data extends object>(name: string, data: z.ZodType<Data>): Job<Data> => ({ name, data })

export interface JobQueue {
  /**
   * The job exists only if the transaction commits. It may run more than once, so its work must bear repeating. A list
   * makes a job of each entry. An urgent job goes before those that are waiting.
   */
  enqueue<Data extends object>(
    tx: Transaction,
    job: Job<Data>,
    data: NoInfer<Data | Data[]>,
    options?: { isUrgent?: boolean },
  ): Promise<void>
  /** Removes the jobs whose data has these members, whether they are waiting or done. */
  discard<Data extends object>(tx: Transaction, job: Job<Data>, having: Partial<Data>): Promise<void>
}

// The queue's statements take longer to plan than to run.
const within = (tx: Transaction): ConnectionOptions => ({
  db: { executeSql: async (text, values) => ({ rows: await tx.all(prepared(text), values) }) },
})

export const createJobQueue = (boss: PgBoss): JobQueue => ({
  async enqueue(tx, job, data, { isUrgent } = {}) {
    const jobs = (Array.isArray(data) ? data : [data]).map((one: object) => ({ data: one, priority: isUrgent ? 1 : 0 }))
    if (jobs.length > 0) await boss.insert(job.name, jobs, within(tx))
  },

  async discard(tx, job, having) {
    // The queue finds a page of jobs at a time.
    for (;;) {
      const found = await boss.findJobs(job.name, { where: { data: having }, ...within(tx) })
      const ids = found.map(({ id }) => id)
      if (ids.length === 0) return
      await boss.deleteJob(job.name, ids, within(tx))
    }
  },
})
