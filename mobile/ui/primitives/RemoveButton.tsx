import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { IconButton } from "./IconButton"

export function RemoveButton({ name, ...props }: { name: string; onPress: () => void; className?: string }) {
  const t = useCommonTexts()
  return <IconButton {...props} icon="trash-2" iconSize={18} colour="secondary" label={t("removeNamed", { name })} />
}
