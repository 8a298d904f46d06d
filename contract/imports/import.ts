import { z } from "zod"
import { department } from "../catalogue/department"
import { count, id, instant } from "../fields"
import { importReport, progress, sampledColumn } from "./report"

export const MAX_UPLOAD_MEGABYTES = 1024
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 ** 2

/** The app sends a file in parts of this size, so that each call is short and a lost one costs little. */
export const PART_BYTES = 1024 ** 2

/** The kinds of file that each role may import, and see the imports of. */
export const kindsOf = { merchandiser: ["catalogue", "stock", "stores"], agent: ["cards"] } as const
export type ImportingRole = keyof typeof kindsOf

export const choices = z.object({
  /** Columns mapped by hand: from header to field, or to "" for a column to pass over. */
  map: z.record(z.string().max(200), z.string().max(50)),
  /** For the products of a catalogue that name none. */
  department: department.optional(),
  /** The file names all that there is, so what it leaves out goes. */
  full: z.boolean(),
})
export type Choices = z.infer<typeof choices>

export const importSummary = z.object({
  id,
  kind: z.enum([...kindsOf.merchandiser, ...kindsOf.agent]),
  /** `checked` has a dry run to show, `applied` a report and `failed` a fault. */
  status: z.enum(["uploading", "checking", "checked", "applying", "applied", "failed", "discarded"]),
  source: z.enum(["console", "warehouse", "till"]),
  fileName: z.string().nullable(),
  /** The staff member who ran it last. Empty once the account has been erased. */
  actor: z.string().nullable(),
  updatedAt: instant,
  accepted: count.nullable(),
  refusedCount: count.nullable(),
})
export type ImportSummary = z.infer<typeof importSummary>

export const importRecord = importSummary.extend({
  size: count,
  /** Counts the dry runs. Applying names the one that was seen. */
  version: count,
  /** Whether it can still be run. */
  hasFile: z.boolean(),
  choices,
  columns: z.array(sampledColumn),
  progress: progress.nullable(),
  /** It lists only the first of the refused rows. */
  report: importReport.omit({ columns: true }).nullable(),
  /** Why the file was refused as a whole. Each entry of `needs` lists fields, one of which must get a column. */
  fault: z.object({ code: z.string(), message: z.string(), needs: z.array(z.array(z.string())).optional() }).nullable(),
})
export type ImportRecord = z.infer<typeof importRecord>
export type KeptReport = NonNullable<ImportRecord["report"]>

export const isRunning = ({ status }: Pick<ImportSummary, "status">) => status === "checking" || status === "applying"

export const trailOf = (kind: ImportSummary["kind"]) => (kind === "cards" ? "card_import" : "import")
