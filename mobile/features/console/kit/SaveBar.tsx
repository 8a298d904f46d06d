import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { useAskToDiscard } from "@/ui/forms/useLeaveGuard"
import { Button } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { useConsoleTexts } from "../texts"
import { useConsole } from "./place"
import type { useEditor } from "./useEditor"

type Editor = Omit<ReturnType<typeof useEditor>, "fields" | "check" | "submitTo">

/** The footer of an editor's page. It also says why a save didn't go through. */
export function SaveBar({ editor, label }: { editor: Editor; label?: string }) {
  const t = useConsoleTexts()
  const common = useCommonTexts()
  const askToDiscard = useAskToDiscard()
  const { hasSideColumn } = useConsole()
  const { isDirty, wasOvertaken } = editor

  return (
    <>
      {wasOvertaken && <Notice kind="warning" message={t("overtaken")} />}
      {editor.hasErrors && !wasOvertaken && <Notice kind="danger" message={t("checkFields")} />}
      <FailureNotice error={editor.failure} onRetry={editor.submit} />
      <View className="flex-row flex-wrap items-center gap-2">
        {hasSideColumn && (
          <Text size="small" tone="secondary" className="flex-1">
            {isDirty && t("unsaved")}
          </Text>
        )}
        {isDirty && (
          <Button
            variant="outline"
            size="medium"
            label={common("discard")}
            onPress={() => askToDiscard(editor.discard)}
          />
        )}
        <Button
          size="medium"
          label={label ?? common("save")}
          busy={editor.isSubmitting}
          disabled={!isDirty && !editor.isNew}
          onPress={editor.submit}
          className={hasSideColumn ? "min-w-40" : "grow"}
        />
      </View>
    </>
  )
}
