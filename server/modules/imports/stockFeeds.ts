import { randomUUID } from "node:crypto"
import { stat } from "node:fs/promises"
import { stockFeedRoutes } from "@zwirn/contract/imports/routes"
import type { Partner } from "@zwirn/contract/route"
import pLimit from "p-limit"
import type { Observers } from "#modules/feeds/runImport"
import { importStock } from "#modules/stores/import/importStock"
import type { Context } from "#platform/context"
import { withDatabase } from "#platform/database/database"
import { handle, type Call } from "#platform/http/endpoint"
import { Refusal } from "#platform/http/refusal"
import { failed, reported } from "./outcomes"
import { insertImport, updateImport } from "./records"
import { keepRefusedRows } from "./refusedRows"
import { withTemporaryFile } from "./temporaryFile"

type FeedCall = Pick<Call<typeof stockFeedRoutes.till>, "input" | "audience">

async function importFeed(
  { db, clock, settings }: Context,
  source: Partner,
  { input, audience }: FeedCall,
  path: string,
) {
  const { dryRun, full, store } = input
  const { language } = audience
  const now = clock.now()
  const choices = { full, map: Object.fromEntries(input.map ?? []) }
  const only = source === "till" ? "stores" : "warehouse"
  const options = { ...choices, path, now, dryRun, language, only, store } as const
  // The pool's connections give up on a long statement.
  const run = (observers?: Observers) =>
    withDatabase(settings.DATABASE_URL, (own) => importStock(own, { ...options, ...observers }))
  if (dryRun) return run()

  // Until it has an outcome it counts as uploading, which no list shows.
  const id = randomUUID()
  await insertImport(db, { id, kind: "stock", source, language, fileName: store, size: (await stat(path)).size }, now)
  try {
    return await run({
      onColumns: (columns) => updateImport(db, id, { columns, choices }),
      onPlanned: (feed, { refused }) => keepRefusedRows(id, feed, refused),
      beforeCommit: (tx, report) => updateImport(tx, id, reported(report)),
    })
  } catch (error) {
    if (error instanceof Refusal) await updateImport(db, id, failed(error))
    throw error
  }
}

export function stockFeedEndpoints() {
  // Imports take turns anyway. Feeds that wait here hold no connection, however many stores send at once.
  const inTurn = pLimit(1)
  return Object.values(stockFeedRoutes).map((route) =>
    handle(route, (context, call) =>
      withTemporaryFile(call.input.file, (path) => inTurn(() => importFeed(context, route.access, call, path))),
    ),
  )
}
