import { toArticle, type Colourway, type Product, type Variant } from "@zwirn/contract/catalogue/product"
import { View } from "react-native"
import { useCartTexts } from "@/features/cart/texts"
import { useAddToCart } from "@/features/cart/useAddToCart"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useColumn } from "@/ui/layout/useColumn"
import { useLargeText } from "@/ui/layout/useLargeText"
import { Button } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { PriceTag, type ShownPricing } from "@/ui/product/PriceTag"

interface Props {
  product: Product
  colourway: Colourway
  variant?: Variant
  pricing: ShownPricing
  onMissingSize: () => void
}

export function BuyBar({ product, colourway, variant, pricing, onMissingSize }: Props) {
  const cart = useCartTexts()
  const common = useCommonTexts()
  const addToCart = useAddToCart()
  const { isNarrow } = useColumn()
  const hasLargeText = useLargeText()
  const isSoldOut = (variant ? [variant] : colourway.variants).every(({ onlineStock }) => onlineStock === 0)

  return (
    <View className={hasLargeText ? "gap-2" : "flex-row items-center gap-3"}>
      <View className={hasLargeText ? "" : "flex-1"}>
        <PriceTag size="heading" pricing={pricing} />
        <Text size="caption" tone="secondary">
          {common("priceNote")}
        </Text>
      </View>
      {isSoldOut ? (
        <View className={hasLargeText ? "" : "min-h-12 max-w-[48%] justify-center"}>
          <IconNote icon="x-circle" tone="danger-ink" text={common("notOnline")} />
        </View>
      ) : (
        <Button
          label={cart("add")}
          onPress={() => (variant ? addToCart(toArticle(product, colourway, variant)) : onMissingSize())}
          size={isNarrow ? "medium" : "large"}
        />
      )}
    </View>
  )
}
