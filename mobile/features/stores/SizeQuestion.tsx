import type { Variant } from "@zwirn/contract/catalogue/product"
import { sizeName } from "@zwirn/contract/catalogue/sizes"
import { View } from "react-native"
import { useLanguage } from "@/lib/i18n/language"
import { Sheet } from "@/ui/layout/Sheet"
import { ChoiceRow } from "@/ui/primitives/ChoiceRow"
import { useStoreTexts } from "./texts"

interface Props {
  variants: Variant[]
  chosenId?: string
  onChoose: (variantId: string) => void
  onClose: () => void
}

/** Offers every size alike, since what is sold out online says nothing of the stores. */
export function SizeQuestion({ variants, chosenId, onChoose, onClose }: Props) {
  const question = useStoreTexts()("whichSize")
  const language = useLanguage()

  return (
    <Sheet title={question} onClose={onClose}>
      <View role="radiogroup" aria-label={question}>
        {variants.map(({ id, size }) => (
          <ChoiceRow
            key={id}
            role="radio"
            label={sizeName(size, language)}
            checked={id === chosenId}
            onPress={() => {
              onClose()
              onChoose(id)
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}
