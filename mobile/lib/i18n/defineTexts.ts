import { languages, type Text } from "@zwirn/contract/language"
import { useTranslation } from "react-i18next"
import { i18n } from "./language"

type WithoutPlural<Key> = Key extends `${infer Base}_${"one" | "other"}` ? Base : Key

export type Translate<Key extends string> = (
  key: WithoutPlural<Key>,
  values?: Record<string, string | number>,
) => string

/**
 * Registers a feature's texts and gives the hook that reads them. Each text stands in both languages, so that neither
 * a missing translation nor a misspelt key compiles.
 */
export function defineTexts<Key extends string>(namespace: string, texts: Record<Key, Text>) {
  for (const language of languages) {
    const entries = Object.entries<Text>(texts).map(([key, text]) => [key, text[language]])
    i18n.addResourceBundle(language, namespace, Object.fromEntries(entries))
  }

  return function useTexts(): Translate<Key> {
    const { t } = useTranslation(namespace, { i18n })
    return (key: string, values = {}) => t(key, values)
  }
}
