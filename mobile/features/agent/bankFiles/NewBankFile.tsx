import { bankFileKinds, type BankFileKind } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { change, live } from "@/features/consoleKit/api"
import { useConsole } from "@/features/consoleKit/place"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { LoadedRecord } from "@/features/consoleKit/record/LoadedRecord"
import { Panel, PanelLinks } from "@/features/consoleKit/record/Panel"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { useRouteQuery } from "@/lib/api/queries"
import { useFormats } from "@/lib/i18n/formats"
import { Notice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Text } from "@/ui/primitives/Text"
import { useBankFileTexts } from "./texts"

export function NewBankFile() {
  const t = useBankFileTexts()
  const { open } = useConsole()
  return (
    <LoadedRecord query={useRouteQuery(bankingRoutes.waiting, {}, live)}>
      {({ refundsWithoutAccount, ...due }) => (
        <RecordPage title={t("add")}>
          {bankFileKinds.map((kind) => (
            <Due key={kind} kind={kind} {...due[kind]} />
          ))}
          {refundsWithoutAccount.length > 0 && (
            <Panel title={t("withoutAccount")}>
              <Notice kind="warning" message={t("withoutAccountHint")} />
              <PanelLinks>
                {refundsWithoutAccount.map(({ id, number }) => (
                  <LinkRow key={id} icon="package" label={number} onPress={() => open(id, "orders")} />
                ))}
              </PanelLinks>
            </Panel>
          )}
        </RecordPage>
      )}
    </LoadedRecord>
  )
}

function Due({ kind, count, total }: { kind: BankFileKind; count: number; total: number }) {
  const t = useBankFileTexts()
  const { money } = useFormats()
  const { moveOn } = useConsole()

  async function create() {
    const { file } = await change(bankingRoutes.createFile, { kind })
    if (file) moveOn(String(file.id))
    else showToast(t("nothingDue"), "info")
  }

  return (
    <Panel
      title={t(kind)}
      badge={
        count > 0 ? { label: t("count", { count }), look: "warning" } : { label: t("nothingDue"), look: "neutral" }
      }
    >
      <Text size="display" weight="bold">
        {money(total)}
      </Text>
      <Text size="small" tone="secondary">
        {t(`${kind}Hint`)}
      </Text>
      {count > 0 && (
        <ActionButton
          label={t("create")}
          question={{ title: `${t(kind)}: ${money(total)}`, message: t("createHint") }}
          action={create}
        />
      )}
    </Panel>
  )
}
