import { cva } from "class-variance-authority"
import type { ReactNode } from "react"
import { View } from "react-native"
import { typeScale } from "@/theme/tokens"
import { Badge } from "../primitives/Badge"
import { Tappable } from "../primitives/Tappable"
import { Text } from "../primitives/Text"

export const HERO_HEIGHT = 360
const USUAL_WIDTH = 390

/** On a narrow phone it shrinks, or the banner's subject would lie under the words. On a wide screen it grows. */
export const heroHeight = (width: number) =>
  Math.round(Math.max(HERO_HEIGHT * Math.min(1, width / USUAL_WIDTH), width / 2))

// The hero's height is fixed, so its large words can grow only so far.
const MAX_TEXT_SCALE = 1.3
const MAX_TITLE_SCALE = 1.1
const SMALL_PHONE = 360

const WORDS_SHARE = 0.54
// The mean width of a bold letter, as a share of the font size.
const LETTER_WIDTH = 0.55

/** The largest size at which the longest word, often a German compound, stays on one line. */
function titleSize(title: string, width: number) {
  const letters = Math.max(...title.split(/[ -]/).map((word) => word.length))
  const sizes = (["display", "title", "heading"] as const).slice(width < SMALL_PHONE ? 1 : 0)
  return sizes.find((size) => letters * LETTER_WIDTH * typeScale[size][0] <= width * WORDS_SHARE) ?? "body"
}

const words = cva("absolute inset-y-0 items-start", {
  variants: { hasGrown: { true: "left-14 justify-center gap-3", false: "left-5 justify-end gap-2 pb-11" } },
})

interface Props {
  eyebrow: string
  title: string
  action: string
  badge?: string
  width: number
  /** Missing in a preview. */
  onPress?: () => void
  /** The picture behind the words. */
  children: ReactNode
}

export function Hero({ eyebrow, title, action, badge, width, onPress, children }: Props) {
  return (
    <Tappable
      role="link"
      label={[badge, eyebrow, title, action].filter(Boolean).join(", ")}
      onPress={() => onPress?.()}
      disabled={!onPress}
      className="bg-ink"
      style={{ width, height: heroHeight(width) }}
    >
      {children}
      <View className={words({ hasGrown: heroHeight(width) > HERO_HEIGHT })} style={{ width: width * WORDS_SHARE }}>
        {badge ? <Badge shape="tag" look="surface" label={badge} /> : null}
        <Text
          size="caption"
          weight="semibold"
          tone="surface"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="uppercase tracking-[1.5px]"
        >
          {eyebrow}
        </Text>
        <Text
          size={titleSize(title, width)}
          weight="bold"
          tone="surface"
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {title.replace(/ (?=[−%€])/g, "\u00a0")}
        </Text>
        <View className="mt-1 min-h-11 justify-center rounded-pill bg-surface px-5">
          <Text size="small" weight="semibold" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {action}
          </Text>
        </View>
      </View>
    </Tappable>
  )
}
