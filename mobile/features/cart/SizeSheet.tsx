import { toArticle, type Colourway, type ProductFacts } from "@zwirn/contract/catalogue/product"
import { sizeName } from "@zwirn/contract/catalogue/sizes"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useLanguage } from "@/lib/i18n/language"
import { Sheet } from "@/ui/layout/Sheet"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { useCartTexts } from "./texts"
import { useAddToCart } from "./useAddToCart"

interface Props {
  product: ProductFacts
  colourway: Colourway
  /** Gets the variant that was added, if one was. */
  onClose: (variantId?: string) => void
}

/** Adds a piece with one tap on its size. */
export function SizeSheet({ product, colourway, onClose }: Props) {
  const t = useCartTexts()
  const common = useCommonTexts()
  const language = useLanguage()
  const { money } = useFormats()
  const addToCart = useAddToCart()

  return (
    <Sheet title={t("chooseSize")} onClose={() => onClose()}>
      <ArticleRow article={{ ...product, colour: colourway.colour, size: "", image: colourway.images[0] ?? null }} />
      <View>
        {colourway.variants.map((variant) => {
          const size = sizeName(variant.size, language)
          const isSoldOut = variant.onlineStock === 0
          const aside = isSoldOut ? common("notOnline") : money(variant.price)
          const add = () => {
            onClose(variant.id)
            addToCart(toArticle(product, colourway, variant))
          }
          return (
            <Tappable
              key={variant.id}
              label={`${common("sizeNamed", { size })}, ${aside}`}
              disabled={isSoldOut}
              onPress={add}
              className="min-h-12 flex-row items-center justify-between gap-3 border-t border-border"
            >
              <Text weight="semibold" tone={isSoldOut ? "muted" : "ink"} className={isSoldOut ? "line-through" : ""}>
                {size}
              </Text>
              <Text size="small" tone="muted" className="shrink">
                {aside}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </Sheet>
  )
}
