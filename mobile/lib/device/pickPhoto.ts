import { launchImageLibraryAsync } from "expo-image-picker"
import { parts } from "./device"

/** Gives a photo as an upright JPEG in base64, or nothing if the person changes their mind. */
export async function pickPhoto(maxPixels: number, launch = launchImageLibraryAsync) {
  const [picked] = (await launch({ mediaTypes: "images" })).assets ?? []
  return picked && parts().shrinkPhoto(picked.uri, maxPixels)
}
