import { Share } from "react-native"
import type { Device } from "@/lib/device/device"
import { secureTokenStore } from "./secureTokenStore"
import { systemFileSharer } from "./systemFileSharer"

export const phone: Device = {
  tokenStore: secureTokenStore,
  fileSharer: systemFileSharer,
  shareText: async (message) => void (await Share.share({ message })),
}
