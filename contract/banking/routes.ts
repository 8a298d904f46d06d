import { z } from "zod"
import { id, queryFlag, queryInteger } from "../fields"
import { pageOf, serialCursor } from "../paging"
import { defineRoute, file, nothing, sentFile } from "../route"
import {
  bankEntry,
  bankFile,
  bankFileKinds,
  MAX_STATEMENT_BYTES,
  statementReport,
  unmatchedEntry,
  waitingBankWork,
} from "./banking"

const serial = queryInteger(Number.MAX_SAFE_INTEGER)
// A busy day's file has 20,000 entries.
const timeoutMilliseconds = 120_000

export const bankingRoutes = {
  waiting: defineRoute({
    method: "GET",
    path: "/staff/bank",
    access: "agent",
    input: nothing,
    output: waitingBankWork,
  }),
  // Newest first.
  files: defineRoute({
    method: "GET",
    path: "/staff/bank/files",
    access: "agent",
    input: z.object({ cursor: serialCursor }),
    output: pageOf(bankFile),
  }),
  // Puts what is waiting into a new file. Null if nothing is.
  createFile: defineRoute({
    method: "POST",
    path: "/staff/bank/files",
    access: "agent",
    input: z.object({ kind: z.enum(bankFileKinds) }),
    timeoutMilliseconds,
    output: z.object({ file: bankFile.nullable() }),
  }),
  fileSummary: defineRoute({
    method: "GET",
    path: "/staff/bank/files/:fileId/summary",
    access: "agent",
    input: z.object({ fileId: serial }),
    output: bankFile,
  }),
  // The same XML, however often it is fetched. Each time leaves an audit row.
  file: defineRoute({
    method: "GET",
    path: "/staff/bank/files/:fileId",
    access: "agent",
    input: z.object({ fileId: serial }),
    timeoutMilliseconds,
    output: file,
  }),
  importStatement: defineRoute({
    method: "POST",
    path: "/staff/bank/statements",
    access: "agent",
    // Strict, so that a misspelt `dryRun` doesn't book the file.
    input: z.strictObject({ file: sentFile, dryRun: queryFlag.default(false) }),
    fileField: "file",
    maxBodyBytes: MAX_STATEMENT_BYTES,
    timeoutMilliseconds,
    output: statementReport,
  }),
  // Oldest first.
  unmatched: defineRoute({
    method: "GET",
    path: "/staff/bank/unmatched",
    access: "agent",
    input: z.object({ cursor: serialCursor }),
    output: pageOf(unmatchedEntry),
  }),
  entry: defineRoute({
    method: "GET",
    path: "/staff/bank/unmatched/:entryId",
    access: "agent",
    input: z.object({ entryId: serial }),
    output: bankEntry,
  }),
  // Money that came in becomes the order's payment, and money that left its returned debit. Null sets the entry aside.
  assign: defineRoute({
    method: "POST",
    path: "/staff/bank/unmatched/:entryId",
    access: "agent",
    input: z.object({ entryId: serial, orderId: id.nullable() }),
    output: nothing,
  }),
}
