import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { Icon } from "./Icon"
import { Tappable } from "./Tappable"
import { Text } from "./Text"

/** One section of an accordion. */
export function Disclosure({
  title,
  startsOpen = false,
  children,
}: {
  title: string
  startsOpen?: boolean
  children: ReactNode
}) {
  const [isOpen, setOpen] = useState(startsOpen)
  return (
    <View className="border-b border-border">
      <Tappable
        label={title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="min-h-[52px] flex-row items-center justify-between gap-3"
      >
        <Text weight="semibold" className="shrink">
          {title}
        </Text>
        <Icon name={isOpen ? "minus" : "plus"} size={18} />
      </Tappable>
      {isOpen && <View className="gap-2 pb-4">{children}</View>}
    </View>
  )
}
