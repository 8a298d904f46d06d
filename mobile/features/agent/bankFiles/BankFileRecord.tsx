import type { BankFile } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { change } from "@/features/consoleKit/api"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { AuditTrail } from "@/features/consoleKit/record/AuditTrail"
import { Panel } from "@/features/consoleKit/record/Panel"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { parts } from "@/lib/device/device"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { Text } from "@/ui/primitives/Text"
import { useBankFileTexts } from "./texts"

export function BankFileRecord({ record: { id, kind, messageId, count, total, createdAt } }: { record: BankFile }) {
  const t = useBankFileTexts()
  const { money, dateAndTime } = useFormats()
  const name = `${messageId}.xml`
  const save = async () => parts().fileSharer.share(name, await change(bankingRoutes.file, { fileId: id }))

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
      <Panel title={name} badge={{ label: t("count", { count }), look: "neutral" }}>
        <Text size="display" weight="bold">
          {money(total)}
        </Text>
        <Notice kind="info" message={t("submitOnce")} />
        <ActionButton icon="share" label={t("download")} action={save} />
      </Panel>
    </RecordPage>
  )
}
