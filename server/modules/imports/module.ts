import { pipeline } from "node:stream/promises"
import type { ImportingRole } from "@zwirn/contract/imports/import"
import { catalogueExportRoute, importRoutes } from "@zwirn/contract/imports/routes"
import { exportCatalogue } from "#modules/catalogue/import/exportCatalogue"
import { refreshStaleListings } from "#modules/catalogue/import/staleListings"
import type { Context } from "#platform/context"
import { withDatabase } from "#platform/database/database"
import { handle, type Call } from "#platform/http/endpoint"
import type { StreamedFile } from "#platform/http/files"
import { notFound } from "#platform/http/refusal"
import { work, workOnSchedule } from "#platform/jobs/worker"
import type { ServerModule } from "#platform/module"
import { listImports, readImport, type Visit } from "./records"
import { carryOut, runJob } from "./running"
import { applyImport, beginImport, checkImport, discardImport, receivePart } from "./steps"
import { stockFeedEndpoints } from "./stockFeeds"
import { countParts, readParts, type StoredFile } from "./storedFiles"
import { sweepImports } from "./sweeping"

const csvFile = (writeTo: StreamedFile["writeTo"]): StreamedFile => ({ mediaType: "text/csv", writeTo })

async function refusedRowsFile({ db }: Context, visit: Visit) {
  const { id, refusedCount } = await readImport(db, visit)
  const file: StoredFile = { importId: id, file: "refused" }
  const parts = refusedCount ? await countParts(db, file) : 0
  if (parts === 0) throw notFound()
  return csvFile((output) => pipeline(readParts(db, file, parts), output))
}

function consoleEndpoints(role: ImportingRole) {
  const routes = importRoutes[role]
  const visit = ({ input, viewer, audience }: Omit<Call<typeof routes.read>, "network">): Visit => ({
    importId: input.importId,
    role,
    actorId: viewer.id,
    language: audience.language,
  })

  return [
    handle(routes.list, ({ db }, { input }) => listImports(db, role, input)),
    handle(routes.read, ({ db }, call) => readImport(db, visit(call))),
    handle(routes.begin, (context, call) => beginImport(context, visit(call), call.input)),
    handle(routes.sendPart, (context, call) => receivePart(context, visit(call), call.input.number, call.input.part)),
    handle(routes.check, (context, call) => checkImport(context, visit(call), call.input.choices)),
    handle(routes.apply, (context, call) => applyImport(context, visit(call), call.input.version)),
    handle(routes.discard, (context, call) => discardImport(context, visit(call))),
    handle(routes.refusedRows, (context, call) => refusedRowsFile(context, visit(call))),
  ]
}

export const importsModule = (): ServerModule => ({
  endpoints: [
    ...consoleEndpoints("merchandiser"),
    ...consoleEndpoints("agent"),
    ...stockFeedEndpoints(),
    // A slow download must not hold one of the pool's connections.
    handle(catalogueExportRoute, ({ settings }) =>
      csvFile((output) => withDatabase(settings.DATABASE_URL, (db) => exportCatalogue(db, output))),
    ),
  ],
  workers: [
    { ...work(runJob, carryOut), isLong: true },
    workOnSchedule("sweep-imports", "*/5 * * * *", sweepImports),
    // For an import that was killed between its commit and its end.
    workOnSchedule("refresh-stale-listings", "* * * * *", ({ db }) => refreshStaleListings(db)),
  ],
})
