import { Children, type ReactNode } from "react"
import { View } from "react-native"
import { useRoom } from "../useRoom"

/** Fields side by side where there is room. `narrow` ones share a phone's width too. */
export function FieldRow({ narrow, children }: { narrow?: boolean; children: ReactNode }) {
  const flexBasis = (narrow ? 144 : 232) * useRoom().scale
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className="shrink grow" style={{ flexBasis }}>
          {child}
        </View>
      ))}
    </View>
  )
}
