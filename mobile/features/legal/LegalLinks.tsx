import { legalPageLabels, legalPageNames, type LegalPageName } from "@zwirn/contract/legal/routes"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import type { Routes } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { Text } from "@/ui/primitives/Text"
import { TextLinks } from "@/ui/primitives/TextLinks"
import { useLegalTexts } from "./texts"

export function useLegalLinks(
  open: (params: Routes["Legal"]) => void,
  pages: readonly LegalPageName[] = legalPageNames,
) {
  const language = useLanguage()
  return pages.map((page) => ({ label: legalPageLabels[page][language], onPress: () => open({ page }) }))
}

export function LegalLinks({ note, pages }: { note?: string; pages?: LegalPageName[] }) {
  const go = useGo()
  const links = useLegalLinks((params) => go.navigate("Legal", params), pages)
  return (
    <View>
      {note ? (
        <Text size="small" tone="secondary">
          {note}
        </Text>
      ) : null}
      <TextLinks tone="secondary" links={links} />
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
