import { isRunning, trailOf, type ImportRecord } from "@zwirn/contract/imports/import"
import { useState } from "react"
import { useUnsavedChanges } from "@/features/consoleKit/place"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { useFormats } from "@/lib/i18n/formats"
import { Columns } from "./Columns"
import { Findings } from "./Findings"
import { NextStep } from "./NextStep"
import { Options } from "./Options"
import { RunProgress } from "./RunProgress"
import { Summary, Verdict } from "./Summary"
import { useImportTexts } from "./texts"
import { useImportHeadings } from "./wording"

export function ImportPage({ record }: { record: ImportRecord }) {
  const t = useImportTexts()
  const { dateAndTime } = useFormats()
  const { id, kind, actor, report } = record
  const [edited, setEdited] = useState<ImportRecord["choices"]>()
  const choices = edited ?? record.choices
  const runs = isRunning(record)
  const isOpen = record.hasFile && ["checked", "failed"].includes(record.status)
  useUnsavedChanges(isOpen && edited !== undefined)

  const columns = record.columns.length > 0 && !runs && (
    <Columns
      record={record}
      map={choices.map}
      onChange={isOpen ? (map) => setEdited({ ...choices, map }) : undefined}
    />
  )

  return (
    <RecordPage
      {...useImportHeadings(record)}
      subtitle={[t(kind), record.choices.full && t("full"), actor, dateAndTime(record.updatedAt)]
        .filter(Boolean)
        .join(" · ")}
      footer={isOpen && <NextStep record={record} edited={edited} />}
      side={
        <>
          {report && columns}
          {record.source === "console" && (
            <AuditTrail
              // A run leaves its entry when it ends.
              key={record.status}
              kind={trailOf(kind)}
              id={id}
              describe={({ action }) => t(action === "applied" || action === "discarded" ? action : "uploaded")}
            />
          )}
        </>
      }
    >
      {runs ? <RunProgress record={record} /> : <Verdict record={record} />}
      {report && !runs && <Summary report={report} />}
      {/* Without a report, the columns are what needs attention. */}
      {!report && columns}
      {isOpen && columns && <Options kind={kind} choices={choices} onChange={setEdited} />}
      {report && !runs && <Findings {...record} report={report} />}
    </RecordPage>
  )
}
