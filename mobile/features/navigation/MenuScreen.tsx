import { departmentNames, departments } from "@zwirn/contract/catalogue/department"
import { View } from "react-native"
import { LanguagePicker } from "@/features/account/LanguagePicker"
import { useLegalLinks } from "@/features/legal/LegalLinks"
import { useOpenCategories } from "@/features/shop/useOpenCategories"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useLanguage } from "@/lib/i18n/language"
import { leaveSteps, type Destination } from "@/lib/navigation/root"
import { useGo } from "@/lib/navigation/useGo"
import { useDepartment } from "@/store/preferences"
import { Stitch } from "@/ui/brand/Stitch"
import { Page } from "@/ui/layout/Page"
import { TopBar } from "@/ui/nav/TopBar"
import { IconButton } from "@/ui/primitives/IconButton"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text, type Tone } from "@/ui/primitives/Text"
import { TextLinks } from "@/ui/primitives/TextLinks"
import { SERVICES } from "./ServiceLinks"
import { useNavigationTexts } from "./texts"

const openFromMenu = (destination: Destination) => leaveSteps(["Menu"], destination)

/** The full-width drawer. */
export function MenuScreen() {
  const t = useNavigationTexts()
  const common = useCommonTexts()
  const language = useLanguage()
  const go = useGo()
  const openCategories = useOpenCategories()
  const usualDepartment = useDepartment()
  const legal = useLegalLinks((params) => openFromMenu({ name: "Legal", params }))

  return (
    <>
      <TopBar left={<IconButton icon="x" iconSize={24} label={common("close")} onPress={() => go.goBack()} />} />
      <Page ground="white">
        <View className="mb-4">
          {departments.map((department) => (
            <MenuLink
              key={department}
              label={departmentNames[department][language]}
              onPress={() => openCategories(department)}
            />
          ))}
          <MenuLink label={t("brands")} onPress={() => openFromMenu({ name: "Brands" })} />
          <MenuLink
            tone="accent"
            label={t("sale")}
            onPress={() => openFromMenu({ name: "Listing", params: { department: usualDepartment, sale: true } })}
          />
        </View>
        <Stitch />
        <View>
          {SERVICES.map(({ text, icon, name }) => (
            <LinkRow key={name} icon={icon} label={t(text)} onPress={() => openFromMenu({ name })} />
          ))}
        </View>
        <LanguagePicker />
        <TextLinks tone="secondary" links={legal} />
      </Page>
    </>
  )
}

function MenuLink({ label, tone, onPress }: { label: string; tone?: Tone; onPress: () => void }) {
  return (
    <Tappable role="link" label={label} onPress={onPress} className="py-1.5">
      <Text size="display" weight="extrabold" tone={tone}>
        {label}
      </Text>
    </Tappable>
  )
}
