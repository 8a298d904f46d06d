import type { Tile } from "@zwirn/contract/listing/tile"
import { memo } from "react"
import { FavouriteHeart } from "@/features/favourites/FavouriteHeart"
import { useGo } from "@/lib/navigation/useGo"
import { Rail } from "@/ui/layout/Rail"
import { TileCard } from "@/ui/product/TileCard"

export const ShopTile = memo(function ShopTile({ tile, width }: { tile: Tile; width: number }) {
  const go = useGo()
  return (
    <TileCard
      tile={tile}
      width={width}
      onPress={() => go.push("Product", { productId: tile.productId, colour: tile.colour })}
      corner={<FavouriteHeart name={tile.name} colourwayId={tile.colourwayId} />}
    />
  )
})

export function TileRail({ tiles }: { tiles: Tile[] }) {
  return (
    <Rail items={tiles} keyOf={(tile) => tile.colourwayId}>
      {(tile, width) => <ShopTile tile={tile} width={width} />}
    </Rail>
  )
}
