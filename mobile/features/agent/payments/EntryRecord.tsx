import type { BankEntry } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { AuditTrail } from "@/features/console/kit/AuditTrail"
import { LoadedRecord } from "@/features/console/kit/LoadedRecord"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { live } from "@/features/console/kit/staffData"
import { useRouteQuery } from "@/lib/api/queries"
import { useAction } from "@/lib/forms/useAction"
import { askFirst } from "@/ui/feedback/Confirmation"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { change } from "../api"
import { OrderChoice } from "./OrderChoice"
import { useStatementTexts } from "./texts"
import { useEntryWords } from "./useEntryWords"

export function EntryRecord({ entryId }: { entryId: string }) {
  const query = useRouteQuery(bankingRoutes.entry, { entryId }, live)
  return <LoadedRecord query={query}>{(entry) => <Entry entry={entry} />}</LoadedRecord>
}

function Entry({ entry }: { entry: BankEntry }) {
  const t = useStatementTexts()
  const { payer, amount, day, text } = useEntryWords()(entry)
  const { run, isRunning, failure } = useAction()
  const { id, cause, maskedIban } = entry

  const assignTo = (orderId: string | null) => run(() => change(bankingRoutes.assign, { entryId: id, orderId }))
  const setAside = () =>
    askFirst({
      title: `${t("setAside")}?`,
      message: t("setAsideHint"),
      action: t("setAside"),
      onConfirm: () => assignTo(null),
    })

  return (
    <RecordPage
      title={amount}
      subtitle={t("bookedOn", { day })}
      badge={cause ? { label: t("waiting"), look: "warning" } : { label: t("dealtWith"), look: "success" }}
      actions={
        cause && <Button variant="outline" size="small" label={t("setAside")} disabled={isRunning} onPress={setAside} />
      }
      side={
        <AuditTrail
          kind="bank_entry"
          id={id}
          describe={({ details: { number } }) =>
            typeof number === "string" ? t("assigned", { number }) : t("wasSetAside")
          }
        />
      }
    >
      <Card title={payer} className="gap-2">
        <Text selectable size="small" tone="secondary">
          {maskedIban ? `${maskedIban}\n${text}` : text}
        </Text>
        {cause && <Notice kind="info" message={t(cause)} />}
      </Card>
      {cause && entry.currency === "EUR" && <OrderChoice entry={entry} busy={isRunning} onAssign={assignTo} />}
      <FailureNotice error={failure} />
    </RecordPage>
  )
}
