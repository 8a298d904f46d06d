import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import { kindsOf } from "@zwirn/contract/imports/import"
import { catalogueExportRoute } from "@zwirn/contract/imports/routes"
import { useState } from "react"
import { View } from "react-native"
import { useConsole, useUnsavedChanges } from "@/features/console/kit/place"
import { RecordPage } from "@/features/console/kit/RecordPage"
import { api } from "@/lib/api/client"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Card } from "@/ui/layout/Card"
import { Button } from "@/ui/primitives/Button"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { useImportingRole, useUpload } from "./api"
import { DownloadButton } from "./DownloadButton"
import { Meter } from "./Meter"
import { useImportTexts } from "./texts"

export function NewImport() {
  const t = useImportTexts()
  const role = useImportingRole()
  const [kind, setKind] = useState<ImportKind>(kindsOf[role][0])
  const { pick, resume, progress, isBusy, failure } = useUpload(useConsole().moveOn)
  useUnsavedChanges(progress !== undefined)

  return (
    <RecordPage title={t("newImport")} side={role === "merchandiser" && <CatalogueExport />}>
      <Card title={t("kindQuestion")} className="gap-3">
        <View role="radiogroup" aria-label={t("kindQuestion")}>
          {kindsOf[role].map((one) => (
            <ChoiceRow
              key={one}
              role="radio"
              label={t(one)}
              detail={t(`${one}Hint`)}
              checked={one === kind}
              onPress={() => !isBusy && setKind(one)}
            />
          ))}
        </View>
        {progress && <Meter label={t("sending", { name: progress.name })} share={progress.share} />}
        <FailureNotice error={failure} onRetry={resume} />
        <Button icon="upload" label={t("pick")} busy={isBusy} onPress={() => pick(kind)} />
        <IconNote icon="file-text" text={t("formats")} />
        <IconNote icon="shield" text={t("safeHint")} />
      </Card>
    </RecordPage>
  )
}

function CatalogueExport() {
  const t = useImportTexts()
  return (
    <Card title={t("exportTitle")} className="gap-3">
      <Text size="small" tone="secondary">
        {t("exportHint")}
      </Text>
      <DownloadButton label={t("export")} fileName="exportFile" fetchFile={() => api(catalogueExportRoute, {})} />
    </Card>
  )
}
