import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import { kindsOf } from "@zwirn/contract/imports/import"
import { catalogueExportRoute } from "@zwirn/contract/imports/routes"
import { berlinToday } from "@zwirn/contract/typedDate"
import { useState } from "react"
import { View } from "react-native"
import { useConsole, useUnsavedChanges } from "@/features/consoleKit/place"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { Panel } from "@/features/consoleKit/record/Panel"
import { RecordPage } from "@/features/consoleKit/record/RecordPage"
import { useKitTexts } from "@/features/consoleKit/texts"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Button } from "@/ui/primitives/Button"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { Meter } from "./Meter"
import { useImportTexts } from "./texts"
import { useUpload } from "./useUpload"

export function NewImport() {
  const t = useImportTexts()
  const kit = useKitTexts()
  const { role } = useConsole()
  const [kind, setKind] = useState<ImportKind>(kindsOf[role][0])
  const { pick, resume, progress, isBusy, failure } = useUpload()
  useUnsavedChanges(progress !== undefined)

  return (
    <RecordPage title={t("add")} side={role === "merchandiser" && <CatalogueExport />}>
      <Panel title={t("kindQuestion")}>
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
        <Button icon="upload" label={kit("pickFile")} busy={isBusy} onPress={() => pick(kind)} />
        <IconNote icon="file-text" text={t("formats")} />
        <IconNote icon="shield" text={t("safeHint")} />
      </Panel>
    </RecordPage>
  )
}

function CatalogueExport() {
  const t = useImportTexts()
  const download = async () =>
    parts().fileSharer.share(t("exportFile", { day: berlinToday() }), await api(catalogueExportRoute, {}))
  return (
    <Panel title={t("exportTitle")}>
      <Text size="small" tone="secondary">
        {t("exportHint")}
      </Text>
      <ActionButton variant="outline" icon="download" label={t("export")} action={download} />
    </Panel>
  )
}
