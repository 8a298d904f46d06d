import type { ReactNode } from "react"
import { View } from "react-native"
import { useAnnouncement } from "../feedback/useAnnouncement"
import { Text } from "../primitives/Text"

interface Props {
  label: string
  hint?: string
  error?: string
  className?: string
  children: ReactNode
}

/** A control between its label and its hint or error. A screen reader hears the label from the control itself. */
export function Labelled({ label, hint, error, className, children }: Props) {
  useAnnouncement(error && `${label}: ${error}`)
  return (
    <View className={className}>
      <Text aria-hidden size="small" weight="semibold" className="mb-1.5">
        {label}
      </Text>
      {children}
      {(error ?? hint) ? (
        <Text role={error ? "alert" : undefined} size="small" tone={error ? "danger-ink" : "muted"} className="mt-1">
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  )
}
