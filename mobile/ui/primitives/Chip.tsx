import { cva } from "class-variance-authority"
import type { ReactNode } from "react"
import { Icon, type IconName } from "./Icon"
import { Tappable, type TappableProps } from "./Tappable"
import { Text } from "./Text"

const chip = cva(
  "min-h-9 min-w-9 max-w-full flex-row items-center justify-center gap-1.5 rounded-pill border px-3.5 py-1",
  {
    variants: {
      look: { plain: "border-border bg-surface", marked: "border-ink bg-surface", solid: "border-ink bg-ink" },
    },
  },
)

interface Props extends Pick<TappableProps, "label" | "onPress" | "role" | "aria-checked"> {
  spokenLabel?: string
  look?: "plain" | "marked" | "solid"
  icon?: IconName
  /** Shown before the label in place of an icon, such as a swatch. */
  lead?: ReactNode
  count?: number
  trailingIcon?: IconName
}

export function Chip({ label, spokenLabel, look = "plain", icon, lead, count, trailingIcon, ...props }: Props) {
  const tone = look === "solid" ? "surface" : "ink"
  return (
    <Tappable {...props} label={spokenLabel ?? label} hitSlop={4} className={chip({ look })}>
      {icon ? <Icon name={icon} size={15} colour={tone} /> : lead}
      <Text size="small" tone={tone} className="shrink">
        {label}
      </Text>
      {count !== undefined && (
        <Text size="caption" tone={look === "solid" ? "surface" : "muted"}>
          ({count})
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={15} colour={tone} />}
    </Tappable>
  )
}

/** A chip that is on or off. */
export function ToggleChip({ checked, role = "checkbox", ...props }: Omit<Props, "look"> & { checked: boolean }) {
  return <Chip {...props} role={role} aria-checked={checked} look={checked ? "solid" : "plain"} />
}
