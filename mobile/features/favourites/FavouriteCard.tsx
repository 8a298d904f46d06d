import type { Favourite } from "@zwirn/contract/favourites/routes"
import { View } from "react-native"
import { useCartTexts } from "@/features/cart/texts"
import { useAddToCart } from "@/features/cart/useAddToCart"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { Badge } from "@/ui/primitives/Badge"
import { Button, type ButtonProps } from "@/ui/primitives/Button"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { PriceTag } from "@/ui/product/PriceTag"
import { FavouriteHeart } from "./FavouriteHeart"
import { useFavouriteTexts } from "./texts"

export function FavouriteCard({ favourite }: { favourite: Favourite }) {
  const t = useFavouriteTexts()
  const cart = useCartTexts()
  const common = useCommonTexts()
  const go = useGo()
  const { money } = useFormats()
  const addToCart = useAddToCart()
  const { name, productId, variantId, colourwayId, colour, sizeChosen } = favourite
  const drop = favourite.priceAtSave - favourite.price

  const open = () => go.navigate("Product", sizeChosen ? { productId, variantId } : { productId, colour })

  function action(): ButtonProps {
    if (!sizeChosen) return { label: cart("chooseSize"), onPress: open }
    if (favourite.onlineStock === 0) return { label: common("notOnline"), onPress: open, disabled: true }
    return { label: cart("add"), spokenLabel: cart("addNamed", { name }), onPress: () => addToCart(favourite) }
  }

  return (
    <Card padding="tight" className="gap-3">
      <ArticleRow
        size="large"
        article={sizeChosen ? favourite : { ...favourite, size: t("sizeNotChosen") }}
        onOpen={open}
        aside={
          <View className="-mr-2.5 -mt-2.5">
            <FavouriteHeart name={name} colourwayId={colourwayId} variantId={sizeChosen ? variantId : undefined} />
          </View>
        }
      >
        <PriceTag pricing={favourite} />
      </ArticleRow>
      {drop > 0 && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge look="accent" label={t("priceDrop")} />
          <Text size="caption" tone="secondary">
            {t("cheaperBy", { amount: money(drop) })}
          </Text>
        </View>
      )}
      <Button variant="outline" size="medium" {...action()} />
    </Card>
  )
}
