import { cva } from "class-variance-authority"
import { Fragment, type ReactNode } from "react"
import { View } from "react-native"
import { EmptyState } from "@/ui/feedback/EmptyState"
import type { IconName } from "@/ui/primitives/Icon"
import { useConsole } from "../place"
import { useRoom } from "../useRoom"

// A list that was taken out of the layout would lose its scroll position.
const listPane = cva("bg-surface", {
  variants: {
    isStacked: { true: "flex-1", false: "border-r border-border" },
    isListCovered: { true: "pointer-events-none invisible absolute inset-0" },
  },
})

interface Props {
  list: ReactNode
  /** Shown beside the list until a record is chosen. */
  placeholder: { icon: IconName; title: string; hint?: string }
  children: (recordId: string) => ReactNode
}

/** A section's layout. On a phone the record covers the list. */
export function ListAndRecord({ list, placeholder, children }: Props) {
  const { recordId } = useConsole()
  const { isStacked, listWidth } = useRoom()
  const isListCovered = isStacked && recordId !== undefined
  return (
    <View className="flex-1 flex-row">
      <View
        aria-hidden={isListCovered}
        className={listPane({ isStacked, isListCovered })}
        style={isStacked ? undefined : { width: listWidth }}
      >
        {list}
      </View>
      {(isListCovered || !isStacked) && (
        <View className="flex-1">
          {recordId ? <Fragment key={recordId}>{children(recordId)}</Fragment> : <EmptyState {...placeholder} />}
        </View>
      )}
    </View>
  )
}
