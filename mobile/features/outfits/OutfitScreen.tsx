import { lowestPricing } from "@zwirn/contract/catalogue/prices"
import { toArticle } from "@zwirn/contract/catalogue/product"
import { ONE_SIZE, sizeKey } from "@zwirn/contract/catalogue/sizes"
import { inspirationRoutes, type OutfitPiece } from "@zwirn/contract/inspiration/routes"
import { useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { SizeSheet } from "@/features/cart/SizeSheet"
import { useAddToCart } from "@/features/cart/useAddToCart"
import { useRouteQuery } from "@/lib/api/queries"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { Loaded } from "@/ui/feedback/Loaded"
import { Bone } from "@/ui/feedback/Skeleton"
import { Card } from "@/ui/layout/Card"
import { Page, usePageWidth } from "@/ui/layout/Page"
import { Picture } from "@/ui/media/Picture"
import { Badge } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { ArticlesSkeleton } from "@/ui/product/ArticlesSkeleton"
import { PricesNote } from "@/ui/product/PricesNote"
import { PriceTag } from "@/ui/product/PriceTag"
import { OUTFIT_RATIO } from "./OutfitCarousel"
import { useOutfitTexts } from "./texts"

// Room for a price, below which a struck one can stand. The buttons then line up, whatever the prices are.
const PRICE_WIDTH = 76

export function OutfitScreen({ route: { params } }: ScreenProps<"Outfit">) {
  const query = useRouteQuery(inspirationRoutes.outfit, { outfitId: params.outfitId })
  const width = usePageWidth()
  const skeleton = (
    <ArticlesSkeleton>
      <Bone style={{ aspectRatio: OUTFIT_RATIO }} />
    </ArticlesSkeleton>
  )
  return (
    <Loaded query={query} skeleton={skeleton}>
      {({ title, image, pieces }) => (
        <Page title={title}>
          <Picture source={image} width={width} height={width / OUTFIT_RATIO} className="rounded-card" />
          {pieces.map((piece) => (
            <PieceCard key={piece.colourway.id} piece={piece} />
          ))}
          <PricesNote />
        </Page>
      )}
    </Loaded>
  )
}

function PieceCard({ piece: { productId, colourway, ...piece } }: { piece: OutfitPiece }) {
  const t = useOutfitTexts()
  const go = useGo()
  const addToCart = useAddToCart()
  const { fontScale } = useWindowDimensions()
  const [isChoosing, setChoosing] = useState(false)
  const { colour, images, variants } = colourway
  const pricing = lowestPricing(variants)
  const isAvailable = variants.some(({ onlineStock }) => onlineStock > 0)
  const product = { ...piece, id: productId }

  function add() {
    const [only, ...others] = variants
    if (only && others.length === 0 && sizeKey(only.size) === ONE_SIZE) addToCart(toArticle(product, colourway, only))
    else setChoosing(true)
  }

  return (
    <Card padding="tight">
      <ArticleRow
        size="large"
        article={{ ...piece, colour, size: "", image: images[0] ?? null }}
        onOpen={pricing && (() => go.push("Product", { productId, colour }))}
      >
        <View className="flex-row flex-wrap items-end justify-end gap-2">
          <View className="grow" style={{ flexBasis: PRICE_WIDTH * fontScale }}>
            {pricing && <PriceTag pricing={pricing} />}
          </View>
          {isAvailable ? (
            <Button
              size="small"
              icon="plus"
              label={t("add")}
              spokenLabel={t("addNamed", { name: piece.name })}
              onPress={add}
            />
          ) : (
            <Badge look="neutral" label={t(pricing ? "soldOut" : "withdrawn")} />
          )}
        </View>
      </ArticleRow>
      {isChoosing && <SizeSheet product={product} colourway={colourway} onClose={() => setChoosing(false)} />}
    </Card>
  )
}
