import { colourSwatch } from "@zwirn/contract/catalogue/colours"
import type { Colourway } from "@zwirn/contract/catalogue/product"
import { cva } from "class-variance-authority"
import { View } from "react-native"
import { Picture } from "@/ui/media/Picture"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useProductTexts } from "./texts"

const ring = cva("h-11 w-11 items-center justify-center rounded-full border-[1.5px]", {
  variants: { chosen: { true: "border-ink", false: "border-transparent" } },
})

// Enlarged so far that the dot shows only the cloth in the picture's middle.
const CLOTH_PICTURE_WIDTH = 240

interface Props {
  colourways: Colourway[]
  chosen: Colourway
  onChoose: (colour: string) => void
}

export function ColourPicker({ colourways, chosen, onChoose }: Props) {
  const t = useProductTexts()
  return (
    <View role="radiogroup" aria-label={t("colour")} className="flex-row flex-wrap items-center">
      {colourways.map(({ id, colour, images }) => {
        const swatch = colourSwatch(colour)
        return (
          <Tappable
            key={id}
            role="radio"
            label={t("colourNamed", { colour })}
            aria-checked={id === chosen.id}
            onPress={() => onChoose(colour)}
            className={ring({ chosen: id === chosen.id })}
          >
            <View
              className="h-[34px] w-[34px] items-center justify-center overflow-hidden rounded-full border border-ink/15"
              style={{ backgroundColor: swatch ?? undefined }}
            >
              {!swatch && <Picture source={images[0]} width={CLOTH_PICTURE_WIDTH} />}
            </View>
          </Tappable>
        )
      })}
      <Text size="small" tone="secondary" className="ml-2">
        {chosen.colour}
      </Text>
    </View>
  )
}
