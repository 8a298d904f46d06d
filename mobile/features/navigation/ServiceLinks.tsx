import { View } from "react-native"
import { leaveSteps, type Destination } from "@/lib/navigation/root"
import type { Tone } from "@/ui/primitives/Text"
import { TextLink } from "@/ui/primitives/TextLink"
import { useNavigationTexts } from "./texts"

/** Opens a screen in the menu's place, if the menu is open. */
export const openFromMenu = (destination: Destination) => leaveSteps(["Menu"], destination)

/** The small links at the foot of the menu and of Home. */
export function ServiceLinks({ tone }: { tone?: Tone }) {
  const t = useNavigationTexts()
  const links: [label: string, Destination][] = [
    [t("account"), { name: "Account" }],
    [t("stores"), { name: "Stores" }],
  ]

  return (
    <View className="flex-row flex-wrap gap-x-5">
      {links.map(([label, destination]) => (
        <TextLink key={label} label={label} tone={tone} onPress={() => openFromMenu(destination)} />
      ))}
    </View>
  )
}
