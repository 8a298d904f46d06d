import type { ImportReport } from "@zwirn/contract/imports/report"
import type { Refusal } from "#platform/http/refusal"
import type { ImportChange } from "./records"

const KEPT_REFUSALS = 100

export const reported = ({ columns, ...report }: ImportReport): ImportChange => ({
  status: report.dryRun ? "checked" : "applied",
  accepted: report.accepted,
  refused_count: report.refusedCount,
  report: { ...report, refused: report.refused.slice(0, KEPT_REFUSALS) },
  progress: null,
})

export const NO_OUTCOME = { accepted: null, refused_count: null, report: null, fault: null, progress: null }

export const failed = ({ code, text, details }: Refusal): ImportChange => ({
  ...NO_OUTCOME,
  status: "failed",
  fault: { code, message: text, ...details.body },
})
