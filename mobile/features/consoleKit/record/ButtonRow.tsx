import { Children, type ReactNode } from "react"
import { View } from "react-native"
import { Text } from "@/ui/primitives/Text"
import { useRoom } from "../useRoom"

/** Buttons that share a line as far as they fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => child && <View className="shrink grow">{child}</View>)}
    </View>
  )
}

/** The buttons at the foot of a page. Where there is room, they keep to the right of a note. */
export function ActionBar({ note, children }: { note?: string; children: ReactNode }) {
  const { isWide } = useRoom()
  return (
    <View className={isWide ? "flex-row items-center gap-3" : "flex-col"}>
      {isWide && (
        <Text size="small" tone="secondary" className="flex-1">
          {note}
        </Text>
      )}
      <View className={isWide ? "min-w-64" : "min-w-0"}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  )
}
