import type { Choices, ImportRecord } from "@zwirn/contract/imports/import"
import { importRoutes } from "@zwirn/contract/imports/routes"
import { change } from "@/features/consoleKit/api"
import { NEW_RECORD, useConsole } from "@/features/consoleKit/place"
import { ActionButton } from "@/features/consoleKit/record/ActionButton"
import { ActionBar } from "@/features/consoleKit/record/ButtonRow"
import { useKitTexts } from "@/features/consoleKit/texts"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useImportTexts } from "./texts"

/** Only what a dry run has shown can be applied, so any edit leads to another check. */
export function NextStep({ record, edited }: { record: ImportRecord; edited: Choices | undefined }) {
  const t = useImportTexts()
  const kit = useKitTexts()
  const common = useCommonTexts()
  const { role, moveOn } = useConsole()
  const routes = importRoutes[role]
  const { id: importId, kind, version, choices, report } = record
  const removes = choices.full && Object.values(report?.changes ?? {}).some(({ removed }) => removed > 0)
  const fullQuestion = { title: t("fullQuestion"), message: t(`${kind}Full`), action: t("applyFull") }

  const discard = (next?: string) => () => change(routes.discard, { importId }).then(() => moveOn(next))

  if (record.columns.length === 0)
    return (
      <ActionBar>
        <ActionButton label={kit("pickAnotherFile")} action={discard(NEW_RECORD)} />
      </ActionBar>
    )
  return (
    <ActionBar note={edited && t("outdated")}>
      <ActionButton
        variant="outline"
        label={common("discard")}
        question={{ title: t("discardTitle"), message: t("discardHint") }}
        action={discard()}
      />
      {!edited && report?.accepted ? (
        <ActionButton
          label={t("apply")}
          question={removes ? fullQuestion : undefined}
          action={() => change(routes.apply, { importId, version })}
        />
      ) : (
        <ActionButton
          label={t("checkAgain")}
          action={() => change(routes.check, { importId, choices: edited ?? choices })}
        />
      )}
    </ActionBar>
  )
}
