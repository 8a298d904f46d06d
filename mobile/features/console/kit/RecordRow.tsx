import { cva } from "class-variance-authority"
import type { ReactNode } from "react"
import { Keyboard, View } from "react-native"
import { Badge, type BadgeLook } from "@/ui/primitives/Badge"
import { Tappable } from "@/ui/primitives/Tappable"
import { Text } from "@/ui/primitives/Text"
import { useConsole } from "./place"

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
  badge?: { label: string; look: BadgeLook } | false
  /** Shown before the texts, such as a picture. */
  lead?: ReactNode
}

/** A row of a `RecordList`, which opens its record. */
export function RecordRow({ id, title, aside, detail, note, badge, lead }: Props) {
  const { recordId, open } = useConsole()
  const isOpen = recordId === String(id)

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
        <View className="flex-row items-center gap-2">
          <Text size="small" weight="semibold" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <Text size="caption" tone="secondary">
            {aside}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-0.5">
            {detail ? (
              <Text size="small" numberOfLines={1}>
                {detail}
              </Text>
            ) : null}
            {note ? (
              <Text size="caption" tone="muted" numberOfLines={1}>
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
