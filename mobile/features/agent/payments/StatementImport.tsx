import type { TrailEntry } from "@zwirn/contract/audit/routes"
import {
  MAX_STATEMENT_BYTES,
  STATEMENT_TRAIL,
  type StatementReport,
  type UnmatchedEntry,
} from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { useState } from "react"
import { change } from "@/features/consoleKit/api"
import { pickWholeFile } from "@/features/consoleKit/pickWholeFile"
import { useUnsavedChanges } from "@/features/consoleKit/place"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { Panel } from "@/features/consoleKit/record/Panel"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { Figures, ReportLines } from "@/features/consoleKit/record/reports"
import { useKitTexts } from "@/features/consoleKit/texts"
import { api } from "@/lib/api/client"
import { Notice } from "@/ui/feedback/Notice"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { statementTooLarge, useStatementTexts } from "./texts"
import { useEntryWords } from "./useEntryWords"

interface Statement {
  name: string
  report: StatementReport
  /** Kept for as long as it has not been booked. */
  file?: Uint8Array
}

export function StatementImport() {
  const t = useStatementTexts()
  const kit = useKitTexts()
  const [statement, setStatement] = useState<Statement>()

  async function pick() {
    const picked = await pickWholeFile(MAX_STATEMENT_BYTES, statementTooLarge)
    if (!picked) return
    const { name, bytes: file } = picked
    setStatement(undefined)
    setStatement({ name, file, report: await api(bankingRoutes.importStatement, { file, dryRun: true }) })
  }

  const describe = ({ details: { name, booked, unmatched } }: TrailEntry) =>
    t("didImport", { name: String(name), booked: Number(booked), unmatched: Number(unmatched) })

  return (
    <RecordPage title={t("add")} side={<AuditTrail {...STATEMENT_TRAIL} describe={describe} />}>
      {statement ? (
        <>
          <Booking {...statement} onBooked={(report) => setStatement({ name: statement.name, report })} />
          <ActionButton variant="outline" icon="upload" label={kit("pickAnotherFile")} action={pick} />
        </>
      ) : (
        <Panel>
          <Text tone="secondary">{t("importHint")}</Text>
          <ActionButton size="large" icon="upload" label={kit("pickFile")} action={pick} />
          <IconNote icon="shield" text={t("safeHint")} />
        </Panel>
      )}
    </RecordPage>
  )
}

function Booking({ name, report, file, onBooked }: Statement & { onBooked: (report: StatementReport) => void }) {
  const t = useStatementTexts()
  const wordsOf = useEntryWords()
  const { booked, unmatched, repeated } = report
  const hasNews = booked + unmatched.length > 0
  useUnsavedChanges(file !== undefined && hasNews)

  function wordsFor(entry: UnmatchedEntry) {
    const { amount, payer } = wordsOf(entry)
    return { about: `${amount} · ${payer}`, text: t(entry.cause) }
  }

  return (
    <Panel
      title={name}
      badge={file ? { label: t("dryRun"), look: "warning" } : { label: t("imported"), look: "success" }}
    >
      <Figures
        figures={[
          { label: t("booked"), value: booked },
          { label: t("waiting"), value: unmatched.length, tone: "warning-ink" },
          { label: t("repeated"), value: repeated },
        ]}
      />
      <ReportLines items={unmatched} wordsFor={wordsFor} />
      {!hasNews && <Notice kind="info" message={t("nothingNew")} />}
      {file && hasNews && (
        <ActionButton label={t("book")} action={() => change(bankingRoutes.importStatement, { file }).then(onBooked)} />
      )}
    </Panel>
  )
}
