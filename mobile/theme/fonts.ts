import Feather from "@expo/vector-icons/Feather"
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular"
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold"
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold"
import { Geist_800ExtraBold } from "@expo-google-fonts/geist/800ExtraBold"

/** Each is imported by its own path, so that the bundle holds no other weights or icon sets. */
export const fonts = { Geist_400Regular, Geist_600SemiBold, Geist_700Bold, Geist_800ExtraBold, ...Feather.font }
