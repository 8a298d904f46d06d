import { FlashList, type FlashListProps } from "@shopify/flash-list"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { space } from "@/theme/tokens"

interface Props<Item> extends Pick<FlashListProps<Item>, "onEndReached" | "onRefresh" | "refreshing"> {
  items: Item[]
  keyOf: (item: Item) => string
  header: ReactNode
  footer?: ReactNode
  children: (item: Item) => ReactNode
}

function Row({ children }: { children: ReactNode }) {
  return <View className="w-full max-w-form gap-3 self-center px-4 pb-3">{children}</View>
}

/** Looks like a grey `Page`, for more cards than should be drawn at once. */
export function CardList<Item>({ items, keyOf, header, footer, children, ...props }: Props<Item>) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-base">
      <FlashList
        {...props}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => <Row>{children(item)}</Row>}
        ListHeaderComponent={<Row>{header}</Row>}
        ListFooterComponent={<Row>{footer}</Row>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: space.page, paddingBottom: bottom }}
      />
    </View>
  )
}
