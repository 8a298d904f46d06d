import { Children, type ReactNode } from "react"
import { View } from "react-native"
import { useAnnouncement } from "@/ui/feedback/useAnnouncement"
import { Text } from "@/ui/primitives/Text"
import { useRoom } from "../useRoom"

/** Fields side by side where there is room. `narrow` ones share a phone's width too. */
export function FieldRow({ narrow, children }: { narrow?: boolean; children: ReactNode }) {
  const flexBasis = (narrow ? 120 : 232) * useRoom().scale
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

export function Remark({ error, hint }: { error?: string; hint?: string }) {
  useAnnouncement(error)
  if (!error && !hint) return null
  return (
    <Text role={error ? "alert" : undefined} size="small" tone={error ? "danger-ink" : "muted"}>
      {error ?? hint}
    </Text>
  )
}

/** Frames a control as an input is framed. */
export function Labelled({
  label,
  children,
  ...remark
}: Parameters<typeof Remark>[0] & { label: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text size="small" weight="semibold">
        {label}
      </Text>
      {children}
      <Remark {...remark} />
    </View>
  )
}
