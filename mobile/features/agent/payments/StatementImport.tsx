import { MAX_STATEMENT_BYTES, STATEMENT_TRAIL, type StatementReport } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { useState } from "react"
import { z } from "zod"
import { AuditTrail } from "@/features/console/kit/AuditTrail"
import { useUnsavedChanges } from "@/features/console/kit/place"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { useAction } from "@/lib/forms/useAction"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { change } from "../api"
import { BadgedCard } from "../BadgedCard"
import { Report } from "./Report"
import { useStatementTexts } from "./texts"

interface Statement {
  name: string
  report: StatementReport
  /** The file in base64, for as long as it has not been booked. */
  content?: string
}

const hasNews = ({ booked, unmatched }: StatementReport) => booked + unmatched.length > 0

export function StatementImport() {
  const t = useStatementTexts()
  const [statement, setStatement] = useState<Statement>()
  const [isTooLarge, setTooLarge] = useState(false)
  const picking = useAction()

  async function pick() {
    const file = await parts().pickFile()
    if (!file) return
    setStatement(undefined)
    setTooLarge(file.size > MAX_STATEMENT_BYTES)
    if (file.size > MAX_STATEMENT_BYTES) return file.discard()

    const content = z.util.uint8ArrayToBase64(await file.read(0, file.size).finally(() => file.discard()))
    setStatement({
      name: file.name,
      content,
      report: await api(bankingRoutes.importStatement, { content, dryRun: true }),
    })
  }

  return (
    <RecordPage
      title={t("import")}
      side={
        <AuditTrail
          {...STATEMENT_TRAIL}
          describe={({ details: { name, booked, unmatched } }) =>
            t("didImport", { name: String(name), booked: Number(booked), unmatched: Number(unmatched) })
          }
        />
      }
    >
      {statement ? (
        <Booking statement={statement} onBooked={(report) => setStatement({ name: statement.name, report })} />
      ) : (
        <Card>
          <Text tone="secondary">{t("importHint")}</Text>
        </Card>
      )}
      {isTooLarge && <Notice kind="danger" message={t("tooLarge")} />}
      <FailureNotice error={picking.failure} />
      <Button
        variant={statement ? "outline" : "solid"}
        icon="file"
        label={t(statement ? "pickAnother" : "pick")}
        busy={picking.isRunning}
        onPress={() => picking.run(pick)}
      />
    </RecordPage>
  )
}

function Booking({ statement, onBooked }: { statement: Statement; onBooked: (report: StatementReport) => void }) {
  const t = useStatementTexts()
  const { run, isRunning, failure } = useAction()
  const { name, report, content } = statement
  const awaitsBooking = content !== undefined && hasNews(report)
  useUnsavedChanges(awaitsBooking)

  return (
    <BadgedCard
      title={name}
      badge={content ? { label: t("dryRun"), look: "warning" } : { label: t("imported"), look: "success" }}
    >
      <Report report={report} />
      {!hasNews(report) && <Notice kind="info" message={t("nothingNew")} />}
      <FailureNotice error={failure} />
      {awaitsBooking && (
        <Button
          label={t("book")}
          busy={isRunning}
          onPress={() => run(() => change(bankingRoutes.importStatement, { content }).then(onBooked))}
        />
      )}
    </BadgedCard>
  )
}
