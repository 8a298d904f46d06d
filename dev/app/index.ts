import { registerRootComponent } from "expo"
import { Platform } from "react-native"
import type * as adapters from "@/adapters/phone"
import { createApp } from "@/app/createApp"
import { browser } from "./browser/browser"
import { withFakeCampaign } from "./fakeCampaign"

// eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications complains if a browser loads it.
const loadPhone = () => (require("@/adapters/phone") as typeof adapters).phone

const apiUrl = String(process.env.EXPO_PUBLIC_API_URL)
const parts = Platform.OS === "web" ? browser(apiUrl) : { apiUrl, ...loadPhone() }

registerRootComponent(createApp({ ...parts, pushChannel: withFakeCampaign(parts.pushChannel) }))
