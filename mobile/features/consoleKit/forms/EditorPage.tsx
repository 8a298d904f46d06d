import { useIsMutating } from "@tanstack/react-query"
import type { ComponentProps } from "react"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { FailureNotice, Notice } from "@/ui/feedback/Notice"
import { useAskToDiscard } from "@/ui/forms/useLeaveGuard"
import { Button } from "@/ui/primitives/Button"
import { ActionBar } from "../record/ButtonRow"
import { RecordPage } from "../record/RecordPage"
import { useKitTexts } from "../texts"
import type { useEditor } from "./useEditor"

/** Mutation options for an upload that will fill a field. No save goes out without it. */
export const fieldUpload = { mutationKey: ["fieldUpload"] }

type Editor = Omit<ReturnType<typeof useEditor>, "fields" | "check" | "submitTo">

interface Props extends Omit<ComponentProps<typeof RecordPage>, "footer"> {
  editor: Editor
  saveLabel?: string
}

/** A record's page that is a form. Its foot appears once there is something to save, and says why a save failed. */
export function EditorPage({ editor, saveLabel, ...page }: Props) {
  const t = useKitTexts()
  const common = useCommonTexts()
  const askToDiscard = useAskToDiscard()
  const isUploading = useIsMutating(fieldUpload) > 0
  const { isDirty, isNew, wasOvertaken } = editor

  const footer = (
    <>
      {wasOvertaken && <Notice kind="warning" message={t("overtaken")} />}
      {editor.hasErrors && !wasOvertaken && <Notice kind="danger" message={t("checkFields")} />}
      <FailureNotice error={editor.failure} onRetry={editor.submit} />
      <ActionBar note={isDirty ? t("unsaved") : undefined}>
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
          label={saveLabel ?? common("save")}
          busy={editor.isSubmitting}
          disabled={isUploading}
          onPress={editor.submit}
        />
      </ActionBar>
    </>
  )
  return <RecordPage {...page} footer={(isDirty || isNew || wasOvertaken) && footer} />
}
