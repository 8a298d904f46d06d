import type { BankFile } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { AuditTrail } from "@/features/console/kit/AuditTrail"
import { LoadedRecord } from "@/features/console/kit/LoadedRecord"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { live } from "@/features/console/kit/staffData"
import { useRouteQuery } from "@/lib/api/queries"
import { parts } from "@/lib/device/device"
import { useAction } from "@/lib/forms/useAction"
import { useFormats } from "@/lib/i18n/formats"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { change } from "../api"
import { BadgedCard } from "../BadgedCard"
import { useBankFileTexts } from "./texts"

export function BankFileRecord({ fileId }: { fileId: string }) {
  const query = useRouteQuery(bankingRoutes.fileSummary, { fileId }, live)
  return <LoadedRecord query={query}>{(file) => <Summary {...file} />}</LoadedRecord>
}

function Summary({ id, kind, messageId, count, total, createdAt }: BankFile) {
  const t = useBankFileTexts()
  const { money, dateAndTime } = useFormats()
  const { run, isRunning, failure } = useAction()
  const name = `${messageId}.xml`
  const save = () => run(async () => parts().fileSharer.share(name, await change(bankingRoutes.file, { fileId: id })))

  return (
    <RecordPage
      title={t(kind)}
      subtitle={t("createdAt", { time: dateAndTime(createdAt) })}
      side={
        <AuditTrail
          kind="bank_file"
          id={id}
          describe={({ action }) => (action === "fetched" ? t(action) : undefined)}
        />
      }
    >
      <BadgedCard title={name} badge={{ label: t("count", { count }), look: "neutral" }}>
        <Text size="display" weight="bold">
          {money(total)}
        </Text>
        <Notice kind="info" message={t("submitOnce")} />
        <FailureNotice error={failure} onRetry={save} />
        <Button icon="share" label={t("download")} busy={isRunning} onPress={save} />
      </BadgedCard>
    </RecordPage>
  )
}
