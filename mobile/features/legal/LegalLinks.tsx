import { legalPageLabels, legalPageNames, type LegalPageName } from "@zwirn/contract/legal/routes"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import { useGo } from "@/lib/navigation/useGo"
import { Text } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useLegalTexts } from "./texts"

export function LegalLinks({ note, pages = legalPageNames }: { note?: string; pages?: readonly LegalPageName[] }) {
  const go = useGo()
  const language = useLanguage()
  return (
    <View>
      {note ? (
        <Text size="small" tone="secondary">
          {note}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-x-5">
        {pages.map((page) => (
          <TextLink
            key={page}
            tone="secondary"
            label={legalPageLabels[page][language]}
            onPress={() => go.navigate("Legal", { page })}
          />
        ))}
      </View>
    </View>
  )
}

export function CheckoutLegalLinks() {
  const t = useLegalTexts()
  return <LegalLinks note={t("checkoutNote")} pages={["terms", "withdrawal", "privacy"]} />
}

export function RegistrationLegalLinks() {
  const t = useLegalTexts()
  return <LegalLinks note={t("registrationNote")} pages={["privacy"]} />
}
