import type { Variant } from "@zwirn/contract/catalogue/product"
import { sizeName } from "@zwirn/contract/catalogue/sizes"
import { cva } from "class-variance-authority"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useLanguage } from "@/lib/i18n/language"
import { space } from "@/theme/tokens"
import { useColumn } from "../layout/useColumn"
import { Tappable } from "../primitives/Tappable"
import { Text } from "../primitives/Text"

const pill = cva("min-h-11 items-center justify-center rounded-pill border px-3", {
  variants: {
    state: { available: "border-border bg-surface", soldOut: "border-base bg-base", chosen: "border-ink bg-ink" },
  },
})

const SIZES_PER_LINE = 5
const WIDEST_PILL = 74

const TONES = { available: "ink", soldOut: "muted", chosen: "surface" } as const

interface Props {
  variants: Variant[]
  chosen?: Variant
  onChoose: (variant: Variant) => void
}

/** Every size. One that is sold out online is struck through and can still be chosen, since a store may have it. */
export function SizePicker({ variants, chosen, onChoose }: Props) {
  const t = useCommonTexts()
  const language = useLanguage()
  const room = useColumn().width - 2 * space.page + space.grid
  const minWidth = Math.min(Math.floor(room / SIZES_PER_LINE - space.grid), WIDEST_PILL)

  return (
    <View role="radiogroup" aria-label={t("size")} className="flex-row flex-wrap gap-2">
      {variants.map((variant) => {
        const size = sizeName(variant.size, language)
        const stock = variant.onlineStock > 0 ? "available" : "soldOut"
        const state = variant.id === chosen?.id ? "chosen" : stock
        return (
          <Tappable
            key={variant.id}
            role="radio"
            label={t(stock === "soldOut" ? "sizeSoldOut" : "sizeNamed", { size })}
            aria-checked={state === "chosen"}
            onPress={() => onChoose(variant)}
            className={pill({ state })}
            style={{ minWidth }}
          >
            <Text
              size="small"
              weight="semibold"
              tone={TONES[state]}
              className={stock === "soldOut" ? "line-through" : ""}
            >
              {size}
            </Text>
          </Tappable>
        )
      })}
    </View>
  )
}
