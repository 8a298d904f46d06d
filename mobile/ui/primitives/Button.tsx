import { cva } from "class-variance-authority"
import { ActivityIndicator } from "react-native"
import { colours } from "@/theme/tokens"
import { useLargeText } from "../layout/useLargeText"
import { Icon, type IconName } from "./Icon"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

const button = cva("flex-row items-center justify-center gap-2 rounded-pill border py-1.5", {
  variants: {
    variant: {
      solid: "border-ink bg-ink",
      outline: "border-border bg-surface",
      danger: "border-danger-pale bg-danger-pale",
    },
    size: { small: "min-h-9 px-4", medium: "min-h-11 px-3.5", large: "min-h-12 px-5" },
    disabled: { true: "opacity-40" },
  },
})

const TONES = { solid: "surface", outline: "ink", danger: "danger-ink" } as const

export interface ButtonProps {
  label: string
  /** For a screen reader, where several buttons have the same label. */
  spokenLabel?: string
  onPress: () => void
  variant?: keyof typeof TONES
  size?: "small" | "medium" | "large"
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  className?: string
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = "solid",
  size = "large",
  icon,
  busy,
  disabled,
  className,
}: ButtonProps) {
  const tone = TONES[variant]
  const needsRoom = useLargeText()
  return (
    <Tappable
      label={spokenLabel ?? label}
      // A busy button keeps the focus, which a disabled one would lose.
      onPress={() => !busy && onPress()}
      disabled={disabled}
      aria-busy={busy}
      hitSlop={size === "small" ? 4 : 0}
      className={button({ variant, size, disabled, className })}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && !needsRoom && <Icon name={icon} size={18} colour={tone} />
      )}
      <Text size={size === "large" ? "body" : "small"} weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  )
}
