import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { z } from "zod"
import { phone } from "./adapters/phone"
import { createApp } from "./app/createApp"

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra)

registerRootComponent(createApp({ apiUrl, ...phone }))
