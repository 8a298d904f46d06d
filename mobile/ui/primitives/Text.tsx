import { cva, type VariantProps } from "class-variance-authority"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { MAX_FONT_SCALE } from "@/theme/tokens"

const text = cva("", {
  variants: {
    size: {
      display: "text-display tracking-[-0.8px]",
      title: "text-title tracking-[-0.5px]",
      heading: "text-heading tracking-[-0.3px]",
      body: "text-body",
      small: "text-small",
      caption: "text-caption",
    },
    weight: { regular: "font-regular", semibold: "font-semibold", bold: "font-bold", extrabold: "font-extrabold" },
    tone: {
      ink: "text-ink",
      secondary: "text-secondary",
      muted: "text-muted",
      surface: "text-surface",
      accent: "text-accent",
      "success-ink": "text-success-ink",
      "warning-ink": "text-warning-ink",
      "danger-ink": "text-danger-ink",
    },
  },
  defaultVariants: { size: "body", weight: "regular", tone: "ink" },
})

export type TextProps = NativeTextProps & VariantProps<typeof text>
export type Tone = NonNullable<TextProps["tone"]>

/** As in the phones' own type scales, what is large already grows less, so that a long word still fits on a line. */
const LARGE_SIZES_GROW_BY: Partial<Record<NonNullable<TextProps["size"]>, number>> = {
  display: 1.25,
  title: 1.45,
  heading: 1.65,
}

export function Text({ size, weight, tone, className, ...props }: TextProps) {
  const maxScale = (size && LARGE_SIZES_GROW_BY[size]) ?? MAX_FONT_SCALE
  return <NativeText maxFontSizeMultiplier={maxScale} {...props} className={text({ size, weight, tone, className })} />
}

const HEADING_SIZES = { 1: "title", 2: "heading", 3: "body" } as const

export function Heading({ level = 1, ...props }: TextProps & { level?: keyof typeof HEADING_SIZES }) {
  return <Text role="heading" aria-level={level} size={HEADING_SIZES[level]} weight="bold" {...props} />
}
