import { registerRootComponent } from "expo"
import { Platform } from "react-native"
import { phone } from "@/adapters/phone"
import { createApp } from "@/app/createApp"
import { browser } from "./browser/browser"

const apiUrl = String(process.env.EXPO_PUBLIC_API_URL)

registerRootComponent(createApp(Platform.OS === "web" ? browser(apiUrl) : { apiUrl, ...phone }))
