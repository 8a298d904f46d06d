import AsyncStorage from "@react-native-async-storage/async-storage"
import type { TokenStore } from "@/lib/device/tokenStore"

const KEY = "dev.token"

/** A browser has no keychain. */
export const browserTokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
}
