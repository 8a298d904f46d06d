import { View } from "react-native"
import { ToggleChip } from "@/ui/primitives/Chip"

interface Props<Value> {
  /** What is being chosen, for a screen reader. */
  label: string
  options: readonly Value[]
  labelOf: (option: Value) => string
  value: Value
  onChange: (value: Value) => void
}

/** One of a few, such as a list's filter. */
export function ChoiceChips<Value extends string>({ label, options, labelOf, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <ToggleChip
          key={option}
          role="radio"
          label={labelOf(option)}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  )
}
