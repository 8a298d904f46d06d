import type { OutfitCard } from "@zwirn/contract/inspiration/routes"
import { useWindowDimensions, View } from "react-native"
import { useGo } from "@/lib/navigation/useGo"
import { MAX_FONT_SCALE, space } from "@/theme/tokens"
import { useColumn } from "@/ui/layout/useColumn"
import { Poster } from "@/ui/media/Poster"
import { Slides } from "@/ui/media/Slides"
import { useOutfitTexts } from "./texts"

export const OUTFIT_RATIO = 4 / 3
const CAPTION_HEIGHT = 50

export function OutfitCarousel({ outfits }: { outfits: OutfitCard[] }) {
  const t = useOutfitTexts()
  const go = useGo()
  const { width, isWide } = useColumn()
  const { fontScale } = useWindowDimensions()
  const onPhone = outfits.length > 1 ? width * 0.74 : width - 2 * space.page
  const cardWidth = Math.round(isWide ? width * 0.42 : onPhone)
  const pictureHeight = Math.round(cardWidth / OUTFIT_RATIO)

  return (
    <View className="pl-4">
      <Slides
        items={outfits}
        width={width - space.page}
        height={pictureHeight + CAPTION_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)}
        slideWidth={cardWidth + space.grid}
      >
        {({ id, title, image, pieceCount }) => (
          <Poster
            title={title}
            detail={t("pieces", { count: pieceCount })}
            image={image}
            width={cardWidth}
            height={pictureHeight}
            onPress={() => go.push("Outfit", { outfitId: id })}
          />
        )}
      </Slides>
    </View>
  )
}
