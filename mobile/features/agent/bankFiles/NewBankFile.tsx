import { bankFileKinds, type BankFileKind } from "@zwirn/contract/banking/banking"
import { bankingRoutes } from "@zwirn/contract/banking/routes"
import { LoadedRecord } from "@/features/console/kit/LoadedRecord"
import { useConsole } from "@/features/console/kit/place"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { useRouteQuery } from "@/lib/api/queries"
import { useAction } from "@/lib/forms/useAction"
import { useFormats } from "@/lib/i18n/formats"
import { askFirst } from "@/ui/feedback/Confirmation"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { change, polled } from "../api"
import { BadgedCard } from "../BadgedCard"
import { useBankFileTexts } from "./texts"

export function NewBankFile() {
  const t = useBankFileTexts()
  return (
    <LoadedRecord query={useRouteQuery(bankingRoutes.waiting, {}, polled)}>
      {({ refundsWithoutAccount: numbers, ...due }) => (
        <RecordPage title={t("new")}>
          {bankFileKinds.map((kind) => (
            <Due key={kind} kind={kind} {...due[kind]} />
          ))}
          {numbers.length > 0 && (
            <Notice kind="warning" message={t("withoutAccount", { numbers: numbers.join(", ") })} />
          )}
        </RecordPage>
      )}
    </LoadedRecord>
  )
}

function Due({ kind, count, total }: { kind: BankFileKind; count: number; total: number }) {
  const t = useBankFileTexts()
  const { money } = useFormats()
  const { moveOn, isStacked } = useConsole()
  const { run, isRunning, failure } = useAction()

  async function create() {
    const { file } = await change(bankingRoutes.createFile, { kind })
    if (file) moveOn(String(file.id))
    else showToast(t("nothingDue"), "info")
  }
  const ask = () =>
    askFirst({
      title: `${t(kind)}: ${money(total)}`,
      message: t("createHint"),
      action: t("create"),
      onConfirm: () => run(create),
    })

  return (
    <BadgedCard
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
      <FailureNotice error={failure} />
      {count > 0 && (
        <Button
          size="medium"
          label={t("create")}
          busy={isRunning}
          onPress={ask}
          className={isStacked ? "self-stretch" : "self-start"}
        />
      )}
    </BadgedCard>
  )
}
