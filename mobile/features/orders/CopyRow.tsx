import { setStringAsync } from "expo-clipboard"
import { View } from "react-native"
import { showToast } from "@/ui/feedback/Toast"
import { IconButton } from "@/ui/primitives/IconButton"
import { Text } from "@/ui/primitives/Text"
import { usePaymentTexts } from "./texts"

/** A value that is needed in another app. */
export function CopyRow({ label, value }: { label: string; value: string }) {
  const t = usePaymentTexts()
  const copy = () => void setStringAsync(value).then((wasCopied) => wasCopied && showToast(t("copied")))

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Text size="caption" tone="secondary">
          {label}
        </Text>
        <Text selectable size="small" weight="semibold" maxFontSizeMultiplier={1.6}>
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy"
        iconSize={18}
        colour="secondary"
        label={t("copy", { label })}
        onPress={copy}
        className="-mr-3"
      />
    </View>
  )
}
