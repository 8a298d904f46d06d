import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { z } from "zod"
import { phone } from "./adapters/phone"
import { createApp } from "./app/createApp"

const { apiUrl } = z
  .object({ apiUrl: z.string("The app was built without ZWIRN_API_URL.") })
  .parse(Constants.expoConfig?.extra)

registerRootComponent(createApp({ apiUrl, ...phone }))
