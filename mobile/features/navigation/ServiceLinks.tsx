import { legalPageLabels, legalPageNames } from "@zwirn/contract/legal/routes"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import { leaveSteps, type Destination } from "@/lib/navigation/root"
import type { Tone } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useNavigationTexts } from "./texts"

/** Opens a screen in the menu's place, if the menu is open. */
export const openFromMenu = (destination: Destination) => leaveSteps(["Menu"], destination)

/** The small links at the foot of the menu and of Home. */
export function ServiceLinks({ tone }: { tone?: Tone }) {
  const t = useNavigationTexts()
  const language = useLanguage()
  const links: [label: string, Destination][] = [
    [t("account"), { name: "Account" }],
    [t("stores"), { name: "Stores" }],
    [t("contact"), { name: "Contact" }],
  ]
  for (const page of legalPageNames) links.push([legalPageLabels[page][language], { name: "Legal", params: { page } }])

  return (
    <View className="flex-row flex-wrap gap-x-5">
      {links.map(([label, destination]) => (
        <TextLink key={label} label={label} tone={tone} onPress={() => openFromMenu(destination)} />
      ))}
    </View>
  )
}
