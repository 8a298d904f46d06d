import { department, type Department } from "@zwirn/contract/catalogue/department"
import { language } from "@zwirn/contract/language"
import { randomUUID } from "expo-crypto"
import { z } from "zod"
import { deviceLanguage, i18n } from "@/lib/i18n/language"
import { defineStoredState } from "./storedState"

/** What belongs to this installation, whoever is signed in. */
export const usePreferences = defineStoredState({
  name: "preferences",
  schema: z.object({
    deviceId: z.string(),
    /** Null follows the phone. */
    language: language.nullable(),
    department,
    largeTiles: z.boolean(),
  }),
  initial: { deviceId: randomUUID(), language: null, department: "women", largeTiles: false },
  personal: false,
})

usePreferences.subscribe((preferences) => {
  const wanted = preferences.language ?? deviceLanguage()
  if (wanted !== i18n.language) void i18n.changeLanguage(wanted)
})

/** A guest's cart and favourites hang on the device id, so a new one is stored before it is first used. */
export const keepDeviceId = () => usePreferences.setState({})

export const useDeviceId = () => usePreferences((state) => state.deviceId)
export const useDepartment = () => usePreferences((state) => state.department)
export const chooseDepartment = (chosen: Department) => void usePreferences.setState({ department: chosen })
