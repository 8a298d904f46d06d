import type { ReactNode } from "react"
import { View } from "react-native"
import { ToggleChip } from "@/ui/primitives/Chip"
import { toggled } from "./choice"

interface Props<Value> {
  counts: { value: Value; count: number }[]
  chosen: Value[] | undefined
  nameOf: (value: Value) => string
  leadOf?: (value: Value) => ReactNode
  onChange: (chosen: Value[] | undefined) => void
}

export function ValueChips<Value extends string>({ counts, chosen, nameOf, leadOf, onChange }: Props<Value>) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {counts.map(({ value, count }) => (
        <ToggleChip
          key={value}
          label={nameOf(value)}
          lead={leadOf?.(value)}
          count={count}
          checked={chosen?.includes(value) ?? false}
          onPress={() => onChange(toggled(chosen, value))}
        />
      ))}
    </View>
  )
}
