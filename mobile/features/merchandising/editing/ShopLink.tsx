import { StackActions } from "@react-navigation/native"
import type { Destination } from "@/lib/navigation/root"
import { useGo } from "@/lib/navigation/useGo"
import { Button } from "@/ui/primitives/Button"
import { useEditingTexts } from "./texts"

/** Opens what shoppers see of a record. The console waits below it, as it was. */
export function ShopLink({ to }: { to: Destination }) {
  const t = useEditingTexts()
  const go = useGo()
  const open = () => go.dispatch(StackActions.push(to.name, to.params))
  return <Button variant="outline" size="small" icon="eye" label={t("viewInShop")} onPress={open} />
}
