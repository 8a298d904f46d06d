import { lowestPricing } from "@zwirn/contract/catalogue/prices"
import type { Product } from "@zwirn/contract/catalogue/product"
import { catalogueRoutes } from "@zwirn/contract/catalogue/routes"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { cva, cx } from "class-variance-authority"
import { useEffect, useState } from "react"
import { ScrollView, View } from "react-native"
import { StockWatchButton } from "@/features/alerts/StockWatches"
import { FavouriteHeart } from "@/features/favourites/FavouriteHeart"
import { CheckInStore } from "@/features/stores/CheckInStore"
import { isFinalRefusal } from "@/lib/api/errors"
import { outdate, useRouteQuery } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import type { Routes, ScreenProps } from "@/lib/navigation/routes"
import { noteViewed } from "@/store/habits"
import { DeadEnd } from "@/ui/feedback/DeadEnd"
import { ErrorState } from "@/ui/feedback/Loaded"
import { Bone, Skeleton } from "@/ui/feedback/Skeleton"
import { PinnedBar } from "@/ui/layout/PinnedBar"
import { useColumn } from "@/ui/layout/useColumn"
import { IconNote } from "@/ui/primitives/IconNote"
import { ProductBadges } from "@/ui/product/ProductBadges"
import { SizePicker } from "@/ui/product/SizePicker"
import { Availability } from "./Availability"
import { BuyBar } from "./BuyBar"
import { ColourPicker } from "./ColourPicker"
import { Gallery } from "./Gallery"
import { ProductDetails } from "./ProductDetails"
import { BAR_HEIGHT, ProductFrame } from "./ProductFrame"
import { ProductTitle } from "./ProductTitle"
import { Related } from "./Related"
import { useProductChoice } from "./useProductChoice"

// A little lower than a tile, so that the sizes show without scrolling.
const GALLERY_RATIO = 4 / 5

const details = cva("gap-3", { variants: { isWide: { true: "flex-1 px-6 pt-16", false: "px-4 pt-3" } } })

function useGallerySize() {
  const { width, isWide } = useColumn()
  const galleryWidth = Math.round(isWide ? width / 2 : width)
  return { width: galleryWidth, height: Math.round(galleryWidth / GALLERY_RATIO) }
}

export function ProductScreen({ route: { params } }: ScreenProps<"Product">) {
  const { data, error, refetch } = useRouteQuery(
    catalogueRoutes.product,
    { productId: params.productId },
    { staleTime: 0 },
  )
  if (data && !isFinalRefusal(error)) return <ProductPage key={JSON.stringify(params)} product={data} start={params} />
  return <ProductFrame>{error ? <ErrorState error={error} onRetry={refetch} /> : <ProductSkeleton />}</ProductFrame>
}

function useNoteViewed(colourwayId: number | undefined) {
  useEffect(() => {
    if (colourwayId === undefined) return
    noteViewed(colourwayId)
    void outdate(homeRoutes.home, "later")
  }, [colourwayId])
}

function ProductPage({ product, start }: { product: Product; start: Routes["Product"] }) {
  const common = useCommonTexts()
  const { money } = useFormats()
  const { isWide } = useColumn()
  const gallerySize = useGallerySize()
  const { colourway, variant, chooseColour, chooseVariant } = useProductChoice(product, start)
  useNoteViewed(colourway?.id)
  const [hasBar, setHasBar] = useState(false)
  const barFrom = isWide ? 0 : gallerySize.height - BAR_HEIGHT

  const pricing = variant ?? (colourway && lowestPricing(colourway.variants))
  if (!colourway || !pricing) return <DeadEnd />
  const buyBar = (
    <BuyBar product={product} colourway={colourway} variant={variant} pricing={pricing} onChoose={chooseVariant} />
  )

  return (
    <ProductFrame
      title={hasBar ? product.brand : undefined}
      heart={<FavouriteHeart look="gallery" name={product.name} colourwayId={colourway.id} variantId={variant?.id} />}
    >
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setHasBar(nativeEvent.contentOffset.y > barFrom)}
        contentContainerClassName="w-full max-w-shop self-center pb-8"
      >
        <View className={isWide ? "flex-row items-start" : ""}>
          <View>
            <Gallery key={colourway.id} images={colourway.images} {...gallerySize} />
            <View className="absolute bottom-3 left-4 items-start gap-1">
              <ProductBadges pricing={pricing} exclusive={product.exclusive} />
            </View>
          </View>
          <View className={details({ isWide })}>
            <ProductTitle product={product} colour={colourway.colour} />
            {product.colourways.some(({ colour }) => colour) && (
              <ColourPicker colourways={product.colourways} chosen={colourway} onChoose={chooseColour} />
            )}
            <SizePicker variants={colourway.variants} chosen={variant} onChoose={({ id }) => chooseVariant(id)} />
            {variant && <Availability variant={variant} />}
            {isWide && <View className="py-2">{buyBar}</View>}
            {variant?.onlineStock === 0 && <StockWatchButton variantId={variant.id} />}
            <CheckInStore
              productId={product.id}
              variants={colourway.variants}
              chosen={variant}
              onChoose={chooseVariant}
            />
            <IconNote icon="rotate-ccw" text={common("freeReturns")} />
            {pricing.referencePrice !== null && (
              <IconNote icon="percent" text={common("referencePrice", { price: money(pricing.referencePrice) })} />
            )}
            <ProductDetails product={product} variant={variant} />
          </View>
        </View>
        <Related productId={product.id} />
      </ScrollView>
      {!isWide && <PinnedBar>{buyBar}</PinnedBar>}
    </ProductFrame>
  )
}

function ProductSkeleton() {
  const gallerySize = useGallerySize()
  const { isWide } = useColumn()
  return (
    <Skeleton className={cx("w-full max-w-shop self-center", isWide && "flex-row")}>
      <View className="bg-ground" style={gallerySize} />
      <View className={details({ isWide })}>
        <Bone className="h-4 w-24" />
        <Bone className="h-6 w-56" />
        <Bone className="h-11 w-32" />
        <Bone className="h-11" />
      </View>
    </Skeleton>
  )
}
