import { parts } from "@/lib/device/device"
import { useCommonTexts } from "@/lib/i18n/commonTexts"

/** The way on after a permission was denied, for a button or a notice. */
export function useSettingsAction() {
  const t = useCommonTexts()
  return { label: t("openSettings"), onPress: () => void parts().openSettings() }
}
