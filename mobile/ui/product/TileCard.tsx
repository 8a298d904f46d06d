import type { Tile } from "@zwirn/contract/listing/tile"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Bone } from "../feedback/Skeleton"
import { Picture, PRODUCT_RATIO } from "../media/Picture"
import { Tappable } from "../primitives/Tappable"
import { Text } from "../primitives/Text"
import { PriceTag, usePriceTexts } from "./PriceTag"
import { ProductBadges, useBadgeTexts } from "./ProductBadges"

interface Props {
  tile: Tile
  width: number
  onPress: () => void
  /** A control in the picture's corner. It lies beside the link, since controls must not nest. */
  corner: ReactNode
}

export function TileCard({ tile, width, onPress, corner }: Props) {
  const { price, struck, card } = usePriceTexts(tile)
  const badges = { pricing: tile, exclusive: tile.exclusive }
  const { reduction, exclusive } = useBadgeTexts(badges)
  // In the order in which it is drawn, so that voice control finds what it reads.
  const spoken = [tile.brand, tile.name, price, struck, card, reduction, exclusive, tile.colour].filter(Boolean)

  return (
    <View style={{ width }}>
      <Tappable role="link" label={spoken.join(", ")} onPress={onPress}>
        <Picture source={tile.image} width={width} className="mb-2 rounded-tile" />
        <Text size="small" weight="semibold" numberOfLines={1}>
          {tile.brand}
        </Text>
        <Text size="small" tone="secondary" numberOfLines={1}>
          {tile.name}
        </Text>
        <PriceTag pricing={tile} />
      </Tappable>
      <View
        aria-hidden
        className="pointer-events-none absolute inset-x-0 flex-row flex-wrap content-end gap-1 p-2"
        style={{ height: width / PRODUCT_RATIO }}
      >
        <ProductBadges {...badges} />
      </View>
      <View className="absolute right-0.5 top-0.5">{corner}</View>
    </View>
  )
}

export function TileBones({ width }: { width: number }) {
  return (
    <View className="gap-2" style={{ width }}>
      <Bone style={{ height: width / PRODUCT_RATIO }} />
      <Bone className="h-3.5 w-1/2" />
      <Bone className="h-3.5 w-4/5" />
      <Bone className="mb-3 h-3.5 w-1/3" />
    </View>
  )
}
