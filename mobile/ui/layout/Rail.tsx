import { FlashList } from "@shopify/flash-list"
import type { ReactNode } from "react"
import { View } from "react-native"
import { space } from "@/theme/tokens"
import { useColumn } from "./useColumn"
import { useLargeText } from "./useLargeText"

const FEWEST_VISIBLE = 1.4

interface Props<Item> {
  items: Item[]
  keyOf: (item: Item) => string | number
  /** How many show at once on a phone. The cut-off one tells that there are more. */
  visible?: number
  children: (item: Item, width: number) => ReactNode
}

export function Rail<Item>({ items, keyOf, visible = 2.2, children }: Props<Item>) {
  const { width, isWide } = useColumn()
  const onPhone = useLargeText() ? Math.max(visible / 2, FEWEST_VISIBLE) : visible
  const itemWidth = Math.round((width - space.page) / (isWide ? onPhone * 2 : onPhone) - space.grid)
  return (
    <View>
      <FlashList
        horizontal
        data={items}
        keyExtractor={(item) => String(keyOf(item))}
        renderItem={({ item }) => <View className="px-1">{children(item, itemWidth)}</View>}
        drawDistance={itemWidth}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: space.page - space.grid / 2 }}
      />
    </View>
  )
}
