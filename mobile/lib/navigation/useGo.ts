import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"
import type { Routes } from "./routes"

/** Navigation, typed by the app's table of routes. The nearest navigator that has the screen opens it. */
export const useGo = () => useNavigation<NativeStackNavigationProp<Routes>>()
