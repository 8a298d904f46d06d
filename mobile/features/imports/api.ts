import type { ImportKind } from "@zwirn/contract/imports/fieldNames"
import { isRunning, PART_BYTES, type ImportingRole, type ImportSummary } from "@zwirn/contract/imports/import"
import { importRoutes } from "@zwirn/contract/imports/routes"
import { randomUUID } from "expo-crypto"
import { useEffect, useRef, useState } from "react"
import { live, refreshConsole } from "@/features/console/kit/staffData"
import { api } from "@/lib/api/client"
import { useRouteQuery } from "@/lib/api/queries"
import { parts } from "@/lib/device/device"
import type { PickedFile } from "@/lib/device/filePicker"
import { useAction } from "@/lib/forms/useAction"
import { useUser } from "@/store/session"

const POLL_MILLISECONDS = 700

export const useImportingRole = (): ImportingRole => (useUser()?.role === "agent" ? "agent" : "merchandiser")

export const useImportRoutes = () => importRoutes[useImportingRole()]

/** Follows an import while it runs. When its status is another than was `shown`, list and audit trail are read again. */
export function useImport(importId: string, shown?: ImportSummary["status"]) {
  const query = useRouteQuery(
    useImportRoutes().read,
    { importId },
    { ...live, refetchInterval: ({ state }) => (state.data && isRunning(state.data) ? POLL_MILLISECONDS : false) },
  )
  const status = query.data?.status
  const known = useRef(shown)
  useEffect(() => {
    if (!status) return
    if (known.current && known.current !== status) void refreshConsole()
    known.current = status
  }, [status])
  return query
}

interface Upload {
  importId: string
  kind: ImportKind
  file: PickedFile
  sentParts: number
}

/** Sends a file part by part and starts its dry run. After a failure it goes on where it was. */
export function useUpload(onSent: (importId: string) => void) {
  const routes = useImportRoutes()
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
    if (current.current === upload) onSent(importId)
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
