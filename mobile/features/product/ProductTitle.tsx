import type { Product } from "@zwirn/contract/catalogue/product"
import { createURL } from "expo-linking"
import { View } from "react-native"
import { parts } from "@/lib/device/device"
import { useFailureToast } from "@/ui/feedback/Toast"
import { IconButton } from "@/ui/primitives/IconButton"
import { Heading, Text } from "@/ui/primitives/Text"
import { useProductTexts } from "./texts"

export function ProductTitle({ product: { id, name, brand }, colour }: { product: Product; colour: string }) {
  const t = useProductTexts()
  const showFailure = useFailureToast()

  function share() {
    const link = createURL(`products/${id}`, { queryParams: { colour } })
    parts().shareText(t("shareText", { name, brand, link })).catch(showFailure)
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Text size="small" weight="semibold">
          {brand}
        </Text>
        <Heading size="heading">{name}</Heading>
      </View>
      <IconButton icon="share" iconSize={20} label={t("share")} onPress={share} className="-mr-2.5" />
    </View>
  )
}
