import { FlashList } from "@shopify/flash-list"
import type { Tile } from "@zwirn/contract/listing/tile"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { loadMore } from "@/lib/api/pages"
import { usePreferences } from "@/store/preferences"
import { space } from "@/theme/tokens"
import { NextPage } from "@/ui/feedback/NextPage"
import { Skeleton } from "@/ui/feedback/Skeleton"
import { usePullToRefresh } from "@/ui/feedback/usePullToRefresh"
import { useColumn } from "@/ui/layout/useColumn"
import { useLargeText } from "@/ui/layout/useLargeText"
import { PricesNote } from "@/ui/product/PricesNote"
import { TileBones } from "@/ui/product/TileCard"
import type { useTiles } from "./api"
import { ShopTile } from "./ShopTile"

const USUAL_TILE_WIDTH = 240

function useGrid() {
  const { width, margin } = useColumn()
  const isLarge = usePreferences((state) => state.largeTiles)
  const hasLargeText = useLargeText()
  const columns = Math.max(2, Math.floor(width / USUAL_TILE_WIDTH)) - (isLarge || hasLargeText ? 1 : 0)
  const tileWidth = (width - 2 * space.page - (columns - 1) * space.grid) / columns
  return { columns, tileWidth, margin }
}

export function TileGrid({ tiles, query }: { tiles: Tile[]; query: ReturnType<typeof useTiles> }) {
  const { columns, tileWidth, margin } = useGrid()
  const { bottom } = useSafeAreaInsets()
  const pull = usePullToRefresh(query.refetch)

  return (
    <FlashList
      {...pull}
      data={tiles}
      numColumns={columns}
      keyExtractor={(tile) => String(tile.colourwayId)}
      renderItem={({ item }) => (
        <View className="items-center pb-4">
          <ShopTile tile={item} width={tileWidth} />
        </View>
      )}
      onEndReached={() => loadMore(query)}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: margin + space.page - space.grid / 2, paddingBottom: bottom }}
      ListFooterComponent={
        <View className="gap-3 px-1 pb-10">
          <NextPage pages={query} />
          <PricesNote />
        </View>
      }
    />
  )
}

export function TileGridSkeleton() {
  const { columns, tileWidth } = useGrid()
  return (
    <View className="flex-1 overflow-hidden">
      <Skeleton className="w-full max-w-shop flex-row flex-wrap justify-between self-center px-4">
        {Array.from({ length: columns * 3 }, (_, index) => (
          <TileBones key={index} width={tileWidth} />
        ))}
      </Skeleton>
    </View>
  )
}
