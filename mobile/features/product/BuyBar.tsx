import { toArticle, type Colourway, type Product, type Variant } from "@zwirn/contract/catalogue/product"
import { useState } from "react"
import { View } from "react-native"
import { SizeSheet } from "@/features/cart/SizeSheet"
import { useCartTexts } from "@/features/cart/texts"
import { useAddToCart } from "@/features/cart/useAddToCart"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { PinnedBar } from "@/ui/layout/PinnedBar"
import { Button } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { PriceTag, type ShownPricing } from "@/ui/product/PriceTag"

interface Props {
  product: Product
  colourway: Colourway
  variant?: Variant
  pricing: ShownPricing
  onChoose: (variantId: string) => void
}

export function BuyBar({ product, colourway, variant, pricing, onChoose }: Props) {
  const cart = useCartTexts()
  const common = useCommonTexts()
  const addToCart = useAddToCart()
  const [isAskingSize, setAskingSize] = useState(false)
  const isSoldOut = variant?.onlineStock === 0

  function closeSheet(variantId?: string) {
    setAskingSize(false)
    if (variantId) onChoose(variantId)
  }

  return (
    <PinnedBar>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View className="grow-[9]">
          <PriceTag size="heading" pricing={pricing} />
          <Text size="caption" tone="secondary">
            {common("priceNote")}
          </Text>
        </View>
        {isSoldOut ? (
          <View className="min-h-12 justify-center">
            <IconNote icon="x-circle" tone="danger-ink" text={common("notOnline")} />
          </View>
        ) : (
          <Button
            label={cart("add")}
            onPress={() => (variant ? addToCart(toArticle(product, colourway, variant)) : setAskingSize(true))}
            className="grow"
          />
        )}
      </View>
      {isAskingSize && <SizeSheet product={product} colourway={colourway} onClose={closeSheet} />}
    </PinnedBar>
  )
}
