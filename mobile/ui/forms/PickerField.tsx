import { cva } from "class-variance-authority"
import { Icon } from "../primitives/Icon"
import { Tappable } from "../primitives/Tappable"
import { Text } from "../primitives/Text"
import { Labelled } from "./Labelled"

const field = cva("min-h-12 flex-row items-center gap-2 rounded-pill border bg-surface px-4 py-2", {
  variants: { invalid: { true: "border-danger", false: "border-outline" } },
})

interface Props {
  label: string
  value: string | undefined
  placeholder: string
  error?: string
  onPress: () => void
}

/** Looks like an input, and opens a choice. */
export function PickerField({ label, value, placeholder, error, onPress }: Props) {
  return (
    <Labelled label={label} error={error}>
      <Tappable
        label={`${label}: ${value ?? placeholder}`}
        accessibilityHint={error}
        onPress={onPress}
        className={field({ invalid: Boolean(error) })}
      >
        <Text tone={value ? "ink" : "muted"} className="flex-1">
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Tappable>
    </Labelled>
  )
}
