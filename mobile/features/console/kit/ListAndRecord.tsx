import { Fragment, type ReactNode } from "react"
import { View } from "react-native"
import { EmptyState } from "@/ui/feedback/EmptyState"
import type { IconName } from "@/ui/primitives/Icon"
import { useConsole } from "./place"

interface Props {
  list: ReactNode
  /** Shown beside the list until a record is chosen. */
  placeholder: { icon: IconName; title: string; hint?: string }
  children: (recordId: string) => ReactNode
}

/** A section's layout. On a phone the record hides the list, which keeps its search and its scroll position. */
export function ListAndRecord({ list, placeholder, children }: Props) {
  const { recordId, isStacked } = useConsole()
  const isListCovered = isStacked && recordId !== undefined
  return (
    <View className="flex-1 flex-row">
      <View
        className={isStacked ? "flex-1 bg-surface" : "w-80 border-r border-border bg-surface"}
        style={isListCovered && { display: "none", position: "absolute", inset: 0 }}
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
