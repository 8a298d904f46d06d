import { cva } from "class-variance-authority"
import { useRef, useState, type ReactElement } from "react"
import { View } from "react-native"
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Tappable } from "../primitives/Tappable"

const dot = cva("h-1.5 rounded-full", {
  variants: { tone: { light: "bg-surface", dark: "bg-ink" }, active: { true: "w-5", false: "w-1.5 opacity-40" } },
})

// A swipe has to be clearly sideways, or the page could not be scrolled from here.
const SWIPE_THRESHOLD: [number, number] = [-10, 10]

interface Props<Item> {
  items: Item[]
  width: number
  height: number
  /** Less than `width` lets the next slide peek in. */
  slideWidth?: number
  dots?: "light" | "dark"
  children: (item: Item, index: number) => ReactElement
}

export function Slides<Item>({ items, width, height, slideWidth = width, dots, children }: Props<Item>) {
  const t = useCommonTexts()
  const carousel = useRef<CarouselRef>(null)
  const [shown, setShown] = useState(0)

  return (
    <View style={{ width, height }}>
      <Carousel
        // It keeps its first slide size, so a turned tablet needs a new one.
        key={slideWidth}
        defaultIndex={Math.min(shown, items.length - 1)}
        ref={carousel}
        data={items}
        loop={false}
        overscrollEnabled={false}
        scrollEnabled={items.length * slideWidth > width}
        itemSize={slideWidth}
        style={{ width, height }}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX(SWIPE_THRESHOLD)}
        onSnapToItem={setShown}
        renderItem={({ item, index }) => children(item, index)}
      />
      {/* The carousel shows a screen reader only its current slide, so without dots this is the way to the others. */}
      {!dots && items.length > 1 && (
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t("slide", { number: shown + 1, total: items.length })}
          aria-valuenow={shown + 1}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "increment" ? carousel.current?.next() : carousel.current?.prev()
          }
          className="absolute inset-x-0 bottom-0 h-0.5"
        />
      )}
      {dots && items.length > 1 && (
        <View className="absolute bottom-1 flex-row self-center">
          {items.map((_, index) => (
            <Tappable
              key={index}
              label={t("slide", { number: index + 1, total: items.length })}
              hitSlop={{ top: 10, bottom: 10 }}
              onPress={() => carousel.current?.scrollTo({ index })}
              className="h-6 w-6 items-center justify-center"
            >
              <View className={dot({ tone: dots, active: index === shown })} />
            </Tappable>
          ))}
        </View>
      )}
    </View>
  )
}
