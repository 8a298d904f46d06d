import { z } from "zod"
import { count, id, line, queryFlag, queryInteger, queryList } from "../fields"
import { pageOf, serialCursor } from "../paging"
import { defineRoute, file, nothing, sentFile } from "../route"
import { columnMapping } from "./columnMapping"
import {
  choices,
  importRecord,
  importSummary,
  kindsOf,
  MAX_UPLOAD_BYTES,
  PART_BYTES,
  type ImportingRole,
} from "./import"
import { importReport } from "./report"

const download = { method: "GET", output: file, timeoutMilliseconds: 10 * 60_000 } as const

const ofImport = z.object({ importId: id })

function routesFor(access: ImportingRole, path: string) {
  const one = `${path}/:importId`
  const step = { method: "POST", access, output: importRecord } as const
  return {
    /** Newest first. `fromSystems` gives the feeds of store and warehouse systems in place of the console's. */
    list: defineRoute({
      method: "GET",
      path,
      access,
      input: z.object({ fromSystems: queryFlag.default(false), cursor: serialCursor }),
      output: pageOf(importSummary),
    }),
    read: defineRoute({ ...step, method: "GET", path: one, input: ofImport }),
    /** The caller names the import, so that this and each part can be sent again. */
    begin: defineRoute({
      ...step,
      method: "PUT",
      path: one,
      input: ofImport.extend({ kind: z.enum(kindsOf[access]), fileName: line(255), size: count }),
    }),
    /** Parts count from 0, and all but the last have `PART_BYTES`. */
    sendPart: defineRoute({
      method: "PUT",
      path: `${one}/parts/:number`,
      access,
      input: ofImport.extend({ number: queryInteger(MAX_UPLOAD_BYTES / PART_BYTES), part: sentFile }),
      fileField: "part",
      maxBodyBytes: PART_BYTES,
      output: nothing,
    }),
    /** Starts a dry run. */
    check: defineRoute({ ...step, path: `${one}/check`, input: ofImport.extend({ choices }), status: 202 }),
    apply: defineRoute({ ...step, path: `${one}/apply`, input: ofImport.extend({ version: count }), status: 202 }),
    discard: defineRoute({ ...step, method: "DELETE", path: one, input: ofImport }),
    refusedRows: defineRoute({ ...download, path: `${one}/refused-rows`, access, input: ofImport }),
  }
}

export const importRoutes = {
  merchandiser: routesFor("merchandiser", "/staff/imports"),
  agent: routesFor("agent", "/staff/card-imports"),
}

export const catalogueExportRoute = defineRoute({
  ...download,
  path: "/staff/catalogue-export",
  access: "merchandiser",
  input: nothing,
})

// Strict, so that a misspelt `dryRun` doesn't apply the file.
const feed = z.strictObject({
  file: sentFile,
  dryRun: queryFlag.default(false),
  full: queryFlag.default(false),
  map: queryList(columnMapping).optional(),
})
const feedRoute = { method: "POST", fileField: "file", maxBodyBytes: 256 * 1024 ** 2, output: importReport } as const

export const stockFeedRoutes = {
  warehouse: defineRoute({ ...feedRoute, path: "/warehouse/stock", access: "warehouse", input: feed }),
  /** `store` is for a file without a store column. */
  till: defineRoute({
    ...feedRoute,
    path: "/till/stock",
    access: "till",
    input: feed.extend({ store: line(100).optional() }),
  }),
}
