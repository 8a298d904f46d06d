import { openSettings } from "expo-linking"
import { Share } from "react-native"
import type { Device } from "@/lib/device/device"
import { cachePhotoStorage } from "./cachePhotoStorage"
import { localPushChannel } from "./localPushChannel"
import { manipulatorPhotoReader } from "./manipulatorPhotoReader"
import { manipulatorPhotoShrinker } from "./manipulatorPhotoShrinker"
import { screenBrightness } from "./screenBrightness"
import { secureTokenStore } from "./secureTokenStore"
import { systemBackgroundTask } from "./systemBackgroundTask"
import { systemFilePicker } from "./systemFilePicker"
import { systemFileSharer } from "./systemFileSharer"
import { systemPrinter } from "./systemPrinter"

export const phone: Device = {
  tokenStore: secureTokenStore,
  fileSharer: systemFileSharer,
  pickFile: systemFilePicker,
  printer: systemPrinter,
  photoReader: manipulatorPhotoReader(cachePhotoStorage),
  shrinkPhoto: manipulatorPhotoShrinker(cachePhotoStorage),
  brightness: screenBrightness,
  pushChannel: localPushChannel,
  backgroundTask: systemBackgroundTask,
  openSettings,
  shareText: async (message) => void (await Share.share({ message })),
}
