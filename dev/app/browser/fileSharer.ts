import type { FileSharer } from "@/lib/device/fileSharer"

/** A browser has no share sheet, so it downloads the file. */
export const downloadingFileSharer: FileSharer = {
  forget: () => undefined,
  share(name, { mediaType, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mediaType }))
    Object.assign(document.createElement("a"), { href, download: name }).click()
    return Promise.resolve()
  },
}
