import { View } from "react-native"
import { ServiceLinks } from "@/features/navigation/ServiceLinks"
import { Stitch } from "@/ui/brand/Stitch"
import { Wordmark } from "@/ui/brand/Wordmark"
import { Text } from "@/ui/primitives/Text"
import { PricesNote } from "@/ui/product/PricesNote"
import { useHomeTexts } from "./texts"

export function HomeFooter() {
  const t = useHomeTexts()
  return (
    <View className="mt-8 gap-4 bg-ink px-4 py-8">
      <Wordmark tone="surface" />
      <Text tone="surface">{t("claim")}</Text>
      <Stitch />
      <ServiceLinks tone="surface" />
      <PricesNote tone="surface" />
    </View>
  )
}
