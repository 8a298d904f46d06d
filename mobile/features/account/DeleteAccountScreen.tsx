import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { forgetPerson } from "@/features/auth/api"
import { api } from "@/lib/api/client"
import { useAction } from "@/lib/forms/useAction"
import { useFormats } from "@/lib/i18n/formats"
import { leaveSteps } from "@/lib/navigation/root"
import { useGo } from "@/lib/navigation/useGo"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { showToast } from "@/ui/feedback/Toast"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { useAccountTexts } from "./texts"

export function DeleteAccountScreen() {
  const t = useAccountTexts()
  const go = useGo()
  const formats = useFormats()
  const { run, isRunning, failure } = useAction()

  const confirm = () =>
    run(async () => {
      const { erasureAt } = await api(privacyRoutes.requestDeletion, {})
      await forgetPerson()
      leaveSteps(["DeleteAccount", "SignIn"], { name: "Account" })
      showToast(t("deletionRequested", { day: formats.day(erasureAt) }))
    })

  return (
    <Page title={t("deleteTitle")} intro={t("deleteIntro")}>
      <Card title={t("whatGoes")} className="gap-3">
        <IconNote icon="user" text={t("ownData")} />
        <IconNote icon="credit-card" text={t("cardCloses")} />
        <IconNote icon="message-circle" text={t("messageData")} />
      </Card>
      <Card title={t("whatStays")} className="gap-3">
        <IconNote icon="archive" text={t("invoicesStay")} />
        <IconNote icon="repeat" text={t("amountsStay")} />
      </Card>
      <Notice
        kind="info"
        message={t("beforeDeleting")}
        action={{ label: t("export"), onPress: () => go.navigate("DataExport") }}
      />
      <FailureNotice error={failure} onRetry={confirm} />
      <Button variant="danger" label={t("confirmDeletion")} busy={isRunning} onPress={confirm} className="mt-1" />
    </Page>
  )
}
