import type { ImportRecord, KeptReport } from "@zwirn/contract/imports/import"
import { tallied } from "@zwirn/contract/imports/report"
import { View } from "react-native"
import { Panel } from "@/features/consoleKit/record/Panel"
import { Figures } from "@/features/consoleKit/record/reports"
import { Notice } from "@/ui/feedback/Notice"
import { FactRow } from "@/ui/layout/FactRow"
import { useImportTexts } from "./texts"
import { useFieldName } from "./wording"

const WAYS = ["added", "changed", "removed"] as const

/** Says where an import stands that is not running. */
export function Verdict({ record: { kind, status, report, fault, hasFile } }: { record: ImportRecord }) {
  const t = useImportTexts()
  const nameOf = useFieldName(kind)

  if (fault?.needs) {
    const fields = fault.needs.map((oneOf) => oneOf.map(nameOf).join(t("or"))).join("; ")
    return <Notice kind="danger" message={`${t("missingColumn", { fields })} ${hasFile ? t("mapHint") : ""}`} />
  }
  if (fault) return <Notice kind="danger" message={fault.message} />
  if (!report) return <Notice kind="info" message={t("goneHint")} />
  if (report.accepted === 0) return <Notice kind="danger" message={t("nothingAccepted")} />
  if (status === "applied") return <Notice kind="success" message={t("appliedHint")} />

  const changesAnything = Object.values(report.changes).some((tally) => WAYS.some((way) => tally[way] > 0))
  return (
    <>
      <Notice kind="info" message={t(changesAnything ? "dryRunHint" : "noChangeHint")} />
      {kind === "cards" && <Notice kind="info" icon="lock" message={t("personalHint")} />}
    </>
  )
}

export function Summary({ report: { accepted, refusedCount, warningCounts, changes } }: { report: KeptReport }) {
  const t = useImportTexts()
  const warnings = Object.values(warningCounts).reduce((sum, count) => sum + count, 0)
  return (
    <Panel>
      <Figures
        figures={[
          { label: t("accepted"), value: accepted },
          { label: t("refused"), value: refusedCount, tone: "danger-ink" },
          { label: t("warnings"), value: warnings, tone: "warning-ink" },
        ]}
      />
      <View className="gap-1">
        {tallied.map((what) => {
          const tally = changes[what]
          if (!tally) return null
          const counts = WAYS.filter((way) => tally[way] > 0).map((way) => t(way, { value: tally[way] }))
          return <FactRow key={what} label={t(what)} value={counts.join(" · ") || t("unchanged")} />
        })}
      </View>
    </Panel>
  )
}
