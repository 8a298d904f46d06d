import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Notice } from "@/ui/feedback/Notice"
import { useSettingsAction } from "@/ui/feedback/useSettingsAction"
import { ToggleChip } from "@/ui/primitives/Chip"
import { useStoreTexts } from "./texts"
import type { NearestFirst } from "./useNearestFirst"

export function StoreOrder({ nearest }: { nearest: NearestFirst }) {
  const t = useStoreTexts()
  const common = useCommonTexts()
  const toSettings = useSettingsAction()
  const isOn = nearest.isLocating || nearest.position !== undefined

  return (
    <>
      <View role="radiogroup" aria-label={t("order")} className="flex-row flex-wrap gap-2">
        <ToggleChip
          role="radio"
          icon="navigation"
          label={t(nearest.isLocating ? "locating" : "nearest")}
          checked={isOn}
          onPress={nearest.turnOn}
        />
        <ToggleChip role="radio" label={t("alphabet")} checked={!isOn} onPress={nearest.turnOff} />
      </View>
      {nearest.isDenied && <Notice kind="warning" message={t("locationDenied")} action={toSettings} />}
      {nearest.isUnknown && (
        <Notice
          kind="warning"
          message={t("locationUnknown")}
          action={{ label: common("retry"), onPress: nearest.turnOn }}
        />
      )}
    </>
  )
}
