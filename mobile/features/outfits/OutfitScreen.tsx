import { lowestPricing } from "@zwirn/contract/catalogue/prices"
import { inspirationRoutes, type OutfitPiece } from "@zwirn/contract/inspiration/routes"
import { useState } from "react"
import { View } from "react-native"
import { SizeSheet } from "@/features/cart/SizeSheet"
import { useRouteQuery } from "@/lib/api/queries"
import type { ScreenProps } from "@/lib/navigation/routes"
import { useGo } from "@/lib/navigation/useGo"
import { space, widths } from "@/theme/tokens"
import { Loaded } from "@/ui/feedback/Loaded"
import { Card } from "@/ui/layout/Card"
import { Page } from "@/ui/layout/Page"
import { useColumn } from "@/ui/layout/useColumn"
import { Picture } from "@/ui/media/Picture"
import { Badge } from "@/ui/primitives/Badge"
import { Button } from "@/ui/primitives/Button"
import { ArticleRow } from "@/ui/product/ArticleRow"
import { PricesNote } from "@/ui/product/PricesNote"
import { PriceTag } from "@/ui/product/PriceTag"
import { OUTFIT_RATIO } from "./OutfitCarousel"
import { useOutfitTexts } from "./texts"

export function OutfitScreen({ route: { params } }: ScreenProps<"Outfit">) {
  const width = Math.min(useColumn().width, widths.form) - 2 * space.page
  return (
    <Loaded query={useRouteQuery(inspirationRoutes.outfit, { outfitId: params.outfitId })}>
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
  const [isChoosing, setChoosing] = useState(false)
  const { colour, images, variants } = colourway
  const pricing = lowestPricing(variants)
  const isAvailable = variants.some(({ onlineStock }) => onlineStock > 0)

  return (
    <Card padding="tight">
      <ArticleRow
        size="large"
        article={{ ...piece, colour, size: "", image: images[0] ?? null }}
        onOpen={pricing && (() => go.push("Product", { productId, colour }))}
      >
        <View className="flex-row flex-wrap items-end justify-between gap-2">
          {pricing && <PriceTag pricing={pricing} />}
          {isAvailable ? (
            <Button
              size="small"
              icon="plus"
              label={t("add")}
              spokenLabel={t("addNamed", { name: piece.name })}
              onPress={() => setChoosing(true)}
            />
          ) : (
            <Badge look="neutral" label={t(pricing ? "soldOut" : "withdrawn")} />
          )}
        </View>
      </ArticleRow>
      {isChoosing && (
        <SizeSheet product={{ ...piece, id: productId }} colourway={colourway} onClose={() => setChoosing(false)} />
      )}
    </Card>
  )
}
