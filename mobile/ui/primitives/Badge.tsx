import { cva } from "class-variance-authority"
import { View } from "react-native"
import { Text } from "./Text"

const badge = cva("px-2 py-1", {
  variants: {
    look: {
      accent: "bg-accent",
      surface: "bg-surface",
      neutral: "bg-raised",
      success: "bg-success-pale",
      warning: "bg-warning-pale",
      danger: "bg-danger-pale",
    },
    shape: { pill: "rounded-pill", tag: "rounded-tag" },
  },
})

const TONES = {
  accent: "surface",
  surface: "ink",
  neutral: "secondary",
  success: "success-ink",
  warning: "warning-ink",
  danger: "danger-ink",
} as const

export type BadgeLook = keyof typeof TONES

interface Props {
  label: string
  look: BadgeLook
  shape?: "pill" | "tag"
  className?: string
}

export function Badge({ label, look, shape = "pill", className }: Props) {
  return (
    <View className={badge({ look, shape, className })}>
      <Text size="caption" weight="semibold" tone={TONES[look]}>
        {label}
      </Text>
    </View>
  )
}
