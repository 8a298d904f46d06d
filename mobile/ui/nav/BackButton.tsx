import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { goHome } from "@/lib/navigation/root"
import { useGo } from "@/lib/navigation/useGo"
import { IconButton } from "../primitives/IconButton"

export function BackButton({ onPicture }: { onPicture?: boolean }) {
  const t = useCommonTexts()
  const go = useGo()
  return (
    <IconButton
      icon="chevron-left"
      iconSize={24}
      label={t("back")}
      onPicture={onPicture}
      onPress={() => (go.canGoBack() ? go.goBack() : goHome())}
    />
  )
}
