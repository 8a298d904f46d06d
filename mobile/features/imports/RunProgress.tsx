import type { ImportRecord } from "@zwirn/contract/imports/import"
import { Panel } from "@/features/consoleKit/record/Panel"
import { IconNote } from "@/ui/primitives/IconNote"
import { Meter } from "./Meter"
import { useImportTexts } from "./texts"

// Roughly how much of the time has passed when a step begins.
const STARTS = { waiting: 0, reading: 0, comparing: 0.3, saving: 0.6 }

export function RunProgress({ record: { progress, report } }: { record: ImportRecord }) {
  const t = useImportTexts()
  // An upload has no pictures to read, only links to look at.
  const step = progress?.step === "pictures" ? "comparing" : (progress?.step ?? "reading")
  const rows = step === "reading" ? (progress?.done ?? 0) : 0
  // The dry run has counted the rows.
  const read = report ? Math.min(rows / (report.accepted + report.refusedCount + 1), 1) : 0

  return (
    <Panel>
      <Meter
        label={rows > 1 ? t("rowsRead", { rows }) : `${t(step)} …`}
        share={STARTS[step] + read * STARTS.comparing}
      />
      <IconNote icon="info" text={t("keepsRunning")} />
    </Panel>
  )
}
