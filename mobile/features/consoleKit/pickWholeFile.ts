import type { Text } from "@zwirn/contract/language"
import { parts } from "@/lib/device/device"
import { objection } from "./api"

/** Reads a file of the person's choice, or gives nothing if they change their mind. */
export async function pickWholeFile(maxBytes: number, tooLarge: Text) {
  const file = await parts().pickFile()
  try {
    if (file && file.size > maxBytes) throw objection(413, tooLarge)
    return file && { name: file.name, bytes: await file.read(0, file.size) }
  } finally {
    file?.discard()
  }
}
