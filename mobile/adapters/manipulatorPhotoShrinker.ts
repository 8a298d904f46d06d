import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import type { PhotoShrinker } from "@/lib/device/photoShrinker"
import { withRendered, type PhotoStorage } from "./manipulatorPhotoReader"

// Small enough to be sent over poor reception before a call times out.
const JPEG = { format: SaveFormat.JPEG, compress: 0.6, base64: true }

async function saveSmaller(uri: string, maxPixels: number) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxPixels, maxHeight: maxPixels })
  return withRendered(context, (image) => image.saveAsync(JPEG))
}

export const manipulatorPhotoShrinker =
  (storage: PhotoStorage): PhotoShrinker =>
  async (original, maxPixels) => {
    const { uri, base64 = "" } = await saveSmaller(original, maxPixels).finally(() => storage.discard(original))
    storage.discard(uri)
    return base64
  }
