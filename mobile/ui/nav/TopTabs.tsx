import { cva } from "class-variance-authority"
import { View } from "react-native"
import { Tappable } from "../primitives/Tappable"
import { Text } from "../primitives/Text"

const tab = cva("min-h-11 flex-1 items-center justify-center border-b-2", {
  variants: { selected: { true: "border-ink", false: "border-transparent" } },
})

interface Props<Key> {
  tabs: { key: Key; label: string }[]
  selected: Key
  onSelect: (key: Key) => void
}

export function TopTabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>) {
  return (
    <View className="border-b border-border bg-surface">
      <View role="tablist" className="-mb-px w-full max-w-form flex-row self-center">
        {tabs.map(({ key, label }) => {
          const isSelected = key === selected
          return (
            <Tappable
              key={key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              className={tab({ selected: isSelected })}
            >
              <Text size="small" weight={isSelected ? "semibold" : "regular"} tone={isSelected ? "ink" : "secondary"}>
                {label}
              </Text>
            </Tappable>
          )
        })}
      </View>
    </View>
  )
}
