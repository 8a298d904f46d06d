import type { Favourite } from "@zwirn/contract/favourites/routes"
import { memo } from "react"
import { View } from "react-native"
import { shallow } from "zustand/shallow"
import { useCartTexts } from "@/features/cart/texts"
import { useAddToCart } from "@/features/cart/useAddToCart"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { useGo } from "@/lib/navigation/useGo"
import { Card } from "@/ui/layout/Card"
import { Badge } from "@/ui/primitives/Badge"
import { Button, type ButtonProps } from "@/ui/primitives/Button"
import { IconNote } from "@/ui/primitives/IconNote"
import { Text } from "@/ui/primitives/Text"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { PriceTag } from "@/ui/product/PriceTag"
import { FavouriteHeart } from "./FavouriteHeart"
import { useFavouriteTexts } from "./texts"

interface Props {
  favourite: Favourite
}

// Every answer brings new objects, so favourites are compared by their content.
const isSameFavourite = (before: Props, after: Props) => shallow(before.favourite, after.favourite)

export const FavouriteCard = memo(function FavouriteCard({ favourite }: Props) {
  const t = useFavouriteTexts()
  const cart = useCartTexts()
  const common = useCommonTexts()
  const go = useGo()
  const { money } = useFormats()
  const addToCart = useAddToCart()
  const { name, productId, variantId, colourwayId, colour, sizeChosen } = favourite
  const isSoldOut = sizeChosen && favourite.onlineStock === 0
  const drop = favourite.priceAtSave - favourite.price

  const open = () => go.navigate("Product", sizeChosen ? { productId, variantId } : { productId, colour })

  function action(): ButtonProps {
    if (!sizeChosen) return { label: cart("chooseSize"), onPress: open }
    if (isSoldOut) return { label: t("otherSizes"), onPress: open }
    return { label: cart("add"), spokenLabel: cart("addNamed", { name }), onPress: () => addToCart(favourite) }
  }

  return (
    <Card padding="tight" className="gap-3">
      <ArticleRow
        size="large"
        article={sizeChosen ? favourite : { ...favourite, size: t("sizeNotChosen") }}
        onOpen={open}
        corner={
          <FavouriteHeart
            look="plain"
            name={name}
            colourwayId={colourwayId}
            variantId={sizeChosen ? variantId : undefined}
          />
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
      {isSoldOut && <IconNote icon="x-circle" tone="danger-ink" text={common("notOnline")} />}
      <Button variant="outline" size="medium" {...action()} />
    </Card>
  )
}, isSameFavourite)
