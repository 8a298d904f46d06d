import type { PhotoStorage } from "@/adapters/manipulatorPhotoReader"

/** A browser has object URLs in place of files, and its camera's picture is a plain object. */
export const browserPhotoStorage: PhotoStorage = {
  bytesAt: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  discard(photo) {
    if (typeof photo === "string") URL.revokeObjectURL(photo)
  },
}
