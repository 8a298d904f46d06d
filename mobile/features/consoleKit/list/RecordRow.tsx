import { cva } from "class-variance-authority"
import type { ReactNode } from "react"
import { Keyboard, View } from "react-native"
import { useLargeText } from "@/ui/layout/useLargeText"
import { Badge } from "@/ui/primitives/Badge"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useConsole } from "../place"
import type { Status } from "../record/Panel"
import { useRoom } from "../useRoom"

const MIN_TEXT_WIDTH = 124

const row = cva("min-h-14 flex-row items-center gap-3 border-b border-border px-4 py-3", {
  variants: { isOpen: { true: "bg-base", false: "bg-surface" } },
})

interface Props {
  id: string | number
  title: string
  /** Beside the title, such as a time or an amount. */
  aside?: string
  detail?: string
  /** A last, quiet line. */
  note?: string
  badge?: Status
  /** Shown before the texts, such as a picture. */
  lead?: ReactNode
}

/** A row of a `RecordList`, which opens its record. */
export function RecordRow({ id, title, aside, detail, note, badge, lead }: Props) {
  const { recordId, open } = useConsole()
  const isOpen = recordId === String(id)
  // Where less is left for the texts, what stands beside them moves below.
  const flexBasis = MIN_TEXT_WIDTH * useRoom().scale
  const lines = useLargeText() ? 2 : 1

  function choose() {
    Keyboard.dismiss()
    open(String(id))
  }

  return (
    <Tappable
      label={[title, aside, detail, note, badge && badge.label].filter(Boolean).join(", ")}
      aria-expanded={isOpen}
      onPress={choose}
      className={row({ isOpen })}
    >
      {isOpen && <View className="absolute inset-y-0 left-0 w-[3px] bg-ink" />}
      {lead}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text size="small" weight="semibold" numberOfLines={lines} className="shrink grow" style={{ flexBasis }}>
            {title}
          </Text>
          {aside ? (
            <Text size="caption" tone="secondary">
              {aside}
            </Text>
          ) : null}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="shrink grow gap-0.5" style={{ flexBasis }}>
            {detail ? (
              <Text size="small" numberOfLines={lines}>
                {detail}
              </Text>
            ) : null}
            {note ? (
              <Text size="caption" tone="muted" numberOfLines={lines}>
                {note}
              </Text>
            ) : null}
          </View>
          {badge && <Badge {...badge} />}
        </View>
      </View>
    </Tappable>
  )
}
