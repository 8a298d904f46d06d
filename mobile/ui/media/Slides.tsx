import { cva } from "class-variance-authority"
import { useRef, useState, type ReactElement } from "react"
import { View } from "react-native"
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { Tappable } from "../primitives/Tappable"

const dot = cva("h-1.5 rounded-full", {
  variants: { tone: { light: "bg-surface", dark: "bg-ink" }, active: { true: "w-5", false: "w-1.5 opacity-40" } },
})

// Dark dots lie on a product's picture, which can be of any colour.
const track = cva("flex-row gap-1.5 rounded-full px-1.5 py-1", {
  variants: { tone: { light: "", dark: "bg-surface/80" } },
})

// A swipe has to be clearly sideways, or the page could not be scrolled from here.
const SWIPE_THRESHOLD: [number, number] = [-10, 10]
// Slides that peek in glide on after a flick, as a rail does.
const GLIDE_SECONDS = 0.25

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
  const [lastShown, setShown] = useState(0)
  const shown = Math.min(lastShown, items.length - 1)
  const position = t("slide", { number: shown + 1, total: items.length })

  return (
    <View style={{ width, height }}>
      <Carousel
        // It keeps its first slide size, so a turned tablet needs a new one.
        key={slideWidth}
        defaultIndex={shown}
        ref={carousel}
        data={items}
        loop={false}
        overscrollEnabled={false}
        scrollEnabled={items.length * slideWidth > width}
        snapMode={slideWidth < width ? "nearest" : "page"}
        snapMomentum={GLIDE_SECONDS}
        itemSize={slideWidth}
        renderWindowSize={Math.ceil(width / slideWidth) + 1}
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
          aria-label={position}
          aria-valuenow={shown + 1}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "increment" ? carousel.current?.next() : carousel.current?.prev()
          }
          className="absolute inset-x-0 bottom-0 h-0.5"
        />
      )}
      {/* A single dot is too small for a thumb, so together they are one button. */}
      {dots && items.length > 1 && (
        <Tappable
          label={`${position}, ${t("nextSlide")}`}
          onPress={() => carousel.current?.scrollTo({ index: (shown + 1) % items.length })}
          className="absolute bottom-0 h-11 justify-end self-center px-1 pb-2"
        >
          <View className={track({ tone: dots })}>
            {items.map((_, index) => (
              <View key={index} className={dot({ tone: dots, active: index === shown })} />
            ))}
          </View>
        </Tappable>
      )}
    </View>
  )
}
