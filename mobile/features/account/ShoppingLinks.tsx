import { CommonActions } from "@react-navigation/native"
import type { Destination } from "@/lib/navigation/root"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import type { IconName } from "@/ui/primitives/Icon"
import { LinkRow } from "@/ui/primitives/LinkRow"
import { useAccountTexts } from "./texts"

// A row's words are the texts `<text>` and `<text>Hint`.
const LINKS = [
  { text: "orders", icon: "package", to: { name: "Orders" } },
  { text: "card", icon: "credit-card", to: { name: "CustomerCard" } },
  { text: "addresses", icon: "map-pin", to: { name: "Addresses" } },
] as const satisfies { text: string; icon: IconName; to: Destination }[]

export function ShoppingLinks() {
  const t = useAccountTexts()
  const go = useGo()
  const open = ({ name, params }: Destination) => go.dispatch(CommonActions.navigate(name, params, { pop: true }))

  return (
    <Card padding="rows">
      {LINKS.map(({ text, icon, to }) => (
        <LinkRow key={text} icon={icon} label={t(text)} detail={t(`${text}Hint`)} onPress={() => open(to)} />
      ))}
    </Card>
  )
}
