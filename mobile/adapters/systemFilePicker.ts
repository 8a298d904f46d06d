import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"
import type { FilePicker } from "@/lib/device/filePicker"

// Any type may be picked, since Android's file providers disagree on the types of CSV and XML files.
export const systemFilePicker: FilePicker = async () => {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]
  if (!picked) return undefined

  const copy = new File(picked.uri)
  return {
    name: picked.name,
    size: copy.size,
    read(start, length) {
      const handle = copy.open()
      handle.offset = start
      return handle.readBytes(Math.min(length, copy.size - start)).finally(() => handle.close())
    },
    discard() {
      if (copy.exists) copy.delete()
    },
  }
}
