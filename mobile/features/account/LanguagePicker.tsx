import { languages, type Text } from "@zwirn/contract/language"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import { usePreferences } from "@/store/preferences"
import { ToggleChip } from "@/ui/primitives/Chip"
import { useAccountTexts } from "./texts"

const ownNames: Text = { de: "Deutsch", en: "English" }

export function LanguagePicker() {
  const t = useAccountTexts()
  const current = useLanguage()
  return (
    <View role="radiogroup" aria-label={t("language")} className="flex-row flex-wrap gap-2">
      {languages.map((language) => (
        <ToggleChip
          key={language}
          role="radio"
          label={ownNames[language]}
          checked={language === current}
          onPress={() => void usePreferences.setState({ language })}
        />
      ))}
    </View>
  )
}
