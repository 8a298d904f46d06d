import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { goHome } from "@/lib/navigation/root"
import { Button, type ButtonProps } from "../primitives/Button"

export function KeepShoppingButton({ variant }: Pick<ButtonProps, "variant">) {
  const t = useCommonTexts()
  return <Button variant={variant} label={t("keepShopping")} onPress={goHome} />
}
