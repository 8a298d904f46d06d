import type { CustomerCard } from "@zwirn/contract/cards/card"
import { formatEan } from "@zwirn/contract/ean"
import { useEffect, type ReactNode } from "react"
import { View } from "react-native"
import { parts } from "@/lib/device/device"
import { useInFront } from "@/lib/navigation/useInFront"
import { space } from "@/theme/tokens"
import { Stitch } from "@/ui/brand/Stitch"
import { Wordmark } from "@/ui/brand/Wordmark"
import { useColumn } from "@/ui/layout/useColumn"
import { Badge } from "@/ui/primitives/Badge"
import { Icon } from "@/ui/primitives/Icon"
import { Text, type Tone } from "@/ui/primitives/Text"
import { Barcode } from "./Barcode"
import { useCardTexts } from "./texts"

// A wider code would not fit the beam of a hand scanner.
const MAX_BARCODE_WIDTH = 360

/** The black card itself, around what is printed on it. */
export function CardBody({ badge, children }: { badge?: ReactNode; children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-sheet bg-ink">
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-5">
        <Wordmark tone="surface" />
        {badge}
      </View>
      <Stitch />
      <View className="gap-3.5 p-4 pt-6">{children}</View>
    </View>
  )
}

function CardNumber({ digits, tone }: { digits: string; tone?: Tone }) {
  return (
    <Text tone={tone} weight="semibold" maxFontSizeMultiplier={1.2} className="tracking-[3px]">
      {formatEan(digits)}
    </Text>
  )
}

export function ActiveCard({ card: { cardNumber, tier } }: { card: CustomerCard }) {
  const t = useCardTexts()
  const room = Math.min(useColumn().width - 4 * space.page, MAX_BARCODE_WIDTH)
  const isInFront = useInFront()
  useEffect(() => (isInFront ? parts().brightness.raise() : undefined), [isInFront])

  return (
    <CardBody badge={<Badge look={tier === "premium" ? "accent" : "surface"} label={t(tier)} className="px-2.5" />}>
      <View
        accessible
        role="img"
        aria-label={t("barcode", { digits: [...cardNumber].join(" ") })}
        // A till can't read white bars on black.
        accessibilityIgnoresInvertColors
        className="items-center gap-2 rounded-card bg-surface pb-4 pt-6"
      >
        <Barcode ean={cardNumber} room={room} />
        <CardNumber digits={cardNumber} />
      </View>
      <Text size="caption" tone="surface" className="text-center opacity-80">
        {t("showAtTill")}
      </Text>
    </CardBody>
  )
}

export function BlockedCard({ card }: { card: CustomerCard }) {
  const t = useCardTexts()
  return (
    <CardBody badge={<Badge look="danger" label={t("blocked")} className="px-2.5" />}>
      <View className="items-center gap-4 pb-6 pt-4">
        <Icon name="lock" size={32} colour="surface" />
        <CardNumber digits={card.cardNumber} tone="surface" />
      </View>
    </CardBody>
  )
}
