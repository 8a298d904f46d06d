import { language, type Language } from "@zwirn/contract/language"
import { getLocales } from "expo-localization"
import { createInstance } from "i18next"
import { useTranslation } from "react-i18next"

/** The first of the phone's languages that the shop speaks. Whoever reads neither is better off with English. */
export const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => language.safeParse(locale.languageCode).data)
    .find(Boolean) ?? "en"

export const i18n = createInstance()

// Hermes lacks Intl.PluralRules. i18next then tells one from many, which is all that German and English need.
void i18n.init({ lng: deviceLanguage(), resources: {}, initAsync: false, interpolation: { escapeValue: false } })

export const currentLanguage = () => language.parse(i18n.language)

export const useLanguage = () => language.parse(useTranslation(undefined, { i18n }).i18n.language)
