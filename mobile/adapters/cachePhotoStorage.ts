import { File } from "expo-file-system"
import type { PhotoStorage } from "./manipulatorPhotoReader"

/** Every file here is in the app's own cache: the picker hands over a copy, never the gallery's original. */
export const cachePhotoStorage: PhotoStorage = {
  bytesAt: (uri) => new File(uri).bytes(),
  discard: (photo) => (typeof photo === "string" ? new File(photo).delete() : photo.release()),
}
