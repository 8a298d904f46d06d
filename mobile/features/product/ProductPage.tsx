import { lowestPricing } from "@zwirn/contract/catalogue/prices"
import type { Product } from "@zwirn/contract/catalogue/product"
import { homeRoutes } from "@zwirn/contract/home/routes"
import { useEffect, useState } from "react"
import { ScrollView, View } from "react-native"
import { StockWatchButton } from "@/features/alerts/StockWatches"
import { SizeSheet } from "@/features/cart/SizeSheet"
import { FavouriteHeart } from "@/features/favourites/FavouriteHeart"
import { CheckInStore } from "@/features/stores/CheckInStore"
import { outdate } from "@/lib/api/queries"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import type { Routes } from "@/lib/navigation/routes"
import { noteViewed } from "@/store/habits"
import { DeadEnd } from "@/ui/feedback/DeadEnd"
import { PinnedBar } from "@/ui/layout/PinnedBar"
import { useColumn } from "@/ui/layout/useColumn"
import { IconNote } from "@/ui/primitives/IconNote"
import { ProductBadges } from "@/ui/product/ProductBadges"
import { SizePicker } from "@/ui/product/SizePicker"
import { Availability } from "./Availability"
import { BuyBar } from "./BuyBar"
import { ColourPicker } from "./ColourPicker"
import { Gallery } from "./Gallery"
import { detailsColumn, useGallerySize } from "./layout"
import { ProductDetails } from "./ProductDetails"
import { BAR_HEIGHT, ProductFrame } from "./ProductFrame"
import { ProductTitle } from "./ProductTitle"
import { Related } from "./Related"
import { useProductChoice } from "./useProductChoice"

function useNoteViewed(colourwayId: number | undefined) {
  useEffect(() => {
    if (colourwayId === undefined) return
    noteViewed(colourwayId)
    void outdate(homeRoutes.home, "later")
  }, [colourwayId])
}

export function ProductPage({ product, start }: { product: Product; start: Routes["Product"] }) {
  const common = useCommonTexts()
  const { money } = useFormats()
  const { isWide } = useColumn()
  const gallerySize = useGallerySize()
  const { colourway, variant, chooseColour, chooseVariant } = useProductChoice(product, start)
  useNoteViewed(colourway?.id)
  const [isAskingSize, setAskingSize] = useState(false)
  const [hasBar, setHasBar] = useState(false)
  const barFrom = isWide ? 0 : gallerySize.height - BAR_HEIGHT

  function closeSizes(addedId?: string) {
    setAskingSize(false)
    if (addedId) chooseVariant(addedId)
  }

  const pricing = variant ?? (colourway && lowestPricing(colourway.variants))
  if (!colourway || !pricing) return <DeadEnd />
  const buyBar = (
    <BuyBar
      product={product}
      colourway={colourway}
      variant={variant}
      pricing={pricing}
      onMissingSize={() => setAskingSize(true)}
    />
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
          <View className={detailsColumn({ isWide })}>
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
      {isAskingSize && <SizeSheet product={product} colourway={colourway} onClose={closeSizes} />}
    </ProductFrame>
  )
}
