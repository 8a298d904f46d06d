import { randomUUID } from "expo-crypto"
import { useEffect, useEffectEvent, useRef, useState } from "react"
import type { DefaultValues, FieldValues, Path } from "react-hook-form"
import type { z } from "zod"
import { Refused } from "@/lib/api/errors"
import { useCheckedForm } from "@/lib/forms/useCheckedForm"
import { showToast } from "@/ui/feedback/Toast"
import { useConsole, useUnsavedChanges } from "../place"
import { useKitTexts } from "../texts"
import { isSame, mergeEntries } from "./mergeEntries"

interface Editing<Saved, Typed, Checked> {
  /** Missing for a new one. */
  record: Saved | undefined
  schema: z.ZodType<Checked, Typed>
  toEntries: (record: Saved | undefined) => NoInfer<Typed> & DefaultValues<NoInfer<Typed>>
  /** `version` is the one that the entries were made on, and 0 for a new record. */
  save: (input: Checked & { recordId: string; version: number }) => Promise<Saved>
}

/**
 * A record's form. If a colleague saved first, the server answers 409 with their version as `current`. The form then
 * shows that version with this person's changes on top, and marks the fields that both have changed.
 */
export function useEditor<Saved extends { id: string; version: number }, Typed extends FieldValues, Checked>({
  record,
  schema,
  toEntries,
  save,
}: Editing<Saved, Typed, Checked>) {
  const t = useKitTexts()
  const { moveOn } = useConsole()
  const form = useCheckedForm(schema, toEntries(record))
  const { fields, isDirty } = form
  // The app names a new record, so that a save which is sent twice makes only one.
  const [recordId] = useState(() => record?.id ?? randomUUID())
  const base = useRef(record)
  const lastRead = useRef(record)
  const [wasOvertaken, setOvertaken] = useState(false)
  useUnsavedChanges(isDirty)

  /** Makes `newer` the version being edited, and keeps what has been changed since `before`. */
  function rebase(newer: Saved | undefined, before: Typed) {
    const { merged, ...conflicts } = mergeEntries<Typed>({ before, mine: fields.getValues(), theirs: toEntries(newer) })
    base.current = newer
    lastRead.current = record
    fields.reset(toEntries(newer))
    fields.reset(merged, { keepDefaultValues: true })
    return conflicts
  }

  // A refresh must not raise the version under unsaved changes, or saving them would undo a colleague's unnoticed.
  const follow = useEffectEvent(() => !isDirty && record !== lastRead.current && rebase(record, fields.getValues()))
  useEffect(() => void follow(), [record, isDirty])

  function succeed() {
    showToast(t("saved"))
    if (!record) moveOn(recordId)
  }

  function takeOn(newer: Saved) {
    const { clashes, dropsChanges } = rebase(newer, toEntries(base.current))
    const [mine, theirs] = [fields.getValues(), toEntries(newer)].map((entries) => schema.safeParse(entries).data)
    // The newer version is this very save, if the answer to an earlier try was lost.
    if (mine && isSame(mine, theirs) && !(record && dropsChanges)) {
      fields.reset()
      return succeed()
    }
    for (const { name, value } of clashes) {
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
      rebase(await save({ ...entries, recordId, version: base.current?.version ?? 0 }), sent)
      succeed()
    } catch (error) {
      if (!(error instanceof Refused && error.status === 409 && error.body.current)) throw error
      takeOn(error.body.current as Saved)
    }
  }

  function discard() {
    rebase(record, fields.getValues())
    setOvertaken(false)
  }

  return { ...form, submit: () => form.submitTo(send)(), discard, wasOvertaken, recordId, isNew: !record }
}
