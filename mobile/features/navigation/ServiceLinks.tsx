import { useLegalLinks } from "@/features/legal/LegalLinks"
import { useGo } from "@/lib/navigation/useGo"
import type { Tone } from "@/ui/primitives/Text"
import { TextLinks } from "@/ui/primitives/TextLinks"
import { useNavigationTexts } from "./texts"

export const SERVICES = [
  { text: "account", icon: "user", name: "Account" },
  { text: "orders", icon: "package", name: "Orders" },
  { text: "stores", icon: "map-pin", name: "Stores" },
  { text: "contact", icon: "message-circle", name: "Contact" },
] as const

/** The small links at the foot of Home. */
export function ServiceLinks({ tone }: { tone?: Tone }) {
  const t = useNavigationTexts()
  const go = useGo()
  const services = SERVICES.map(({ text, name }) => ({ label: t(text), onPress: () => go.navigate(name) }))
  const legal = useLegalLinks((params) => go.navigate("Legal", params))
  return <TextLinks tone={tone} links={[...services, ...legal]} />
}
