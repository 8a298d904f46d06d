import { useEffect, useEffectEvent, useRef, useState } from "react"
import type { DefaultValues, FieldValues, Path } from "react-hook-form"
import type { z } from "zod"
import { Refused } from "@/lib/api/errors"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { showToast } from "@/ui/feedback/Toast"
import { useConsoleTexts } from "../texts"
import { mergeEntries } from "./mergeEntries"
import { useUnsavedChanges } from "./place"
import { refreshConsole } from "./staffData"

interface Editing<Saved, Typed, Checked> {
  /** Missing for a new one. */
  record: Saved | undefined
  schema: z.ZodType<Checked, Typed>
  toEntries: (record: Saved | undefined) => NoInfer<Typed> & DefaultValues<NoInfer<Typed>>
  /** `version` is the one that the entries were made on, and 0 for a new record. */
  save: (entries: Checked, version: number) => Promise<Saved>
  onSaved?: (saved: Saved) => void
}

/**
 * A record's form. If a colleague saved first, the server answers 409 with their version as `current`. The form then
 * shows that version with this person's changes on top, and marks the fields that both have changed.
 */
export function useEditor<Saved extends { version: number }, Typed extends FieldValues, Checked>({
  record,
  schema,
  toEntries,
  save,
  onSaved,
}: Editing<Saved, Typed, Checked>) {
  const t = useConsoleTexts()
  const form = useCheckedForm(schema, toEntries(record))
  const { fields, isDirty } = form
  const base = useRef(record)
  const [wasOvertaken, setOvertaken] = useState(false)
  useUnsavedChanges(isDirty)

  const lastRead = useRef(record)
  // A read that set out before a save can still bring the version that the save replaced.
  const replacedVersion = useRef<number>(undefined)

  /** Makes `newer` the version being edited, and keeps what has been changed since `before`. */
  function rebase(newer: Saved, before: Typed) {
    const { merged, clashes } = mergeEntries<Typed>({ before, mine: fields.getValues(), theirs: toEntries(newer) })
    base.current = newer
    lastRead.current = record
    fields.reset(toEntries(newer))
    fields.reset(merged, { keepDefaultValues: true })
    return clashes
  }

  // A refresh must not raise the version under unsaved changes, or saving them would undo a colleague's unnoticed.
  const follow = useEffectEvent((newer: Saved) => rebase(newer, fields.getValues()))
  useEffect(() => {
    if (record && !isDirty && record !== lastRead.current && record.version !== replacedVersion.current) follow(record)
  }, [record, isDirty])

  function takeOn(newer: Saved) {
    for (const { name, value } of rebase(newer, toEntries(base.current))) {
      const isText = typeof value === "string" && value !== ""
      const message = isText ? t("changedMeanwhileTo", { value }) : t("changedMeanwhile")
      fields.setError(name as Path<Typed>, { message })
    }
    setOvertaken(true)
  }

  async function send(entries: Checked) {
    const sent = fields.getValues()
    setOvertaken(false)
    try {
      const version = base.current?.version ?? 0
      const saved = await save(entries, version)
      if (saved.version !== version) replacedVersion.current = version
      rebase(saved, sent)
      showToast(t("saved"))
      onSaved?.(saved)
    } catch (error) {
      if (!(error instanceof Refused && error.status === 409 && error.body.current)) throw error
      takeOn(error.body.current as Saved)
    }
    void refreshConsole()
  }

  function discard() {
    fields.reset()
    setOvertaken(false)
  }

  return { ...form, submit: () => form.submitTo(send)(), discard, wasOvertaken, isNew: !record }
}
