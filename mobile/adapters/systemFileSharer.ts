import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import type { FileSharer } from "@/lib/device/fileSharer"

const folder = () => new Directory(Paths.cache, "shared")

// On Android the receiving app may read a file after the sheet has closed, so it stays until the next one comes.
function forget() {
  if (folder().exists) folder().delete()
}

export const systemFileSharer: FileSharer = {
  forget,
  async share(name, { mediaType, bytes }) {
    forget()
    const file = new File(folder(), name)
    file.create({ intermediates: true })
    await file.write(bytes)
    await shareAsync(file.uri, { mimeType: mediaType })
  },
}
