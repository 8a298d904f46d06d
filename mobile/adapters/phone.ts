import { openSettings } from "expo-linking"
import { Share } from "react-native"
import type { Device } from "@/lib/device/device"
import { cachePhotoStorage } from "./cachePhotoStorage"
import { manipulatorPhotoReader } from "./manipulatorPhotoReader"
import { secureTokenStore } from "./secureTokenStore"
import { systemFileSharer } from "./systemFileSharer"

export const phone: Device = {
  tokenStore: secureTokenStore,
  fileSharer: systemFileSharer,
  photoReader: manipulatorPhotoReader(cachePhotoStorage),
  openSettings,
  shareText: async (message) => void (await Share.share({ message })),
}
