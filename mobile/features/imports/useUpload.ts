import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import { PART_BYTES } from "@zwirn/contract/imports/import"
import { importRoutes } from "@zwirn/contract/imports/routes"
import { randomUUID } from "expo-crypto"
import { useEffect, useRef, useState } from "react"
import { refreshConsole } from "@/features/consoleKit/api"
import { useConsole } from "@/features/consoleKit/place"
import { api } from "@/lib/api/client"
import { parts } from "@/lib/device/device"
import type { PickedFile } from "@/lib/device/filePicker"
import { useAction } from "@/lib/forms/useAction"

interface Upload {
  importId: string
  kind: ImportKind
  file: PickedFile
  sentParts: number
}

/** Sends a file part by part and opens its dry run. After a failure it goes on where it was. */
export function useUpload() {
  const { role, moveOn } = useConsole()
  const routes = importRoutes[role]
  const { run, isRunning: isBusy, failure } = useAction()
  const [progress, setProgress] = useState<{ name: string; share: number }>()
  const current = useRef<Upload>(undefined)

  function abandon() {
    current.current?.file.discard()
    current.current = undefined
  }
  useEffect(() => abandon, [])

  async function send() {
    const upload = current.current
    if (!upload) return
    const { importId, kind, file } = upload
    await api(routes.begin, { importId, kind, fileName: file.name, size: file.size })
    for (; upload.sentParts * PART_BYTES < file.size; upload.sentParts++) {
      if (current.current !== upload) return
      const start = upload.sentParts * PART_BYTES
      setProgress({ name: file.name, share: start / file.size })
      await api(routes.sendPart, { importId, number: upload.sentParts, part: await file.read(start, PART_BYTES) })
    }
    // The answer to an earlier try may have been lost.
    const { status } = await api(routes.read, { importId })
    if (status === "uploading") await api(routes.check, { importId, choices: { map: {}, full: false } })
    void refreshConsole()
    if (current.current === upload) moveOn(importId)
  }

  async function pick(kind: ImportKind) {
    abandon()
    setProgress(undefined)
    const file = await parts().pickFile()
    current.current = file && { importId: randomUUID(), kind, file, sentParts: 0 }
    await send()
  }

  return {
    pick: (kind: ImportKind) => run(() => pick(kind)),
    resume: () => run(send),
    progress: isBusy ? progress : undefined,
    isBusy,
    failure,
  }
}
