import { privacyRoutes } from "@zwirn/contract/privacy/routes"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { useAction } from "@/lib/forms/useAction"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { Button } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { useAccountTexts } from "./texts"

export function DataExportScreen() {
  const t = useAccountTexts()
  const { run, isRunning, failure } = useAction()
  const share = () =>
    run(async () => parts().fileSharer.share(t("exportFile"), await api(privacyRoutes.exportData, {})))

  return (
    <Page title={t("export")} intro={t("exportIntro")}>
      <Card title={t("exportHolds")} className="gap-3">
        <IconNote icon="user" text={t("ownData")} />
        <IconNote icon="package" text={t("orderData")} />
        <IconNote icon="credit-card" text={t("cardData")} />
        <IconNote icon="message-circle" text={t("messageData")} />
      </Card>
      <Text size="small" tone="secondary">
        {t("exportCare")}
      </Text>
      <FailureNotice error={failure} onRetry={share} />
      <Button icon="download" label={t("makeFile")} busy={isRunning} onPress={share} className="mt-2" />
    </Page>
  )
}
