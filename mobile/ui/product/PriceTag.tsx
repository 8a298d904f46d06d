import type { Pricing } from "@zwirn/contract/catalogue/product"
import { View } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { useFormats } from "@/lib/i18n/formats"
import { Text } from "../primitives/Text"

export interface ShownPricing extends Pricing {
  priceVaries?: boolean
}

/** A price in words: what is paid, what it was before, and what a card makes of it. */
export function usePriceTexts({ price, referencePrice, memberPrice, priceVaries }: ShownPricing) {
  const t = useCommonTexts()
  const { money } = useFormats()
  const withCard = (cents: number) => (cents < price ? t("withCard", { price: money(cents) }) : t("yourCardPrice"))
  return {
    price: priceVaries ? t("fromPrice", { price: money(price) }) : money(price),
    struck: referencePrice === null ? undefined : money(referencePrice),
    card: memberPrice === null ? undefined : withCard(memberPrice),
  }
}

export function PriceTag({ pricing, size = "small" }: { pricing: ShownPricing; size?: "small" | "heading" }) {
  const texts = usePriceTexts(pricing)
  return (
    <View>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text size={size} weight="bold" tone={texts.struck ? "accent" : "ink"}>
          {texts.price}
        </Text>
        {texts.struck !== undefined && (
          <Text size={size === "small" ? "caption" : "small"} tone="muted" className="line-through">
            {texts.struck}
          </Text>
        )}
      </View>
      {texts.card ? (
        <Text size="caption" tone="secondary">
          {texts.card}
        </Text>
      ) : null}
    </View>
  )
}
