import { getDocumentAsync } from "expo-document-picker"
import type { FilePicker } from "@/lib/device/filePicker"

export const browserFilePicker: FilePicker = async () => {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0]
  if (!picked?.file) return undefined

  const { file, uri } = picked
  return {
    name: file.name,
    size: file.size,
    read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  }
}
