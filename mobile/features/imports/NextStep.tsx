import type { Choices, ImportRecord } from "@zwirn/contract/imports/import"
import { View } from "react-native"
import { change } from "@/features/agent/api"
import { useConsole } from "@/features/console/kit/place"
import { useAction } from "@/lib/forms/useAction"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { askFirst } from "@/ui/feedback/Confirmation"
import { FailureNotice } from "@/ui/feedback/Notice"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { useImportRoutes } from "./api"
import { useImportTexts } from "./texts"

/** Only what a dry run has shown can be applied, so any edit leads to another check. */
export function NextStep({ record, edited }: { record: ImportRecord; edited: Choices | undefined }) {
  const t = useImportTexts()
  const common = useCommonTexts()
  const routes = useImportRoutes()
  const { moveOn, hasSideColumn } = useConsole()
  const { run, isRunning, failure } = useAction()
  const { id: importId, version, report } = record

  const check = () => run(() => change(routes.check, { importId, choices: edited ?? record.choices }))
  const discard = () => run(() => change(routes.discard, { importId }).then(() => moveOn(undefined)))
  const apply = () => run(() => change(routes.apply, { importId, version }))
  const askToApply = () =>
    askFirst({ title: t("fullQuestion"), message: t(`${record.kind}Full`), action: t("applyFull"), onConfirm: apply })

  const removes = record.choices.full && Object.values(report?.changes ?? {}).some(({ removed }) => removed > 0)
  const next =
    !edited && report?.accepted
      ? { label: t("apply"), onPress: removes ? askToApply : apply }
      : { label: t("checkAgain"), onPress: check }

  return (
    <>
      <FailureNotice error={failure} />
      <View className="flex-row flex-wrap items-center gap-2">
        {hasSideColumn && (
          <Text size="small" tone="secondary" className="flex-1">
            {edited && t("outdated")}
          </Text>
        )}
        <Button variant="outline" size="medium" label={common("discard")} onPress={discard} />
        <Button size="medium" busy={isRunning} className={hasSideColumn ? "min-w-40" : "grow"} {...next} />
      </View>
    </>
  )
}
