import express, { type RequestHandler } from "express"
import type { PgBoss } from "pg-boss"
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client"
import type { Database } from "./database/database"
import type { Replica } from "./database/replica"
import { listen } from "./http/listen"
import type { Gate } from "./http/overload"

interface Watched {
  db: Database
  replica?: Replica
  boss: PgBoss
  gate: Gate
}

/** Offers this process's figures in Prometheus's text format, on a port that the public's proxy doesn't know. */
export async function offerMetrics(host: string, port: number, { db, replica, boss, gate }: Watched) {
  const register = new Registry()
  collectDefaultMetrics({ register })
  const named = (name: string, help: string, ...labelNames: string[]) => ({
    name: `zwirn_${name}`,
    help,
    labelNames,
    registers: [register],
  })

  const calls = new Histogram(named("call_seconds", "The time to answer a call", "method", "route", "status"))
  const underWay = new Gauge(named("calls_under_way", "Calls that count towards CALLS_AT_ONCE"))
  const connections = new Gauge(named("database_connections", "The pool's connections to the primary", "state"))
  const waiting = new Gauge(named("database_waiting", "Statements that wait for a connection"))
  const replicaInUse = new Gauge(named("replica_in_use", "1 while catalogue reads go to the replica"))
  const jobs = new Gauge(named("jobs", "The jobs of all processes", "queue", "state"))

  async function takeReadings() {
    underWay.set(gate.underWay())
    connections.set({ state: "busy" }, db.pool.totalCount - db.pool.idleCount)
    connections.set({ state: "idle" }, db.pool.idleCount)
    waiting.set(db.pool.waitingCount)
    replicaInUse.set(replica?.isInUse() ? 1 : 0)

    // The other figures matter most while the database is away.
    const queues = await boss.getQueues().catch(() => [])
    jobs.reset()
    for (const { name: queue, queuedCount, activeCount, failedCount } of queues) {
      jobs.set({ queue, state: "waiting" }, queuedCount)
      jobs.set({ queue, state: "running" }, activeCount)
      jobs.set({ queue, state: "failed" }, failedCount)
    }
  }

  const timeCalls: RequestHandler = (request, response, next) => {
    const stop = calls.startTimer()
    response.once("finish", () => {
      // The declared path, since the called one holds ids.
      const route = (request.route as { path: string } | undefined)?.path ?? "none"
      stop({ method: request.method, route, status: response.statusCode })
    })
    next()
  }

  const app = express().get("/metrics", async (_request, response) => {
    await takeReadings()
    response.type(register.contentType).send(await register.metrics())
  })

  return { timeCalls, ...(await listen(app, host, port, "METRICS_HOST and METRICS_PORT")) }
}
