import { randomUUID } from "expo-crypto"
import { useState } from "react"
import type { FieldValues } from "react-hook-form"
import { useConsole } from "@/features/console/kit/place"
import { useEditor } from "@/features/console/kit/useEditor"
import { queryClient } from "@/lib/api/queryClient"

/** So that the shop on this device shows a change at the next look. */
export const outdateShop = () => queryClient.invalidateQueries({ refetchType: "none" })

type Editing<Saved extends { version: number }, Typed extends FieldValues, Checked> = Omit<
  Parameters<typeof useEditor<Saved, Typed, Checked>>[0],
  "save"
> & { save: (input: Checked & { recordId: string; version: number }) => Promise<Saved> }

/** The console's editor for a record that the app names, so that a save which is sent twice makes only one. */
export function useRecordEditor<Saved extends { id: string; version: number }, Typed extends FieldValues, Checked>({
  save,
  ...editing
}: Editing<Saved, Typed, Checked>) {
  const { moveOn } = useConsole()
  const [recordId] = useState(() => editing.record?.id ?? randomUUID())

  const editor = useEditor<Saved, Typed, Checked>({
    ...editing,
    save: (draft, version) => save({ ...draft, recordId, version }),
    onSaved() {
      void outdateShop()
      if (!editing.record) moveOn(recordId)
    },
  })
  return { ...editor, recordId }
}
