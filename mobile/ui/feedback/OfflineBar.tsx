import { View } from "react-native"
import { useOnline } from "@/lib/api/connectivity"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Icon } from "../primitives/Icon"
import { Text } from "../primitives/Text"

export function OfflineBar({ message }: { message?: string }) {
  const t = useCommonTexts()
  if (useOnline()) return null

  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-ink px-4 py-1.5">
      <Icon name="wifi-off" size={14} colour="surface" />
      <Text size="caption" weight="semibold" tone="surface" maxFontSizeMultiplier={1.3} className="shrink">
        {message ?? t("offlineBar")}
      </Text>
    </View>
  )
}
