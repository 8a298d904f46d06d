import { Fragment, type ReactNode } from "react"
import { ScrollView } from "react-native"
import { space } from "@/theme/tokens"
import { useColumn } from "./useColumn"

interface Props<Item> {
  items: Item[]
  keyOf: (item: Item) => string | number
  /** How many show at once on a phone. The cut-off one tells that there are more. */
  visible?: number
  children: (item: Item, width: number) => ReactNode
}

export function Rail<Item>({ items, keyOf, visible = 2.2, children }: Props<Item>) {
  const { width, isWide } = useColumn()
  const itemWidth = Math.round((width - space.page) / (isWide ? visible * 2 : visible) - space.grid)
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-2 px-4"
    >
      {items.map((item) => (
        <Fragment key={keyOf(item)}>{children(item, itemWidth)}</Fragment>
      ))}
    </ScrollView>
  )
}
